import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { Text } from '@components/Text';
import { getErrorMessage } from '@utils/errors';

interface ErrorBoundaryProps {
  readonly children: ReactNode;
  onError(): void;
  onRestart(): void;
}

function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="error"
        tone="transmit"
        title="Faintwave ran into a problem"
        message="Transmitting has stopped. Your log and settings are still on this device."
      >
        <Button label="Restart" isLarge onPress={() => resetErrorBoundary()} />
        <Text variant="caption" color="textSecondary" isCentered selectable>
          {getErrorMessage(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

export function ErrorBoundary({ children, onError, onRestart }: ErrorBoundaryProps): ReactElement {
  return (
    <ReactErrorBoundary onError={onError} onReset={onRestart} FallbackComponent={ErrorScreen}>
      {children}
    </ReactErrorBoundary>
  );
}
