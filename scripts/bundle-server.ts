import { execSync } from 'node:child_process';

export const SERVER_BUNDLE_PATH = 'server/dist/main.js';

export function bundleServer(): void {
  execSync('npm run --silent build --workspace server', { stdio: 'inherit' });
}
