import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { findCountry } from '@core/country';
import { callsignSchema, gridSchema } from '@core/profile';

import { FormTextField } from './FormTextField';

const identitySchema = z.object({ callsign: callsignSchema, grid: gridSchema });

export type Identity = z.infer<typeof identitySchema>;

export function useIdentityForm(defaultValues: Identity): UseFormReturn<Identity> {
  return useForm({ resolver: zodResolver(identitySchema), mode: 'onTouched', defaultValues });
}

interface IdentityFieldsProps {
  readonly form: UseFormReturn<Identity>;
  onSubmit(): void;
}

/** The callsign and grid fields of Onboarding and Settings. */
export function IdentityFields({ form, onSubmit }: IdentityFieldsProps): ReactElement {
  const values = useWatch({ control: form.control });
  const callsign = callsignSchema.safeParse(values.callsign);
  const country = callsign.success ? findCountry(callsign.data) : null;
  return (
    <>
      <FormTextField
        control={form.control}
        name="callsign"
        label="Callsign"
        hint={country?.name ?? 'As on your licence, like K1ABC.'}
        isValid={callsign.success}
        isMono
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('grid')}
      />
      <FormTextField
        control={form.control}
        name="grid"
        label="Grid"
        hint="Your Maidenhead locator, 4 or 6 characters."
        isValid={gridSchema.safeParse(values.grid).success}
        isMono
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
