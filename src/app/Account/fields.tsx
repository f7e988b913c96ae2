import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@components/FormTextField';
import { IconButton } from '@components/IconButton';

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, Values>>;

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
