import { setTimeout } from 'node:timers/promises';

/** Polls `isMet`, and throws an error with `description` after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  { timeoutMs = 120_000, intervalMs = 5 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${timeoutMs} ms: ${description}`);
    await setTimeout(intervalMs);
  }
}
