import { type CalendarDate, type DaySummary, getDayOfMonth } from '@tickover/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

interface DayCellProps extends DaySummary {
  hasForecast: boolean;
  isSelected: boolean;
  onPress: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  taskCount,
  incompleteCount,
  hasForecast,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, isWide } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isToday = date === today;
  const status = incompleteCount > 0 && date <= today && (isToday ? 'dueToday' : 'overdue');
  const circleSize = CALENDAR_SIZE.dayCircle * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const labelParts = [
    formatDate(date, 'longWeekdayDateYear'),
    isToday && t('calendar.day.today'),
    taskCount > 0 && t('common.taskCount', { count: taskCount }),
    status && t(`calendar.day.${status}`),
    hasForecast && t('calendar.day.forecast'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, isWide && styles.wideCell]}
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
    minHeight: CALENDAR_SIZE.dayCell,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.page,
  },
  wideCell: { minHeight: CALENDAR_SIZE.wideDayCell, gap: SPACING.xs, paddingTop: SPACING.md },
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
