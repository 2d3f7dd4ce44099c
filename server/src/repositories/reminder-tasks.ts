import type { CalendarDate } from '@tickover/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** An email with 50,000 tasks could exhaust the heap of each instance that claims it in turn. */
const MAX_LISTED_TASK_COUNT = 1_000;

export interface ReminderTask {
  id: string;
  description: string;
  priority: number;
  groupName: string | null;
}

/** Returns the first incomplete tasks due on `dueDate` in the default order, and the count of all. */
export async function findReminderTasks(
  database: Database,
  ownerId: string,
  dueDate: CalendarDate,
): Promise<{ tasks: ReminderTask[]; taskCount: number }> {
  const { rows } = await sql<ReminderTask & { taskCount: number }>`
    select tasks.id, description, priority, groups.row_json::json ->> 'name' as "groupName",
      count(*) over () as "taskCount"
    from tasks
    cross join json_to_record(tasks.row_json::json)
      as fields (description text, priority integer, "createdAt" text)
    left join groups on groups.owner_id = tasks.owner_id and groups.id = tasks.group_id
    where tasks.owner_id = ${ownerId} and incomplete_due_date = ${dueDate}
    order by priority, "createdAt", tasks.id
    limit ${MAX_LISTED_TASK_COUNT}
  `.execute(database);
  return { tasks: rows, taskCount: rows[0]?.taskCount ?? 0 };
}
