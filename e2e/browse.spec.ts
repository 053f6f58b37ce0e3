import type { APIRequestContext, Page } from '@playwright/test';

import type { Catalogue, Poi } from '@/store/api/generated';

import { API_URL } from './support/environment';
import { sendReadings } from './support/feed';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

/** Tall enough for the virtualised list to mount every row of a filtered result. */
const TALL_VIEWPORT = { width: 390, height: 3000 };

async function fetchPoiIds(request: APIRequestContext, isExpected: (poi: Poi) => boolean) {
  const catalogue: Catalogue = await (await request.get(`${API_URL}/catalogue?locale=en`)).json();
  const poiIds = catalogue.pois.filter(isExpected).map((poi) => poi.id);
  expect(poiIds).not.toHaveLength(0);
  return poiIds.sort();
}

function listRowIds(page: Page) {
  return page
    .getByTestId(/^poi-row-/)
    .evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace('poi-row-', '')).sort());
}

async function applyFilters(page: Page, ...chipNames: string[]) {
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog');
  for (const name of chipNames) await sheet.getByRole('checkbox', { name }).click();
  await sheet.getByRole('button', { name: /^Show \d+ result/ }).click();
}

test.describe('filters', () => {
  test.use({ viewport: TALL_VIEWPORT });
  test.beforeEach(({ page }) => page.goto('/explore'));

  test('check 2: Thrill in the motorsport park lists only its thrill rides', async ({
    page,
    request,
  }) => {
    const expectedIds = await fetchPoiIds(
      request,
      (poi) => poi.parkId === 'circuito' && poi.intensity === 'thrill',
    );

    await page.getByRole('tab', { name: 'Circuito' }).click();
    await applyFilters(page, 'Thrill');

    await expect.poll(() => listRowIds(page)).toEqual(expectedIds);
  });

  test("check 3: Children's and Gentle list only those two intensities", async ({
    page,
    request,
  }) => {
    const expectedIds = await fetchPoiIds(
      request,
      (poi) => poi.parkId === 'marvento-park' && ['children', 'gentle'].includes(poi.intensity),
    );

    await applyFilters(page, "Children's", 'Gentle');

    await expect.poll(() => listRowIds(page)).toEqual(expectedIds);
  });

  test('check 4: Photography lists only photo shops until the filters are cleared', async ({
    page,
    request,
  }) => {
    const isShop = (poi: Poi) => poi.parkId === 'marvento-park' && poi.type === 'shop';
    const shopIds = await fetchPoiIds(request, isShop);
    const photoShopIds = await fetchPoiIds(
      request,
      (poi) => isShop(poi) && poi.shopCategory === 'photo',
    );

    await applyFilters(page, 'Photography');
    await expect.poll(() => listRowIds(page)).toEqual(photoShopIds);

    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expect.poll(() => listRowIds(page)).toEqual(shopIds);
  });
});

test.describe('live status', () => {
  test.afterEach(({ request }) =>
    sendReadings(request, [{ poiId: 'el-faro', status: 'open', waitMinutes: 20 }]),
  );

  test('check 6: a temporarily closed ride shows its status and no wait', async ({
    page,
    request,
  }) => {
    await sendReadings(request, [{ poiId: 'el-faro', status: 'temp_closed', waitMinutes: 35 }]);

    await page.goto('/explore');
    await page.getByRole('button', { name: /^El Faro/ }).click();

    await expect(page.getByRole('heading', { name: 'El Faro' })).toBeVisible();
    await expect(page.getByText('Temporarily closed').filter({ visible: true })).toBeVisible();
    await expect(page.getByTestId('wait-tile')).toHaveCount(0);
  });

  test('a new wait appears at once', async ({ page, request }) => {
    await page.goto('/poi/el-faro');
    await expect(page.getByTestId('wait-tile')).toBeVisible();

    await sendReadings(request, [{ poiId: 'el-faro', status: 'open', waitMinutes: 85 }]);

    await expect(page.getByTestId('wait-tile')).toContainText('85');
  });
});

test('check 11: offline, a cached POI opens and Buy tickets explains why it cannot', async ({
  page,
}) => {
  await page.goto('/');
  await waitUntilStored(page, 'catalogue', 'tramontana');
  await setOffline(page, true);

  await page.goto('/poi/tramontana');
  await expect(page.getByRole('heading', { name: 'Tramontana' })).toBeVisible();
  await page.getByRole('button', { name: 'Buy tickets' }).click();

  await expect(page.getByText("You're offlineBuying and booking need a connection.")).toBeVisible();
});

test('search from Home finds the pizzeria despite a typo', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('Piza');

  await expect(page.getByTestId('poi-row-pizzeria-vela')).toBeVisible();
});
