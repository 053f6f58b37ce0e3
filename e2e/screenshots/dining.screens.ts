import type { Page } from '@playwright/test';

import { startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import {
  chooseTable,
  createImminentBooking,
  fillSmallRestaurant,
  getSlotStart,
  selectTableDate,
  SMALL_RESTAURANT_ID,
} from '../support/dining';
import { API_URL } from '../support/environment';
import { expect, setOffline, test } from '../support/phone';
import { stubError, stubJson } from '../support/stub-api';
import { stubCatalogue } from '../support/stub-resort';
import { getServerDate } from '../support/tickets';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getChip = (page: Page, name: string) => page.getByRole('checkbox', { name }).last();

test('Restaurant list', async ({ page }) => {
  await page.goto('/dining');
  await captureWhenVisible(page, 'La Barca', 'dining-list');
  await getButton(page, 'Filters').click();
  await getChip(page, 'Seafood').click();
  await captureWhenVisible(page, /^Show \d+ result/, 'dining-filters');
  await getButton(page, /^Show \d+ result/).click();
  await captureScreen(page, 'dining-filtered');
  await getChip(page, 'Halal').click();
  await captureWhenVisible(page, 'No restaurant matches', 'dining-no-match');
  await getButton(page, 'Clear filters').click();
  await setOffline(page, true);
  await captureWhenVisible(page, "You're offline", 'dining-list-offline');
});

test('Booking and cancelling a table', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/dining/la-barca/book');
  await captureWhenVisible(page, 'Dinner', 'dining-form');
  await selectTableDate(page, 1);
  await page.getByRole('radio', { name: '14:00' }).click();
  await captureScreen(page, 'dining-form-selected');
  await page
    .getByRole('textbox', { name: /^Notes/ })
    .fill('A high chair, please. One nut allergy.');
  await getButton(page, 'Confirm table').click();
  await captureWhenVisible(page, 'Enter your name', 'dining-form-name-missing');
  await getButton(page, 'Back').click();
  await captureWhenVisible(page, 'Leave without booking?', 'dining-form-discard');
  await getButton(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: /name/i }).fill('Ana Puig');
  await getButton(page, 'Confirm table').click();
  await captureWhenVisible(page, 'Your table is booked', 'dining-confirmed');

  await page.goto('/bookings');
  await captureWhenVisible(page, 'Table for 2', 'dining-in-bookings');
  await page.goto('/dining/la-barca/book');
  await chooseTable(page, 1, '13:00');
  await getButton(page, 'Confirm table').click();
  await captureWhenVisible(page, 'View booking', 'dining-one-per-day');
  await getButton(page, 'View booking').click();
  await getButton(page, 'Cancel booking').evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'dining-booking');
  await getButton(page, 'Cancel booking').click();
  await captureWhenVisible(page, 'Cancel this booking?', 'dining-cancel');
  await getButton(page, 'Yes, cancel').click();
  await captureWhenVisible(page, 'Table cancelled', 'dining-cancelled');
});

test('Unavailable slots', async ({ page }) => {
  await startSignedIn(page);
  await page.goto(`/dining/${SMALL_RESTAURANT_ID}/book`);
  await chooseTable(page, 3, '13:00');
  await fillSmallRestaurant(page, await getSlotStart(page, 3, '13:00'));
  await getButton(page, 'Confirm table').click();
  await expect(page.getByRole('radio', { name: '13:00, fully booked' })).toBeVisible();
  await captureScreen(page, 'dining-slot-taken');

  await stubJson(page, '/table-slots', []);
  await selectTableDate(page, 0);
  await captureWhenVisible(page, 'no more tables today', 'dining-no-slots');
  await page.route(`${API_URL}/table-slots?*`, () => undefined, { times: 1 });
  await selectTableDate(page, 1);
  await captureScreen(page, 'dining-slots-loading');
  await stubError(page, '/table-slots', 500, 'internal_error');
  await selectTableDate(page, 2);
  await captureWhenVisible(page, "We couldn't load the times", 'dining-slots-error');
  await setOffline(page, true);
  await captureWhenVisible(page, "You're offline", 'dining-form-offline');
});

test('Bookings that cannot be cancelled', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const booking = await createImminentBooking(page, headers);
  await page.goto(`/table-bookings/${booking.id}`);
  await getButton(page, 'Contact us').evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'dining-too-late');

  await stubJson(page, '/table-bookings', [
    { ...booking, status: 'cancelled', isCancelledByResort: true },
  ]);
  await page.reload();
  await captureWhenVisible(page, 'We had to cancel', 'dining-cancelled-by-resort');
  await stubJson(page, '/table-bookings', [{ ...booking, status: 'no_show' }]);
  await page.reload();
  await captureWhenVisible(page, 'We missed you', 'dining-no-show');
  await stubJson(page, '/table-bookings', [{ ...booking, status: 'completed' }]);
  await page.reload();
  await captureWhenVisible(page, 'Thanks for coming', 'dining-completed');
  await stubJson(page, '/table-bookings', [{ ...booking, status: 'waitlisted' }]);
  await page.reload();
  await captureWhenVisible(page, 'Contact', 'dining-unknown-status');
});

test('Slots after midnight', async ({ page }) => {
  await page.goto('/dining/terraza-luna/book');
  await page.getByRole('radio', { name: '00:00' }).click();
  await captureScreen(page, 'dining-after-midnight');
});

test('No restaurants', async ({ page }) => {
  await stubCatalogue(page, ({ pois }) => ({
    pois: pois.filter(({ type }) => type !== 'restaurant'),
  }));
  await page.goto('/dining');
  await captureWhenVisible(page, 'No restaurants to show', 'dining-list-empty');
});

test('A link to book a walk-in restaurant', async ({ page }) => {
  await page.goto('/dining/horno-del-muelle/book');
  await captureWhenVisible(page, 'No booking needed', 'dining-walk-in');
});

test('A fully booked day', async ({ page }) => {
  const params = { restaurantId: 'la-barca', date: await getServerDate(page, 1), partySize: 2 };
  const slots = await (await page.request.get(`${API_URL}/table-slots`, { params })).json();
  await stubJson(
    page,
    '/table-slots',
    slots.map((slot) => ({ ...slot, isAvailable: false })),
  );
  await page.goto('/dining/la-barca/book');
  await selectTableDate(page, 1);
  await captureWhenVisible(page, 'No table for 2', 'dining-fully-booked');
});

test('Days on which the park is closed', async ({ page }) => {
  const closedDates = [await getServerDate(page), await getServerDate(page, 2)];
  await stubCatalogue(page, ({ parks }) => ({
    parks: parks.map((park) => ({
      ...park,
      dateOpen: park.dateOpen.filter((date) => !closedDates.includes(date)),
    })),
  }));
  await page.goto('/dining/la-barca/book');
  await captureWhenVisible(page, 'Dinner', 'dining-closed-day');

  await stubCatalogue(page, ({ parks }) => ({
    parks: parks.map((park) => ({ ...park, dateOpen: [] })),
  }));
  await page.reload();
  await captureWhenVisible(page, 'Closed for now', 'dining-closed-season');
});
