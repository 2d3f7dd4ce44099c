import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Small icons scale with the text beside them. Large ones are in bars and shapes of fixed size. */
function getIconSize(size: keyof typeof ICON_SIZE, fontScale: number): number {
  if (ICON_SIZE[size] >= ICON_SIZE.lg) return ICON_SIZE[size];
  return Math.round(ICON_SIZE[size] * Math.min(fontScale, MAX_COMPACT_FONT_SCALE));
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 'md', color = 'secondaryText' }: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <Ionicons name={name} size={getIconSize(size, fontScale)} color={colors[color]} aria-hidden />
  );
}
