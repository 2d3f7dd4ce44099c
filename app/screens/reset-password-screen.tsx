import { type ReactNode, useState } from 'react';

import { ResetConfirmForm } from '@/components/account/reset-confirm-form';
import { ResetRequestForm } from '@/components/account/reset-request-form';
import { useRouteParams } from '@/hooks/use-app-navigation';

export function ResetPasswordScreen(): ReactNode {
  const params = useRouteParams<'ResetPassword'>();
  const [{ email, isCodeSent }, setStep] = useState({
    email: params?.email ?? '',
    isCodeSent: false,
  });

  return isCodeSent ? (
    <ResetConfirmForm email={email} onBack={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <ResetRequestForm
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
