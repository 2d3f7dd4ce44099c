import { MAX_NOTES_LENGTH } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTextStyle } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { EDITOR_SIZE } from '@/constants/editor';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import type { SetDraftFields, TaskFormControl } from '../form/use-task-form';

interface NotesFieldProps {
  control: TaskFormControl;
  onChange: SetDraftFields;
}

/** Fills the remaining height of the sheet. Longer notes scroll inside it. */
export function NotesField({ control, onChange }: NotesFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const textStyle = useTextStyle({ color: 'noteText' });
  const {
    field: { ref: inputRef, value },
    fieldState: { error },
  } = useController({ control, name: 'notes' });

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        aria-label={t('editor.notes')}
        placeholder={t('editor.notes')}
        placeholderTextColor={colors.noteSecondaryText}
        selectionColor={colors.accent}
        allowFontScaling={false}
        multiline
        value={value}
        onChangeText={(notes) => onChange({ notes })}
        style={[textStyle, styles.input, { height: EDITOR_SIZE.notesHeight * fontScale }]}
      />
      <FieldError message={error && t('editor.errors.tooLong', { max: MAX_NOTES_LENGTH })} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { flexGrow: 1, gap: SPACING.xs, paddingTop: SPACING.md },
  input: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.badge,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.noteBackground,
    textAlignVertical: 'top',
  },
}));
