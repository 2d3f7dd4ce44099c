import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, TestInfo } from '@playwright/test';

import { expect, test } from './fixtures';
import { waitUntilStill } from './wait-until-still';

export { expect };

export interface SceneOptions {
  sceneAction: 'screenshot' | 'audit';
}

const COLOR_SCHEMES = ['light', 'dark'] as const;
type ColorScheme = (typeof COLOR_SCHEMES)[number];

async function saveScreenshot(page: Page, testInfo: TestInfo, colorScheme: ColorScheme) {
  const featureName = path.parse(testInfo.file).name;
  const fileName = `${featureName}-${testInfo.title}-${colorScheme}.png`;
  await page.screenshot({
    path: path.join('screenshots', testInfo.project.name, fileName),
    animations: 'disabled',
  });
}

async function auditAccessibility(page: Page, colorScheme: ColorScheme) {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // Only colours differ between the schemes.
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  const { violations } = await axe.analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect(descriptions, `axe-core violations in the ${colorScheme} scheme`).toEqual([]);
}

/**
 * Declares one state of the app. When its steps end, the page is captured or audited with axe-core
 * in both colour schemes. The title becomes part of the file name.
 */
export const scene = test.extend<SceneOptions & { sceneResult: void }>({
  sceneAction: ['audit', { option: true }],

  sceneResult: [
    async ({ page, sceneAction }, runSteps, testInfo) => {
      await runSteps();
      if (testInfo.status !== 'passed') return;
      await page.mouse.move(0, 0);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStill(page);
        if (sceneAction === 'screenshot') await saveScreenshot(page, testInfo, colorScheme);
        else await auditAccessibility(page, colorScheme);
      }
    },
    { auto: true },
  ],
});
