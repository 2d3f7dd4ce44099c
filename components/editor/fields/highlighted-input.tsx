import type { TextRange } from '@tickover/domain';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { EDITOR_SIZE } from '@/constants/editor';
import { createStyleHook } from '@/hooks/use-theme';

import { HighlightedText } from './highlighted-text';

export interface HighlightedInputProps extends Omit<
  TextInputProps,
  'children' | 'onSubmitEditing'
> {
  value: string;
  ranges: readonly TextRange[];
  /** Called by the return key, which inserts no line break and keeps the focus. */
  onSubmit: () => void;
  ref?: Ref<TextInput>;
}

/** An input that wraps and grows with its text, and highlights `ranges`. */
export function HighlightedInput({
  value,
  ranges,
  onSubmit,
  style,
  ...inputProps
}: HighlightedInputProps): ReactNode {
  const styles = useStyles();
  const hasHighlights = ranges.length > 0;

  return (
    <TextInput
      multiline
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      // Styled text is passed as children, which an input accepts only in place of `value`.
      value={hasHighlights ? undefined : value}
      style={[style, styles.input]}
      {...inputProps}
    >
      {hasHighlights ? (
        <HighlightedText text={value} ranges={ranges} highlightStyle={styles.highlight} />
      ) : null}
    </TextInput>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { maxHeight: EDITOR_SIZE.descriptionMaxHeight },
  highlight: { color: colors.accentText, backgroundColor: colors.accentBackground },
}));
