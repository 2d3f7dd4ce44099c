import { type CalendarDate, getDayOfMonth } from '@tickover/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BORDER, SPACING } from '@/constants/layout';
import { LIST_SIZE } from '@/constants/list';
import { UPPERCASE_LETTER_SPACING } from '@/constants/typography';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyleHook } from '@/hooks/use-theme';
import { capitalizeFirstLetter } from '@/utils/formatters';

interface PageHeaderProps {
  date: CalendarDate;
  /** The line under the weekday. */
  children: ReactNode;
}

export function PageHeader({ date, children }: PageHeaderProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="title"
          role="heading"
          aria-label={formatDate(date, 'longWeekdayDateYear')}
          isCompact
        >
          {capitalizeFirstLetter(formatDate(date, 'weekday'))}
        </AppText>
        {children}
      </View>
      <View aria-hidden style={styles.date}>
        <AppText variant="dayNumber" color="accent" isCompact>
          {getDayOfMonth(date)}
        </AppText>
        <AppText variant="columnHeader" color="secondaryText" isCompact style={styles.month}>
          {formatDate(date, 'shortMonthYear')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: LIST_SIZE.pageHeader,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: BORDER.medium,
    borderBottomColor: colors.accent,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  date: { alignItems: 'flex-end' },
  month: { textTransform: 'uppercase', letterSpacing: UPPERCASE_LETTER_SPACING },
}));
