import { setImmediate } from 'node:timers/promises';

import {
  groupRowSchema,
  MAX_STAMP_LEAD_MS,
  MAX_TASK_COUNT,
  type PushRequest,
  pushRequestSchema,
  taskRowSchema,
} from '@tickover/domain';
import { z } from 'zod';

import { ApiError } from '../http/api-error';
import { describeZodError } from '../http/validation';
import type { SyncedRow } from '../repositories/row-json';
import { BATCH_SIZE } from './batch-size';
import { hasFutureStamp } from './future-stamps';

/** Validation stops here. The client finds any other invalid rows with its next push. */
const MAX_INVALID_ROW_COUNT = MAX_TASK_COUNT;
const FUTURE_STAMP_PROBLEM = `must not be more than ${MAX_STAMP_LEAD_MS} ms ahead of serverTime`;

const unvalidatedRowsSchema = z.custom<unknown[]>(Array.isArray, 'must be an array').default([]);
const rowIdSchema = z.object({ id: z.string() });

/** A push whose rows are not validated yet. `validatePush` validates them in batches. */
export const pushEnvelopeSchema = pushRequestSchema.extend({
  tasks: unvalidatedRowsSchema,
  groups: unvalidatedRowsSchema,
});
export type PushEnvelope = z.output<typeof pushEnvelopeSchema>;

interface InvalidRow {
  id: string;
  problem: string;
}

/** A row with no ID cannot be listed in `invalidIds`, so it makes the whole request invalid. */
function readRowId(input: unknown, path: PropertyKey[]): string {
  const result = rowIdSchema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeZodError(result.error, path));
  return result.data.id;
}

async function validateRows<Row extends SyncedRow>(
  inputs: unknown[],
  { fieldName, schema, now }: { fieldName: string; schema: z.ZodType<Row>; now: number },
): Promise<{ rows: Row[]; invalidRows: InvalidRow[] }> {
  const rowsById = new Map<string, Row>();
  const invalidRows: InvalidRow[] = [];

  for (const [index, input] of inputs.entries()) {
    if (invalidRows.length === MAX_INVALID_ROW_COUNT) break;
    if (index > 0 && index % BATCH_SIZE === 0) await setImmediate();

    const { data: row, error } = schema.safeParse(input);
    if (error) {
      const path = [fieldName, index];
      invalidRows.push({ id: readRowId(input, path), problem: describeZodError(error, path) });
    } else if (rowsById.has(row.id)) {
      invalidRows.push({ id: row.id, problem: `${fieldName}.${index}.id: must be unique` });
    } else if (hasFutureStamp(row, now)) {
      const problem = `${fieldName}.${index}.updatedAt: ${FUTURE_STAMP_PROBLEM}`;
      invalidRows.push({ id: row.id, problem });
    } else {
      rowsById.set(row.id, row);
    }
  }
  return { rows: [...rowsById.values()], invalidRows };
}

/** Throws `invalid_rows` with the ID of each invalid row and the problem of the first. */
export async function validatePush(envelope: PushEnvelope, now: number): Promise<PushRequest> {
  if (envelope.profile && hasFutureStamp(envelope.profile, now)) {
    throw new ApiError('invalid_request', `profile.updatedAt: ${FUTURE_STAMP_PROBLEM}`);
  }
  const tasks = await validateRows(envelope.tasks, {
    fieldName: 'tasks',
    schema: taskRowSchema,
    now,
  });
  const groups = await validateRows(envelope.groups, {
    fieldName: 'groups',
    schema: groupRowSchema,
    now,
  });

  const invalidRows = tasks.invalidRows.concat(groups.invalidRows);
  if (invalidRows.length > 0) {
    const invalidIds = [...new Set(invalidRows.map((row) => row.id))];
    throw new ApiError('invalid_rows', invalidRows[0].problem, { invalidIds });
  }
  return { ...envelope, tasks: tasks.rows, groups: groups.rows };
}
