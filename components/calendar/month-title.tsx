import type { CalendarDate } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { LARGE_TITLE_MIN_WIDTH, TITLE_CHARACTER_WIDTH_RATIO } from '@/constants/calendar';
import { MAX_COMPACT_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import { capitalizeFirstLetter } from '@/utils/formatters';

/** Abbreviates a month that does not fit on one line, so that the grid under it never moves. */
export function MonthTitle({ monthStart }: { monthStart: CalendarDate }): ReactNode {
  const { formatDate } = useFormatters();
  const fontScale = Math.min(useTheme().fontScale, MAX_COMPACT_FONT_SCALE);
  const [availableWidth, setAvailableWidth] = useState(Infinity);

  const variant = availableWidth / fontScale >= LARGE_TITLE_MIN_WIDTH ? 'title' : 'heading';
  const characterWidth = TYPOGRAPHY[variant].fontSize * fontScale * TITLE_CHARACTER_WIDTH_RATIO;
  const year = monthStart.slice(0, 4);
  const fullTitle = capitalizeFirstLetter(`${formatDate(monthStart, 'month')} ${year}`);
  const title =
    fullTitle.length * characterWidth <= availableWidth
      ? fullTitle
      : capitalizeFirstLetter(formatDate(monthStart, 'shortMonthYear'));

  return (
    <AppText
      variant={variant}
      role="heading"
      aria-label={fullTitle}
      aria-live="polite"
      isCompact
      numberOfLines={1}
      // A browser reports a width of 0 while the tab is hidden.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || availableWidth)}
      style={styles.title}
    >
      {title.replace(year, '')}
      <AppText variant={variant} color="accent" isCompact>
        {year}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
