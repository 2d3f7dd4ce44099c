import type { ReactNode } from 'react';

import { SignInForm } from '@/components/account/sign-in-form';

export function SignInScreen(): ReactNode {
  return <SignInForm />;
}
