import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import { Text } from './Text';

export function LoadingState({ label }: { readonly label: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text variant="control" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
