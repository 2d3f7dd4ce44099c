import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';
import type { SceneOptions } from './e2e/support/scene';
import testConfig from './playwright.config';

export default defineConfig<SceneOptions>({
  ...testConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  use: { ...testConfig.use, sceneAction: 'screenshot', deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 } },
    {
      name: 'large-text',
      use: { launchOptions: getLaunchOptions(['--blink-settings=defaultFontSize=32']) },
    },
  ],
});
