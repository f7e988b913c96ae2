import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { Text } from '@components/Text';
import { getClockWarning } from '@core/clockCorrection';
import { MAX_MANUAL_OFFSET_MS } from '@core/profile';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { usePlatform } from '@hooks/usePlatform';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatSigned, formatUtcTime } from '@utils/format';

import { describeNetworkCheck, formatOffset } from './clockText';
import { ExplanationRow } from './ExplanationRow';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';

const OFFSET_STEPS_MS = [-1000, -100, 100, 1000];
const SOURCE_DESCRIPTIONS = {
  device: 'Slots follow this device’s clock',
  network: 'Slots follow network time',
  manual: 'Slots follow your manual correction',
};

function clampOffset(offsetMs: number): number {
  return Math.min(Math.max(Math.round(offsetMs), -MAX_MANUAL_OFFSET_MS), MAX_MANUAL_OFFSET_MS);
}

export function ClockScreen(): ReactElement {
  return (
    <SettingsPage>
      <CorrectedTime />
      <NetworkTimeSection />
      <DecodeCorrectionSection />
      <ManualCorrectionSection />
    </SettingsPage>
  );
}

function CorrectedTime(): ReactElement {
  const source = useStore(useServices().clock.store, state => state.source);
  const nowMs = useCorrectedTime(1000, useIsFocused());
  return (
    <View accessible style={styles.time}>
      <Text variant="title" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatUtcTime(nowMs)} UTC
      </Text>
      <Text variant="control" color="textSecondary" isCentered>
        {SOURCE_DESCRIPTIONS[source]}
      </Text>
    </View>
  );
}

function NetworkTimeSection(): ReactElement {
  const navigation = useSettingsNavigation();
  const { defaultNtpHost } = usePlatform();
  const { clock } = useServices();
  const state = useStore(clock.store);
  const ntpHost = useSetting('ntpHost');
  const isGood =
    state.networkOffsetMs !== null && getClockWarning(state.networkOffsetMs, null) === null;
  return (
    <Section title="Network time">
      <ExplanationRow
        icon={isGood ? 'success' : 'warning'}
        iconColor={isGood ? 'accent' : 'mention'}
        {...describeNetworkCheck(state)}
      >
        <Button
          label="Check now"
          variant="secondary"
          isBusy={state.isChecking}
          onPress={() => void clock.checkNetworkTime()}
        />
      </ExplanationRow>
      <ListRow
        title="Time server"
        value={ntpHost || defaultNtpHost}
        onPress={() => navigation.navigate('TimeServer')}
      />
    </Section>
  );
}

function DecodeCorrectionSection(): ReactElement {
  const { clock } = useServices();
  const suggestion = useStore(clock.store, state => state.suggestion);
  return (
    <Section title="From decodes">
      {suggestion ? (
        <ExplanationRow
          icon="clock"
          iconColor="mention"
          title={`Stations arrive ${formatSigned(suggestion.medianDtSec, 1)} s off`}
          text={`That is the median of ${suggestion.stationCount} stations, so your clock is the likely cause.`}
        >
          <Button label="Correct from decodes" onPress={() => clock.applySuggestion()} />
        </ExplanationRow>
      ) : (
        <ExplanationRow
          icon="waterfall"
          iconColor="textSecondary"
          title="No correction to suggest"
          text="When five or more stations all arrive early or late, one tap here lines you up with them. It needs no network."
        />
      )}
    </Section>
  );
}

function ManualCorrectionSection(): ReactElement {
  const { clock } = useServices();
  const { offsetMs, warning } = useStore(clock.store);
  const manualOffsetMs = useSetting('manualClockOffsetMs');
  return (
    <>
      <Section
        title="By hand"
        footer="If nothing decodes, watch the waterfall and adjust until signals start just after a slot line. Your correction stays until you turn it off."
      >
        <SwitchRow
          title="Manual correction"
          value={manualOffsetMs !== null}
          onValueChange={isOn => clock.setManualOffset(isOn ? clampOffset(offsetMs) : null)}
        />
        {manualOffsetMs !== null && (
          <View style={styles.manual}>
            <Text variant="heading" isTabular isCentered aria-live="polite">
              {formatOffset(manualOffsetMs)}
            </Text>
            <View style={styles.steps}>
              {OFFSET_STEPS_MS.map(stepMs => (
                <Button
                  key={stepMs}
                  label={formatSigned(stepMs / 1000, 1)}
                  aria-label={`Adjust by ${formatOffset(stepMs)}`}
                  variant="secondary"
                  maxFontScale={MAX_BAR_FONT_SCALE}
                  disabled={clampOffset(manualOffsetMs + stepMs) === manualOffsetMs}
                  onPress={() => clock.setManualOffset(clampOffset(manualOffsetMs + stepMs))}
                  style={styles.step}
                />
              ))}
            </View>
          </View>
        )}
      </Section>
      {warning === 'manualOffset' && (
        <Banner
          kind="warning"
          title="This is more than 1 s from network time"
          action={{ label: 'Use network', onPress: () => clock.setManualOffset(null) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center', paddingTop: SPACING.sm },
  manual: { gap: SPACING.md, padding: SPACING.md },
  steps: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, paddingHorizontal: 0 },
});
