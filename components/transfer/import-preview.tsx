import type { CalendarDate } from '@tickover/domain';
import { type ImportEntry, planImport } from '@tickover/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickers } from '@/components/pickers/use-pickers';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';

import { ErrorBanner } from './error-banner';
import { ImportSummary } from './import-summary';
import { TransferCard } from './transfer-card';
import type { PreviewStep } from './use-import-flow';
import { WarningSections } from './warning-sections';

interface ImportPreviewProps {
  preview: PreviewStep;
  onUndatedDateChange: (date: CalendarDate) => void;
  onConfirm: (entries: ImportEntry[]) => void;
}

export function ImportPreview({
  preview,
  onUndatedDateChange,
  onConfirm,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pickDate } = usePickers();
  const { fileName, result, undatedDate } = preview;
  const plan = planImport(useScreenSnapshot(), result);
  const { entries, exceededLimit } = plan;
  const undatedCount = entries.filter((entry) => entry.isUndated).length;

  async function editUndatedDate(): Promise<void> {
    const date = await pickDate({ title: t('transfer.import.undatedLabel'), date: undatedDate });
    if (date) onUndatedDateChange(date);
  }

  return (
    <>
      <TransferCard
        icon="document-text-outline"
        title={fileName}
        detail={t(`transfer.formats.${result.format}`)}
      >
        <ImportSummary plan={plan} undatedDate={undatedDate} />
        <ErrorBanner message={exceededLimit && t(`common.limits.${exceededLimit}`)} />
        {entries.length > 0 && (
          <Button
            label={t('transfer.import.confirm', { count: entries.length })}
            isDisabled={exceededLimit !== null}
            onPress={() => onConfirm(entries)}
          />
        )}
      </TransferCard>
      {undatedCount > 0 && (
        <Section title={t('transfer.import.undatedTitle', { count: undatedCount })}>
          <SectionRow
            icon="calendar-outline"
            label={t('transfer.import.undatedLabel')}
            value={formatDate(undatedDate, 'weekdayDateYear')}
            onPress={() => void editUndatedDate()}
          />
        </Section>
      )}
      <WarningSections warnings={plan.warnings} format={result.format} />
    </>
  );
}
