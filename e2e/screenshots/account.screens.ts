import type { Page } from '@playwright/test';

import { createEmailAddress, startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, setOffline, test } from '../support/phone';
import { stubError, stubJson } from '../support/stub-api';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function startWithProfile(page: Page) {
  const { headers } = await startSignedIn(page);
  const data = { displayName: 'Núria Casals i Ferrer', phone: '+34 600 123 456' };
  await page.request.patch(`${API_URL}/account`, { headers, data });
  await page.goto('/account');
  await expect(page.getByText(data.displayName)).toBeVisible();
}

test('sign-in', async ({ page }) => {
  const emailInput = page.getByRole('textbox', { name: 'Email' });
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
  await page.goto('/sign-in');
  await captureWhenVisible(page, 'Send code', 'auth-email');

  await emailInput.fill('ana@example');
  await pressButton(page, 'Send code');
  await captureWhenVisible(page, /Enter an email address/, 'auth-email-invalid');

  await emailInput.fill(createEmailAddress());
  await stubError(page, '/auth/code', 503, 'mail_unavailable');
  await pressButton(page, 'Send code');
  await captureWhenVisible(page, /We couldn't send/, 'auth-mail-unavailable');

  await stubError(page, '/auth/code', 429, 'rate_limited');
  await pressButton(page, 'Send code');
  await captureWhenVisible(page, 'I already have a code', 'auth-rate-limited');

  await pressButton(page, 'I already have a code');
  await codeInput.fill('481');
  await captureScreen(page, 'auth-code');

  await stubError(page, '/auth/verify', 400, 'code_incorrect');
  await codeInput.fill('481516');
  await captureWhenVisible(page, /That code isn't right/, 'auth-code-incorrect');

  await page.unrouteAll();
  await codeInput.fill('481516');
  await captureWhenVisible(page, /no longer works/, 'auth-code-expired');

  await setOffline(page, true);
  await codeInput.fill('481516');
  await captureWhenVisible(page, 'Try again', 'auth-code-offline');
});

test('signed out', async ({ page }) => {
  await page.goto('/account');
  await captureWhenVisible(page, 'Welcome to Marvento', 'account-signed-out');

  await pressButton(page, 'Notifications');
  await captureWhenVisible(page, 'Show reminders', 'account-notifications');

  await pressButton(page, 'Back');
  await pressButton(page, 'Help');
  await captureWhenVisible(page, 'Lost-child point', 'account-help');

  for (const title of ['Terms of use', 'Privacy notice', 'Credits']) {
    await pressButton(page, title);
    await captureScreen(page, `account-${title.split(' ')[0]!.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('profile and settings', async ({ page }) => {
  await startWithProfile(page);
  await captureScreen(page, 'account-signed-in');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'account-profile');

  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Phone' }).fill('12');
  await pressButton(page, 'Save');
  await captureScreen(page, 'account-profile-invalid');

  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Keep editing', 'account-profile-discard');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, 'Stay signed in', 'account-sign-out');

  await pressButton(page, 'Stay signed in');
  await pressButton(page, /Language/);
  await captureWhenVisible(page, 'Français', 'account-language');
});

test('offline account', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/account');
  await captureWhenVisible(page, 'Add your name', 'account-no-name');

  await setOffline(page, true);
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, /If you sign out now/, 'account-sign-out-offline');

  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Add your name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Núria Casals');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, "You're offline", 'account-profile-offline');
});

test('expired session', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await page.goto('/account');
  await captureWhenVisible(page, 'Please sign in again', 'auth-session-expired');

  await pressButton(page, 'Back');
  await captureScreen(page, 'account-session-expired');
});

test('deletion with an expired session', async ({ page }) => {
  await startWithProfile(page);
  await stubError(page, '/account/deletion-preview', 401, 'unauthorized');
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Please sign in again', 'account-delete-session-expired');
});

test('deletion', async ({ page }) => {
  await startWithProfile(page);
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'You have no upcoming bookings', 'account-delete-no-bookings');

  const booking = { startsOn: '2027-07-10', refundCents: 9800 };
  await stubJson(page, '/account/deletion-preview', [
    { ...booking, kind: 'hotel', name: 'Hotel Laguna', outcome: 'kept', reference: '7KQ2M-X9HD4' },
    { ...booking, kind: 'tickets', name: 'Marvento Park', outcome: 'refunded', reference: 'B' },
    { ...booking, kind: 'table', name: 'La Barca', outcome: 'cancelled', reference: 'C' },
  ]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'Your upcoming bookings', 'account-delete-bookings');

  await pressButton(page, 'Delete my account');
  await captureWhenVisible(page, 'Delete for good', 'account-delete-confirm');

  await stubError(page, '/account', 503, 'service_unavailable');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'account-delete-failed');

  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Back');
  await setOffline(page, true);
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'Try again', 'account-delete-offline');

  await pressButton(page, 'Back');
  await setOffline(page, false);
  await page.route(`${API_URL}/account/deletion-preview`, () => undefined);
  await page.reload();
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'What we erase', 'account-delete-loading');
});
