import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { SPACING } from '@theme/layout';

export interface Figure {
  readonly label: string;
  readonly value: string;
}

/** A row of values above their labels, which wraps at large text sizes. */
export function Figures({ figures }: { readonly figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value}`}>
          <Text isBold isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
