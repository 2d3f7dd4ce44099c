import { addCalendarMonths, type CalendarDate, isDueDateInRange } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { BORDER, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { MonthTitle } from './month-title';

interface MonthHeaderProps {
  monthStart: CalendarDate;
  onChangeMonth: (monthCount: number) => void;
  onSelectToday: () => void;
}

export function MonthHeader({
  monthStart,
  onChangeMonth,
  onSelectToday,
}: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <MonthTitle monthStart={monthStart} />
      <Button
        variant="text"
        size="small"
        isCompact
        label={t('common.dates.today')}
        onPress={onSelectToday}
      />
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        isDisabled={!isDueDateInRange(addCalendarMonths(monthStart, -1))}
        onPress={() => onChangeMonth(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        isDisabled={!isDueDateInRange(addCalendarMonths(monthStart, 1))}
        onPress={() => onChangeMonth(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: BORDER.medium,
    borderBottomColor: colors.accent,
  },
}));
