// Bundles the server with the workspace packages, which are TypeScript source. The server's other
// dependencies stay in node_modules.

import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: { main: 'src/main.ts', 'change-epoch': 'src/commands/change-epoch.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@tickover/')),
  // The root tsconfig.json extends Expo's, which a server-only installation does not have.
  tsconfigRaw: {},
});
