import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@components/Chip';
import { Text } from '@components/Text';
import { GUTTER, SPACING } from '@theme/layout';

import type { DevControls } from './DevControls';

export function DevPanel({ devControls }: { readonly devControls: DevControls }): ReactElement {
  const { selection, error } = useStore(devControls.store);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading">
        Dev panel
      </Text>
      {error && (
        <Text role="alert" variant="control" color="transmit">
          {error}
        </Text>
      )}
      {devControls.controls.map(({ id, label, options }) => (
        <View key={id} role="radiogroup" aria-label={label}>
          <Text variant="caption" color="textSecondary" isBold>
            {label}
          </Text>
          <View style={styles.options}>
            {Object.keys(options).map(option => (
              <Chip
                key={option}
                label={option}
                isSelected={selection[id] === option}
                onPress={() => void devControls.selectOption(id, option)}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: GUTTER },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
