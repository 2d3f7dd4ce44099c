import assert from 'node:assert/strict';

import { parseQuickAdd } from '@tickover/domain';
import { detectAddresses, detectLinks } from '@tickover/geocoder';

import { formatCount, formatMs, formatRatio, printTable } from '@/bench/support/report';

import { catchFileError, IMPORT_TODAY, parseText } from '../builders/import-files';
import {
  FILE_WRITERS,
  PLAIN_TEXTS,
  STRUCTURED_FILES,
  type TextGenerator,
} from './adversarial-texts';

/** Linear time grows by this factor, and quadratic time by its square. */
const LENGTH_FACTOR = 8;
const MAX_TIME_FACTOR = 3 * LENGTH_FACTOR;
/** A shorter time counts as this one, because it is mostly noise. */
const MIN_BASELINE_MS = 1;
const MAX_RUN_COUNT = 3;
const QUICK_ADD_OPTIONS = { today: IMPORT_TODAY, locale: 'en-GB', groupNames: ['Home', 'a a'] };

interface Parser {
  parseInput: (text: string) => unknown;
  inputs: Record<string, TextGenerator>;
  longLength: number;
}

interface Growth {
  inputName: string;
  shortMs: number;
  longMs: number;
}

function importFile(text: string): void {
  catchFileError(() => parseText(text));
}

function createTextParser(parseInput: Parser['parseInput']): Parser {
  return { parseInput, inputs: PLAIN_TEXTS, longLength: 16_000 };
}

const PARSERS: Record<string, Parser> = {
  'Quick add': createTextParser((text) => parseQuickAdd(text, QUICK_ADD_OPTIONS)),
  'Address detection': createTextParser(detectAddresses),
  'Link detection': createTextParser(detectLinks),
  ...Object.fromEntries(
    Object.entries(FILE_WRITERS).map(([name, writeFile]) => [
      `Import: ${name}`,
      createTextParser((text) => importFile(writeFile(text))),
    ]),
  ),
  'Import: file structure': {
    parseInput: importFile,
    inputs: STRUCTURED_FILES,
    longLength: 160_000,
  },
};

/** CPU time, which other processes disturb less than elapsed time. */
function measureCpuMs(operation: () => unknown): number {
  const startUsage = process.cpuUsage();
  operation();
  const { user, system } = process.cpuUsage(startUsage);
  return (user + system) / 1000;
}

function getTimeFactor({ shortMs, longMs }: Growth): number {
  return longMs / shortMs;
}

/** Keeps the lowest time of the long input, and measures it again only while it is too slow. */
function measureGrowth({ parseInput, inputs, longLength }: Parser, inputName: string): Growth {
  const [shortText, longText] = [longLength / LENGTH_FACTOR, longLength].map(inputs[inputName]);
  parseInput(shortText);
  const shortMs = Math.max(
    MIN_BASELINE_MS,
    measureCpuMs(() => parseInput(shortText)),
  );
  let longMs = Infinity;
  for (let run = 0; run < MAX_RUN_COUNT && longMs > shortMs * MAX_TIME_FACTOR; run += 1) {
    longMs = Math.min(
      longMs,
      measureCpuMs(() => parseInput(longText)),
    );
  }
  return { inputName, shortMs, longMs };
}

/** Throws when a parser fails on an adversarial input, or its time grows faster than the input. */
export async function soakTextParsers(): Promise<void> {
  const rows: string[][] = [];
  const problems: string[] = [];
  for (const [parserName, parser] of Object.entries(PARSERS)) {
    const growths = Object.keys(parser.inputs).map((inputName) => measureGrowth(parser, inputName));
    for (const growth of growths.filter((item) => getTimeFactor(item) > MAX_TIME_FACTOR)) {
      const { inputName, shortMs, longMs } = growth;
      problems.push(`${parserName}, ${inputName}: ${formatMs(shortMs)} to ${formatMs(longMs)}`);
    }
    const [slowest] = growths.sort((left, right) => right.longMs - left.longMs);
    rows.push([
      parserName,
      formatCount(growths.length),
      formatCount(parser.longLength),
      slowest.inputName,
      formatMs(slowest.longMs),
      formatRatio(slowest.longMs, slowest.shortMs),
    ]);
  }
  const header = ['Parser', 'Inputs', 'Characters', 'Slowest input', 'CPU time'];
  printTable('Adversarial text', [...header, `Against 1/${LENGTH_FACTOR} of it`], rows);
  assert.ok(problems.length === 0, `Time is super-linear:\n${problems.join('\n')}`);
}
