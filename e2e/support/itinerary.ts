import { expect, type Page } from '@playwright/test';

export function getNextStopName(page: Page) {
  return page.getByRole('group', { name: 'Next stop' }).getByTestId('next-stop-name');
}

/** Completes the open editor with the rides and shows called `names`. */
export async function submitPlan(page: Page, names: string[]) {
  await page.getByRole('button', { name: 'Choose rides and shows' }).click();
  for (const name of names) {
    await page.getByRole('searchbox', { name: 'Find a ride or show' }).fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
  }
  await page.getByRole('button', { name: /^Plan \d+ stops?$/ }).click();
  await expect(page.getByText(/done by about/)).toBeVisible();
}

/** Plans today in the main park and ends on My day. */
export async function createPlan(page: Page, names: string[]) {
  await page.goto('/my-day');
  await page.getByRole('button', { name: 'Plan my day' }).click();
  await submitPlan(page, names);
}
