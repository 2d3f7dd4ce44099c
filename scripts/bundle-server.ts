import { build } from 'esbuild';

import serverPackage from '../server/package.json';

export const SERVER_BUNDLE_PATH = 'server/dist/main.js';

/** Bundles the server with the workspace packages. Its npm dependencies stay in node_modules. */
export async function bundleServer(): Promise<void> {
  await build({
    entryPoints: ['server/src/main.ts'],
    outfile: SERVER_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@tickover/'),
    ),
  });
}
