import { type Backup, MAX_BACKUP_MEGABYTES, parseBackup } from '@tickover/formats';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { BackupStart } from './backup-start';
import { FinishedState } from './finished-state';
import { RestorePreview } from './restore-preview';
import { TransferLayout } from './transfer-layout';
import { useFilePicker } from './use-file-picker';

type BackupStep =
  | { name: 'start' }
  | { name: 'preview'; fileName: string; backup: Backup }
  | { name: 'done'; taskCount: number };

export function BackupView(): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<BackupStep>({ name: 'start' });
  const returnToStart = (): void => setStep({ name: 'start' });
  const picker = useFilePicker({
    maxMegabytes: MAX_BACKUP_MEGABYTES,
    onOpen: ({ fileName, text }) =>
      setStep({ name: 'preview', fileName, backup: parseBackup(text) }),
  });

  // The key starts each step scrolled to the top.
  return (
    <TransferLayout key={step.name} screenName="backup">
      {step.name === 'start' && <BackupStart picker={picker} />}
      {step.name === 'preview' && (
        <RestorePreview
          fileName={step.fileName}
          backup={step.backup}
          onRestored={(taskCount) => setStep({ name: 'done', taskCount })}
          onCancel={returnToStart}
        />
      )}
      {step.name === 'done' && (
        <FinishedState
          title={t('transfer.restore.doneTitle')}
          message={
            step.taskCount > 0
              ? t('transfer.restore.doneMessage', { count: step.taskCount })
              : t('transfer.restore.doneNoTasks')
          }
        >
          <Button variant="text" label={t('transfer.restore.finish')} onPress={returnToStart} />
        </FinishedState>
      )}
    </TransferLayout>
  );
}
