import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the enclosing screen is left while `hasChanges` is true. */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  readonly hasChanges: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, event => setBlockedAction(event.data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
