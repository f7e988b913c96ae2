import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { Text } from '@components/Text';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import type { TransmitService } from '@services/station/TransmitService';
import { SPACING } from '@theme/layout';

import { SettingStepper } from './SettingStepper';
import { StepperRow } from './StepperRow';

type ToneRefusal = NonNullable<ReturnType<TransmitService['startTestTone']>>;

/** Finer at the low end, where one percent is a large change in drive. */
const TX_LEVELS_PERCENT = [
  1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 22, 25, 28, 32, 36, 40, 45, 50, 55, 60, 65, 70,
  75, 80, 85, 90, 95, 100,
];
const VOX_LEAD_STEP_MS = 50;

const REFUSAL_TEXTS: Record<ToneRefusal, string> = {
  disabled: 'Turn on Allow transmitting first.',
  busy: 'Wait until this transmission ends.',
  noCallsign: 'Enter your callsign first.',
  frequencyOutOfRange: 'Set a transmit frequency from 200 to 2900 Hz first.',
  outOfBand: 'The transmit frequency is outside the band. Change it first.',
  dialUnconfirmed: 'Confirm your dial frequency on the Station tab first.',
  background: 'Faintwave must be in the foreground.',
  interrupted: 'Another app is using the audio.',
  outputMissing: 'Reconnect the output, or choose another one.',
  routeUnknown: 'The output is not ready. Try again.',
};

function TestToneRow(): ReactElement {
  const { transmit } = useServices();
  const isToneOn = useStore(transmit.store, state => state.isTestToneOn);
  const [refusal, setRefusal] = useState<ToneRefusal | null>(null);
  return (
    <View style={styles.tone}>
      {isToneOn ? (
        <Button
          label="Stop test tone"
          icon="stop"
          variant="danger"
          onPress={() => transmit.stopTestTone()}
        />
      ) : (
        <Button
          label="Send test tone"
          icon="play"
          variant="secondary"
          onPress={() => setRefusal(transmit.startTestTone())}
        />
      )}
      {refusal && (
        <Text variant="control" color="transmit" role="alert" aria-live="polite" isCentered>
          {REFUSAL_TEXTS[refusal]}
        </Text>
      )}
    </View>
  );
}

export function TransmitLevelSection(): ReactElement {
  const { profile, transmit } = useServices();
  const isEnabled = useStore(transmit.store, state => state.isEnabled);
  const levelPercent = useSetting('txLevelPercent');
  return (
    <>
      <Section
        title="Transmit level"
        footer="The tone keys your radio for up to 10 seconds. Raise the level until you have the power you want and the ALC meter barely moves."
      >
        <StepperRow
          label="TX level"
          value={TX_LEVELS_PERCENT.findIndex(percent => percent >= levelPercent)}
          minimum={0}
          maximum={TX_LEVELS_PERCENT.length - 1}
          formatValue={() => `${levelPercent}%`}
          onChange={index => void profile.update({ txLevelPercent: TX_LEVELS_PERCENT[index] })}
        />
        <SwitchRow
          title="Allow transmitting"
          subtitle="The same switch as TX Enable"
          value={isEnabled}
          onValueChange={isOn => transmit.setEnabled(isOn)}
        />
        {/* The key clears a refusal when the switch changes. */}
        <TestToneRow key={String(isEnabled)} />
      </Section>
      <Section footer="A steady tone before each message gives a slow VOX time to key the radio.">
        <SettingStepper
          setting="voxLeadMs"
          title="VOX lead tone"
          step={VOX_LEAD_STEP_MS}
          formatValue={leadMs => (leadMs === 0 ? 'Off' : `${leadMs} ms`)}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  tone: { gap: SPACING.sm, padding: SPACING.md },
});
