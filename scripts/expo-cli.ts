import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runNode, runScript } from './run-node';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers, so it also runs with no network. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** `dev` has the stand-ins, and offers device storage in a browser. */
export const EXPO_PROJECTS = ['dev', 'production'] as const;
export type ExpoProject = (typeof EXPO_PROJECTS)[number];

/** Creates the files that Metro reads and that are not committed. Returns the project's root. */
export async function prepareProject(project: ExpoProject): Promise<string> {
  await buildMapData();
  if (project === 'production') return '.';
  // Expo refuses a public directory outside its project.
  rmSync('dev/public', { recursive: true, force: true });
  cpSync('public', 'dev/public', { recursive: true });
  return 'dev';
}

/** Does nothing when build/map is up to date. */
export function buildMapData(): Promise<void> {
  return runScript('scripts/map/build.ts');
}

export async function exportProject(
  project: ExpoProject,
  outputDirectory: string,
  exportArguments: string[],
): Promise<void> {
  const projectDirectory = await prepareProject(project);
  const isExported = await runNode(
    [
      EXPO_CLI_PATH,
      'export',
      `--output-dir=${path.resolve(outputDirectory)}`,
      ...exportArguments,
      projectDirectory,
    ],
    OFFLINE_EXPO_ENVIRONMENT,
  );
  if (!isExported) throw new Error(`expo export failed for the ${project} project`);
}
