import { lazy, type ReactNode } from 'react';

import { CalendarPlaceholder } from '@/components/calendar/calendar-placeholder';
import { GroupTabs } from '@/components/groups/group-tabs';
import { LazyContent } from '@/components/ui/lazy-content';
import { PageScreen } from '@/components/ui/page-screen';

const CalendarView = lazy(async () => ({
  default: (await import('@/components/calendar/calendar-view')).CalendarView,
}));

export function CalendarScreen(): ReactNode {
  return (
    <PageScreen>
      <GroupTabs />
      <LazyContent placeholder={<CalendarPlaceholder />}>
        <CalendarView />
      </LazyContent>
    </PageScreen>
  );
}
