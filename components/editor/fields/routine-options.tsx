import type { Schedule } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickers } from '@/components/pickers/use-pickers';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';

import type { SetDraftFields } from '../form/use-task-form';
import { PickerRow } from './field-row';

interface RoutineOptionsProps {
  schedule: Schedule;
  onChange: SetDraftFields;
}

/** The options that apply to every recurrence type. */
export function RoutineOptions({ schedule, onChange }: RoutineOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pickDate } = usePickers();
  const { dueDate, recurrenceEndDate: endDate, recurrenceFromCompletion } = schedule;

  async function pickEndDate(): Promise<void> {
    const date = await pickDate({ title: t('editor.repeat.endDate'), date: endDate ?? dueDate });
    if (date) onChange({ recurrenceEndDate: date });
  }

  return (
    <>
      <SwitchRow
        label={t('editor.repeat.fromCompletion')}
        isOn={recurrenceFromCompletion}
        onChange={(isOn) => onChange({ recurrenceFromCompletion: isOn })}
      />
      <View style={[styles.endDateRow, endDate !== null && styles.withButton]}>
        <View style={styles.endDate}>
          <PickerRow
            label={t('editor.repeat.endDate')}
            value={endDate ? formatDate(endDate, 'weekdayDateYear') : t('editor.repeat.noEndDate')}
            onPress={() => void pickEndDate()}
          />
        </View>
        {endDate && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('editor.repeat.removeEndDate')}
            onPress={() => onChange({ recurrenceEndDate: null })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  endDateRow: { flexDirection: 'row', alignItems: 'center' },
  withButton: { marginRight: -SPACING.md },
  endDate: { flex: 1 },
});
