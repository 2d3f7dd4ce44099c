import type { Page } from '@playwright/test';

/** Presses the button that opens the browser's file chooser, and picks a file with this content. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  { name, content }: { name: string; content: string | Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
