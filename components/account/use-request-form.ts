import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ApiError, type ApiFailureCode } from '@/services/api/api-error';

import { describeRequestError } from './describe-request-error';

export const SERVER_ERROR_TYPE = 'server';

/** Without `field`, the message is for the form as a whole. */
interface ErrorText<Values> {
  message: string;
  field?: Path<Values>;
}

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<void>;
  /** Replaces the general text of these failures. */
  errorTexts?: Partial<Record<ApiFailureCode, ErrorText<Values>>>;
  /** Runs after validation. False cancels the submission. */
  confirmSubmit?: () => Promise<boolean>;
}

interface RequestForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues'
> {
  isBusy: boolean;
  /** The failure of the last request, unless a field shows it. */
  errorMessage: string | undefined;
  submitForm: () => void;
}

/** A validated form whose submission is one server request. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  errorTexts = {},
  confirmSubmit = async () => true,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, setError } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function getErrorText(error: Error): ErrorText<Values> {
    const errorText = error instanceof ApiError ? errorTexts[error.code] : undefined;
    return errorText ?? { message: describeRequestError(t, error) };
  }

  const mutation = useMutation({
    mutationFn: (values: Values) => sendRequest(values),
    onError(error) {
      const { field, message } = getErrorText(error);
      if (field) setError(field, { type: SERVER_ERROR_TYPE, message }, { shouldFocus: true });
    },
  });
  const errorText = mutation.error && getErrorText(mutation.error);

  return {
    control,
    getValues,
    isBusy: mutation.isPending,
    errorMessage: errorText?.field ? undefined : errorText?.message,
    submitForm() {
      // The keyboard's return key still works while the button is busy.
      if (mutation.isPending) return;
      void handleSubmit(async (values) => {
        if (await confirmSubmit()) mutation.mutate(values);
      })();
    },
  };
}
