import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { BORDER, RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import type { HighlightedInputProps } from './highlighted-input';
import { HighlightedText } from './highlighted-text';

/**
 * A textarea cannot style a part of its text or grow with it. Its text is transparent, and a styled
 * copy of its text or placeholder behind it sets the height.
 */
export function HighlightedInput({
  value,
  ranges,
  onSubmit,
  style,
  autoFocus,
  ref,
  ...inputProps
}: HighlightedInputProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  // `autoFocus` would scroll the sheet's container, because the sheet starts below the page.
  useEffect(() => {
    const textArea: HTMLTextAreaElement | null = inputRef.current;
    if (!autoFocus || !textArea) return;
    textArea.focus({ preventScroll: true });
    textArea.setSelectionRange(textArea.value.length, textArea.value.length);
  }, [autoFocus]);

  return (
    <View>
      <View aria-hidden style={value === '' && styles.invisible}>
        <HighlightedText
          text={value || (inputProps.placeholder ?? '')}
          ranges={ranges}
          style={style}
          highlightStyle={styles.highlight}
        />
      </View>
      <TextInput
        ref={inputRef}
        multiline
        value={value}
        style={[style, styles.input]}
        onKeyPress={(event) => {
          const { nativeEvent } = event;
          const isComposing = nativeEvent instanceof KeyboardEvent && nativeEvent.isComposing;
          if (nativeEvent.key !== 'Enter' || isComposing) return;
          event.preventDefault();
          onSubmit();
        }}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    color: colors.transparent,
    caretColor: colors.accent,
    // The caret is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invisible: { opacity: 0 },
  highlight: {
    color: colors.accentText,
    backgroundColor: colors.accentBackground,
    borderRadius: RADIUS.badge,
    boxShadow: `0 0 0 ${BORDER.thin}px ${colors.accentBackground}`,
  },
}));
