import { type Page, test } from '@playwright/test';

import { createSession } from '../support/auth';
import { createTableBooking } from '../support/dining';
import { DESKTOP_VIEWPORT, openConsole, PHONE_VIEWPORT } from '../support/staff';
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

async function captureFullPage(name: string) {
  const viewports = { phone: PHONE_VIEWPORT, desktop: DESKTOP_VIEWPORT };
  for (const [device, viewport] of Object.entries(viewports)) {
    await staffPage.setViewportSize(viewport);
    const path = `screenshots/staff-catalogue-${name}-${device}.png`;
    await staffPage.screenshot({ path, fullPage: true });
  }
}

async function capturePath(path: string, name: string) {
  await staffPage.goto(CATALOGUE_PATH + path);
  await captureFullPage(name);
}

async function pressButton(name: string | RegExp) {
  await Promise.all([
    staffPage.waitForEvent('load'),
    staffPage.getByRole('button', { name }).click(),
  ]);
}

test('start page and lists', async () => {
  await capturePath('', 'index');
  await capturePath('/records/attractions', 'list');
  await capturePath('/records/table-services', 'list-without-photos');
  await capturePath('/records/shops?query=submarine', 'list-empty');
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
  await pressButton(/^Save /);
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
  await pressButton(/^Save /);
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
  await pressButton('Close these days');
  await captureFullPage('closure');
});
