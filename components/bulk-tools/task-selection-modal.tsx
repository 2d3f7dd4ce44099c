import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { DateMapper, Task } from '@tickover/domain';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, MAX_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { DateChange, useShortDateFormatter } from './date-change';
import { TaskLine } from './task-line';

interface SelectionRowProps {
  task: Task;
  mapDate: DateMapper;
  isIncluded: boolean;
  onToggle: (taskId: string) => void;
}

const SelectionRow = memo(function SelectionRow({
  task,
  mapDate,
  isIncluded,
  onToggle,
}: SelectionRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatShortDate = useShortDateFormatter();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() => onToggle(task.id)}
      style={styles.row}
    >
      <Icon name={isIncluded ? 'checkbox' : 'square-outline'} size="lg" color="accentText" />
      <TaskLine task={task}>
        {isIncluded ? (
          <DateChange fromDate={task.dueDate} toDate={mapDate(task.dueDate)} />
        ) : (
          <AppText variant="caption" color="secondaryText">
            {t('bulk.selection.stays', { date: formatShortDate(task.dueDate) })}
          </AppText>
        )}
      </TaskLine>
    </Touchable>
  );
});

interface TaskSelectionModalProps {
  tasks: readonly Task[];
  mapDate: DateMapper;
  initialExcludedIds: ReadonlySet<string>;
  onClose: (excludedIds: ReadonlySet<string>) => void;
}

function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

/** The full list of a preview, where single tasks can be excluded. */
export function TaskSelectionModal({
  tasks,
  mapDate,
  initialExcludedIds,
  onClose,
}: TaskSelectionModalProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const isScreenFocused = useIsFocused();
  const [excludedIds, setExcludedIds] = useState(initialExcludedIds);
  const includedCount = tasks.filter((task) => !excludedIds.has(task.id)).length;
  const isAllIncluded = includedCount === tasks.length;
  const toggleTask = (taskId: string): void => setExcludedIds((ids) => toggleId(ids, taskId));
  const toggleAllTasks = (): void =>
    setExcludedIds(new Set(isAllIncluded ? tasks.map((task) => task.id) : []));

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('bulk.preview.chooseTasks')}
      onRequestClose={() => onClose(excludedIds)}
    >
      {/* The modal covers the whole window, so it needs the window's insets and not the tab's. */}
      <SafeAreaProvider style={isWide ? styles.scrim : styles.window}>
        <SafeAreaView style={[styles.content, isWide && styles.dialog]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" isCompact style={styles.title}>
              {t('bulk.preview.chooseTasks')}
            </AppText>
            <Button
              size="small"
              isCompact
              label={t('bulk.selection.done')}
              onPress={() => onClose(excludedIds)}
            />
          </View>
          <AppText variant="caption" color="secondaryText" isCompact style={styles.hint}>
            {t('bulk.selection.hint')}
          </AppText>
          <View style={styles.summary}>
            <AppText
              variant="control"
              weight="bold"
              aria-live="polite"
              isCompact
              style={styles.title}
            >
              {t('bulk.preview.willChange', { count: includedCount })}
            </AppText>
            <Button
              variant="text"
              size="small"
              isCompact
              label={t(isAllIncluded ? 'bulk.selection.selectNone' : 'bulk.selection.selectAll')}
              onPress={toggleAllTasks}
            />
          </View>
          <FlashList
            data={tasks}
            keyExtractor={(task) => task.id}
            renderItem={({ item: task }) => (
              <SelectionRow
                task={task}
                mapDate={mapDate}
                isIncluded={!excludedIds.has(task.id)}
                onToggle={toggleTask}
              />
            )}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  window: { backgroundColor: colors.surface },
  content: { flex: 1, width: '100%', maxWidth: MAX_WIDTH.content, alignSelf: 'center' },
  scrim: { backgroundColor: colors.scrim },
  dialog: {
    marginVertical: 2 * SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  hint: { paddingHorizontal: SPACING.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: BORDER.medium,
    borderBottomColor: colors.accent,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
}));
