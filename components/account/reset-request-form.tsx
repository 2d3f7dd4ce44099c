import { resetRequestSchema } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AuthLayout } from './auth-layout';
import { EmailField } from './email-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onCodeSent }: ResetRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestReset = useAccount((state) => state.requestReset);
  const { control, isBusy, errorMessage, submitForm } = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async sendRequest({ email }) {
      await requestReset(email);
      onCodeSent(email);
    },
  });

  return (
    <AuthLayout
      title={t('account.reset.title')}
      subtitle={t('account.reset.subtitle')}
      onBack={() => navigation.popTo('SignIn')}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <FieldError message={errorMessage} />
      <Button label={t('account.reset.sendCode')} isBusy={isBusy} onPress={submitForm} />
    </AuthLayout>
  );
}
