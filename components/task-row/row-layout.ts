import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { Theme } from '@/hooks/use-theme';

/** `wide` has seven columns, `paired` five, and `stacked` puts every detail under the description. */
export type RowLayout = 'wide' | 'paired' | 'stacked';

export function getRowLayout({ isWide, isStacked, fontScale }: Theme): RowLayout {
  if (isStacked) return 'stacked';
  return isWide && fontScale <= MAX_COMPACT_FONT_SCALE ? 'wide' : 'paired';
}
