import { type Page, test } from '@playwright/test';

import { createSession } from '../support/auth';
import { createTableBooking } from '../support/dining';
import { captureConsole, openConsole, pressAndConfirm, pressButton } from '../support/staff';
import { fillTranslation, SAMPLE_PHOTO_PATH, saveRecord } from '../support/staff-catalogue';
import { createOrder, getServerDate } from '../support/tickets';

test.describe.configure({ timeout: 300_000 });

const CATALOGUE_PATH = '/staff/catalogue';
const ENTITY_SLUGS = [
  ...['attractions', 'shows', 'restaurants', 'shops', 'services', 'menus', 'table-services'],
  ...['hotels', 'rooms', 'parks', 'zones', 'promotions', 'transport', 'resort'],
];

let staffPage: Page;

test.beforeEach(async ({ browser }) => {
  staffPage = await openConsole(browser, 'administrator');
});

test.afterEach(() => staffPage.close());

function captureFullPage(name: string) {
  return captureConsole(staffPage, `catalogue-${name}`, { fullPage: true });
}

async function capturePath(path: string, name: string) {
  await staffPage.goto(CATALOGUE_PATH + path);
  await captureFullPage(name);
}

test('start page and lists', async () => {
  await capturePath('', 'index');
  await capturePath('/records/attractions', 'list');
  await capturePath('/records/table-services', 'list-without-photos');
  await capturePath('/records/shops?query=submarine', 'list-empty');
  await capturePath('/records/shops?show=archived', 'list-nothing-archived');
  await capturePath('/affected-bookings', 'affected-empty');
});

test('record forms', async () => {
  for (const slug of ENTITY_SLUGS) {
    await staffPage.goto(`${CATALOGUE_PATH}/records/${slug}`);
    const recordPath = await staffPage.locator('.record-list a').first().getAttribute('href');
    await staffPage.goto(recordPath!);
    await captureFullPage(`form-${slug}`);
  }
});

test('form errors, a new menu and a conflict', async ({ browser }) => {
  await staffPage.goto(`${CATALOGUE_PATH}/records/restaurants/new`);
  await fillTranslation(staffPage, 'Name', 'Spanish', 'El Timón');
  await staffPage.getByLabel('Opens').fill('noon');
  await pressButton(staffPage, /^Save /);
  await staffPage.getByLabel('Add photos').setInputFiles(SAMPLE_PHOTO_PATH);
  await captureFullPage('form-errors');

  await staffPage.emulateMedia({ colorScheme: 'dark' });
  await capturePath('/records/menus/new', 'form-new-menu-dark');
  await staffPage.emulateMedia({ colorScheme: 'light' });

  const otherPage = await openConsole(browser, 'administrator');
  for (const page of [staffPage, otherPage]) {
    await page.goto(`${CATALOGUE_PATH}/records/zones/paddock/edit`);
  }
  await fillTranslation(otherPage, 'Name', 'French', 'Le Paddock');
  await saveRecord(otherPage);
  await otherPage.close();
  await fillTranslation(staffPage, 'Name', 'Catalan', 'Els Boxs');
  await pressButton(staffPage, /^Save /);
  await captureFullPage('conflict');
});

test('date ranges and a closure', async ({ page }) => {
  const { headers } = await createSession(page);
  await createOrder(page, headers);
  await createTableBooking(page, headers);
  for (const slug of ['ticket-prices', 'capacity', 'room-rates', 'calendar']) {
    await staffPage.goto(`${CATALOGUE_PATH}/dates/${slug}`);
    await staffPage.locator('.day:enabled').first().click();
    await staffPage.getByLabel('To', { exact: true }).fill(await getServerDate(page, 7));
    await captureFullPage(slug);
  }
  await pressButton(staffPage, 'Close these days');
  await captureFullPage('closure');
});

test('a date range that someone else changed', async ({ browser }) => {
  const otherPage = await openConsole(browser, 'administrator');
  for (const page of [otherPage, staffPage]) {
    await page.goto(`${CATALOGUE_PATH}/dates/capacity`);
    await page.locator('.day:enabled').last().click();
  }
  await pressButton(otherPage, 'Save capacity');
  await otherPage.close();
  await pressButton(staffPage, 'Save capacity');
  await captureFullPage('capacity-conflict');
});

test('changes that affect booked tables', async ({ page }) => {
  const { headers } = await createSession(page);
  await createTableBooking(page, headers, { restaurantId: 'la-lonja' });
  const restaurantPath = `${CATALOGUE_PATH}/records/restaurants/la-lonja/edit`;

  await staffPage.goto(`${CATALOGUE_PATH}/records/table-services/la-lonja-lunch/edit`);
  await staffPage.getByLabel('First sitting').fill('14:30');
  await pressButton(staffPage, /^Save /);
  await captureFullPage('unserved-tables');

  await staffPage.goto(restaurantPath);
  await pressAndConfirm(staffPage, 'Archive');
  await captureFullPage('archive');
  await pressButton(staffPage, 'Archive and keep the bookings');
  await captureConsole(staffPage, 'catalogue-archived');
  await staffPage.goto('/staff/today');
  await captureConsole(staffPage, 'today-affected-bookings');
  await capturePath('/affected-bookings', 'affected');
  await capturePath('/affected-bookings/restaurant:la-lonja', 'affected-restaurant');
  await pressAndConfirm(staffPage, 'Cancel and notify');
  await captureFullPage('affected-cancelled');

  await staffPage.goto(restaurantPath);
  await pressButton(staffPage, 'Restore');
});
