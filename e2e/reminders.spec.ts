import type { Page } from '@playwright/test';

import { submitPlan } from './support/itinerary';
import { expect, test, waitUntilStored } from './support/phone';
import { getServerDate } from './support/tickets';

const SHOW_NAME = 'Circo del Viento';

const listScheduled = (page: Page) => page.evaluate(() => window.previewPush.getState().scheduled);

/** Plans tomorrow, because today's next performance may be too close for a reminder. */
async function planShow(page: Page) {
  const date = await getServerDate(page, 1);
  await page.goto(`/my-day/edit?date=${date}`);
  await submitPlan(page, [SHOW_NAME]);
  await expect.poll(() => listScheduled(page)).toMatchObject([{ title: SHOW_NAME }]);
  await waitUntilStored(page, 'itinerary', 'circo-del-viento');
  return date;
}

test('a show reminder fires with the show’s time, and a tap opens its day', async ({ page }) => {
  const date = await planShow(page);
  await page.goto('/help');
  await expect(page.getByRole('heading', { name: 'Help' }).first()).toBeVisible();

  await page.evaluate(() => window.previewPush.fireNext());
  const banner = page.getByTestId('notification-banner');
  await expect(banner).toContainText(/Circo del Viento.*starts at \d\d:\d\d/);
  await banner.click();

  await expect(page.getByRole('button', { name: new RegExp(`^${SHOW_NAME}`) })).toBeVisible();
  await expect(page).toHaveURL(`/my-day?date=${date}`);
});

test('turning show reminders off removes the scheduled one', async ({ page }) => {
  await planShow(page);
  await page.goto('/account');

  await page.getByRole('button', { name: /Notifications/ }).click();
  await page.getByRole('switch', { name: 'Show reminders' }).click();

  await expect.poll(() => listScheduled(page)).toEqual([]);
});
