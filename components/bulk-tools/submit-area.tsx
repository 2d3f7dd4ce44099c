import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { PROGRESS_FRACTIONS, PROGRESS_MIN_TASK_COUNT } from '@/constants/bulk-tools';

import type { BulkStatus } from './use-bulk-change';

export interface DisabledReason {
  tone: 'info' | 'error';
  message: string;
}

interface SubmitAreaProps {
  toolName: 'move' | 'shift' | 'purge';
  taskCount: number;
  status: BulkStatus;
  disabledReason: DisabledReason | null;
  onSubmit: () => void;
}

/** A tool's button, with the reason why it is disabled, its progress or its failure. */
export function SubmitArea({
  toolName,
  taskCount: count,
  status,
  disabledReason,
  onSubmit,
}: SubmitAreaProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = status === 'preparing' || status === 'saving';
  const hasProgress = isBusy && count >= PROGRESS_MIN_TASK_COUNT;
  const idleLabel = disabledReason
    ? t(`bulk.${toolName}.action`)
    : t(`bulk.${toolName}.submit`, { count });
  const label = hasProgress ? t(`bulk.progress.${status}`, { count }) : idleLabel;

  return (
    <>
      {disabledReason && (
        <Banner
          icon={disabledReason.tone === 'error' ? 'alert-circle' : 'information-circle-outline'}
          {...disabledReason}
        />
      )}
      {status === 'failed' && !disabledReason && (
        <Banner tone="error" icon="alert-circle" message={t('bulk.failed')} />
      )}
      {hasProgress && <ProgressBar label={label} fraction={PROGRESS_FRACTIONS[status]} />}
      <Button
        variant={toolName === 'purge' ? 'danger' : 'primary'}
        label={label}
        isDisabled={disabledReason !== null}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </>
  );
}
