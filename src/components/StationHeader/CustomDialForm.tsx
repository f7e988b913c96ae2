import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { dialMHzSchema } from '@core/profile';

import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

const formSchema = z.object({ dial: dialMHzSchema });

interface CustomDialFormProps {
  onSubmit(dialFreqHz: number): void;
}

export function CustomDialForm({ onSubmit }: CustomDialFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { dial: '' } });
  const submitForm = form.handleSubmit(({ dial }) => onSubmit(dial));
  return (
    <FormTextField
      control={form.control}
      name="dial"
      label="Another frequency, in MHz"
      placeholder="14.090"
      inputMode="decimal"
      returnKeyType="done"
      onSubmitEditing={() => void submitForm()}
      trailing={<Button label="Use" variant="plain" onPress={() => void submitForm()} />}
    />
  );
}
