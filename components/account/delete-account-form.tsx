import { deleteAccountRequestSchema } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { PasswordField } from './password-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

export function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation();
  const { accountStore, listStore } = useStores();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();
  const email = useAccount((state) => state.account?.email);
  const { control, isBusy, errorMessage, submitForm } = useRequestForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { password: '' },
    confirmSubmit: () =>
      confirmAction({
        title: t('account.delete.confirmTitle'),
        message: t('account.delete.confirmMessage', {
          count: listStore.getState().snapshot.tasks.length,
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }),
    async sendRequest({ password }) {
      await accountStore.getState().deleteAccount(password);
      showToast({ message: t('account.delete.deleted') });
    },
    errorTexts: {
      invalid_credentials: { field: 'password', message: t('account.errors.wrongPassword') },
    },
  });

  return (
    <>
      <Banner
        tone="error"
        icon="warning-outline"
        message={t('account.delete.warning', { email })}
      />
      <AppText color="secondaryText">{t('account.delete.advice')}</AppText>
      <PasswordField control={control} name="password" onSubmit={submitForm} />
      <FieldError message={errorMessage} />
      <Button
        variant="danger"
        label={t('account.delete.title')}
        isBusy={isBusy}
        onPress={submitForm}
      />
    </>
  );
}
