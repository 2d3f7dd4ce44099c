import type { TaskStatus } from '@tickover/domain';

import type { ColorName } from '@/constants/colors';

export const STATUS_COLORS: Record<TaskStatus, { background: ColorName; foreground: ColorName }> = {
  overdue: { background: 'overdueBackground', foreground: 'overdueText' },
  dueToday: { background: 'dueTodayBackground', foreground: 'dueTodayText' },
  upcoming: { background: 'surface', foreground: 'secondaryText' },
  done: { background: 'surface', foreground: 'secondaryText' },
};
