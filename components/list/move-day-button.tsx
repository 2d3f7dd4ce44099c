import type { CalendarDate } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePickers } from '@/components/pickers/use-pickers';
import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { Button } from '@/components/ui/button';
import { useDialogs } from '@/components/ui/use-dialogs';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useStores } from '@/hooks/use-stores';

/** Moves every task due on `date`, including those that a filter hides. */
export function MoveDayButton({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const { listStore } = useStores();
  const { pickDate } = usePickers();
  const { confirmAction } = useDialogs();
  const { moveTasks } = useRescheduleCommands();

  async function moveDay(): Promise<void> {
    const tasks = listStore.getState().snapshot.getTasksDueBetween(date, date);
    const count = tasks.length;
    const newDate = await pickDate({ title: t('list.move.title', { count }), date });
    if (newDate === null || newDate === date) return;
    const isConfirmed = await confirmAction({
      title: t('list.move.confirmTitle', { count }),
      message: t('list.move.confirmMessage', {
        from: formatNearDate(date),
        to: formatNearDate(newDate),
      }),
      confirmLabel: t('list.move.confirm'),
    });
    if (isConfirmed)
      await moveTasks(
        tasks.map((task) => task.id),
        newDate,
      );
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon="arrow-redo-outline"
      label={t('list.moveAllOnDate')}
      isCompact
      style={styles.button}
      onPress={() => void moveDay()}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
});
