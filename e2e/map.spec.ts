import type { Page } from '@playwright/test';

import { MAIN_STREET, SIERRA_ROJA } from '@/dev/sample-positions';

import { countSettingsOpenings, setLocation } from './support/location';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

const ENABLE_BANNER = 'Enable location to see where you are';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getDot(page: Page) {
  return page.getByRole('img', { name: 'You are here' });
}

test('5. with location denied, the map shows no dot and the enable banner', async ({ page }) => {
  await setLocation(page, { access: 'blocked' });

  await page.goto('/map');

  await expect(page.getByText('Cabo Norte')).toBeVisible();
  await expect(getButton(page, ENABLE_BANNER)).toBeVisible();
  await expect(getDot(page)).toBeHidden();
});

test('after a refusal the banner opens Settings, and a grant there shows the dot', async ({
  page,
}) => {
  await setLocation(page, { promptResult: 'blocked' });
  await page.goto('/map');

  await getButton(page, ENABLE_BANNER).click();
  await getButton(page, ENABLE_BANNER).click();
  expect(await countSettingsOpenings(page)).toBe(1);
  await setLocation(page, { access: 'precise' });

  await expect(getDot(page)).toBeInViewport();
  await expect(getButton(page, ENABLE_BANNER)).toBeHidden();
});

test('a cluster opens into pins, and a pin leads to the detail', async ({ page }) => {
  await page.goto('/map');

  await getButton(page, /^Cañón Bravo · .* zoom in$/).click();
  await getButton(page, /^Cañón Bravo · \d+ min$/).click();
  await page.getByTestId('poi-row-canon-bravo').getByText('Cañón Bravo').click();

  await expect(page).toHaveURL(/\/poi\/canon-bravo/);
});

test('a route is computed offline, after a cold start', async ({ page }) => {
  await setLocation(page, { access: 'precise', position: SIERRA_ROJA });
  await page.goto('/poi/tramontana');
  await waitUntilStored(page, 'map', 'walkways');
  await waitUntilStored(page, 'catalogue', 'tramontana');
  await setOffline(page, true);
  await page.reload();

  await getButton(page, 'Show on map').click();
  await getButton(page, 'Route').click();

  await expect(page.getByText('470 m from where you are')).toBeVisible();
  await expect(getDot(page)).toBeInViewport();
});

test('the saved parking spot is found after a restart', async ({ page }) => {
  await setLocation(page, { access: 'precise', position: MAIN_STREET });
  await page.goto('/map');
  await getButton(page, 'Find').click();
  await getButton(page, /^Save where I parked/).click();
  await page.getByRole('radio', { name: /Mestral/ }).click();
  await page.getByLabel('Row or space').fill('Row C');
  await getButton(page, 'Save').click();
  await waitUntilStored(page, 'parking', 'Row C');
  await page.reload();

  await getButton(page, 'Find').click();
  await page.getByRole('dialog').getByText('My car').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('11 min walk')).toBeVisible();
  await expect(page.getByText(/Mestral.* · Row C/)).toBeVisible();
});
