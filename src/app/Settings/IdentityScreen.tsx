import type { ReactElement } from 'react';

import { IdentityFields, useIdentityForm } from '@components/IdentityFields';
import { useSetting } from '@hooks/useProfile';

import { ProfileForm } from './ProfileForm';

export function IdentityScreen(): ReactElement {
  const form = useIdentityForm({ callsign: useSetting('callsign'), grid: useSetting('grid') });
  return (
    <ProfileForm form={form}>
      {submit => <IdentityFields form={form} onSubmit={submit} />}
    </ProfileForm>
  );
}
