// Usage: npm run soak [-- part ...]. SOAK_SEED selects the devices' steps.

import { bundleServer } from '@/scripts/bundle-server';
import { runMain } from '@/scripts/run-node';
import { MINUTE_MS } from '@/server/src/durations';

import { soakAppLimits } from './soak-app-limits';
import { soakDenseFiles } from './soak-dense-files';
import { soakServerFaults } from './soak-server-faults';
import { soakServerLimits } from './soak-server-limits';
import { soakTextParsers } from './soak-text-parsers';

const TIMEOUT_MS = 30 * MINUTE_MS;
const SEED = Number(process.env.SOAK_SEED ?? 1);

const PARTS: Record<string, () => Promise<void>> = {
  faults: () => soakServerFaults(SEED),
  'server-limits': soakServerLimits,
  'app-limits': soakAppLimits,
  'dense-files': soakDenseFiles,
  text: soakTextParsers,
};

function abortRun(reason: string): void {
  console.error(`Soak aborted: ${reason}`);
  process.exit(1);
}

runMain(async () => {
  const partNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
  const unknownName = partNames.find((name) => !(name in PARTS));
  if (unknownName) throw new Error(`Part "${unknownName}" is not one of ${Object.keys(PARTS)}`);

  // `process.exit` runs the listeners that stop the servers and delete the cluster.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => abortRun(signal));
  setTimeout(() => abortRun(`timeout after ${TIMEOUT_MS} ms`), TIMEOUT_MS).unref();

  bundleServer();
  for (const name of partNames) await PARTS[name]();
  console.log(`\nSoak passed: ${partNames.join(', ')}`);
});
