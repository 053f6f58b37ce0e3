import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/resort-time';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { openLink } from '../support/main-screens';
import { expect, test, waitUntilStored } from '../support/phone';
import { stubError } from '../support/stub-api';
import { stubCatalogue, stubLiveData } from '../support/stub-resort';

async function captureLink(page: Page, path: string, expectedText: string | RegExp, name: string) {
  if (page.url() === 'about:blank') await page.goto(path);
  else await openLink(page, path);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  if (path === '/map') await page.getByTestId('map-idle').waitFor({ state: 'attached' });
  await captureScreen(page, `resort-${name}`);
}

test('one park not open yet, one closed now and one closed all day', async ({ page }) => {
  const hoursByParkId = {
    'marvento-park': { openTime: '15:00' },
    circuito: { openTime: '08:00', closeTime: '11:00' },
  };
  await stubCatalogue(page, ({ parks }) => ({
    parks: parks.map((park) => ({
      ...park,
      hours:
        park.id === 'laguna'
          ? []
          : park.hours.map((day) => ({ ...day, ...hoursByParkId[park.id] })),
    })),
  }));
  await stubLiveData(page, () => ({ status: 'closed', waitMinutes: null, nextShowTimes: [] }));

  await captureLink(page, '/', 'Opens later', 'closed-home');
  await captureLink(page, '/explore', 'Attractions', 'closed-explore');
  await captureLink(page, '/map', 'Cabo Norte', 'closed-map');
  await captureLink(page, '/poi/circo-del-viento', 'No more performances', 'closed-show');
});

test('a storm', async ({ page }) => {
  const text = 'Outdoor rides are paused while a storm passes. Shows and indoor rides are open.';
  await stubCatalogue(page, () => ({
    notices: [{ id: 'storm', parkId: 'marvento-park', text, expiresAt: '2099-01-01T00:00:00Z' }],
  }));
  await stubLiveData(page, ({ waitMinutes }) =>
    (waitMinutes ?? 0) > 25 ? { status: 'weather_closed' } : {},
  );

  await captureLink(page, '/', text, 'storm-home');
  await captureLink(page, '/explore', 'Attractions', 'storm-explore');
  await captureLink(page, '/map', 'Cabo Norte', 'storm-map');
  await captureLink(page, '/poi/tramontana', 'conditions are safe', 'storm-ride');
});

test('stale waits', async ({ page }) => {
  await stubLiveData(page, ({ updatedAt }) => ({
    updatedAt: new Date(Date.parse(updatedAt) - 25 * MINUTE_MS).toISOString(),
  }));

  await captureLink(page, '/', /^updated/, 'stale-home');
  await captureLink(page, '/explore', 'Attractions', 'stale-explore');
  await captureLink(page, '/poi/tramontana', 'min wait', 'stale-ride');
});

test('a weak signal', async ({ page }) => {
  await page.goto('/');
  await waitUntilStored(page, 'catalogue', 'tramontana');
  await waitUntilStored(page, 'live', 'tramontana');
  await page.routeWebSocket(/poi-live\/stream/, () => undefined);

  await page.route(`${API_URL}/{catalogue*,poi-live}`, () => undefined);
  await page.reload();
  await captureLink(page, '/', 'Slow connection', 'slow-connection');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'resort-retrying');

  await stubError(page, '/catalogue', 500, 'internal_error');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureLink(page, '/explore', "Couldn't refresh", 'refresh-failed');
});

test('nothing published', async ({ page }) => {
  await stubCatalogue(page, () => ({ promotions: [], menus: [] }));

  await captureLink(page, '/', 'Circuito', 'no-promotions-home');
  await captureLink(page, '/promotions', 'No promotions', 'no-promotions');
  await captureLink(page, '/poi/la-barca/menu', 'No menu', 'no-menu');
});

test('no catalogue yet', async ({ page }) => {
  const pathsByName = {
    explore: '/explore',
    dining: '/dining',
    promotions: '/promotions',
    detail: '/poi/tramontana',
  };
  await page.route(`${API_URL}/catalogue*`, () => undefined);
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `resort-loading-${name}`);
  }

  await stubError(page, '/catalogue', 500, 'internal_error');
  await page.reload();
  for (const [name, path] of Object.entries({ ...pathsByName, home: '/' })) {
    await captureLink(page, path, "That didn't load", `error-${name}`);
  }
});
