import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionsSection } from '@/components/account/rejections-section';
import { SignOutSection } from '@/components/account/sign-out-section';
import { SyncSection } from '@/components/account/sync-section';
import { useAccount } from '@/components/account/use-account';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SectionRow } from '@/components/ui/section-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const email = useAccount((state) => state.account?.email);

  return (
    <ScrollScreen
      title={t('account.details.title')}
      subtitle={email}
      backLabel={t('common.tabs.settings')}
      onBack={() => navigation.goBack()}
    >
      <RejectionsSection />
      <SyncSection />
      <SignOutSection>
        <SectionRow
          icon="trash-outline"
          label={t('account.delete.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SignOutSection>
    </ScrollScreen>
  );
}
