import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormTextField } from '@components/FormTextField';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { profileSchema } from '@core/profile';
import { useProfile } from '@hooks/useProfile';

import { ProfileForm } from './ProfileForm';

const resolver = zodResolver(profileSchema.pick({ cqModifier: true, cqParity: true }));

export function CallingCqScreen(): ReactElement {
  const { cqModifier, cqParity } = useProfile();
  const form = useForm({ resolver, mode: 'onTouched', defaultValues: { cqModifier, cqParity } });
  const parity = useController({ control: form.control, name: 'cqParity' }).field;
  return (
    <ProfileForm form={form}>
      {submit => (
        <>
          <FormTextField
            control={form.control}
            name="cqModifier"
            label="Directed CQ"
            hint="Up to four letters sent after CQ, like DX or POTA. Leave it empty to call anyone."
            isMono
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Section
            title="Call CQ in"
            footer="When you answer a station, you always transmit in the slots it listens in."
          >
            <ListRow
              title="Even slots"
              subtitle="At :00 and :30 in FT8"
              isSelected={parity.value === 'even'}
              onPress={() => parity.onChange('even')}
            />
            <ListRow
              title="Odd slots"
              subtitle="At :15 and :45 in FT8"
              isSelected={parity.value === 'odd'}
              onPress={() => parity.onChange('odd')}
            />
          </Section>
        </>
      )}
    </ProfileForm>
  );
}
