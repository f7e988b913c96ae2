import type { ReactElement } from 'react';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';
import { passwordFormSchema } from '@core/account';
import { useServices } from '@hooks/useServices';

import { PasswordField } from './fields';
import { useRequestForm } from './useRequestForm';

interface DeleteAccountSheetProps {
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAccountSheet({ onDeleted, onClose }: DeleteAccountSheetProps): ReactElement {
  const { account } = useServices();
  const { form, failure, isBusy, submit } = useRequestForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldError: {
      code: 'invalid_credentials',
      name: 'password',
      message: 'The password is wrong.',
    },
    async send({ password }) {
      await account.deleteAccount(password);
      onDeleted();
    },
  });
  return (
    <Sheet isVisible title="Delete your account?" onClose={onClose}>
      <Text color="textSecondary">
        This erases your address, presence and reports from the Faintwave server for good. Your log
        and Pro stay. Spots that PSK Reporter has published stay there.
      </Text>
      <PasswordField control={form.control} name="password" label="Password" returnKeyType="done" />
      {failure && <Banner kind="error" title="Not deleted" message={failure} />}
      <Button label="Delete for good" variant="danger" isLarge isBusy={isBusy} onPress={submit} />
      <Button label="Cancel" variant="secondary" isLarge onPress={onClose} />
    </Sheet>
  );
}
