// Usage: npm run dev [-- arguments of `expo start`]

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT, prepareProject } from '@/scripts/expo-cli';
import { runMain } from '@/scripts/run-node';

import { findDatabaseProblem } from './database';
import { type Backend, startBackend } from './start-backend';
import { TEST_LOGIN } from './test-login';

const PREVIEW_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

function printAddresses(backend: Backend | null): void {
  console.log(`\nApp in a browser  http://localhost:${PREVIEW_PORT}`);
  console.log('App on a phone    npm run ios, or npm run android, in another terminal');
  if (backend) {
    console.log(`API               ${backend.apiUrl}`);
    console.log(`Mail inbox        ${backend.inboxUrl}`);
    console.log(`Test login        ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`);
  }
  console.log();
}

/** Resolves to Expo's exit code. In a terminal Expo reads Ctrl+C itself, so its exit ends the run. */
async function runExpo(projectDirectory: string, apiUrl: string | undefined): Promise<number> {
  const startArguments = ['--dev-client', `--port=${PREVIEW_PORT}`, ...process.argv.slice(2)];
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', projectDirectory, ...startArguments],
    {
      stdio: 'inherit',
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        // Skips the download of the standalone debugger; the one in Chrome still works.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...OFFLINE_EXPO_ENVIRONMENT,
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

runMain(async () => {
  const projectDirectory = await prepareProject('dev');
  const databaseProblem = await findDatabaseProblem();
  if (databaseProblem) console.warn(`${databaseProblem} Only "On this device" will work.`);
  const backend = databaseProblem ? null : await startBackend(PREVIEW_PORT);

  printAddresses(backend);
  process.exitCode = await runExpo(projectDirectory, backend?.apiUrl);
  await backend?.close();
});
