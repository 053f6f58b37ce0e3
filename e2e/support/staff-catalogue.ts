import { expect, type Page } from '@playwright/test';

import { pressAndConfirm } from './staff';

export const SAMPLE_PHOTO_PATH = 'server/dev/sample_resort/photos/la-barca-1.webp';

/** Fills one language of the last visible translated field that is called `label`. */
export async function fillTranslation(page: Page, label: string, language: string, text: string) {
  const group = page.getByRole('group', { name: label, exact: true }).last();
  await group.getByLabel(language).fill(text);
}

export async function saveRecord(page: Page) {
  await page.getByRole('button', { name: /^Save / }).click();
  await expect(page.locator('.flash')).toContainText(/Added|Edited/);
}

export async function archiveRecord(page: Page, path: string) {
  await page.goto(path);
  await pressAndConfirm(page, 'Archive');
  const cancelButton = page.getByRole('button', { name: 'Archive, cancel and notify' });
  if (await cancelButton.isVisible()) await cancelButton.click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
}
