import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';

import { SERVER_ERROR_TYPE } from './use-request-form';

export type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the form's schema rejects the value. */
  invalidMessage: string;
};

/** A text field of a `useRequestForm` form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...textFieldProps
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && (error.type === SERVER_ERROR_TYPE ? error.message : invalidMessage)}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...textFieldProps}
    />
  );
}
