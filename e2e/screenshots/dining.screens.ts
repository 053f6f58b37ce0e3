import type { Page } from '@playwright/test';

import { startSignedIn } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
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

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getChip = (page: Page, name: string) => page.getByRole('checkbox', { name }).last();

async function captureWhenShown(page: Page, text: string | RegExp, state: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `dining-${state}`);
}

test('Restaurant list', async ({ page }) => {
  await page.goto('/dining');
  await captureWhenShown(page, 'La Barca', 'list');
  await getButton(page, 'Filters').click();
  await getChip(page, 'Seafood').click();
  await captureWhenShown(page, /^Show \d+ result/, 'filters');
  await getButton(page, /^Show \d+ result/).click();
  await captureScreen(page, 'dining-filtered');
  await getChip(page, 'Halal').click();
  await captureWhenShown(page, 'No restaurant matches', 'no-match');
  await getButton(page, 'Clear filters').click();
  await setOffline(page, true);
  await captureWhenShown(page, "You're offline", 'list-offline');
});

test('Booking and cancelling a table', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/dining/la-barca/book');
  await captureWhenShown(page, 'Dinner', 'form');
  await selectTableDate(page, 1);
  await page.getByRole('radio', { name: '14:00' }).click();
  await captureScreen(page, 'dining-form-selected');
  await page
    .getByRole('textbox', { name: /^Notes/ })
    .fill('A high chair, please. One nut allergy.');
  await getButton(page, 'Confirm table').click();
  await captureWhenShown(page, 'Enter your name', 'form-name-missing');
  await getButton(page, 'Back').click();
  await captureWhenShown(page, 'Leave without booking?', 'form-discard');
  await getButton(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: /name/i }).fill('Ana Puig');
  await getButton(page, 'Confirm table').click();
  await captureWhenShown(page, 'Your table is booked', 'confirmed');

  await page.goto('/bookings');
  await captureWhenShown(page, 'Table for 2', 'in-bookings');
  await page.goto('/dining/la-barca/book');
  await chooseTable(page, 1, '13:00');
  await getButton(page, 'Confirm table').click();
  await captureWhenShown(page, 'View booking', 'one-per-day');
  await getButton(page, 'View booking').click();
  await getButton(page, 'Cancel booking').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dining-booking');
  await getButton(page, 'Cancel booking').click();
  await captureWhenShown(page, 'Cancel this booking?', 'cancel');
  await getButton(page, 'Yes, cancel').click();
  await captureWhenShown(page, 'Table cancelled', 'cancelled');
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
  await captureWhenShown(page, 'no more tables today', 'no-slots');
  await page.route(`${API_URL}/table-slots?*`, () => undefined, { times: 1 });
  await selectTableDate(page, 1);
  await captureScreen(page, 'dining-slots-loading');
  await stubError(page, '/table-slots', 500, 'internal_error');
  await selectTableDate(page, 2);
  await captureWhenShown(page, "We couldn't load the times", 'slots-error');
  await setOffline(page, true);
  await captureWhenShown(page, "You're offline", 'form-offline');
});

test('Bookings that cannot be cancelled', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const booking = await createImminentBooking(page, headers);
  await page.goto(`/table-bookings/${booking.id}`);
  await getButton(page, 'Contact us').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dining-too-late');

  await stubJson(page, '/table-bookings', [
    { ...booking, status: 'cancelled', isCancelledByResort: true },
  ]);
  await page.reload();
  await captureWhenShown(page, 'We had to cancel', 'cancelled-by-resort');
  await stubJson(page, '/table-bookings', [{ ...booking, status: 'no_show' }]);
  await page.reload();
  await captureWhenShown(page, 'We missed you', 'no-show');
  await stubJson(page, '/table-bookings', [{ ...booking, status: 'completed' }]);
  await page.reload();
  await captureWhenShown(page, 'Thanks for coming', 'completed');
});

test('Slots after midnight', async ({ page }) => {
  await page.goto('/dining/terraza-luna/book');
  await page.getByRole('radio', { name: '00:00' }).click();
  await captureScreen(page, 'dining-after-midnight');
});
