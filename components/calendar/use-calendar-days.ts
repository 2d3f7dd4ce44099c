import {
  type CalendarDate,
  type DaySummary,
  forecastMonth,
  hasForecastOn,
  type ListSnapshot,
  summarizeMonth,
  type Task,
  type TaskFilter,
} from '@tickover/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';

export interface CalendarDay {
  date: CalendarDate;
  /** The accessible name. It states what the cell shows by colour and icon. */
  label: string;
  taskCount: number;
  status: 'overdue' | 'dueToday' | null;
  hasForecast: boolean;
  isToday: boolean;
}

interface MonthQuery {
  snapshot: ListSnapshot;
  filter: TaskFilter;
  routines: readonly Task[];
  monthStart: CalendarDate;
}

function getDayStatus(day: DaySummary, today: CalendarDate): CalendarDay['status'] {
  if (day.incompleteCount === 0 || day.date > today) return null;
  return day.date === today ? 'dueToday' : 'overdue';
}

/** Returns every day of the month, in order. */
export function useCalendarDays({
  snapshot,
  filter,
  routines,
  monthStart,
}: MonthQuery): CalendarDay[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const forecast = forecastMonth(routines, monthStart);
  const forecastLabel = t('calendar.day.forecast');

  return summarizeMonth(snapshot, monthStart, filter).map((day) => {
    const { date, taskCount } = day;
    const status = getDayStatus(day, today);
    const hasForecast = hasForecastOn(forecast, date);
    const isToday = date === today;
    const labelParts = [
      formatDate(date, 'longWeekdayDateYear'),
      isToday && t('calendar.day.today'),
      taskCount > 0 && t('common.taskCount', { count: taskCount }),
      status && t(`calendar.day.${status}`),
      hasForecast && forecastLabel,
    ];
    const label = labelParts.filter(Boolean).join(', ');
    return { date, label, taskCount, status, hasForecast, isToday };
  });
}
