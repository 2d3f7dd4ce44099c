import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { SWIPE_DISTANCE } from '@/constants/task-row';
import { createStyleHook } from '@/hooks/use-theme';

import { SwipeArea } from './swipe-area';

interface SwipeActionsProps {
  task: Task;
  handlers: Record<'onToggleDone' | 'onReschedule', (task: Task) => void>;
  children: ReactNode;
}

function ActionHint({ icon, label }: { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon name={icon} color="accentForeground" />
      <AppText variant="control" weight="semibold" color="accentForeground" isCompact>
        {label}
      </AppText>
    </View>
  );
}

function ActionHints({ isDone }: { isDone: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hints}>
      <ActionHint
        icon={isDone ? 'arrow-undo' : 'checkmark'}
        label={t(isDone ? 'list.row.reopen' : 'list.row.complete')}
      />
      <ActionHint icon="calendar-outline" label={t('list.row.reschedule')} />
    </View>
  );
}

/** A swipe to the right toggles Done; a swipe to the left reschedules. */
export function SwipeActions({ task, handlers, children }: SwipeActionsProps): ReactNode {
  function runAction(distance: number): void {
    if (distance > SWIPE_DISTANCE.action) handlers.onToggleDone(task);
    if (distance < -SWIPE_DISTANCE.action) handlers.onReschedule(task);
  }

  return (
    <SwipeArea
      testID={`swipe-${task.id}`}
      background={<ActionHints isDone={task.done} />}
      onSwipe={runAction}
    >
      {children}
    </SwipeArea>
  );
}

const useStyles = createStyleHook((colors) => ({
  hints: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.accent,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
