import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { useNoteTextStyle, ZERO_WIDTH_SPACE } from './use-note-text-style';

interface NoteInputProps {
  notes: string;
  initialCaretIndex: number;
  onChange: (notes: string) => void;
  /** Receives the distance from the top of the text to the bottom of the caret's line. */
  onCaretMove: (caretBottom: number) => void;
}

/** A text input that grows with its text, so that the paper scrolls and the input does not. */
export function NoteInput({
  notes,
  initialCaretIndex,
  onChange,
  onCaretMove,
}: NoteInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const textStyle = useNoteTextStyle();
  const [contentHeight, setContentHeight] = useState(0);
  // Null until the input's first event. From then on the input controls its own selection.
  const [caretIndex, setCaretIndex] = useState<number | null>(null);

  return (
    <>
      {/* No platform reports the caret's position, so the text before it is measured. */}
      <View aria-hidden style={styles.caretMeasure}>
        <Text
          testID="text-before-caret"
          allowFontScaling={false}
          textBreakStrategy="simple"
          onLayout={(event) => onCaretMove(event.nativeEvent.layout.height)}
          style={textStyle}
        >
          {notes.slice(0, caretIndex ?? initialCaretIndex) + ZERO_WIDTH_SPACE}
        </Text>
      </View>
      <TextInput
        aria-label={t('notes.inputLabel')}
        placeholder={t('notes.placeholder')}
        placeholderTextColor={colors.noteSecondaryText}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        textBreakStrategy="simple"
        value={notes}
        selection={
          caretIndex === null ? { start: initialCaretIndex, end: initialCaretIndex } : undefined
        }
        onChangeText={(text) => {
          setCaretIndex((index) => index ?? initialCaretIndex);
          onChange(text);
        }}
        onSelectionChange={(event) => setCaretIndex(event.nativeEvent.selection.end)}
        onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
        style={[textStyle, styles.input, { minHeight: contentHeight }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  caretMeasure: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  input: { flexGrow: 1, verticalAlign: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
