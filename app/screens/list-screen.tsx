import type { ReactNode } from 'react';

import { GroupTabs } from '@/components/groups/group-tabs';
import { TaskListPage } from '@/components/list/task-list-page';
import { PageScreen } from '@/components/ui/page-screen';

import { usePreloadDeferredComponents } from '../defer-component';

export function ListScreen(): ReactNode {
  usePreloadDeferredComponents();
  return (
    <PageScreen>
      <GroupTabs />
      <TaskListPage date={null} />
    </PageScreen>
  );
}
