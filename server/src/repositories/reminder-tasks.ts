import type { CalendarDate } from '@tickover/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';

export interface ReminderTask {
  id: string;
  description: string;
  priority: number;
  groupName: string | null;
}

/** Returns the incomplete tasks due on `dueDate` in the default order, without reading out notes. */
export async function findReminderTasks(
  database: Database,
  ownerId: string,
  dueDate: CalendarDate,
): Promise<ReminderTask[]> {
  const { rows } = await sql<ReminderTask>`
    select tasks.id, description, priority, groups.row_json::json ->> 'name' as "groupName"
    from tasks
    cross join json_to_record(tasks.row_json::json)
      as fields (description text, priority integer, "createdAt" text)
    left join groups on groups.owner_id = tasks.owner_id and groups.id = tasks.group_id
    where tasks.owner_id = ${ownerId} and incomplete_due_date = ${dueDate}
    order by priority, "createdAt", tasks.id
  `.execute(database);
  return rows;
}
