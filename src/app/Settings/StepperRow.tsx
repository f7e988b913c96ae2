import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@components/Stepper';
import { Text } from '@components/Text';
import { SPACING } from '@theme/layout';

/** A row with a label and a Stepper, which moves below the label when both do not fit. */
export function StepperRow(props: ComponentProps<typeof Stepper>): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      <Stepper {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
