import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const name of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}
