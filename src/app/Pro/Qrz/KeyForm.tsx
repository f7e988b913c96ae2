import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { IconButton } from '@components/IconButton';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import { qrzApiKeySchema } from '@core/pro/forms';
import { useServices } from '@hooks/useServices';

import { KeyCheckBanner } from './KeyCheckBanner';

const resolver = zodResolver(z.object({ apiKey: qrzApiKeySchema }));

export function KeyForm(): ReactElement {
  const { qrzKey } = useServices();
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const form = useForm({ resolver, defaultValues: { apiKey: '' } });
  const { isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ apiKey }) => {
    if (await qrzKey.saveKey(apiKey)) {
      await qrzKey.checkKey();
    }
  });

  return (
    <>
      <UnsavedChangesGuard hasChanges={isDirty} />
      <FormTextField
        control={form.control}
        name="apiKey"
        label="API key"
        hint="On qrz.com, open your logbook and then its Settings."
        isMono
        secureTextEntry={!isKeyVisible}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
        trailing={
          <IconButton
            icon={isKeyVisible ? 'hide' : 'show'}
            label={isKeyVisible ? 'Hide the key' : 'Show the key'}
            color="textSecondary"
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
      />
      <KeyCheckBanner />
      <Button label="Save and test" isLarge isBusy={isSubmitting} onPress={() => void submit()} />
    </>
  );
}
