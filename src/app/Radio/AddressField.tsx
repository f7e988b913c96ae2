import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import { RADIO_MODELS } from '@core/radio/models';
import { addressTextSchema, formatAddress } from '@core/radio/settings';
import { useServices } from '@hooks/useServices';

import { useRadioSettings } from './useRadio';

const resolver = zodResolver(z.object({ address: addressTextSchema }));

export function AddressField(): ReactElement {
  const { radioSettings } = useServices();
  const { address, model } = useRadioSettings();
  const form = useForm({ resolver, values: { address: formatAddress(address) } });
  const { isDirty } = form.formState;

  function saveAddress(values: { address: number }): void {
    radioSettings.update(values);
    form.reset({ address: formatAddress(values.address) });
  }

  const submit = (): void => void form.handleSubmit(saveAddress)();

  return (
    <>
      <UnsavedChangesGuard hasChanges={isDirty} />
      <FormTextField
        control={form.control}
        name="address"
        label="CI-V address"
        hint={`An ${model} leaves the factory on ${formatAddress(RADIO_MODELS[model].address)}.`}
        isMono
        autoCapitalize="characters"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {isDirty && <Button label="Save address" variant="secondary" onPress={submit} />}
    </>
  );
}
