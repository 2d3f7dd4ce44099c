import type { Group } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';

interface DaySummaryProps {
  taskCount: number;
  /** The active group filter, which this screen has no tabs to show. */
  group: Group | undefined;
}

export function DaySummary({ taskCount, group }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText">
      {group
        ? t('list.header.taskCountInGroup', { count: taskCount, name: group.name })
        : t('common.taskCount', { count: taskCount })}
    </AppText>
  );
}
