import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountForm } from '@/components/account/delete-account-form';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen title={t('account.delete.title')} onBack={() => navigation.goBack()}>
      <DeleteAccountForm />
    </ScrollScreen>
  );
}
