import type { Page } from '@playwright/test';

import { SIERRA_ROJA } from '@/dev/sample-positions';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { sendReadings } from '../support/feed';
import { setLocation } from '../support/location';
import { setFontScale, setOffline, test } from '../support/phone';

const IN_PARK = { access: 'precise', position: SIERRA_ROJA } as const;
const STOP_IDS = 'carrusel-del-puerto,mina-de-plata,tramontana,circo-del-viento,serpiente-de-jade';

const SERVER_ERROR = {
  status: 500,
  headers: { 'X-Server-Time': new Date().toISOString(), 'Access-Control-Expose-Headers': '*' },
  json: { code: 'internal_error' },
};

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function captureState(page: Page, state: string) {
  return captureScreen(page, `map-${state}`);
}

async function captureMap(page: Page, state: string) {
  await page.getByTestId('map-idle').waitFor({ state: 'attached' });
  await captureState(page, state);
}

test('parks and location states', async ({ page }) => {
  await page.goto('/map');
  await captureMap(page, 'no-permission');
  await setLocation(page, IN_PARK);
  await page.getByRole('checkbox', { name: 'Attractions' }).click();
  await captureMap(page, 'attractions');
  await pressButton(page, /^Park:/);
  await captureMap(page, 'park-picker');
  await page.getByRole('radio', { name: 'Laguna' }).click();
  await setLocation(page, { position: { lat: 41.39, lng: 2.17 } });
  await captureMap(page, 'away');
  await pressButton(page, /^Park:/);
  await page.getByRole('radio', { name: 'Circuito' }).click();
  await setLocation(page, { access: 'approximate' });
  await captureMap(page, 'approximate');
  await setLocation(page, { access: 'services_off' });
  await setOffline(page, true);
  await captureMap(page, 'offline-services-off');
});

test('card, route and parking', async ({ page, request }) => {
  await sendReadings(request, [{ poiId: 'el-faro', status: 'temp_closed' }]);
  await setLocation(page, IN_PARK);
  await page.goto('/map?poiId=tramontana');
  await captureMap(page, 'card');
  await pressButton(page, 'Route');
  await captureMap(page, 'route');
  await pressButton(page, 'Find');
  await captureMap(page, 'find');
  await pressButton(page, /^Save where I parked/);
  await page.getByRole('radio', { name: /Mestral/ }).click();
  await page.getByLabel('Row or space').fill('Row C, space 42');
  await captureMap(page, 'parking-form');
  await pressButton(page, 'Save');
  await captureMap(page, 'parking-card');
  await pressButton(page, 'Where I parked');
  await captureMap(page, 'parking-route');
  await page.goto('/map?poiId=toilets-isla-cometa');
  await page.getByTestId('map-idle').dblclick({ position: { x: 195, y: 420 } });
  await captureMap(page, 'close-up');
  await sendReadings(request, [{ poiId: 'el-faro', status: 'open', waitMinutes: 30 }]);
});

test('hotel and itinerary', async ({ page }) => {
  await page.goto('/map?hotelId=hotel-puerto-viejo');
  await captureMap(page, 'hotel');
  await page.goto(`/map?routePoiIds=${STOP_IDS}`);
  await captureMap(page, 'itinerary');
});

test('loading, error and no token', async ({ page }) => {
  await page.route(`${API_URL}/map`, () => undefined);
  await page.goto('/map');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'loading');
  await page.route(`${API_URL}/map`, (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState(page, 'error');
  await page.evaluate(() => localStorage.setItem('preview:no-map-token', 'true'));
  await page.reload();
  await page.getByRole('button', { name: 'Open Explore' }).waitFor();
  await captureState(page, 'unavailable');
});

test('route from the entrance', async ({ page }) => {
  await page.goto('/map?poiId=la-cueva-del-contrabandista&showRoute=true');
  await captureMap(page, 'route-from-entrance');
  await pressButton(page, 'Find');
  await captureMap(page, 'find-from-entrance');
});

test('arrival', async ({ page }) => {
  const { pois } = await (await page.request.get(`${API_URL}/catalogue?locale=en`)).json();
  const { lat, lng } = pois.find((poi) => poi.id === 'tramontana');
  await setLocation(page, { access: 'precise', position: { lat, lng } });
  await page.goto('/map?poiId=tramontana&showRoute=true');
  await page.getByText("You've arrived").waitFor();
  await captureMap(page, 'arrived');
});

test('filters that match nothing', async ({ page }) => {
  await page.goto('/map');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Parade' }).click();
  await pressButton(page, /^Show \d+/);
  await pressButton(page, /^Park:/);
  await page.getByRole('radio', { name: 'Laguna' }).click();
  await captureMap(page, 'no-match');
});

test('a route without a position or a signal, at 200% text and 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setFontScale(page, 2);
  await page.goto('/map?poiId=la-cueva-del-contrabandista&showRoute=true');
  await page.getByTestId('map-idle').waitFor({ state: 'attached' });
  await setOffline(page, true);
  await captureScreen(page, 'large-text-narrow-map-route');
});
