import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, type BannerProps } from '@components/Banner';
import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { codeFormSchema } from '@core/account';
import { useServices } from '@hooks/useServices';
import type { CodePurpose, Credentials } from '@services/community/AccountService';
import { SPACING } from '@theme/layout';

import { describeFailure } from './describeFailure';
import { Introduction } from './Introduction';
import { useRequestForm } from './useRequestForm';

/** The server does not reveal whether an address has an account, so the text covers both cases. */
const CODE_TEXTS: Record<CodePurpose, { exception: string; submitLabel: string }> = {
  registration: {
    exception: 'If this address has an account already, the e-mail says so instead.',
    submitLabel: 'Verify',
  },
  passwordReset: {
    exception: 'No e-mail arrives if this address has no account.',
    submitLabel: 'Change password',
  },
};

interface CodeFormProps {
  readonly purpose: CodePurpose;
  readonly credentials: Credentials;
  onChangeAddress(): void;
}

export function CodeForm({ purpose, credentials, onChangeAddress }: CodeFormProps): ReactElement {
  const { account } = useServices();
  const [resendNotice, setResendNotice] = useState<BannerProps | null>(null);
  const [isResending, setIsResending] = useState(false);
  const { form, failure, isBusy, submit } = useRequestForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    fieldError: {
      code: 'invalid_code',
      name: 'code',
      message: 'This code is wrong or has expired. Check it, or send a new one.',
    },
    send: ({ code }) => account.submitCode(purpose, { ...credentials, code }),
  });
  const { exception, submitLabel } = CODE_TEXTS[purpose];

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await account.requestCode(purpose, credentials.email);
      setResendNotice({ kind: 'success', title: 'A new code is on its way' });
    } catch (error) {
      setResendNotice({ kind: 'error', title: 'No code sent', message: describeFailure(error) });
    }
    setIsResending(false);
  }

  return (
    <>
      <Introduction
        title="Check your e-mail"
        message={`Enter the code sent to ${credentials.email}. ${exception}`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="Six digits, valid for 15 minutes."
        isMono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      {failure && <Banner kind="error" title="Code not checked" message={failure} />}
      {resendNotice && <Banner {...resendNotice} />}
      <View style={styles.actions}>
        <Button label={submitLabel} isLarge isBusy={isBusy} onPress={submit} />
        <Button label="Send a new code" variant="plain" isBusy={isResending} onPress={resendCode} />
        <Button label="Use another address" variant="plain" onPress={onChangeAddress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
