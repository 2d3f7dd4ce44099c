import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SignOutSection } from '@/components/account/sign-out-section';
import { StorageSection } from '@/components/account/storage-section';
import { AboutSection } from '@/components/settings/about-section';
import { ListSection } from '@/components/settings/list-section';
import { NotificationSection } from '@/components/settings/notification-section';
import { ReminderEmailSection } from '@/components/settings/reminder-email-section';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useStores } from '@/hooks/use-stores';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWebStorage = useStore(useStores().accountStore, (state) => state.status === 'web');
  return (
    <ScrollScreen title={t('settings.title')}>
      <StorageSection />
      {isWebStorage ? <ReminderEmailSection /> : <NotificationSection />}
      <ListSection canExport={isWebStorage} />
      <SignOutSection />
      <AboutSection />
    </ScrollScreen>
  );
}
