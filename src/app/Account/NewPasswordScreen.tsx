import { type ReactElement, useState } from 'react';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ScrollContent } from '@components/ScrollContent';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import { MIN_PASSWORD_LENGTH, newCredentialsFormSchema } from '@core/account';
import { useServices } from '@hooks/useServices';
import type { CodePurpose, Credentials } from '@services/community/AccountService';

import { CodeForm } from './CodeForm';
import { EmailField, PasswordField } from './fields';
import { Introduction } from './Introduction';
import type { AccountScreenProps } from './routes';
import { useRequestForm } from './useRequestForm';

const INTRODUCTIONS: Record<CodePurpose, { title: string; message: string }> = {
  registration: {
    title: 'Your free account',
    message: 'We send a code to confirm your address. Other operators never see it.',
  },
  passwordReset: {
    title: 'Choose a new password',
    message: 'We send a code to confirm that it is you. Your other devices are then signed out.',
  },
};

/** Registration and password reset: choose the credentials, then confirm them with a code. */
export function NewPasswordScreen({ route }: AccountScreenProps<'NewPassword'>): ReactElement {
  const { purpose, email } = route.params;
  const { account } = useServices();
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const { form, failure, isBusy, submit } = useRequestForm({
    schema: newCredentialsFormSchema,
    defaultValues: { email, password: '' },
    async send(values) {
      await account.requestCode(purpose, values.email);
      setCredentials(values);
    },
  });

  return (
    <ScrollContent>
      {credentials ? (
        <CodeForm
          purpose={purpose}
          credentials={credentials}
          onChangeAddress={() => setCredentials(null)}
        />
      ) : (
        <>
          <Introduction {...INTRODUCTIONS[purpose]} />
          <EmailField
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
          {failure && <Banner kind="error" title="No code sent" message={failure} />}
          <Button label="Send code" isLarge isBusy={isBusy} onPress={submit} />
        </>
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </ScrollContent>
  );
}
