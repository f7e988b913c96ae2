import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@components/FormTextField';
import { profileSchema } from '@core/profile';
import { useSetting } from '@hooks/useProfile';

import { ProfileForm } from './ProfileForm';

const resolver = zodResolver(profileSchema.pick({ parkReference: true }));

export function ParkScreen(): ReactElement {
  const parkReference = useSetting('parkReference');
  const form = useForm({ resolver, mode: 'onTouched', defaultValues: { parkReference } });
  return (
    <ProfileForm form={form}>
      {submit => (
        <FormTextField
          control={form.control}
          name="parkReference"
          label="Park reference"
          hint="New contacts are logged for this park, like US-0001, ready for Parks on the Air. Clear it when you leave."
          isMono
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </ProfileForm>
  );
}
