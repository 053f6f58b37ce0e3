import type { Page } from '@playwright/test';

/** Fills in and saves the open member sheet. */
export async function saveMember(page: Page, name: string, height: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Height in cm', exact: true }).fill(height);
  await page.getByRole('button', { name: 'Save' }).click();
}

export async function addMembers(page: Page, heightsByName: Record<string, string>) {
  for (const [name, height] of Object.entries(heightsByName)) {
    await page.getByRole('button', { name: 'Add a person' }).click();
    await saveMember(page, name, height);
  }
}
