import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { QsoState } from '@appTypes/Qso';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { canSelectStep, type ComposerStep } from '@core/qso/commands';
import { useServices } from '@hooks/useServices';
import { createThemedStyles } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

type Step = 'cq' | ComposerStep;

const STEPS: readonly { readonly step: Step; readonly label: string }[] = [
  { step: 'cq', label: 'CQ' },
  { step: 'reply', label: 'Reply' },
  { step: 'report', label: 'Report' },
  { step: 'rr73', label: 'RR73' },
  { step: '73', label: '73' },
];

const CURRENT_STEPS: Partial<Record<QsoState, Step>> = {
  CallingCQ: 'cq',
  Replying: 'reply',
  SentReport: 'report',
  SentRReport: 'report',
  SentRR73: 'rr73',
  Sent73: '73',
};

export function StepButtons(): ReactElement {
  const styles = useStyles();
  const { qso } = useServices();
  const currentStep = useStore(qso.store, state => CURRENT_STEPS[state.qso?.state ?? 'Idle']);
  const hasPartner = useStore(qso.store, state => canSelectStep(state.qso));

  return (
    <View style={styles.buttons}>
      {STEPS.map(({ step, label }) => {
        // Between contacts, CQ is filled as the main action.
        const isFilled = step === (currentStep ?? 'cq');
        return (
          <Touchable
            key={step}
            aria-selected={step === currentStep}
            disabled={step !== 'cq' && !hasPartner}
            onPress={() => (step === 'cq' ? qso.callCq() : qso.sendStep(step))}
            style={[styles.button, isFilled && styles.filled]}
          >
            <Text
              variant="control"
              color={isFilled ? 'onFill' : 'textPrimary'}
              isBold
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', gap: 6 },
    button: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    filled: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  }),
);
