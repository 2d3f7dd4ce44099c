import { EXPORT_FORMATS, type ExportRequest, exportRequestSchema } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { OptionList } from '@/components/ui/option-list';
import { SPACING } from '@/constants/layout';

import { EmailField } from './email-field';
import { useAccount } from './use-account';
import { useRequestForm } from './use-request-form';

const FORMAT_ICONS = { html: 'document-text-outline', csv: 'grid-outline' } as const;

export function ExportForm({ onSent }: { onSent: (recipient: string) => void }): ReactNode {
  const { t } = useTranslation();
  const email = useAccount((state) => state.account?.email);
  const isConnected = useAccount((state) => state.sync.isConnected);
  const sendExport = useAccount((state) => state.sendExport);
  const { control, isBusy, errorMessage, submitForm } = useRequestForm<ExportRequest>({
    schema: exportRequestSchema,
    defaultValues: { format: 'html', to: email },
    async sendRequest(request) {
      await sendExport(request);
      onSent(request.to);
    },
    errorTexts: {
      network: { message: t('account.export.offline') },
      timeout: { message: t('account.export.timeout') },
      rate_limited: { message: t('account.export.dailyLimit') },
      payload_too_large: { message: t('account.export.tooLarge') },
      recipient_rejected: { field: 'to', message: t('account.errors.recipientRejected') },
    },
  });
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;

  return (
    <>
      <View style={styles.formatField}>
        <AppText variant="caption" weight="semibold" color="secondaryText" aria-hidden>
          {t('account.export.format')}
        </AppText>
        <Card style={styles.formatCard}>
          <OptionList
            label={t('account.export.format')}
            options={EXPORT_FORMATS.map((value) => ({
              value,
              icon: FORMAT_ICONS[value],
              label: t(`account.export.${value}`),
              detail: t(`account.export.${value}Detail`),
            }))}
            selectedValue={format}
            onSelect={setFormat}
          />
        </Card>
      </View>
      <EmailField
        control={control}
        name="to"
        label={t('account.export.recipient')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={isConnected ? submitForm : undefined}
      />
      {isConnected ? (
        <FieldError message={errorMessage} />
      ) : (
        <Banner tone="info" icon="cloud-offline-outline" message={t('account.export.offline')} />
      )}
      <Button
        icon="paper-plane-outline"
        label={t('account.export.submit')}
        isDisabled={!isConnected}
        isBusy={isBusy}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  formatField: { gap: SPACING.xs + SPACING.xxs },
  formatCard: { padding: SPACING.xs },
});
