import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { describeRequestError } from './describe-request-error';
import { useAccount } from './use-account';

/** Renders nothing in device storage. `children` are further rows of the same card. */
export function SignOutSection({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { accountStore } = useStores();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();
  const isSignedIn = useAccount((state) => state.status === 'web');
  const flushing = useMutation({ mutationFn: useAccount((state) => state.syncNow) });
  const signingOut = useMutation({
    mutationFn: useAccount((state) => state.signOut),
    onError: (error) => showToast({ message: describeRequestError(t, error) }),
  });

  async function confirmSignOut(): Promise<void> {
    if (flushing.isPending) return;
    const { sync } = accountStore.getState();
    if (sync.pendingCount > 0 && sync.failure === null) await flushing.mutateAsync();

    const {
      status,
      sync: { pendingCount },
    } = accountStore.getState();
    if (status !== 'web') return;
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message:
        pendingCount > 0
          ? t('account.signOut.pendingMessage', { count: pendingCount })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) signingOut.mutate();
  }

  if (!isSignedIn) return null;
  return (
    <Section>
      <SectionRow
        icon="log-out-outline"
        label={t('account.signOut.label')}
        value={flushing.isPending ? t('account.signOut.busy') : undefined}
        isDestructive
        onPress={() => void confirmSignOut()}
      />
      {children}
    </Section>
  );
}
