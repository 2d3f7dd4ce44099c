import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickers } from '@/components/pickers/use-pickers';
import { Chip } from '@/components/ui/chip';
import { EDITOR_SIZE } from '@/constants/editor';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import type { SetDraftFields } from '../form/use-task-form';
import { fieldStyles, PickerRow } from './field-row';

const SHORTCUTS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: DAYS_PER_WEEK },
] as const;

interface DueDateFieldProps {
  dueDate: CalendarDate;
  onChange: SetDraftFields;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pickDate } = usePickers();
  const { isStacked } = useTheme();
  const today = useToday();

  async function pickDueDate(): Promise<void> {
    const date = await pickDate({ title: t('editor.dueDate'), date: dueDate });
    if (date) onChange({ dueDate: date });
  }

  return (
    <View style={[fieldStyles.section, styles.section]}>
      <PickerRow
        icon="calendar-outline"
        label={t('editor.dueDate')}
        value={formatDate(dueDate, 'weekdayDateYear')}
        onPress={() => void pickDueDate()}
      />
      <View style={fieldStyles.chips}>
        {!isStacked && <View style={styles.indent} />}
        {SHORTCUTS.map(({ name, dayCount }) => {
          const date = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={name}
              label={t(`common.dates.${name}`)}
              isSelected={date === dueDate}
              onPress={() => onChange({ dueDate: date })}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  // Gives way on a narrow phone, so that the chips stay on one line.
  indent: { flexGrow: 1, maxWidth: EDITOR_SIZE.labelIndent - EDITOR_SIZE.chipGap },
});
