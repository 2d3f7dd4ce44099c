import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 'md', color = 'secondaryText' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
