import { type Browser, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { readSignInCode } from './auth';
import { API_URL } from './environment';

const STAFF_EMAILS = {
  administrator: 'admin@marvento.example',
  operator: 'operator@marvento.example',
};

type StaffRole = keyof typeof STAFF_EMAILS;

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Each role signs in once per worker, because an address gets five codes in 15 minutes. */
const storageStates: Partial<Record<StaffRole, BrowserContextOptions['storageState']>> = {};

/** Fills in both steps of signing in, on their pages or in the dialog. */
export async function submitSignIn(page: Page, role: StaffRole) {
  const email = STAFF_EMAILS[role];
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns a signed-in page in its own context, on which `goto('/staff/…')` works. */
export async function openConsole(
  browser: Browser,
  role: StaffRole,
  contextOptions: BrowserContextOptions = {},
) {
  const page = await browser.newPage({
    baseURL: API_URL,
    viewport: DESKTOP_VIEWPORT,
    storageState: storageStates[role],
    ...contextOptions,
  });
  if (!storageStates[role]) {
    await page.goto('/staff/sign-in');
    await submitSignIn(page, role);
    await expect(page.getByRole('link', { name: 'Live board', exact: true })).toBeVisible();
    storageStates[role] = await page.context().storageState();
  }
  return page;
}

/** Types `code` and Enter into whatever has the focus, as a keyboard-style scanner does. */
export async function scanCode(gatePage: Page, code: string) {
  await expect(gatePage.getByLabel('Ticket code')).toBeFocused();
  await gatePage.keyboard.type(`${code}\n`);
}

/** Saves screenshots/staff-`name`-phone.png and -desktop.png. */
export async function captureConsole(page: Page, name: string, { fullPage = false } = {}) {
  const viewports = { phone: PHONE_VIEWPORT, desktop: DESKTOP_VIEWPORT };
  for (const [device, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    if (fullPage) {
      // Playwright's own `fullPage` would leave the tab bar over the middle of the page.
      const height = await page.evaluate(() => document.documentElement.scrollHeight);
      await page.setViewportSize({ ...viewport, height });
    }
    await page.screenshot({ path: `screenshots/staff-${name}-${device}.png` });
  }
}

/** Presses a button that submits its form, and waits for the next page. */
export async function pressButton(page: Page, name: string | RegExp) {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
}

/** Presses a button and its twin in the confirmation dialog, and waits for the next page. */
export async function pressAndConfirm(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
  const confirmButton = page.getByRole('dialog').getByRole('button', { name });
  await Promise.all([page.waitForEvent('load'), confirmButton.click()]);
}
