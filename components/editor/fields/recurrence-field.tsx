import {
  getDayOfMonth,
  getMonthInterval,
  getOccurrenceAfter,
  MIN_ANCHOR_DAY,
  type Recurrence,
  RECURRENCES,
  type Schedule,
  type Task,
} from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDialogs } from '@/components/ui/use-dialogs';
import { SPACING } from '@/constants/layout';

import { getDraftSchedule } from '../form/submitted-fields';
import type { DraftFields } from '../form/task-draft';
import type { SetDraftFields, TaskFormControl } from '../form/use-task-form';
import { fieldStyles, PickerRow } from './field-row';
import { RecurrenceDaysField } from './recurrence-days-field';
import { RoutineOptions } from './routine-options';
import { NextDates, RecentCompletions } from './routine-summary';
import { WeekdayPicker } from './weekday-picker';

interface RecurrenceFieldProps {
  control: TaskFormControl;
  fields: DraftFields;
  /** Absent for a new task. */
  task?: Task;
  onChange: SetDraftFields;
  onSkip?: () => void;
}

/** Returns the N of "Keep on day N", or null where that option does not apply. */
function getOfferedAnchorDay(schedule: Schedule): number | null {
  if (getMonthInterval(schedule.recurrence) === null || schedule.recurrenceFromCompletion) {
    return null;
  }
  const day = schedule.recurrenceAnchorDay ?? getDayOfMonth(schedule.dueDate);
  return day >= MIN_ANCHOR_DAY ? day : null;
}

function RoutineDetails({
  control,
  fields,
  task,
  onChange,
  onSkip,
}: RecurrenceFieldProps): ReactNode {
  const { t } = useTranslation();
  const schedule = getDraftSchedule(fields);
  const anchorDay = getOfferedAnchorDay(schedule);
  const canSkip = task?.done === false && getOccurrenceAfter(schedule, schedule.dueDate) !== null;
  const hasOptions = schedule.recurrenceFromCompletion || schedule.recurrenceEndDate !== null;
  // Stays true when the last option is turned off, so its row does not vanish under the finger.
  const [isExpanded, setIsExpanded] = useState(hasOptions);
  if (hasOptions && !isExpanded) setIsExpanded(true);

  return (
    <>
      {schedule.recurrence === 'weekly' && (
        <View style={styles.weekdays}>
          <WeekdayPicker
            weekdays={schedule.recurrenceWeekdays ?? []}
            onChange={(recurrenceWeekdays) => onChange({ recurrenceWeekdays })}
          />
        </View>
      )}
      <View style={fieldStyles.indented}>
        {schedule.recurrence === 'everyNDays' && (
          <RecurrenceDaysField control={control} text={fields.recurrenceDays} onChange={onChange} />
        )}
        <NextDates schedule={schedule} />
        {task && <RecentCompletions task={task} />}
        {anchorDay !== null && (
          <SwitchRow
            label={t('editor.repeat.keepOnDay', { day: anchorDay })}
            isOn={schedule.recurrenceAnchorDay !== null}
            onChange={(isOn) => onChange({ recurrenceAnchorDay: isOn ? anchorDay : null })}
          />
        )}
        {isExpanded && <RoutineOptions schedule={schedule} onChange={onChange} />}
        <View style={styles.actions}>
          {!isExpanded && (
            <Button
              variant="text"
              size="small"
              trailingIcon="chevron-down"
              label={t('editor.repeat.moreOptions')}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {canSkip && (
            <Button
              variant="text"
              size="small"
              icon="play-skip-forward-outline"
              label={t('list.move.skip')}
              onPress={onSkip}
            />
          )}
        </View>
      </View>
    </>
  );
}

export function RecurrenceField(props: RecurrenceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const { fields, onChange } = props;

  function getLabel(recurrence: Recurrence): string {
    return recurrence === 'everyNDays'
      ? t('editor.repeat.everyNDays')
      : t(`common.recurrence.long.${recurrence}`);
  }

  async function chooseRecurrence(): Promise<void> {
    const recurrence = await chooseOption({
      title: t('editor.repeat.label'),
      options: RECURRENCES.map((value) => ({ value, label: getLabel(value) })),
      selectedValue: fields.recurrence,
    });
    if (recurrence && recurrence !== fields.recurrence) onChange({ recurrence });
  }

  return (
    <View style={fieldStyles.section}>
      <PickerRow
        icon="repeat"
        label={t('editor.repeat.label')}
        value={getLabel(fields.recurrence)}
        trailingIcon="chevron-down"
        onPress={() => void chooseRecurrence()}
      />
      {fields.recurrence !== 'none' && <RoutineDetails {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
});
