import type { ReactNode } from 'react';

import { CalendarView } from '@/components/calendar/calendar-view';
import { GroupTabs } from '@/components/groups/group-tabs';
import { PageScreen } from '@/components/ui/page-screen';

export function CalendarScreen(): ReactNode {
  return (
    <PageScreen>
      <GroupTabs />
      <CalendarView />
    </PageScreen>
  );
}
