// Exports the production app for every platform, and reads the source maps to show that no bundle
// holds development or test code.

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleServer, SERVER_BUNDLE_PATH } from './bundle-server';
import { exportProject } from './expo-cli';
import { runMain } from './run-node';

const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE = /^(dev|test|__tests__|e2e|bench)\//;

function readSources(sourceMapPath: string): string[] {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Metro writes each source as a path from the repository root, with a leading slash. */
function listAppSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readSources(path.join(bundleDirectory, fileName)))
    .map((source) => source.replace(/^\//, ''));
}

function listServerSources(): string[] {
  return readSources(`${SERVER_BUNDLE_PATH}.map`).map((source) =>
    path.posix.join(path.posix.dirname(SERVER_BUNDLE_PATH), source),
  );
}

function checkSources(bundleName: string, sources: string[], entryPath: string): void {
  // Without this, a change in the format of the paths would make the check pass for any bundle.
  if (!sources.includes(entryPath)) {
    throw new Error(`The ${bundleName} source map does not list ${entryPath}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${bundleName} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundleName}: ${sources.length} modules, none from development or test code`);
}

runMain(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickover-bundles-'));
  try {
    // The Hermes compiler has no Linux Arm binary.
    const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
    const exportArguments = ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
    await exportProject('production', outputDirectory, exportArguments);
    for (const platform of PLATFORMS) {
      const sources = listAppSources(path.join(outputDirectory, '_expo/static/js', platform));
      checkSources(platform, sources, 'index.ts');
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
  bundleServer();
  checkSources('server', listServerSources(), 'server/src/main.ts');
});
