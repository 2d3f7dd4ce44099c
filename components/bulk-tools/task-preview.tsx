import type { Task } from '@tickover/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { PREVIEW_ROW_COUNT } from '@/constants/bulk-tools';
import { SPACING } from '@/constants/layout';

import { TaskLine } from './task-line';

interface TaskPreviewProps {
  tasks: readonly Task[];
  summary: string;
  renderChange: (task: Task) => ReactNode;
  excludedCount?: number;
  /** Without it, the preview does not expand. */
  onChooseTasks?: () => void;
}

/** The number of tasks that a tool will change, and the first few of them. */
export function TaskPreview({
  tasks,
  summary,
  renderChange,
  excludedCount = 0,
  onChooseTasks,
}: TaskPreviewProps): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = tasks.length - PREVIEW_ROW_COUNT;
  const footnotes = [
    hiddenCount > 0 && t('bulk.preview.more', { count: hiddenCount }),
    excludedCount > 0 && t('bulk.preview.excluded', { count: excludedCount }),
  ].filter(Boolean);

  return (
    <View>
      <View style={styles.row}>
        <AppText weight="bold" aria-live="polite" style={styles.shrink}>
          {t('bulk.preview.willChange', { count: tasks.length })}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.shrink}>
          {summary}
        </AppText>
      </View>
      {tasks.slice(0, PREVIEW_ROW_COUNT).map((task) => (
        <Fragment key={task.id}>
          <TaskLine task={task}>{renderChange(task)}</TaskLine>
          <Divider />
        </Fragment>
      ))}
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          {footnotes.join(' · ')}
        </AppText>
        {onChooseTasks && (
          <Button
            variant="text"
            size="small"
            label={t('bulk.preview.chooseTasks')}
            trailingIcon="chevron-forward"
            onPress={onChooseTasks}
            style={styles.chooseButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrink: { flexShrink: 1 },
  footnote: { flexShrink: 1, marginTop: SPACING.sm },
  chooseButton: { flexShrink: 1, marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
});
