import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/components/ui/use-announcement';

interface ExportSentStateProps {
  recipient: string;
  onDone: () => void;
  onSendAnother: () => void;
}

export function ExportSentState({
  recipient,
  onDone,
  onSendAnother,
}: ExportSentStateProps): ReactNode {
  const { t } = useTranslation();
  const message = t('account.export.sentMessage', { email: recipient });
  useAnnouncement(message);
  return (
    <Card role="alert">
      <EmptyState icon="checkmark" title={t('account.export.sent')} message={message}>
        <Button isRound label={t('account.export.done')} onPress={onDone} />
        <Button variant="text" label={t('account.export.sendAnother')} onPress={onSendAnother} />
      </EmptyState>
    </Card>
  );
}
