import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from './form-field';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label' | 'invalidMessage'> & { label?: string },
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('account.fields.email')}
      invalidMessage={t('account.fields.emailInvalid')}
      inputMode="email"
      // Password managers pair a password with the field that is marked as the user name.
      autoComplete="username"
      {...props}
    />
  );
}
