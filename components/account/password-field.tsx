import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';

import { FormField, type FormFieldProps } from './form-field';

interface PasswordFieldProps<Values extends FieldValues> extends Pick<
  FormFieldProps<Values>,
  'control' | 'name' | 'inputRef'
> {
  label?: string;
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  inputRef,
  label,
  isNew = false,
  onSubmit,
}: PasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const password = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const lengthRule = t('account.fields.passwordLength', {
    min: MIN_PASSWORD_LENGTH,
    max: MAX_PASSWORD_LENGTH,
  });

  return (
    <View style={styles.field}>
      <FormField
        control={control}
        name={name}
        inputRef={inputRef}
        label={label ?? t('account.fields.password')}
        invalidMessage={isNew || password ? lengthRule : t('account.fields.passwordMissing')}
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
            color="secondaryText"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      {isNew && !errors[name] && (
        <AppText variant="caption" color="secondaryText">
          {lengthRule}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs + SPACING.xxs } });
