import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_WEIGHTS,
  type FontWeightName,
  MAX_COMPACT_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

export interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  /** Limits scaling to 130%, for text in a shape or bar of fixed size. */
  isCompact?: boolean;
}

// A registered style becomes a CSS class in a browser, which renders faster than an inline style.
const textStyleCache = new Map<string, TextStyle>();

function getTextStyle(
  variant: TextVariant,
  weight: FontWeightName,
  color: string,
  scale: number,
): TextStyle {
  const cacheKey = `${variant} ${weight} ${color} ${scale}`;
  const style =
    textStyleCache.get(cacheKey) ??
    StyleSheet.create({
      text: {
        color,
        fontWeight: FONT_WEIGHTS[weight],
        fontSize: TYPOGRAPHY[variant].fontSize * scale,
        lineHeight: Math.round(TYPOGRAPHY[variant].lineHeight * scale),
      },
    }).text;
  textStyleCache.set(cacheKey, style);
  return style;
}

/** The style includes the system's text size, so its user sets `allowFontScaling={false}`. */
export function useTextStyle({
  variant = 'body',
  color = 'text',
  weight,
  isCompact,
}: TextAppearance): TextStyle {
  const { colors, fontScale } = useTheme();
  const scale = isCompact ? Math.min(fontScale, MAX_COMPACT_FONT_SCALE) : fontScale;
  return getTextStyle(variant, weight ?? TYPOGRAPHY[variant].weight, colors[color], scale);
}

export function AppText({
  variant,
  color,
  weight,
  isCompact,
  style,
  ...textProps
}: TextAppearance & TextProps): ReactNode {
  const textStyle = useTextStyle({ variant, color, weight, isCompact });
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}
