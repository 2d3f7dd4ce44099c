import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';

import { DateOrderQuestion } from './date-order-question';
import { FinishedState } from './finished-state';
import { ImportPreview } from './import-preview';
import { ImportStart } from './import-start';
import { TransferCard } from './transfer-card';
import { TransferLayout } from './transfer-layout';
import { useImportFlow } from './use-import-flow';

export function ImportView(): ReactNode {
  const { t } = useTranslation();
  const { step, picker, setStep, answerDateOrder, importEntries, undoChange } = useImportFlow();

  function renderStep(): ReactNode {
    switch (step.name) {
      case 'start':
        return <ImportStart picker={picker} />;
      case 'dateOrder':
        return (
          <DateOrderQuestion
            details={step.details}
            onAnswer={(dateOrder) => answerDateOrder(step.file, dateOrder)}
          />
        );
      case 'preview':
        return (
          <ImportPreview
            preview={step}
            onUndatedDateChange={(undatedDate) => setStep({ ...step, undatedDate })}
            onConfirm={(entries) => void importEntries(step, entries)}
          />
        );
      case 'progress': {
        const title = t('transfer.import.progress', { count: step.taskCount });
        return (
          <TransferCard
            icon="download-outline"
            title={title}
            detail={t('transfer.import.progressDetail')}
          >
            <ProgressBar label={title} fraction={step.fraction} />
          </TransferCard>
        );
      }
      case 'done':
        return (
          <FinishedState
            title={t('transfer.import.doneTitle', { count: step.change.tasks.length })}
            message={t('transfer.import.doneMessage')}
          >
            <Button
              variant="text"
              label={t('transfer.import.undo')}
              onPress={() => void undoChange(step.change)}
            />
          </FinishedState>
        );
    }
  }

  // The key starts each step scrolled to the top.
  return (
    <TransferLayout key={step.name} screenName="import">
      {renderStep()}
      {step.name !== 'start' && step.name !== 'progress' && (
        <Button
          variant="text"
          label={t('transfer.chooseAnotherFile')}
          isBusy={picker.isBusy}
          onPress={picker.pickFile}
        />
      )}
    </TransferLayout>
  );
}
