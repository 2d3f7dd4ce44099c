import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ExportForm } from '@/components/account/export-form';
import { ExportSentState } from '@/components/account/export-sent-state';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const taskCount = useStore(useStores().listStore, (state) => state.snapshot.tasks.length);
  const [recipient, setRecipient] = useState<string | null>(null);

  return (
    <ScrollScreen
      title={t('account.export.title')}
      subtitle={t('account.export.subtitle', { count: taskCount })}
      backLabel={t('common.tabs.settings')}
      onBack={() => navigation.goBack()}
    >
      {recipient === null ? (
        <ExportForm onSent={setRecipient} />
      ) : (
        <ExportSentState
          recipient={recipient}
          onDone={() => navigation.goBack()}
          onSendAnother={() => setRecipient(null)}
        />
      )}
    </ScrollScreen>
  );
}
