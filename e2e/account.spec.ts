import type { Page } from '@playwright/test';

import { completeSignIn, createSession, startSignedIn } from './support/auth';
import { API_URL } from './support/environment';
import { expect, setOffline, setUpPhone, test, waitUntilStored } from './support/phone';
import { dragLeft } from './support/swipe';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('check 1: on a fresh install, Favourites asks the visitor to sign in', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Favourites').click();

  await expect(page.getByRole('heading', { name: 'Sign in to save favourites' })).toBeVisible();
});

test('a heart opens sign-in with the code from the inbox, then saves the ride', async ({
  page,
}) => {
  await page.goto('/poi/tramontana');

  await getButton(page, 'Add Tramontana to favourites').click();
  await completeSignIn(page);

  await expect(getButton(page, 'Remove Tramontana from favourites')).toBeVisible();
});

test('a favourite saved offline survives a restart and reaches a second device', async ({
  page,
  browser,
}) => {
  const { email } = await startSignedIn(page);
  await page.goto('/poi/tramontana');
  await waitUntilStored(page, 'catalogue', 'tramontana');
  await setOffline(page, true);
  await getButton(page, 'Add Tramontana to favourites').click();
  await waitUntilStored(page, 'favourites', 'tramontana');

  await page.goto('/favourites');
  await expect(page.getByText('1 change is saved on this phone')).toBeVisible();
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await setOffline(page, false);
  await savedResponse;

  const secondPage = await browser.newPage();
  await setUpPhone(secondPage);
  await secondPage.goto('/favourites');
  await getButton(secondPage, 'Sign in').click();
  await completeSignIn(secondPage, email);
  await expect(getButton(secondPage, 'Remove Tramontana from favourites')).toBeVisible();
  await secondPage.close();
});

test('a swipe removes a favourite and Undo restores it', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  await page.request.put(`${API_URL}/favourites/tramontana`, { headers });
  await page.goto('/favourites');

  await dragLeft(page, page.getByTestId('poi-row-tramontana'));
  await page.mouse.up();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Remove Tramontana from favourites')).toBeVisible();
});

test('deleting the account signs out, and the address starts afresh', async ({ page }) => {
  const { email, headers } = await startSignedIn(page);
  await page.request.put(`${API_URL}/favourites/tramontana`, { headers });
  await page.goto('/account');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByRole('heading', { name: 'Welcome to Marvento' })).toBeVisible();
  expect((await page.request.get(`${API_URL}/account`, { headers })).status()).toBe(401);
  const newSession = await createSession(page, email);
  const response = await page.request.get(`${API_URL}/favourites`, { headers: newSession.headers });
  expect(await response.json()).toEqual([]);
});
