import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui/use-dialogs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShowToast, useStores } from '@/hooks/use-stores';
import { isOffline } from '@/services/sync/sync-status';
import type { StorageMode } from '@/stores/settings-store';

import { describeRequestError } from './describe-request-error';

interface StorageSwitch {
  isSwitching: boolean;
  /** Offers to copy the tasks, then switches, by way of Sign-in where that is needed. */
  switchStorage: (mode: StorageMode) => Promise<void>;
}

export function useStorageSwitch(): StorageSwitch {
  const { t } = useTranslation();
  const { accountStore, listStore } = useStores();
  const { chooseOption } = useDialogs();
  const navigation = useAppNavigation();
  const showToast = useShowToast();

  const switching = useMutation({
    async mutationFn({ mode, shouldCopy }: { mode: StorageMode; shouldCopy: boolean }) {
      const { switchToDevice, switchToWeb } = accountStore.getState();
      if (mode === 'device') {
        await switchToDevice({ shouldCopy });
        showToast({ message: t('account.storage.switchedToDevice') });
      } else if ((await switchToWeb({ shouldCopy })) === 'switched') {
        showToast({ message: t('account.storage.switchedToWeb') });
      } else {
        navigation.navigate('SignIn');
      }
    },
    onError: (error) => showToast({ message: describeRequestError(t, error) }),
  });

  /** Resolves to null when the user cancels. */
  async function offerCopy(mode: StorageMode): Promise<'copy' | 'skip' | null> {
    const { sync } = accountStore.getState();
    const taskCount = listStore.getState().snapshot.tasks.length;
    const isCountKnown = sync.downloadedTaskCount === null;
    if (isCountKnown && taskCount === 0) return 'skip';

    const direction = mode === 'web' ? 'toWeb' : 'toDevice';
    return chooseOption({
      title: t(`account.storage.${direction}Title`),
      message: t(`account.storage.${direction}Message`),
      options: [
        {
          value: 'copy',
          icon: 'copy-outline',
          label: isCountKnown
            ? t('account.storage.copy', { count: taskCount })
            : t('account.storage.copyAll'),
          detail: t(`account.storage.${isOffline(sync) ? 'copyOfflineDetail' : 'copyDetail'}`),
        },
        { value: 'skip', icon: 'swap-horizontal-outline', label: t('account.storage.skipCopy') },
      ],
    });
  }

  return {
    isSwitching: switching.isPending,
    async switchStorage(mode) {
      if (switching.isPending || mode === accountStore.getState().status) return;
      const choice = await offerCopy(mode);
      if (choice) switching.mutate({ mode, shouldCopy: choice === 'copy' });
    },
  };
}
