import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { IconButton } from '@components/IconButton';
import { isInProgress } from '@core/qso/contact';
import { useIsShortWindow } from '@hooks/useIsShortWindow';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { ContactNotice } from './ContactNotice';
import { ContactHint, ContactTitle, QueuedMessage } from './ContactSummary';
import { FreeTextField } from './FreeTextField';
import { StepButtons } from './StepButtons';

export function ContactCard(): ReactElement {
  const { qso } = useServices();
  const isActive = useStore(qso.store, state => isInProgress(state.qso) || state.freeText !== null);
  const isCompact = useSetting('compactRows');
  const isTall = !useIsShortWindow();
  const [chosenIsExpanded, setIsExpanded] = useState<boolean | null>(null);
  const isExpanded = chosenIsExpanded ?? (isTall && !isCompact);

  return (
    <View style={styles.container}>
      <ContactNotice />
      <Card isActive={isActive}>
        <View style={styles.header}>
          <View style={styles.summary}>
            <ContactTitle />
            <QueuedMessage />
            <ContactHint />
          </View>
          <IconButton
            icon={isExpanded ? 'chevronDown' : 'chevronUp'}
            label={isExpanded ? 'Hide composer' : 'Show composer'}
            color="textSecondary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        {/* Hidden rather than unmounted, so that typed text survives. */}
        <View style={[styles.composer, !isExpanded && styles.hidden]}>
          <StepButtons />
          <View style={styles.textRow}>
            <View style={styles.textField}>
              <FreeTextField />
            </View>
            {isActive && (
              <Button
                label="End"
                aria-label="End this contact"
                variant="dangerOutline"
                maxFontScale={MAX_BAR_FONT_SCALE}
                onPress={() => qso.cancel()}
              />
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: {
    flex: 1,
    alignSelf: 'center',
    gap: 2,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  composer: { gap: 6, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
  textRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  textField: { flex: 1 },
});
