import { MAX_IMPORT_MEGABYTES } from '@tickover/formats';

import { formatCount, formatMs, printTable } from '@/bench/support/report';

import { catchFileError, parseText } from '../builders/import-files';
import { STRUCTURED_FILES } from './adversarial-texts';

/** The margin is for the prefix and suffix that a generator adds. */
const MAX_LENGTH = MAX_IMPORT_MEGABYTES * 1024 * 1024 - 1_000_000;

/** These lengths are just within the limit of 2 million values, where memory use is highest. */
const DENSEST_FILES: [name: string, length: number][] = [
  ['JSON: empty tasks', 2_990_000],
  ['JSON: invalid tasks', 3_990_000],
  ['iCalendar: empty tasks', 21_900_000],
  ['iCalendar: properties', 5_990_000],
];

/** Each file must be imported or refused. Any other error, or running out of heap, ends the run. */
export async function soakDenseFiles(): Promise<void> {
  const largestFiles = Object.keys(STRUCTURED_FILES).map((name) => [name, MAX_LENGTH] as const);
  const rows = [...largestFiles, ...DENSEST_FILES].map(([name, length]) => {
    const text = STRUCTURED_FILES[name](length);
    const startTime = performance.now();
    const result = catchFileError(() => parseText(text))?.code ?? 'accepted';
    return [name, formatCount(text.length), result, formatMs(performance.now() - startTime)];
  });
  printTable('Dense import files', ['File', 'Characters', 'Result', 'Time'], rows);
}
