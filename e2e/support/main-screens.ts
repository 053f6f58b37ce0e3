import { expect, type Page } from '@playwright/test';

import { CABO_NORTE } from '@/dev/sample-positions';

import { startSignedIn } from './auth';
import { createTableBooking } from './dining';
import { API_URL } from './environment';
import { selectStayDate } from './hotels';
import { createPlan } from './itinerary';
import { setLocation } from './location';
import { submitCard } from './payment';
import { createOrder, getServerDate } from './tickets';

const FAVOURITE_POI_IDS = ['tramontana', 'circo-del-viento', 'trattoria-del-podio'];
const STOP_NAMES = ['Mina de Plata', 'Carrusel del Puerto', 'Circo del Viento'];

export interface Visit {
  orderId: string;
  tableBookingId: string;
}

/** Starts the app in the park, signed in, with favourites, tickets, a table and an itinerary. */
export async function startVisit(page: Page): Promise<Visit> {
  const { headers } = await startSignedIn(page);
  await setLocation(page, { access: 'precise', position: CABO_NORTE });
  for (const poiId of FAVOURITE_POI_IDS) {
    await page.request.put(`${API_URL}/favourites/${poiId}`, { headers });
  }
  const tableBooking = await createTableBooking(page, headers, { partySize: 2 });
  const order = await createOrder(page, headers, { dayCount: 0 });
  const paymentPage = await page.context().newPage();
  await paymentPage.goto(order.paymentUrl!);
  await submitCard(paymentPage);
  await createPlan(page, STOP_NAMES);
  return { orderId: order.id, tableBookingId: tableBooking.id };
}

/** Follows a deep link in the running app, without the cold start of `page.goto`. */
export async function openLink(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Opens each main screen, in English or French, and calls `onScreen` once it has loaded. */
export async function visitMainScreens(
  page: Page,
  { orderId, tableBookingId }: Visit,
  onScreen: (screenName: string) => Promise<void>,
) {
  const pressButton = (name: RegExp) => page.getByRole('button', { name }).first().click();

  async function reportScreen(screenName: string, expectedText: string | RegExp) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await onScreen(screenName);
  }

  async function visitLink(screenName: string, path: string, expectedText: string | RegExp) {
    await openLink(page, path);
    await reportScreen(screenName, expectedText);
  }

  await visitLink('home', '/', 'Circuito');
  await visitLink('explore', '/explore', 'Attractions');
  await pressButton(/^Filt/);
  await reportScreen('filters', /^(Show|Voir) \d+/);
  await pressButton(/^(Show|Voir) \d+/);
  await visitLink('ride', '/poi/tramontana', /^Marvento Park · Cabo Norte$/);
  await visitLink('menu', '/poi/la-barca/menu', /^(Starters|Entrées)$/);
  await openLink(page, '/map?poiId=mina-de-plata');
  await page.getByTestId('map-idle').waitFor();
  await reportScreen('map', /^Sierra Roja · /);
  await visitLink('itinerary', '/my-day', /done by about|fin vers/);
  await visitLink('itinerary-editor', '/my-day/edit', /^(Your visit|Votre visite)$/);
  await visitLink('bookings', '/bookings', 'La Barca');
  await visitLink('order', `/orders/${orderId}`, /^Adulte?$/);
  await visitLink('tickets', '/tickets', /^(Child|Enfant)$/);
  await visitLink('hotels', '/hotels', 'Hotel Puerto Viejo');
  await visitLink('hotel', '/hotels/hotel-laguna', /^(Rooms|Chambres)$/);
  await pressButton(/^(Choose dates|Choisir les dates)$/);
  await selectStayDate(page, await getServerDate(page, 3));
  await selectStayDate(page, await getServerDate(page, 5));
  await reportScreen('room-search', /^(Check-out|Départ)$/);
  await pressButton(/^(Search rooms|Voir les chambres)$/);
  await reportScreen('room-offers', /^(Choose room|Choisir)$/);
  await pressButton(/^(Choose room|Choisir)$/);
  await reportScreen('checkout', /^(Review and pay|Vérifier et payer)$/);
  await visitLink('dining', '/dining', 'La Barca');
  await visitLink('table-form', '/dining/terraza-luna/book', /^\d\d:15$/);
  await visitLink('table', `/table-bookings/${tableBookingId}`, 'Ana Puig');
  await openLink(page, '/getting-here');
  await page.getByPlaceholder(/^(Town or city|Ville ou village)$/).fill('Barcelona');
  await pressButton(/^Barcelon/);
  await reportScreen('transport', /^(Recommended|Recommandé)$/);
  await visitLink('promotions', '/promotions', /^(Valid|Valable) /);
  await visitLink('favourites', '/favourites', 'Trattoria del Podio');
  await visitLink('ar', '/ar', /camera|caméra|appareil photo/);
  await visitLink('account', '/account', /^(Language|Langue)$/);
}
