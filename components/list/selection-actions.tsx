import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompletionCommands } from '@/components/task-commands/use-completion-commands';
import { useDeleteCommand } from '@/components/task-commands/use-delete-command';
import { useRegroupCommand } from '@/components/task-commands/use-regroup-command';
import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, OPACITY, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

interface Action {
  icon: IconName;
  label: string;
  /** Resolves to false when the user cancels or the change fails. */
  run: () => Promise<boolean>;
}

interface SelectionActionsProps {
  tasks: readonly Task[];
  onApplied: () => void;
}

export function SelectionActions({ tasks, onApplied }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { completeTasks } = useCompletionCommands();
  const { promptMoveTasks } = useRescheduleCommands();
  const regroupTasks = useRegroupCommand();
  const deleteTasks = useDeleteCommand();
  const taskIds = tasks.map((task) => task.id);
  const isDisabled = tasks.length === 0;

  const actions: Action[] = [
    {
      icon: 'calendar-outline',
      label: t('list.row.reschedule'),
      run: () => promptMoveTasks(tasks),
    },
    {
      icon: 'pricetag-outline',
      label: t('list.selection.regroup'),
      run: () => regroupTasks(taskIds),
    },
    {
      icon: 'checkmark-circle-outline',
      label: t('list.row.complete'),
      run: () => completeTasks(taskIds),
    },
    { icon: 'trash-outline', label: t('common.delete'), run: () => deleteTasks(taskIds) },
  ];

  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, run }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={isDisabled}
          style={[styles.action, isDisabled && styles.disabled]}
          onPress={() => void run().then((isApplied) => isApplied && onApplied())}
        >
          <Icon name={icon} color="accentText" />
          <AppText
            variant="metadata"
            weight="semibold"
            color="accentText"
            isCompact
            numberOfLines={1}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: BORDER.medium, borderTopColor: colors.accent },
  action: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.page,
  },
  disabled: { opacity: OPACITY.disabled },
}));
