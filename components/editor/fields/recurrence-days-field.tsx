import { MAX_RECURRENCE_DAYS } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';

import type { SetDraftFields, TaskFormControl } from '../form/use-task-form';

interface RecurrenceDaysFieldProps {
  control: TaskFormControl;
  text: string;
  onChange: SetDraftFields;
}

export function RecurrenceDaysField({
  control,
  text,
  onChange,
}: RecurrenceDaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref: inputRef },
    fieldState: { error },
  } = useController({ control, name: 'recurrenceDays' });

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label={t('editor.repeat.days')}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        errorMessage={error && t('editor.errors.days', { max: MAX_RECURRENCE_DAYS })}
        onChangeText={(recurrenceDays) => onChange({ recurrenceDays })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: SPACING.sm } });
