import type { Page } from '@playwright/test';

import { setLocation } from './support/location';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

async function chooseOrigin(page: Page, query: string, resultName: RegExp) {
  await page.goto('/getting-here');
  await page.getByRole('searchbox', { name: 'Starting point' }).fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}

test('from London the only option is the plane', async ({ page }) => {
  await chooseOrigin(page, 'londres', /London.*United Kingdom/);

  await expect(page.getByRole('heading')).toHaveText(['Getting here', 'Plane + transfer']);
});

test('a party without a car gets another recommendation', async ({ page }) => {
  await chooseOrigin(page, 'barcelona', /Barcelona.*Spain/);
  await expect(page.getByText('Fastest door to door')).toBeVisible();

  await page.getByRole('switch', { name: 'We have a car' }).click();

  await expect(page.getByText('The best way without a car')).toBeVisible();
});

test("the phone's position is rounded to about 1 km before it is sent", async ({ page }) => {
  await setLocation(page, { position: { lat: 41.648823, lng: -0.889085 } });
  await page.goto('/getting-here');
  const request = page.waitForRequest(/transport-options/);

  await page.getByRole('button', { name: 'Use my location' }).click();

  expect((await request).postDataJSON()).toMatchObject({ lat: 41.65, lng: -0.89 });
});

test('a refused location permission offers typing the town', async ({ page }) => {
  await setLocation(page, { promptResult: 'blocked' });
  await page.goto('/getting-here');

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Allow it in Settings, or type your town')).toBeVisible();
});

test('the last options open from a cold start in airplane mode', async ({ page }) => {
  await chooseOrigin(page, 'madrid', /Madrid.*Spain/);
  await waitUntilStored(page, 'transport', 'Atocha');

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('From Madrid Atocha')).toBeVisible();
});
