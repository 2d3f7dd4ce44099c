import { addCalendarDays, DAYS_PER_WEEK } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { createStyleHook } from '@/hooks/use-theme';

const SAMPLE_SUNDAY = '2023-01-01';

interface WeekdayPickerProps {
  /** 0 for Sunday to 6 for Saturday. */
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().getDeviceLocale();
  const orderedWeekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <View role="group" aria-label={t('editor.repeat.weekdays')} style={styles.row}>
      {orderedWeekdays.map((weekday) => {
        const date = addCalendarDays(SAMPLE_SUNDAY, weekday);
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatDate(date, 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])}
            style={styles.touchTarget}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <AppText
                variant="metadata"
                weight="semibold"
                color={isSelected ? 'accentForeground' : 'text'}
                numberOfLines={1}
                isCompact
              >
                {formatDate(date, 'shortWeekday')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xxs },
  touchTarget: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.round,
  },
  day: {
    minHeight: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thin,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
