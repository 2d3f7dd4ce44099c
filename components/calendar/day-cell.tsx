import { type CalendarDate, getDayOfMonth } from '@tickover/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import type { CalendarDay } from './use-calendar-days';

interface DayCellProps extends CalendarDay {
  isSelected: boolean;
  minHeight: number;
  onPress: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  label,
  taskCount,
  status,
  hasForecast,
  isToday,
  isSelected,
  minHeight,
  onPress,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const circleSize = CALENDAR_SIZE.dayCircle * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        { minHeight },
        minHeight >= CALENDAR_SIZE.tabletDayCell && styles.tallCell,
      ]}
    >
      <View
        style={[
          styles.circle,
          { width: circleSize, height: circleSize },
          isSelected && styles.selectedCircle,
          isToday && styles.todayCircle,
        ]}
      >
        <AppText
          variant="control"
          weight={isToday ? 'bold' : 'medium'}
          color={isToday ? 'accentForeground' : 'text'}
          isCompact
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.marks}>
        {status && <View testID={`${status}-dot`} style={[styles.dot, styles[status]]} />}
        {taskCount > 0 && (
          <AppText
            variant="columnHeader"
            color={status ? `${status}Text` : 'secondaryText'}
            isCompact
          >
            {taskCount}
          </AppText>
        )}
        {hasForecast && taskCount === 0 && <Icon name="repeat" size="xs" />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  cell: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.page,
  },
  tallCell: { gap: SPACING.xs, paddingTop: SPACING.md },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  selectedCircle: { borderWidth: BORDER.medium, borderColor: colors.accent },
  todayCircle: { backgroundColor: colors.accent },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xxs,
  },
  dot: {
    width: CALENDAR_SIZE.statusDot,
    height: CALENDAR_SIZE.statusDot,
    borderRadius: RADIUS.round,
  },
  overdue: { backgroundColor: colors.overdueDot },
  dueToday: { backgroundColor: colors.dueTodayDot },
}));
