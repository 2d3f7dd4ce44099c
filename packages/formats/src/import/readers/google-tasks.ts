import { z } from 'zod';

import { FileError } from '../../file-error';
import type { ImportOptions } from '../import-types';
import { joinNonEmpty, limitListName, type SourceFile, type SourceRecord } from '../source-record';
import { parseIsoDate } from '../values/date-value';
import { googleScheduleSchema, readGoogleSchedule } from './google-schedule';

const googleTaskSchema = z.object({
  title: z.string().nullish(),
  notes: z.string().nullish(),
  status: z.string().nullish(),
  deleted: z.boolean().nullish(),
  parent: z.string().nullish(),
  due: z.string().nullish(),
  completed: z.string().nullish(),
  scheduled_time: z
    .array(z.object({ current: z.boolean().nullish(), start: z.string().nullish() }))
    .nullish(),
  task_recurrence_id: z.string().nullish(),
  links: z.array(z.object({ link: z.string().nullish() })).nullish(),
});

const googleListSchema = z.object({
  title: z.string().nullish(),
  items: z.array(googleTaskSchema).nullish(),
  recurrences: z
    .array(z.object({ id: z.string(), schedule: googleScheduleSchema.nullish() }))
    .nullish(),
});

const takeoutSchema = z.object({ items: z.array(googleListSchema) });

type GoogleTask = z.output<typeof googleTaskSchema>;
type GoogleList = z.output<typeof googleListSchema>;

function readTask(task: GoogleTask, rowNumber: number, timeZone: string): SourceRecord {
  const startText = task.scheduled_time?.find(({ current }) => current)?.start;
  return {
    rowNumber,
    title: task.title ?? '',
    skipCode: task.deleted ? 'deleted' : undefined,
    notes: task.notes ?? '',
    dueText: startText ?? task.due ?? '',
    // `start` is an instant, whereas `due` is midnight UTC standing for a date.
    due: startText ? parseIsoDate(startText, timeZone) : parseIsoDate(task.due ?? '', 'UTC'),
    isDone: task.status === 'completed',
    completion: parseIsoDate(task.completed ?? '', timeZone),
    isSubtask: Boolean(task.parent),
    noteValues: { link: joinNonEmpty(task.links?.map(({ link }) => link ?? '') ?? [], ' ') },
  };
}

function readList(list: GoogleList, firstRowNumber: number, timeZone: string): SourceRecord[] {
  // Only the latest open task of a series takes its rule, or each would create successors.
  const latestOpenRecords = new Map<string, SourceRecord>();
  const records = (list.items ?? []).map((task, index) => {
    const record = {
      ...readTask(task, firstRowNumber + index, timeZone),
      groupName: limitListName(list.title ?? ''),
    };
    const seriesId = task.task_recurrence_id;
    if (seriesId && !record.isDone && !record.skipCode) {
      const latestDate = latestOpenRecords.get(seriesId)?.due?.date ?? '';
      if ((record.due?.date ?? '') >= latestDate) latestOpenRecords.set(seriesId, record);
    }
    return record;
  });

  for (const { id, schedule } of list.recurrences ?? []) {
    const record = latestOpenRecords.get(id);
    if (record && schedule)
      Object.assign(record, readGoogleSchedule(schedule, record.due?.date, timeZone));
  }
  return records;
}

/** Returns null when `json` is not a Google Tasks export. */
export function readGoogleTasks(json: unknown, { timeZone }: ImportOptions): SourceFile | null {
  const takeout = takeoutSchema.safeParse(json);
  const hasTakeoutKind = z.object({ kind: z.literal('tasks#taskLists') }).safeParse(json).success;
  if (!takeout.success) {
    if (!hasTakeoutKind) return null;
    const { path, message } = takeout.error.issues[0];
    throw new FileError('malformedJson', `Google Tasks field ${path.join('.')}: ${message}`);
  }
  if (!hasTakeoutKind && !takeout.data.items.some((list) => list.items)) return null;

  let recordCount = 0;
  const records = takeout.data.items.flatMap((list) => {
    const listRecords = readList(list, recordCount + 1, timeZone);
    recordCount += listRecords.length;
    return listRecords;
  });
  return { format: 'googleTasks', records };
}
