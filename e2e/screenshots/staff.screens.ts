import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { createSession } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { createTableBooking, getSlotStart } from '../support/dining';
import { API_URL } from '../support/environment';
import { sendReadings } from '../support/feed';
import { submitCardForm } from '../support/payment';
import {
  captureConsole,
  openConsole,
  PHONE_VIEWPORT,
  pressAndConfirm,
  scanCode,
} from '../support/staff';
import { createOrder, getServerDate, listOrders } from '../support/tickets';

test.describe.configure({ timeout: 300_000 });

let staffPage: Page;

test.beforeEach(async ({ browser }) => {
  staffPage = await openConsole(browser, 'administrator');
});

test.afterEach(() => staffPage.close());

async function capturePath(path: string, name = path) {
  await staffPage.goto(`/staff/${path}`);
  await captureConsole(staffPage, name);
}

async function payPurchase(page: Page, { paymentUrl }: { paymentUrl: string | null }) {
  await page.goto(paymentUrl!);
  await submitCardForm(page);
  await page.waitForURL(/\/result$/);
}

/** Gives one visitor tickets, a room and a table for today. */
async function bookVisit(page: Page) {
  const { headers, email } = await createSession(page);
  const parkIds = ['marvento-park', 'circuito'];
  await payPurchase(page, await createOrder(page, headers, { parkIds, dayCount: 0 }));

  const search = {
    hotelId: 'hotel-laguna',
    checkIn: await getServerDate(page),
    checkOut: await getServerDate(page, 2),
    adults: 2,
    children: 1,
  };
  const offers = await page.request.get(`${API_URL}/room-offers`, { params: search });
  const [{ roomType }] = await offers.json();
  const stayResponse = await page.request.post(`${API_URL}/hotel-bookings`, {
    headers: { ...headers, 'Idempotency-Key': randomUUID() },
    data: { ...search, roomType, guestName: 'Núria Puig i Castellví' },
  });
  const stay = await stayResponse.json();
  await payPurchase(page, stay);

  const table = await createTableBooking(page, headers, {
    slotStart: await getSlotStart(page, 0, '14:30'),
    notes: 'A high chair, please. One of us is allergic to nuts.',
  });
  const [order] = await listOrders(page, headers);
  return { email, order: order!, stay, table };
}

test('Sign-in', async ({ page }) => {
  await page.goto(`${API_URL}/staff`);
  await captureConsole(page, 'sign-in');
  await page.getByLabel('Work email').fill('someone@marvento.example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill('123456');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureConsole(page, 'sign-in-code');
});

test('Live board and notices', async () => {
  await capturePath('live');
  await staffPage.locator('summary').first().click();
  await captureConsole(staffPage, 'live-ride');
  await staffPage.setViewportSize({ width: 320, height: 640 });
  await staffPage.locator('summary').last().click();
  await staffPage.getByRole('button', { name: '45 minutes' }).click();
  await expect(staffPage.locator('.flash')).toBeVisible();
  await captureScreen(staffPage, 'staff-live-saved-narrow');
  await staffPage.locator('summary').last().click();
  await staffPage.getByRole('button', { name: 'Follow the feed again' }).click();
  await expect(staffPage.getByText('Lifted the staff setting')).toBeVisible();
  await staffPage.goto('/staff/live?type=show');
  await staffPage.locator('summary').first().click();
  await captureConsole(staffPage, 'live-show');

  await staffPage.goto('/staff/live/notices');
  await staffPage.getByLabel('English').fill('Outdoor rides are paused until the storm passes.');
  await staffPage.getByRole('button', { name: 'Publish notice' }).click();
  await expect(staffPage.getByText('Fill this in.')).toBeVisible();
  await captureConsole(staffPage, 'notice-error');
  await staffPage.getByLabel('Spanish').fill('Las atracciones exteriores paran por la tormenta.');
  await staffPage.getByRole('button', { name: 'Publish notice' }).click();
  await expect(staffPage.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await captureConsole(staffPage, 'notices');

  await staffPage.goto('/staff/live');
  await staffPage.getByRole('button', { name: 'Close for weather' }).click();
  await captureConsole(staffPage, 'live-confirmation');
  await staffPage.keyboard.press('Escape');
  await pressAndConfirm(staffPage, 'Close for weather');
  await staffPage.emulateMedia({ colorScheme: 'dark' });
  await captureConsole(staffPage, 'live-weather-dark');

  await staffPage.getByRole('button', { name: 'Lift weather closure' }).click();
  await staffPage.getByRole('link', { name: 'Notices' }).click();
  await pressAndConfirm(staffPage, 'Withdraw');
});

test('Gate, bookings and reports', async ({ page, request }) => {
  await capturePath('bookings');
  const { email, order, stay, table } = await bookVisit(page);

  await capturePath('gate');
  await capturePath('gate/marvento-park', 'gate-ready');
  for (const heading of ['Valid', 'Already used']) {
    await scanCode(staffPage, order.tickets[0]!.code);
    await expect(staffPage.getByRole('heading', { name: heading })).toBeVisible();
    await captureConsole(staffPage, `gate-${heading.toLowerCase().replace(' ', '-')}`);
  }

  await scanCode(staffPage, 'NOT-A-TICKET');
  await expect(staffPage.getByRole('heading', { name: 'Unknown code' })).toBeVisible();
  await captureConsole(staffPage, 'gate-unknown-code');
  await staffPage.context().setOffline(true);
  await scanCode(staffPage, order.tickets[0]!.code);
  await expect(staffPage.getByRole('heading', { name: 'No answer' })).toBeVisible();
  await captureConsole(staffPage, 'gate-no-answer');
  await staffPage.context().setOffline(false);

  await capturePath(`bookings?query=${email}`, 'bookings-results');
  await capturePath(`bookings/${order.id}`, 'order');
  await capturePath(`tables/${table.id}`, 'table');
  await capturePath('tables');
  await capturePath('arrivals');

  await sendReadings(request, [{ poiId: 'el-faro', status: 'temp_closed' }]);
  await capturePath('today');
  await staffPage.emulateMedia({ colorScheme: 'dark' });
  await captureConsole(staffPage, 'today-dark');
  await staffPage.emulateMedia({ colorScheme: 'light' });
  await sendReadings(request, [{ poiId: 'el-faro', status: 'open', waitMinutes: 20 }]);

  await staffPage.goto('/staff/catalogue/records/hotels/hotel-laguna/edit');
  await pressAndConfirm(staffPage, 'Archive');
  await captureConsole(staffPage, 'catalogue-archive-hotel');

  await capturePath(`bookings/${stay.id}`, 'stay');
  await pressAndConfirm(staffPage, /^Refund/);
  await captureConsole(staffPage, 'stay-refunded');
  await capturePath('sales');
  await capturePath('users');
  await capturePath('changes');

  await staffPage.setViewportSize(PHONE_VIEWPORT);
  await staffPage.getByRole('button', { name: 'More' }).click();
  await captureScreen(staffPage, 'staff-menu-phone');
});
