import type { DateOrder, FileErrorDetails } from '@tickover/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';

import { TransferCard } from './transfer-card';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

interface DateOrderQuestionProps {
  details: FileErrorDetails;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ details, onAnswer }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { value, rowNumber, candidateDates } = details;
  const title = t('transfer.import.dateOrder.title', { value });
  useAnnouncement(title);

  return (
    <>
      <TransferCard
        icon="calendar-outline"
        title={title}
        detail={t('transfer.import.dateOrder.message', { rowNumber })}
      />
      <Section>
        {candidateDates &&
          DATE_ORDERS.map((dateOrder) => (
            <SectionRow
              key={dateOrder}
              label={formatDate(candidateDates[dateOrder], 'weekdayDateYear')}
              value={t(`transfer.import.dateOrder.${dateOrder}`)}
              onPress={() => onAnswer(dateOrder)}
            />
          ))}
      </Section>
    </>
  );
}
