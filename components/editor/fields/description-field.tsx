import { MAX_DESCRIPTION_LENGTH } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TextAppearance, useTextStyle } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { MAX_TITLE_LENGTH } from '@/constants/editor';
import { BORDER, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import type { TaskForm } from '../form/use-task-form';
import { HighlightedInput } from './highlighted-input';

interface DescriptionFieldProps {
  form: TaskForm;
  /** A title is larger and has an accent rule under it. */
  variant: 'title' | 'compact';
  shouldAutoFocus: boolean;
  onSubmit: () => void;
}

function getTextAppearance(isTitle: boolean, textLength: number): TextAppearance {
  if (textLength > MAX_TITLE_LENGTH) return { variant: 'body', weight: 'medium' };
  return isTitle ? { variant: 'heading' } : { variant: 'lead', weight: 'semibold' };
}

export function DescriptionField({
  form,
  variant,
  shouldAutoFocus,
  onSubmit,
}: DescriptionFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isTitle = variant === 'title';
  const textStyle = useTextStyle(getTextAppearance(isTitle, form.text.length));
  const {
    field: { ref: inputRef },
    fieldState: { error },
  } = useController({ control: form.control, name: 'description' });
  const errorMessage =
    error?.type === 'too_big'
      ? t('editor.errors.tooLong', { max: MAX_DESCRIPTION_LENGTH })
      : error && t('editor.errors.descriptionRequired');

  return (
    <View style={styles.field}>
      <View style={[isTitle && styles.rule, error && styles.invalid]}>
        <HighlightedInput
          ref={inputRef}
          aria-label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          allowFontScaling={false}
          autoFocus={shouldAutoFocus}
          enterKeyHint="done"
          value={form.text}
          ranges={form.phrases}
          onChangeText={(text) => form.setText(text.replace(/[\r\n]+/g, ' '))}
          onSubmit={onSubmit}
          style={[textStyle, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  rule: { borderBottomWidth: BORDER.thin, borderColor: colors.accent },
  invalid: { borderColor: colors.overdueText },
  input: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
