import { expect, type Page, test } from '@playwright/test';

import { openConsole, submitSignIn } from './support/staff';
import { fillTranslation, SAMPLE_PHOTO_PATH, saveRecord } from './support/staff-catalogue';

const HOTEL_PATH = '/staff/catalogue/records/hotels/hotel-laguna/edit';

let page: Page;

test.beforeEach(async ({ browser }) => {
  page = await openConsole(browser, 'administrator', { hasTouch: false });
});

test.afterEach(() => page.close());

function listPhotoUrls() {
  return page
    .locator('.photo img')
    .evaluateAll((images) => images.map((image) => image.getAttribute('src')));
}

test('a form keeps its text and photo when the session ends before saving', async () => {
  await page.goto('/staff/catalogue/records/shops/new');
  await fillTranslation(page, 'Name', 'Spanish', 'El Bazar');
  await page.getByLabel('Add photos').setInputFiles(SAMPLE_PHOTO_PATH);
  await page.context().clearCookies();

  await page.getByRole('button', { name: 'Save shop' }).click();
  await submitSignIn(page, 'administrator');

  // The form is incomplete, so that the other tests see no new shop.
  await expect(page.getByText('Check the marked fields')).toBeVisible();
  await expect(page.getByLabel('Spanish').first()).toHaveValue('El Bazar');
  await expect(page.getByAltText('Photo 1')).toBeVisible();
});

test('the sign-in dialog can be used again after an error page', async () => {
  await page.goto('/staff/users');
  await page.getByLabel('Email').fill('nuria@marvento.example');
  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Add' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Work email').fill('admin@marvento.example');
  await page.route('**/sign-in', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));

  await dialog.getByRole('button', { name: 'Send code' }).click();

  await expect(dialog.getByText('The server isn’t answering')).toBeVisible();
  await expect(dialog.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('the map zooms around its centre, and dragging pans it without moving the pin', async () => {
  await page.goto(HOTEL_PATH);
  await page.locator('.map-viewport').scrollIntoViewIfNeeded();
  const getPinBox = async () => (await page.locator('.map-marker').boundingBox())!;
  const getMapWidth = async () => (await page.locator('.map-canvas').boundingBox())!.width;
  await expect(page.locator('.map-marker')).toBeInViewport();
  const [pin, width] = [await getPinBox(), await getMapWidth()];

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.mouse.move(pin.x + 100, pin.y);
  await page.mouse.down();
  // Ends outside the map.
  await page.mouse.move(pin.x + 180, pin.y + 300, { steps: 4 });
  await page.mouse.up();

  const movedPin = await getPinBox();
  expect(await getMapWidth()).toBeGreaterThan(width);
  expect(movedPin.x - pin.x).toBeCloseTo(80, -1);
  expect(movedPin.y - pin.y).toBeCloseTo(300, -1);
});

test('a click after typing a coordinate puts the pin under the pointer', async () => {
  await page.goto(HOTEL_PATH);
  await page.getByLabel('Latitude').fill('41.101');
  await page.locator('.map-viewport').scrollIntoViewIfNeeded();
  const mapBox = await page.locator('.map-canvas').boundingBox();

  await page.locator('.map-viewport').click({ position: { x: 200, y: 100 } });

  await expect(page.getByLabel('Latitude')).not.toHaveValue('41.101');
  expect(await page.locator('.map-canvas').boundingBox()).toEqual(mapBox);
});

test('photos are saved in the order that the arrows give them', async () => {
  await page.goto(HOTEL_PATH);
  const [first, second, ...others] = await listPhotoUrls();

  await page.getByRole('button', { name: 'Move photo later' }).first().click();
  await saveRecord(page);

  expect(await listPhotoUrls()).toEqual([second, first, ...others]);
});
