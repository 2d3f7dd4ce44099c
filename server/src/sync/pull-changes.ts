import { formatStamp, type PullResponse } from '@tickover/domain';

import type { AppDependencies } from '../app-dependencies';
import { type ChangedRow, findChangedRows } from '../repositories/changed-rows';
import type { Session } from '../repositories/sessions';

function joinRowJson(rows: ChangedRow[]): string {
  return rows.map((row) => row.rowJson).join(',');
}

/** Returns the JSON text of a `PullResponse` with the first page of changes after `cursor`. */
export async function pullChanges(
  { database, getNow }: AppDependencies,
  session: Session,
  cursor: string,
): Promise<string> {
  const hasChanges = session.latestRevision > Number(cursor);
  const rows = hasChanges ? await findChangedRows(database, session.ownerId, cursor) : [];
  const lastRow = rows.at(-1);

  const metadata: Omit<PullResponse, 'tasks' | 'groups'> = {
    profile: session.profile,
    cursor: lastRow ? String(lastRow.revision) : cursor,
    hasMore: lastRow !== undefined && lastRow.revision < lastRow.latestRevision,
    epoch: session.epoch,
    serverTime: formatStamp(getNow()),
  };
  const tasks = joinRowJson(rows.filter((row) => row.isTask));
  const groups = joinRowJson(rows.filter((row) => !row.isTask));
  const metadataProperties = JSON.stringify(metadata).slice(1, -1);
  return `{"tasks":[${tasks}],"groups":[${groups}],${metadataProperties}}`;
}
