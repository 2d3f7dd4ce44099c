import { PRIORITIES } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { EDITOR_SIZE } from '@/constants/editor';
import { SPACING } from '@/constants/layout';

import type { SetDraftFields } from '../form/use-task-form';
import { FieldLabel, fieldStyles } from './field-row';

interface PriorityFieldProps {
  priority: number;
  onChange: SetDraftFields;
}

export function PriorityField({ priority, onChange }: PriorityFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = PRIORITIES.map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: t('editor.priorityOption', { priority: value }),
  }));

  return (
    <View style={[fieldStyles.row, styles.row]}>
      <FieldLabel icon="flag-outline" label={t('editor.priority')} />
      <SegmentedControl<number>
        label={t('editor.priority')}
        options={options}
        value={priority}
        onChange={(value) => onChange({ priority: value })}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm, paddingVertical: SPACING.sm },
  control: { flexGrow: 1, minWidth: EDITOR_SIZE.priorityMinWidth },
});
