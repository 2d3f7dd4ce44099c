import { useMutation } from '@tanstack/react-query';
import { RESET_CODE_LENGTH, resetConfirmRequestSchema } from '@tickover/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useShowToast } from '@/hooks/use-stores';

import { AuthLayout } from './auth-layout';
import { describeRequestError } from './describe-request-error';
import { FormField } from './form-field';
import { PasswordField } from './password-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

// A code of the wrong length is caught here, so that it does not use up an attempt.
const formSchema = resetConfirmRequestSchema.extend({
  code: resetConfirmRequestSchema.shape.code.length(RESET_CODE_LENGTH),
});

interface ResetConfirmFormProps {
  email: string;
  onBack: () => void;
}

export function ResetConfirmForm({ email, onBack }: ResetConfirmFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const requestReset = useAccount((state) => state.requestReset);
  const passwordRef = useRef<TextInput>(null);
  const { control, isBusy, errorMessage, submitForm } = useRequestForm({
    schema: formSchema,
    defaultValues: { email, code: '', password: '' },
    sendRequest: useAccount((state) => state.confirmReset),
    errorTexts: { invalid_reset_code: { field: 'code', message: t('account.errors.wrongCode') } },
  });
  const resending = useMutation({
    mutationFn: () => requestReset(email),
    onSuccess: () => showToast({ message: t('account.reset.resent') }),
  });

  return (
    <AuthLayout
      title={t('account.reset.codeTitle')}
      subtitle={t('account.reset.codeSubtitle', { email })}
      onBack={onBack}
    >
      <FormField
        control={control}
        name="code"
        label={t('account.reset.code')}
        invalidMessage={t('account.reset.codeInvalid', { length: RESET_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        inputRef={passwordRef}
        control={control}
        name="password"
        label={t('account.fields.newPassword')}
        isNew
        onSubmit={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label={t('account.reset.submit')} isBusy={isBusy} onPress={submitForm} />
      <Button
        variant="text"
        label={t('account.reset.resend')}
        isBusy={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <FieldError
        message={resending.error ? describeRequestError(t, resending.error) : undefined}
      />
    </AuthLayout>
  );
}
