import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getResortTime, MINUTE_MS } from '../../domain/resort-time';
import { startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import { createImminentBooking, createTableBooking } from '../support/dining';
import { API_URL } from '../support/environment';
import { sendReadings } from '../support/feed';
import { createPlan, submitPlan } from '../support/itinerary';
import { addMembers } from '../support/party';
import { expect, setOffline, setUpPhone, test, waitUntilStored } from '../support/phone';
import { getServerDate } from '../support/tickets';

const STOPS = [
  'Mina de Plata',
  'Carrusel del Puerto',
  'Circo del Viento',
  'Serpiente de Jade',
  'Rosa de los Vientos',
  'El Buitre',
];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const capture = (page: Page, state: string) => captureScreen(page, `itinerary-${state}`);

async function setTime(page: Page, label: string, time: string) {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByRole('textbox', { name: label }).fill(time);
  await pressButton(page, new RegExp(`^${label}`));
}

test('editor', async ({ page }) => {
  await page.goto('/my-day');
  await expect(page.getByText('More rides, less queueing')).toBeVisible();
  await capture(page, 'empty');
  await pressButton(page, 'Plan my day');
  await page.getByRole('switch', { name: 'Meal break' }).click();
  await capture(page, 'editor-visit');
  await page.getByText('Length').scrollIntoViewIfNeeded();
  await capture(page, 'editor-meal');
  await pressButton(page, /^Date/);
  await capture(page, 'editor-date');
  await pressButton(page, 'Close');
  await setTime(page, 'Leaving', '09:00');
  await capture(page, 'editor-invalid');
  await setTime(page, 'Leaving', '16:30');

  await pressButton(page, 'Choose rides and shows');
  await capture(page, 'editor-no-choices');
  await page.getByRole('searchbox').fill('gentle');
  await capture(page, 'editor-search');
  await page.getByRole('searchbox').fill('helicopter');
  await capture(page, 'editor-no-match');
  await page.getByRole('searchbox').clear();
  await page.getByRole('checkbox', { name: 'Highlights' }).click();
  await page.getByRole('checkbox', { name: 'Must-do: Tramontana' }).click();
  await pressButton(page, 'Increase: rides on Tramontana');
  await capture(page, 'editor-choices');
  await pressButton(page, 'Back');
  await capture(page, 'editor-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, /^Plan \d+ stops$/);
  await expect(page.getByText(/done by about/)).toBeVisible();
  await capture(page, 'short-day');
  await page.getByRole('button', { name: 'Plan another day' }).scrollIntoViewIfNeeded();
  await capture(page, 'left-out');
  await pressButton(page, 'Edit plan');
  await pressButton(page, 'Delete plan');
  await capture(page, 'delete');
});

test('in the park', async ({ page, request }) => {
  await createPlan(page, STOPS);
  await capture(page, 'today');
  await pressButton(page, 'Show on map');
  await page.getByTestId('map-idle').waitFor({ state: 'attached' });
  await capture(page, 'map-route');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('group', { name: 'Next stop' }).scrollIntoViewIfNeeded();
  await capture(page, 'home');
  await pressButton(page, 'See plan');

  await sendReadings(request, [{ poiId: 'el-buitre', status: 'weather_closed' }]);
  await expect(page.getByText(/has closed/).last()).toBeVisible();
  await capture(page, 'changed');
  await page.getByRole('button', { name: 'Plan another day' }).scrollIntoViewIfNeeded();
  await capture(page, 'left-out-weather');
  await sendReadings(request, [{ poiId: 'el-buitre', status: 'open', waitMinutes: 20 }]);
  await expect(page.getByText(/is now in your plan/).last()).toBeVisible();

  await pressButton(page, 'Skip');
  await capture(page, 'undo');
  for (let count = 1; count < STOPS.length; count++) await pressButton(page, 'Done');
  await expect(page.getByText(/^Done: /)).toBeHidden({ timeout: 10_000 });
  await capture(page, 'finished');
});

test('with a party and a table', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const params = { restaurantId: 'la-barca', date: await getServerDate(page), partySize: 4 };
  const slots = await (await page.request.get(`${API_URL}/table-slots`, { params })).json();
  const { slotStart } = slots.filter((slot) => slot.isAvailable)[5];
  await page.request.post(`${API_URL}/table-bookings`, {
    headers: { ...headers, 'Idempotency-Key': randomUUID() },
    data: { restaurantId: 'la-barca', slotStart, partySize: 4, notes: '', guestName: 'Ana Puig' },
    failOnStatusCode: true,
  });
  await page.goto(`/my-day/edit?date=${params.date}`);
  await pressButton(page, /^Who's coming/);
  await addMembers(page, { Ana: '168', Marc: '181', Laia: '124', Pau: '104' });
  await pressButton(page, 'Back');
  await capture(page, 'editor-table');
  await setTime(page, 'Arriving', '16:00');
  await captureWhenVisible(page, /too late for your table/, 'itinerary-editor-early-table');
  await setTime(page, 'Arriving', '10:00');
  await submitPlan(page, STOPS);
  await capture(page, 'table');
});

test('late for a table', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const { slotStart } = await createTableBooking(page, headers);
  const arrivalTime = getResortTime(Date.parse(slotStart) + 10 * MINUTE_MS);
  await page.goto(`/my-day/edit?date=${await getServerDate(page, 1)}`);
  await setTime(page, 'Arriving', arrivalTime);
  await submitPlan(page, STOPS.slice(0, 2));
  await captureWhenVisible(page, 'Running late', 'itinerary-late');
});

test('late for the next stop', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const { slotStart } = await createImminentBooking(page, headers);
  await page.goto(`/my-day/edit?date=${await getServerDate(page)}`);
  await setTime(page, 'Arriving', getResortTime(Date.parse(slotStart) + 5 * MINUTE_MS));
  await submitPlan(page, STOPS.slice(0, 2));
  await expect(page.getByRole('group', { name: 'Next stop' })).toContainText('Running late');
  await capture(page, 'next-late');
});

