import type { ReactNode } from 'react';

import { SignUpForm } from '@/components/account/sign-up-form';
import { useRouteParams } from '@/hooks/use-app-navigation';

export function SignUpScreen(): ReactNode {
  return <SignUpForm initialEmail={useRouteParams<'SignUp'>()?.email} />;
}
