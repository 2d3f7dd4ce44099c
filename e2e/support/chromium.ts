import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '@/scripts/find-chromium';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    // The map needs WebGL, which a machine with no GPU gets from SwiftShader.
    args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none', ...extraArguments],
    env: { ...process.env, FONTCONFIG_FILE: path.resolve('e2e/support/fonts.conf') },
  };
}
