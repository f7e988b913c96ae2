import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { type ApiErrorCode, hasErrorCode } from '@api/ApiError';

import { describeFailure } from './describeFailure';

interface RequestFormOptions<Values extends FieldValues> {
  readonly schema: z.ZodType<Values, Values>;
  readonly defaultValues: DefaultValues<Values>;
  /** The one refusal that concerns a field, and is shown beside it. */
  readonly fieldError?: { code: ApiErrorCode; name: FieldPath<Values>; message: string };
  send(values: Values): Promise<void>;
}

interface RequestForm<Values extends FieldValues> {
  readonly form: UseFormReturn<Values, unknown, Values>;
  /** Why the last request failed, unless a field shows it. */
  readonly failure: string | undefined;
  readonly isBusy: boolean;
  submit(): void;
}

/** A form whose submission is one request to the server. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldError,
  send,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      if (fieldError && hasErrorCode(error, fieldError.code)) {
        form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
      } else {
        form.setError('root', { message: describeFailure(error) });
      }
    }
  });

  return {
    form,
    failure: errors.root?.message,
    isBusy: isSubmitting,
    submit() {
      if (!isSubmitting) {
        void submitForm();
      }
    },
  };
}
