import { signupRequestSchema } from '@tickover/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AuthLayout } from './auth-layout';
import { EmailField } from './email-field';
import { PasswordField } from './password-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

const credentialsSchema = signupRequestSchema.pick({ email: true, password: true });

export function SignUpForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const passwordRef = useRef<TextInput>(null);
  const { control, isBusy, errorMessage, submitForm } = useRequestForm({
    schema: credentialsSchema,
    defaultValues: { email: initialEmail, password: '' },
    sendRequest: useAccount((state) => state.signUp),
    errorTexts: { email_taken: { field: 'email', message: t('account.errors.emailTaken') } },
  });
  const returnToSignIn = (): void => navigation.popTo('SignIn');

  return (
    <AuthLayout
      title={t('account.signUp.title')}
      subtitle={t('account.signUp.subtitle')}
      onBack={returnToSignIn}
      footer={{
        question: t('account.signUp.haveAccount'),
        linkLabel: t('account.signIn.submit'),
        onPress: returnToSignIn,
      }}
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        inputRef={passwordRef}
        control={control}
        name="password"
        isNew
        onSubmit={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label={t('account.signUp.submit')} isBusy={isBusy} onPress={submitForm} />
    </AuthLayout>
  );
}
