import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@components/FormTextField';
import { profileSchema } from '@core/profile';
import { usePlatform } from '@hooks/usePlatform';
import { useSetting } from '@hooks/useProfile';

import { ProfileForm } from './ProfileForm';

const resolver = zodResolver(profileSchema.pick({ ntpHost: true }));

export function TimeServerScreen(): ReactElement {
  const { defaultNtpHost } = usePlatform();
  const ntpHost = useSetting('ntpHost');
  const form = useForm({ resolver, mode: 'onTouched', defaultValues: { ntpHost } });
  return (
    <ProfileForm form={form}>
      {submit => (
        <FormTextField
          control={form.control}
          name="ntpHost"
          label="NTP server"
          placeholder={defaultNtpHost}
          hint={`Leave it empty to use ${defaultNtpHost}.`}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </ProfileForm>
  );
}
