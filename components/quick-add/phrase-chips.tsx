import { findGroupByName, getNextColorIndex, type PhraseKind } from '@tickover/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fieldStyles } from '@/components/editor/fields/field-row';
import { getDraftSchedule } from '@/components/editor/form/submitted-fields';
import type { TaskForm } from '@/components/editor/form/use-task-form';
import { Chip } from '@/components/ui/chip';
import { useFormatters } from '@/hooks/use-formatters';
import { useGroups } from '@/hooks/use-stores';

type ChipContent = Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'groupColorIndex'>;

/** One chip for each recognised phrase. Pressing it turns the phrase back into plain text. */
export function PhraseChips({ form }: { form: TaskForm }): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate, formatRecurrence } = useFormatters();
  const groups = useGroups();
  const { fields, phrases, text } = form;

  function getChipContent(kind: PhraseKind): ChipContent {
    switch (kind) {
      case 'dueDate':
        return { icon: 'calendar-outline', label: formatNearDate(fields.dueDate) };
      case 'recurrence':
        return { icon: 'repeat', label: formatRecurrence(getDraftSchedule(fields), 'long') };
      case 'recurrenceEndDate': {
        const date = formatNearDate(fields.recurrenceEndDate ?? fields.dueDate);
        return { icon: 'stop-circle-outline', label: t('editor.quickAdd.until', { date }) };
      }
      case 'groupName': {
        const label = fields.groupName ?? '';
        const colorIndex = findGroupByName(groups, label)?.colorIndex ?? getNextColorIndex(groups);
        return { label, groupColorIndex: colorIndex };
      }
      case 'priority':
        return { label: String(fields.priority) };
    }
  }

  return (
    <View style={fieldStyles.chips}>
      {phrases.map((phrase) => {
        const content = getChipContent(phrase.kind);
        const value =
          phrase.kind === 'priority'
            ? t('editor.priorityOption', { priority: fields.priority })
            : content.label;
        const words = text.slice(phrase.start, phrase.end);
        return (
          <Chip
            key={phrase.kind}
            {...content}
            aria-label={t('editor.quickAdd.keepAsText', { value, words })}
            isSelected
            onPress={() => form.dismissPhrase(phrase)}
          />
        );
      })}
    </View>
  );
}
