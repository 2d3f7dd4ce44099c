// Each export has its own directory, named after its start time, and the newest complete one is
// used. A new export therefore never changes the files of a test run in progress.

import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { type ExpoProject, exportProject } from '@/scripts/expo-cli';

const RETENTION_MS = 30 * 60_000;

function getExportsDirectory(project: ExpoProject): string {
  const exportsDirectory = path.resolve('build/web', project);
  mkdirSync(exportsDirectory, { recursive: true });
  return exportsDirectory;
}

export async function createWebExport(project: ExpoProject): Promise<void> {
  const exportsDirectory = getExportsDirectory(project);
  const startTime = Date.now();
  const exportDirectory = path.join(exportsDirectory, String(startTime));
  await exportProject(project, `${exportDirectory}.partial`, ['--platform', 'web']);
  renameSync(`${exportDirectory}.partial`, exportDirectory);

  for (const name of readdirSync(exportsDirectory)) {
    const isExpired = Number.parseInt(name, 10) < startTime - RETENTION_MS;
    if (isExpired) rmSync(path.join(exportsDirectory, name), { recursive: true });
  }
}

export function findWebExport(project: ExpoProject): string {
  const exportsDirectory = getExportsDirectory(project);
  const newestName = readdirSync(exportsDirectory)
    .filter((name) => /^\d+$/.test(name))
    .sort()
    .at(-1);
  if (!newestName) {
    throw new Error(`No ${project} web export exists. Run: npm run e2e:build -- ${project}`);
  }
  return path.join(exportsDirectory, newestName);
}
