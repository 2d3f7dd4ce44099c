import { loginRequestSchema } from '@tickover/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';

import { AuthLayout } from './auth-layout';
import { EmailField } from './email-field';
import { PasswordField } from './password-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasDeviceStorage } = useServices();
  const { status, account, signIn, switchToDevice } = useAccount((state) => state);
  const isOnlyScreen = status === 'signedOut';
  const expiredEmail = isOnlyScreen ? account?.email : undefined;
  const passwordRef = useRef<TextInput>(null);
  const { control, getValues, isBusy, errorMessage, submitForm } = useRequestForm({
    schema: loginRequestSchema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    sendRequest: signIn,
    errorTexts: {
      invalid_credentials: { field: 'password', message: t('account.errors.wrongCredentials') },
    },
  });

  return (
    <AuthLayout
      title={t('account.signIn.title')}
      subtitle={t('account.signIn.subtitle')}
      onBack={isOnlyScreen ? undefined : () => navigation.goBack()}
      footer={{
        question: t('account.signIn.newHere'),
        linkLabel: t('account.signIn.createAccount'),
        onPress: () => navigation.navigate('SignUp', { email: getValues('email') || undefined }),
      }}
    >
      {expiredEmail && (
        <Banner tone="info" icon="time-outline" message={t('account.signIn.expired')} />
      )}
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
        onSubmit={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label={t('account.signIn.submit')} isBusy={isBusy} onPress={submitForm} />
      <Button
        variant="text"
        label={t('account.signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ResetPassword', { email: getValues('email') || undefined })
        }
      />
      {isOnlyScreen && hasDeviceStorage && (
        <Button
          variant="tonal"
          icon="phone-portrait-outline"
          label={t('account.signIn.useDevice')}
          // The settings store reports a failed write.
          onPress={() => void switchToDevice({ shouldCopy: false }).catch(() => undefined)}
        />
      )}
    </AuthLayout>
  );
}
