import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Node with this process's terminal and resolves to true when it exits with code 0. */
export async function runNode(
  nodeArguments: string[],
  environment: Record<string, string> = {},
): Promise<boolean> {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

/** Runs a script's `main`, and on a rejection prints one line and exits, even with ports open. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

/** Runs a TypeScript file in its own process, and throws when it fails. */
export async function runScript(scriptPath: string, scriptArguments: string[] = []): Promise<void> {
  const isSuccessful = await runNode(['--import=tsx', scriptPath, ...scriptArguments]);
  if (!isSuccessful) throw new Error(`${scriptPath} failed`);
}

export function runPlaywright(
  testArguments: string[],
  environment?: Record<string, string>,
): Promise<boolean> {
  return runNode([require.resolve('@playwright/test/cli'), 'test', ...testArguments], environment);
}
