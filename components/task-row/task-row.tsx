import { getTaskStatus, type Group, hasNotes, type Task } from '@tickover/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { COLUMN_WIDTH } from '@/constants/task-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { DoneCheckbox } from './done-checkbox';
import { getRowLabel } from './get-row-label';
import { NoteBadge } from './row-cells';
import { RowContent } from './row-content';
import { getRowLayout } from './row-layout';
import { STATUS_COLORS } from './status-colors';
import { SwipeActions } from './swipe-actions';

/** Must keep its identity between renders, or every row re-renders. */
export interface RowHandlers {
  onOpen(task: Task): void;
  onToggleDone(task: Task): void;
  onOpenNotes(task: Task): void;
  onReschedule(task: Task): void;
  /** Without it, rows cannot be selected. */
  onToggleSelected?(task: Task): void;
}

interface TaskRowProps {
  task: Task;
  group: Group | undefined;
  handlers: RowHandlers;
  /** Undefined unless the list is in selection mode. */
  isSelected?: boolean;
  /** False in a narrow pane of a wide window. */
  canUseWideLayout?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  group,
  handlers,
  isSelected,
  canUseWideLayout = true,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const formatters = useFormatters();
  const status = getTaskStatus(task, useToday());
  const layout = getRowLayout({ ...theme, isWide: theme.isWide && canUseWideLayout });
  const { background, foreground } = STATUS_COLORS[status];
  const { description } = task;
  const rowStyle = [
    styles.row,
    { backgroundColor: theme.colors[isSelected ? 'accentBackground' : background] },
  ];
  const label = getRowLabel({ task, group, status }, t, formatters);
  const content = <RowContent task={task} group={group} status={status} layout={layout} />;
  const noteBadge = hasNotes(task) && <NoteBadge />;

  if (isSelected !== undefined) {
    return (
      <Touchable
        testID="task-row"
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        style={rowStyle}
        onPress={() => handlers.onToggleSelected?.(task)}
      >
        <View style={styles.edgeCell}>
          <Icon name={isSelected ? 'checkbox' : 'square-outline'} size="lg" color="accentText" />
        </View>
        <View style={styles.body}>{content}</View>
        <View style={styles.edgeCell}>{noteBadge}</View>
      </Touchable>
    );
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'reschedule') handlers.onReschedule(task);
    if (nativeEvent.actionName === 'select') handlers.onToggleSelected?.(task);
  }

  return (
    <SwipeActions task={task} handlers={handlers}>
      <View testID="task-row" style={rowStyle}>
        <DoneCheckbox
          label={t('list.row.checkbox', { description })}
          isChecked={task.done}
          color={foreground}
          onPress={() => handlers.onToggleDone(task)}
        />
        <Touchable
          aria-label={label}
          accessibilityActions={[
            { name: 'reschedule', label: t('list.row.reschedule') },
            ...(handlers.onToggleSelected ? [{ name: 'select', label: t('list.row.select') }] : []),
          ]}
          onAccessibilityAction={runAccessibilityAction}
          style={styles.body}
          onPress={() => handlers.onOpen(task)}
          onLongPress={() => handlers.onToggleSelected?.(task)}
        >
          {content}
        </Touchable>
        <Touchable
          aria-label={t(noteBadge ? 'list.row.openNotes' : 'list.row.addNotes', { description })}
          style={styles.edgeCell}
          onPress={() => handlers.onOpenNotes(task)}
        >
          {noteBadge}
        </Touchable>
      </View>
    </SwipeActions>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    minHeight: SIZE.row,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.page,
  },
  edgeCell: {
    width: COLUMN_WIDTH.note,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.page,
  },
}));
