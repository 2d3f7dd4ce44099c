import { addCalendarMonths, type CalendarDate, isDueDateInRange } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { LARGE_TITLE_MIN_WIDTH } from '@/constants/calendar';
import { BORDER, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyleHook, useTheme } from '@/hooks/use-theme';
import { capitalizeFirstLetter } from '@/utils/formatters';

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
  const { formatDate } = useFormatters();
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const variant = width / fontScale >= LARGE_TITLE_MIN_WIDTH ? 'title' : 'heading';

  return (
    <View style={styles.header}>
      <AppText variant={variant} role="heading" aria-live="polite" isCompact style={styles.title}>
        {capitalizeFirstLetter(formatDate(monthStart, 'month'))}{' '}
        <AppText variant={variant} color="accent" isCompact>
          {monthStart.slice(0, 4)}
        </AppText>
      </AppText>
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
  title: { flex: 1 },
}));
