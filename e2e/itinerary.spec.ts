import type { Page } from '@playwright/test';

import { sendReadings } from './support/feed';
import { createPlan, getNextStopName, submitPlan } from './support/itinerary';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

const RIDE_IDS: Record<string, string> = {
  'El Galeón': 'el-galeon',
  'El Buitre': 'el-buitre',
  'Tazas Locas': 'tazas-locas',
};
const RIDES = Object.keys(RIDE_IDS);

const getTimelineStops = (page: Page) =>
  page.getByRole('list', { name: 'Your stops' }).getByRole('listitem');

test('a plan has a next stop and a timeline with times and walks', async ({ page }) => {
  await createPlan(page, [...RIDES, 'Circo del Viento']);

  await expect(getNextStopName(page)).toBeVisible();
  await expect(getTimelineStops(page)).toHaveText(Array(3).fill(/\d+\smin\swalk.*\d\d:\d\d/));
});

test('a ride that closes in the middle of the plan is replaced, and returns when it reopens', async ({
  page,
  request,
}) => {
  await createPlan(page, RIDES);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByText(/^2 stops/)).toBeVisible();
  const name = await getNextStopName(page).innerText();

  await sendReadings(request, [{ poiId: RIDE_IDS[name], status: 'temp_closed' }]);
  try {
    await expect(page.getByText(`${name} has closed, so we took it out.`).last()).toBeVisible();
    await expect(getNextStopName(page)).not.toHaveText(name);
    await expect(page.getByRole('group', { name: 'Left out' })).toContainText(name);
  } finally {
    await sendReadings(request, [{ poiId: RIDE_IDS[name], status: 'open', waitMinutes: 10 }]);
  }

  await expect(page.getByText(`${name} is now in your plan.`).last()).toBeVisible();
});

test('a plan can be made after a start in airplane mode, from the cached forecast', async ({
  page,
}) => {
  await page.goto('/');
  await waitUntilStored(page, 'forecast', 'el-buitre');
  await waitUntilStored(page, 'catalogue', 'el-buitre');
  await setOffline(page, true);
  await page.goto('/my-day');

  await page.getByRole('button', { name: 'Plan my day' }).click();
  await submitPlan(page, RIDES);

  await expect(page.getByText("You're offline").last()).toBeVisible();
  await expect(getTimelineStops(page)).toHaveCount(2);
  await expect(page.getByText(/uses typical waits/)).toBeHidden();
});

test('the plan and its progress survive a restart', async ({ page }) => {
  await createPlan(page, RIDES);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await waitUntilStored(page, 'itinerary', 'outcome');
  const name = await getNextStopName(page).innerText();

  await page.goto('/');

  await expect(getNextStopName(page)).toHaveText(name);
});
