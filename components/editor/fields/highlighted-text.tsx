import type { TextRange } from '@tickover/domain';
import { Fragment, type ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

interface HighlightedTextProps {
  text: string;
  /** In text order, without overlaps. */
  ranges: readonly TextRange[];
  style?: StyleProp<TextStyle>;
  highlightStyle: StyleProp<TextStyle>;
}

export function HighlightedText({
  text,
  ranges,
  style,
  highlightStyle,
}: HighlightedTextProps): ReactNode {
  return (
    <Text allowFontScaling={false} style={style}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={highlightStyle}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
