import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import { findDatabaseProblem } from '@/dev/database';

import { buildMapData } from './expo-cli';
import { findChromium } from './find-chromium';
import { runMain, runNode, runPlaywright, runScript } from './run-node';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

/** Runs a suite, has it write a JSON report to `reportPath`, and resolves to its success. */
type RunSuite = (reportPath: string) => Promise<boolean>;

const EXTRA_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];

/** A suite that fails with no failed test, for example in its set-up, counts as one failure. */
async function countTests<Report>(
  runSuite: RunSuite,
  getCounts: (report: Report) => TestCounts,
): Promise<TestCounts> {
  const reportDirectory = mkdtempSync(path.join(tmpdir(), 'tickover-report-'));
  const reportPath = path.join(reportDirectory, 'report.json');
  const isSuccessful = await runSuite(reportPath);
  const { passedCount, failedCount } = existsSync(reportPath)
    ? getCounts(JSON.parse(readFileSync(reportPath, 'utf8')))
    : { passedCount: 0, failedCount: 0 };
  rmSync(reportDirectory, { recursive: true });
  return { passedCount, failedCount: Math.max(failedCount, isSuccessful ? 0 : 1) };
}

function runJestSuite(timeZone: string, jestArguments: string[] = []): Promise<TestCounts> {
  console.log(`\nJest in ${timeZone}`);
  const command = [require.resolve('jest/bin/jest'), `--maxWorkers=${availableParallelism()}`];
  return countTests<{ numPassedTests: number; numFailedTests: number }>(
    (reportPath) =>
      runNode([...command, '--json', `--outputFile=${reportPath}`, ...jestArguments], {
        TZ: timeZone,
      }),
    (report) => ({ passedCount: report.numPassedTests, failedCount: report.numFailedTests }),
  );
}

function runPlaywrightSuite(): Promise<TestCounts> {
  console.log('\nPlaywright');
  return countTests<{ stats: { expected: number; unexpected: number } }>(
    (reportPath) =>
      runPlaywright(['--project=e2e', '--reporter=list,json'], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
      }),
    ({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }),
  );
}

runMain(async () => {
  findChromium();
  const databaseProblem = await findDatabaseProblem();
  if (databaseProblem) throw new Error(databaseProblem);
  await buildMapData();

  const results = [await runJestSuite('UTC')];
  for (const timeZone of EXTRA_TIME_ZONES) {
    results.push(await runJestSuite(timeZone, ['--selectProjects=packages']));
  }
  await runScript('e2e/support/build-exports.ts');
  results.push(await runPlaywrightSuite());

  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
});
