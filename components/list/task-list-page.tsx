import type { ReactNode } from 'react';

export function TaskListPage(_props: { date: string | null }): ReactNode {
  return null;
}
