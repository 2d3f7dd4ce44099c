import assert from 'node:assert/strict';

import { formatMs, printTable } from '@/bench/support/report';

export interface LimitCheck {
  input: string;
  /** An error code, a limit's name, or `accepted`. */
  expectedResult: string;
  getResult: () => string | Promise<string>;
}

/** Runs `checks` in order, and throws at the first unexpected result. */
export async function runLimitChecks(title: string, checks: LimitCheck[]): Promise<void> {
  const rows: string[][] = [];
  for (const { input, expectedResult, getResult } of checks) {
    const startTime = performance.now();
    const result = await getResult();
    assert.equal(result, expectedResult, `${input}: expected ${expectedResult}, got ${result}`);
    rows.push([input, result, formatMs(performance.now() - startTime)]);
  }
  printTable(title, ['Input', 'Result', 'Time with set-up'], rows);
}
