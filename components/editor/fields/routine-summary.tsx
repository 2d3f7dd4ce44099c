import {
  getLocalDate,
  listNextDueDates,
  listRecentCompletions,
  type Schedule,
  type Task,
  taskFieldsSchema,
} from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshot } from '@/hooks/use-stores';

const DATE_COUNT = 3;
const DATE_SEPARATOR = ', ';

/** Renders nothing while the number of days is invalid. */
export function NextDates({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  if (!taskFieldsSchema.shape.recurrenceDays.safeParse(schedule.recurrenceDays).success)
    return null;

  const dates = listNextDueDates(schedule, DATE_COUNT).map(formatNearDate).join(DATE_SEPARATOR);
  return (
    <AppText variant="caption" color="secondaryText">
      {dates ? t('editor.repeat.nextDates', { dates }) : t('editor.repeat.noNextDates')}
    </AppText>
  );
}

/** Renders nothing for a routine that has never been completed. */
export function RecentCompletions({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const completionDates = listRecentCompletions(useSnapshot(), task, DATE_COUNT).map(
    (completedAt) => formatNearDate(getLocalDate(Date.parse(completedAt))),
  );
  const [date, ...earlierDates] = new Set(completionDates);
  if (!date) return null;

  return (
    <AppText variant="caption" color="secondaryText">
      {earlierDates.length > 0
        ? t('editor.repeat.lastDoneWithEarlier', {
            date,
            earlierDates: earlierDates.join(DATE_SEPARATOR),
          })
        : t('editor.repeat.lastDone', { date })}
    </AppText>
  );
}
