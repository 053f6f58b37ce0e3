import type { Page } from '@playwright/test';

import { startSignedIn } from './support/auth';
import { chooseTable } from './support/dining';
import { expect, test } from './support/phone';
import { openConsole } from './support/staff';
import {
  archiveRecord,
  fillTranslation,
  SAMPLE_PHOTO_PATH,
  saveRecord,
} from './support/staff-catalogue';

const RESTAURANTS_PATH = '/staff/catalogue/records/restaurants';

let staffPage: Page;
let restaurantPath: string | undefined;

test.beforeEach(async ({ browser }) => {
  staffPage = await openConsole(browser, 'administrator');
  restaurantPath = undefined;
});

test.afterEach(async () => {
  // The other tests share this resort.
  if (restaurantPath) {
    await archiveRecord(staffPage, restaurantPath);
  }
  await staffPage.close();
});

async function addRestaurant() {
  await staffPage.goto(`${RESTAURANTS_PATH}/new`);
  await fillTranslation(staffPage, 'Name', 'Spanish', 'El Timón');
  await fillTranslation(staffPage, 'Description', 'Spanish', 'Arroces junto al muelle.');
  await staffPage.getByLabel('Cuisine').selectOption('Seafood');
  await staffPage.getByLabel('Service').selectOption('Table');
  await staffPage.getByLabel('Add photos').setInputFiles(SAMPLE_PHOTO_PATH);
  await staffPage.getByLabel('Zone or hotel').selectOption('zone:puerto-viejo');
  await staffPage.locator('.map-viewport').click();
  await saveRecord(staffPage);
  return staffPage.url();
}

async function fillLastDish(name: string, price: string) {
  await fillTranslation(staffPage, 'Name', 'Spanish', name);
  await staffPage.getByLabel('Price').last().fill(price);
}

async function addMenu(path: string) {
  await staffPage.goto(path);
  await staffPage.getByRole('link', { name: 'Add menu' }).click();
  await fillTranslation(staffPage, 'Section title', 'Spanish', 'Arroces');
  await fillLastDish('Arroz negro', '18,50');
  await staffPage.getByRole('button', { name: 'Add dish' }).click();
  await fillLastDish('Fideuà', '17');
  await staffPage.getByRole('button', { name: 'Move dish earlier' }).last().click();
  await saveRecord(staffPage);
}

async function addLunchService(path: string) {
  await staffPage.goto(path);
  await staffPage.getByRole('link', { name: 'Add table service' }).click();
  await staffPage.getByLabel('Meal').selectOption('Lunch');
  await staffPage.getByLabel('First sitting').fill('13');
  await staffPage.getByLabel('Sittings start before').fill('15.30');
  await staffPage.getByLabel('Seats').fill('40');
  await staffPage.getByLabel('Length of a sitting').fill('90');
  await saveRecord(staffPage);
}

test('a new restaurant with a photo, a menu and tables appears in the app and can be booked', async ({
  page,
}) => {
  test.slow();
  restaurantPath = await addRestaurant();
  const photoUrl = await staffPage.getByAltText('Photo 1').getAttribute('src');
  await addMenu(restaurantPath);
  await addLunchService(restaurantPath);

  await startSignedIn(page);
  await page.goto(`/poi/${restaurantPath.split('/').at(-2)}`);
  await expect(page.getByRole('heading', { name: 'El Timón' }).first()).toBeVisible();
  await expect(page.locator(`img[src*="${photoUrl!.split('?')[0]}"]`).first()).toBeAttached();
  await page.getByText('View menu').click();
  await expect(page.getByText(/Fideuà|Arroz negro/)).toHaveText(['Fideuà', 'Arroz negro']);
  await expect(page.getByText('€18.50')).toBeVisible();
  await page.getByRole('button', { name: 'Book a table' }).click();
  await chooseTable(page, 1, '14:00');
  await page.getByRole('button', { name: 'Confirm table' }).click();

  await expect(page.getByRole('heading', { name: 'Your table is booked' })).toBeVisible();
});

test('a HEIC photo is refused before the form is sent', async () => {
  await staffPage.goto(`${RESTAURANTS_PATH}/new`);

  await staffPage
    .getByLabel('Add photos')
    .setInputFiles({ name: 'terrace.heic', mimeType: 'image/heic', buffer: Buffer.alloc(32) });

  await expect(staffPage.getByText('terrace.heic wasn’t added. HEIC is not')).toBeVisible();
});
