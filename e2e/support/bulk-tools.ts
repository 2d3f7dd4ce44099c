import type { Page } from '@playwright/test';

export async function expandTool(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

export async function setToolDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('textbox', { name: label }).fill(date);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Presses a tool's button, such as "Shift 12 tasks", and confirms. */
export async function applyTool(page: Page, action: 'Move' | 'Shift' | 'Purge'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${action} \\d`) }).click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}
