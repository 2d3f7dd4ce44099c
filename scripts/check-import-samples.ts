// Checks the importers against real exports, which are kept outside the repository.
// Usage: tsx scripts/check-import-samples.ts <samples directory>

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { decodeFileText, type ImportResult, parseImportFile } from '@tickover/formats';

interface Summary {
  format: ImportResult['format'];
  taskCount: number;
  doneCount: number;
  recurringCount: number;
  /** Of the tasks that have a date in the file, in file order. */
  dueDates: string[];
  datedCount: number;
  firstDueDate: string;
  recurrences: string[];
  doneStates: boolean[];
}

const EXPECTED_SUMMARIES: Record<string, Partial<Summary>> = {
  'todoist-csv/current-15-columns.csv': { format: 'todoist', taskCount: 7, datedCount: 7 },
  'ticktick-csv/backup-7.1.csv': {
    format: 'ticktick',
    taskCount: 11,
    doneCount: 2,
    dueDates: ['2018-12-12', '2023-03-29', '2023-06-14'],
  },
  'ticktick-csv/multiline-fields.csv': { format: 'ticktick', taskCount: 2 },
  'outlook-csv/classic-22-columns.csv': {
    format: 'outlook',
    taskCount: 2,
    doneCount: 1,
    dueDates: ['2026-12-15'],
  },
  'google-tasks-json/takeout-2026-recurrences.json': {
    format: 'googleTasks',
    taskCount: 10,
    recurringCount: 7,
    firstDueDate: '2026-11-25',
  },
  'google-tasks-json/deleted-and-untitled.json': { taskCount: 4, doneCount: 1 },
  'icalendar-vtodo/apple-repeat-daily.ics': {
    format: 'icalendar',
    recurrences: ['daily'],
    dueDates: ['2018-04-17'],
  },
  'icalendar-vtodo/nextcloud-all-day-task.ics': { taskCount: 1, dueDates: ['2021-02-01'] },
  'icalendar-vtodo/thunderbird-completed-repeating-task.ics': {
    dueDates: ['2020-12-21', '2020-12-20'],
    recurrences: ['daily', 'none'],
    doneStates: [false, true],
  },
};

function summarizeFile(filePath: string): Summary {
  const { format, tasks, entries } = parseImportFile({
    fileName: path.basename(filePath),
    text: decodeFileText(readFileSync(filePath)),
    today: '2026-11-10',
    timeZone: 'Europe/Ljubljana',
  });
  const dueDates = entries.filter(({ isUndated }) => !isUndated).map(({ task }) => task.dueDate);
  return {
    format,
    taskCount: tasks.length,
    doneCount: tasks.filter((task) => task.done).length,
    recurringCount: tasks.filter((task) => task.recurrence !== 'none').length,
    dueDates,
    datedCount: dueDates.length,
    firstDueDate: dueDates[0],
    recurrences: tasks.map((task) => task.recurrence),
    doneStates: tasks.map((task) => task.done),
  };
}

function listMismatches(summary: Summary, expectedSummary: Partial<Summary>): string[] {
  return Object.entries(expectedSummary).flatMap(([key, expected]) => {
    const actual = summary[key as keyof Summary];
    if (isDeepStrictEqual(actual, expected)) return [];
    return `${key} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  });
}

const samplesDirectory = process.argv[2];
if (!samplesDirectory) {
  console.error('usage: tsx scripts/check-import-samples.ts <samples directory>');
  process.exit(2);
}

for (const [relativePath, expectedSummary] of Object.entries(EXPECTED_SUMMARIES)) {
  const summary = summarizeFile(path.join(samplesDirectory, relativePath));
  const mismatches = listMismatches(summary, expectedSummary);
  console.log(`${relativePath}: ${mismatches.join('; ') || 'ok'}`);
  if (mismatches.length > 0) process.exitCode = 1;
}
