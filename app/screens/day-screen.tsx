import { dueDateSchema } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskListPage } from '@/components/list/task-list-page';
import { BackButton } from '@/components/ui/back-button';
import { PageScreen } from '@/components/ui/page-screen';
import { useAppNavigation, useRouteParams } from '@/hooks/use-app-navigation';
import { useToday } from '@/hooks/use-stores';

export function DayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const date = dueDateSchema.safeParse(useRouteParams<'Day'>().date).data ?? today;

  return (
    <PageScreen>
      <BackButton label={t('common.tabs.calendar')} onPress={() => navigation.goBack()} />
      <TaskListPage date={date} />
    </PageScreen>
  );
}
