import type { ComponentProps, ReactNode, RefObject } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';

import { SERVER_ERROR_TYPE } from './use-request-form';

export type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the form's schema rejects the value. */
  invalidMessage: string;
  /** For focusing at once. The form's `setFocus` waits for a timer, so fast typing misses the field. */
  inputRef?: RefObject<TextInput | null>;
};

/** A text field of a `useRequestForm` form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  inputRef,
  ...textFieldProps
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={(input) => {
        ref(input);
        if (inputRef) inputRef.current = input;
      }}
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
