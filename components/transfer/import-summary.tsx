import type { CalendarDate } from '@tickover/domain';
import type { ImportPlan } from '@tickover/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SPACING } from '@/constants/layout';
import { IMPORT_PREVIEW_ROW_COUNT } from '@/constants/transfer';

import { ImportedTaskRow } from './imported-task-row';

interface ImportSummaryProps {
  plan: ImportPlan;
  undatedDate: CalendarDate;
}

/** The counts of new tasks and groups, and the first few tasks. */
export function ImportSummary({ plan, undatedDate }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { entries, newGroupCount } = plan;
  const hiddenCount = entries.length - IMPORT_PREVIEW_ROW_COUNT;
  const isEmpty = entries.length === 0;
  const title = isEmpty
    ? t('transfer.import.nothingTitle')
    : t('transfer.import.taskCount', { count: entries.length });
  const footnotes = [
    hiddenCount > 0 && t('transfer.import.more', { count: hiddenCount }),
    !isEmpty &&
      plan.warnings.length > 0 &&
      t('transfer.import.warningCount', { count: plan.warnings.length }),
  ].filter((footnote) => footnote !== false);
  useAnnouncement(title);

  return (
    <View>
      <View role="status" style={styles.counts}>
        <AppText weight="bold" style={styles.shrink}>
          {title}
        </AppText>
        {(isEmpty || newGroupCount > 0) && (
          <AppText variant="caption" color="secondaryText" style={styles.shrink}>
            {isEmpty
              ? t('transfer.import.nothingMessage')
              : t('transfer.import.groupCount', { count: newGroupCount })}
          </AppText>
        )}
      </View>
      {entries.slice(0, IMPORT_PREVIEW_ROW_COUNT).map(({ taskId, task, isUndated }, index) => (
        <ImportedTaskRow
          key={taskId}
          task={isUndated ? { ...task, dueDate: undatedDate } : task}
          hasDivider={index < entries.length - 1}
        />
      ))}
      <View style={styles.counts}>
        {footnotes.map((footnote) => (
          <AppText key={footnote} variant="caption" color="secondaryText" style={styles.footnote}>
            {footnote}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrink: { flexShrink: 1 },
  footnote: { flexShrink: 1, marginTop: SPACING.sm },
});
