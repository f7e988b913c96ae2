import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { SPACING } from '@theme/layout';

interface IntroductionProps {
  readonly title: string;
  readonly message: string;
}

export function Introduction({ title, message }: IntroductionProps): ReactElement {
  return (
    <View style={styles.column}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
