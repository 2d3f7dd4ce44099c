import type { BrowserContext } from '@playwright/test';

// Chromium logs each 4xx and each offline request, which tests cause on purpose.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/**
 * Appends to `problems` every uncaught error, console error, Content Security Policy violation and
 * request to an origin other than `origin` in the pages of `context`.
 */
export async function recordPageProblems(
  context: BrowserContext,
  origin: string,
  problems: string[],
): Promise<void> {
  context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) problems.push(`Request to ${url.href}`);
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) =>
      console.error(`CSP violation of ${event.violatedDirective} by ${event.blockedURI}`),
    );
  });
}
