import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Text } from '@components/Text';
import { useServices } from '@hooks/useServices';
import { NewerDatabaseError } from '@services/log/DatabaseLocator';
import { getErrorMessage } from '@utils/errors';

export const NEWER_DATABASE_TEXT = {
  title: 'Update Faintwave to open your log',
  message:
    'A newer version last used this log. Nothing in it has changed, and new contacts are kept until you update.',
};

interface UnreadableLogProps {
  readonly error: unknown;
  onRetry(): void;
}

export function UnreadableLog({ error, onRetry }: UnreadableLogProps): ReactElement {
  const { logTransfer } = useServices();
  if (error instanceof NewerDatabaseError) {
    return <EmptyState icon="error" tone="mention" {...NEWER_DATABASE_TEXT} />;
  }
  return (
    <EmptyState
      icon="error"
      tone="transmit"
      title="The log could not be read"
      message="New contacts are kept until it opens again. Check that the device has free storage. If that does not help, restore a backup."
    >
      <Button label="Try again" onPress={onRetry} />
      <Button
        label="Restore a backup"
        variant="secondary"
        onPress={() => void logTransfer.prepareRestore()}
      />
      <Text variant="caption" color="textSecondary" isCentered style={styles.details}>
        Details: {getErrorMessage(error)}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  details: { maxWidth: 240 },
});
