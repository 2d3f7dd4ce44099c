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
const NO_BREAK_SPACE = '\u00a0';

/** Joins formatted dates so that a line breaks only between them. */
function joinDates(dates: readonly string[]): string {
  return dates.map((date) => date.replaceAll(' ', NO_BREAK_SPACE)).join(DATE_SEPARATOR);
}

/** Renders nothing while the number of days is invalid. */
export function NextDates({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  if (!taskFieldsSchema.shape.recurrenceDays.safeParse(schedule.recurrenceDays).success)
    return null;

  const dates = joinDates(listNextDueDates(schedule, DATE_COUNT).map(formatNearDate));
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
            earlierDates: joinDates(earlierDates),
          })
        : t('editor.repeat.lastDone', { date })}
    </AppText>
  );
}
