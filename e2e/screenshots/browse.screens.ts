import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { sendReadings } from '../support/feed';
import { setLocation } from '../support/location';
import { expect, setOffline, test, waitUntilStored } from '../support/phone';
import { stubCatalogue } from '../support/stub-resort';

async function captureRoute(page: Page, path: string, expectedText: string, name: string) {
  await page.goto(path);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `browse-${name}`);
}

test('main screens', async ({ page }) => {
  await setLocation(page, { access: 'precise' });
  await captureRoute(page, '/', 'Circuito', 'home');
  await captureRoute(page, '/explore', 'Tramontana', 'explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Thrill' }).click();
  await captureScreen(page, 'browse-filters');
  await captureRoute(page, '/poi/tramontana', 'Cabo Norte', 'ride');
});

test('details', async ({ page, request }) => {
  await captureRoute(page, '/poi/circo-del-viento', 'Show times', 'show');
  await captureRoute(page, '/poi/la-barca', 'View menu', 'restaurant');
  await page.getByRole('button', { name: 'View menu' }).click();
  await captureScreen(page, 'browse-menu');
  await page.getByRole('button', { name: 'Allergen filter' }).click();
  await page.getByRole('checkbox', { name: 'Gluten' }).click();
  await captureScreen(page, 'browse-allergens');
  await captureRoute(page, '/poi/parking-mestral', 'Car park', 'service');
  await page.goto('/explore');
  await page.getByRole('checkbox', { name: 'Shops' }).click();
  await captureScreen(page, 'browse-shops');
  await page
    .getByTestId(/^poi-row-/)
    .first()
    .click();
  await captureScreen(page, 'browse-shop');
  await captureRoute(page, '/poi/unknown', "can't find", 'not-found');
  await captureRoute(page, '/promotions', 'Valid', 'promotions');

  await sendReadings(request, [{ poiId: 'el-faro', status: 'temp_closed' }]);
  await captureRoute(page, '/poi/el-faro', 'Temporarily closed', 'ride-closed');
  await sendReadings(request, [{ poiId: 'el-faro', status: 'open', waitMinutes: 20 }]);
});

test('rides for a child of 104 cm', async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  const heightField = page.getByRole('textbox', { name: 'Rider’s height' });
  await heightField.fill('1040');
  await captureScreen(page, 'browse-height-invalid');
  await heightField.fill('104');
  await captureScreen(page, 'browse-height');
  await page.getByRole('button', { name: /^Show \d+/ }).click();
  await captureScreen(page, 'browse-height-results');
});

test('filters that match nothing', async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Parade' }).click();
  await page.getByRole('button', { name: /^Show \d+/ }).click();
  await page.getByRole('tab', { name: 'Laguna' }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'browse-no-match');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await captureScreen(page, 'browse-filters-no-results');
});

test('eating without gluten', async ({ page }) => {
  await page.goto('/poi/la-barca/menu');
  await page.getByRole('button', { name: 'Allergen filter' }).click();
  await page.getByRole('checkbox', { name: 'Gluten' }).click();
  await page.getByRole('button', { name: /^Show \d+/ }).click();
  await captureScreen(page, 'browse-menu-filtered');
  await waitUntilStored(page, 'filters', 'gluten');
  await captureRoute(page, '/dining', 'without gluten', 'dining-without-gluten');

  await stubCatalogue(page, ({ menus }) => ({
    menus: menus.map((menu) => ({
      ...menu,
      sections: menu.sections.map((section) => ({
        ...section,
        items: section.items.filter((dish) => dish.allergens.includes('gluten')),
      })),
    })),
  }));
  await captureRoute(page, '/poi/la-barca/menu', 'No dishes without', 'menu-all-hidden');
});

test('search and sorting', async ({ page }) => {
  await page.goto('/explore');
  await page.getByRole('button', { name: 'Highlights first' }).click();
  await captureScreen(page, 'browse-sort');
  await page.getByRole('radio', { name: 'Shortest wait' }).click();
  await page.getByRole('checkbox', { name: 'Shows' }).click();
  await captureScreen(page, 'browse-shows');
  await page.getByRole('button', { name: 'Shortest wait' }).click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await captureScreen(page, 'browse-nearest');
  await setLocation(page, { access: 'blocked' });
  await captureScreen(page, 'browse-nearest-no-position');
  await setLocation(page, { access: 'precise' });
  await page.getByRole('searchbox').fill('toilets');
  await captureScreen(page, 'browse-search');
  await page.getByRole('searchbox').fill('xylophonist');
  await captureScreen(page, 'browse-search-empty');
});

test('offline', async ({ page }) => {
  await page.goto('/');
  await waitUntilStored(page, 'catalogue', 'tramontana');
  await waitUntilStored(page, 'live', 'tramontana');
  await setOffline(page, true);
  await captureRoute(page, '/', "You're offline", 'home-offline');
  await captureRoute(page, '/explore', "You're offline", 'explore-offline');
  await page.goto('/poi/la-barca');
  await page.getByRole('button', { name: 'Book a table' }).click();
  await captureScreen(page, 'browse-restaurant-offline');
});

test('first start', async ({ page }) => {
  await page.route(`${API_URL}/catalogue*`, () => undefined);
  await captureRoute(page, '/', 'marvento', 'home-loading');
  await setOffline(page, true);
  await captureRoute(page, '/', 'Connect once', 'first-start-offline');
});
