import type { TextStyle } from 'react-native';

import { useTextStyle } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { NOTE_LINE_HEIGHT } from '@/constants/note-pad';
import { useTheme } from '@/hooks/use-theme';

/** A text layout drops an empty last line unless this invisible character follows it. */
export const ZERO_WIDTH_SPACE = '\u200b';

/** The reader, the editor and the ruled lines share this style, so that their lines coincide. */
export function useNoteTextStyle(): TextStyle & { lineHeight: number } {
  const textStyle = useTextStyle({ variant: 'lead', color: 'noteText' });
  const lineHeight = Math.round(NOTE_LINE_HEIGHT * useTheme().fontScale);
  return { ...textStyle, lineHeight, paddingHorizontal: SPACING.xl, paddingVertical: 0 };
}