test('presets without rides', async ({ page }) => {
  await page.goto('/my-day/edit');
  await pressButton(page, /^Who's coming/);
  await addMembers(page, { Pau: '85' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Choose rides and shows');
  await page.getByRole('checkbox', { name: 'Thrills' }).click();
  await captureWhenVisible(page, 'Nothing of this kind', 'itinerary-editor-empty-preset');
});

test('a full plan', async ({ page }) => {
  await page.goto('/my-day/edit');
  await page.getByRole('checkbox', { name: 'Circuito' }).click();
  await page.getByRole('checkbox', { name: 'Laguna' }).click();
  await pressButton(page, 'Choose rides and shows');
  for (const name of ['Highlights', 'Thrills', 'Small children']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await captureWhenVisible(page, 'A plan holds up to 40 stops.', 'itinerary-editor-limit');

  await pressButton(page, 'Plan 40 stops');
  await captureWhenVisible(page, /done by about/, 'itinerary-full');
  await waitUntilStored(page, 'itinerary', 'ready');
  await page.goto('/poi/circo-del-viento');
  await pressButton(page, /my day$/);
  await captureWhenVisible(page, 'Which day?', 'itinerary-add-full');
});

test('several days', async ({ page }) => {
  await createPlan(page, STOPS.slice(0, 2));
  await pressButton(page, 'Plan another day');
  await submitPlan(page, STOPS);
  await capture(page, 'future');
  await page.getByRole('button', { name: /Circo del Viento/ }).click();
  await capture(page, 'detail');
  await pressButton(page, 'In my day');
  await capture(page, 'add-sheet');
});

test('nothing fits', async ({ page }) => {
  await page.goto('/my-day/edit?poiId=luces-de-marea');
  await setTime(page, 'Leaving', '18:00');
  await pressButton(page, 'Choose rides and shows');
  await pressButton(page, 'Plan 1 stop');
  await expect(page.getByText('No stops to go to')).toBeVisible();
  await capture(page, 'nothing-fits');
});

test('offline without a forecast', async ({ page }) => {
  await page.route('**/wait-forecasts?*', (route) => route.abort());
  await page.goto('/my-day');
  await waitUntilStored(page, 'catalogue', 'el-buitre');
  await setOffline(page, true);
  await createPlan(page, STOPS.slice(0, 3));
  await capture(page, 'offline');
});

test('loading and errors', async ({ context }) => {
  // The `page` fixture would fail on the crash report that this test provokes.
  const page = await context.newPage();
  await setUpPhone(page);
  await page.route('**/catalogue?*', () => undefined);
  await page.goto('/my-day');
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'loading');
  await page.unroute('**/catalogue?*');

  await createPlan(page, STOPS.slice(0, 2));
  await waitUntilStored(page, 'itinerary', 'ready');
  await page.addInitScript(() => {
    const stored = localStorage.getItem('persist:itinerary') ?? '';
    const invalid = stored
      .replace('ready', 'pending')
      .replace(/(departureMinute\\":)\d+/, (_, key) => `${key}9999`);
    localStorage.setItem('persist:itinerary', invalid);
  });
  await page.reload();
  await expect(page.getByText("We couldn't plan this day")).toBeVisible();
  await capture(page, 'failed');
});
