import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { AppText, useTextStyle } from './app-text';
import { FieldError } from './field-error';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
  /** A control inside the right edge of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const textStyle = useTextStyle({});
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="caption" weight="semibold" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[textStyle, styles.input]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs + SPACING.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: BORDER.medium,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.overdueText },
  // The box's border is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
