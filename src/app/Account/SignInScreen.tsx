import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ScrollContent } from '@components/ScrollContent';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import { signInFormSchema } from '@core/account';
import { useServices } from '@hooks/useServices';
import type { CodePurpose } from '@services/community/AccountService';
import { SPACING } from '@theme/layout';

import { SHARING_OPTIONS, type SharingSetting } from '../Community/sharing';
import { EmailField, PasswordField } from './fields';
import { Introduction } from './Introduction';
import type { AccountScreenProps } from './routes';
import { useRequestForm } from './useRequestForm';

interface SignInScreenProps extends AccountScreenProps<'SignIn'> {
  readonly enableSetting?: SharingSetting;
  readonly isAccountDeleted: boolean;
}

export function SignInScreen({
  navigation,
  enableSetting,
  isAccountDeleted,
}: SignInScreenProps): ReactElement {
  const { account } = useServices();
  const { form, failure, isBusy, submit } = useRequestForm({
    schema: signInFormSchema,
    defaultValues: { email: '', password: '' },
    fieldError: {
      code: 'invalid_credentials',
      name: 'password',
      message: 'The e-mail address or the password is wrong.',
    },
    send: credentials => account.signIn(credentials),
  });
  const option = enableSetting && SHARING_OPTIONS[enableSetting];

  function openNewPassword(purpose: CodePurpose): void {
    navigation.navigate('NewPassword', { purpose, email: form.getValues('email') });
  }

  return (
    <ScrollContent>
      {isAccountDeleted && (
        <Banner
          kind="success"
          title="Your account is deleted"
          message="Your log is still on this device."
        />
      )}
      <Introduction
        title={option ? `Turn on ${option.title}` : 'Join the community'}
        message={`${option?.description ?? 'Report to PSK Reporter and see who heard you.'} This needs a free account; your station and log never do.`}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
      />
      {failure && <Banner kind="error" title="Not signed in" message={failure} />}
      <View style={styles.actions}>
        <Button label="Sign in" isLarge isBusy={isBusy} onPress={submit} />
        <Button
          label="Create an account"
          variant="secondary"
          isLarge
          onPress={() => openNewPassword('registration')}
        />
        <Button
          label="Forgot password"
          variant="plain"
          onPress={() => openNewPassword('passwordReset')}
        />
      </View>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
