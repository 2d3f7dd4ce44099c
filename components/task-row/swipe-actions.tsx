import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { SWIPE_DISTANCE } from '@/constants/task-row';
import { createStyleHook } from '@/hooks/use-theme';

interface SwipeActionsProps {
  task: Task;
  handlers: Record<'onToggleDone' | 'onReschedule', (task: Task) => void>;
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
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
export function SwipeActions({
  task,
  handlers,
  isSwiping,
  onSwipingChange,
  children,
}: SwipeActionsProps): ReactNode {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function runAction(distance: number): void {
    if (distance > SWIPE_DISTANCE.action) handlers.onToggleDone(task);
    if (distance < -SWIPE_DISTANCE.action) handlers.onReschedule(task);
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${task.id}`)
    .activeOffsetX([-SWIPE_DISTANCE.activation, SWIPE_DISTANCE.activation])
    .failOffsetY([-SWIPE_DISTANCE.failure, SWIPE_DISTANCE.failure])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(runAction, event.translationX);
      offset.set(
        withTiming(0, { duration: DURATION_MS.checkbox }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipingChange, false);
        }),
      );
    });

  return (
    <View>
      {isSwiping && <ActionHints isDone={task.done} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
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
