import { DAYS_PER_WEEK, getIndexInWeek } from '@tickover/domain';
import { useWindowDimensions } from 'react-native';

import { CALENDAR_SIZE } from '@/constants/calendar';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import type { CalendarDay } from './use-calendar-days';

/** The minimum height of a cell for the month of `days`. In the wide layout the weeks fill the window. */
export function useDayCellHeight(days: CalendarDay[]): number {
  const { height } = useWindowDimensions();
  const { isTablet, isWide } = useTheme();
  const { firstWeekday } = useServices().getDeviceLocale();
  const { dayCell, tabletDayCell, wideReservedHeight } = CALENDAR_SIZE;
  if (!isWide) return isTablet ? tabletDayCell : dayCell;

  const blankCount = getIndexInWeek(days[0].date, firstWeekday);
  const weekCount = Math.ceil((blankCount + days.length) / DAYS_PER_WEEK);
  return Math.max(dayCell, Math.floor((height - wideReservedHeight) / weekCount));
}
