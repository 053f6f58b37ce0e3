import { startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import { chooseStayDates, countDaysToSoldOutNight, selectStayDate } from '../support/hotels';
import { payWithCard, TEST_CARDS } from '../support/payment';
import { expect, setOffline, test } from '../support/phone';
import { stubJson } from '../support/stub-api';
import { stubCatalogue } from '../support/stub-resort';
import { getServerDate } from '../support/tickets';

test('browsing hotels', async ({ page }) => {
  await page.goto('/hotels');
  const hotelCard = page.getByRole('button', { name: /Hotel Puerto Viejo/ });
  await expect(hotelCard).toBeVisible();
  await captureScreen(page, 'hotels-list');

  await hotelCard.click();
  await expect(page.getByRole('button', { name: 'Choose dates' })).toBeVisible();
  await captureScreen(page, 'hotels-detail');
  await page.getByRole('heading', { name: 'Where to eat' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hotels-detail-rooms');
});

test('booking a room', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  await startSignedIn(page);
  await chooseStayDates(page, 5, 3);
  await captureScreen(page, 'hotels-search-error');
  await selectStayDate(page, await getServerDate(page, 8));
  await captureScreen(page, 'hotels-search');

  await getButton('Search rooms').click();
  await expect(getButton('Choose room')).toBeVisible();
  await captureScreen(page, 'hotels-offers');

  await getButton('Choose room').click();
  await page.getByLabel('Name on the booking').fill('Ana Puig');
  await captureScreen(page, 'hotels-checkout');

  await payWithCard(page, TEST_CARDS.declined);
  await expect(getButton('Retry payment')).toBeVisible();
  await captureScreen(page, 'hotels-declined');

  await payWithCard(page, TEST_CARDS.approved, getButton('Retry payment'));
  await expect(page.getByText('Your room is booked')).toBeVisible();
  await captureScreen(page, 'hotels-confirmed');

  await getButton('Cancel and refund').click();
  await captureScreen(page, 'hotels-cancel');
  await getButton('Yes, cancel and refund').click();
  await expect(page.getByRole('heading', { name: 'Cancelled and refunded' })).toBeVisible();
  await captureScreen(page, 'hotels-refunded');
});

test('a full hotel', async ({ page }) => {
  const dayCount = await countDaysToSoldOutNight(page);
  await chooseStayDates(page, dayCount, dayCount + 1);
  await page.getByRole('button', { name: 'Search rooms' }).click();
  await expect(page.getByText('These hotels still have a room')).toBeVisible();
  await captureScreen(page, 'hotels-full');

  await setOffline(page, true);
  await page
    .getByRole('button', { name: /in total/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'hotels-offers-offline');
});

test('hotels that do not load', async ({ page }) => {
  await page.route('**/catalogue?*', () => undefined);
  await page.goto('/hotels');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'hotels-loading');
  await captureWhenVisible(page, 'Try again', 'hotels-error');

  await page.unroute('**/catalogue?*');
  await page.goto('/hotels/unknown');
  await page.getByRole('button', { name: /hotels/i }).waitFor();
  await captureScreen(page, 'hotels-not-found');

  await stubCatalogue(page, () => ({ hotels: [] }));
  await page.goto('/hotels');
  await page.getByRole('heading', { name: /hotel/ }).waitFor();
  await captureScreen(page, 'hotels-empty');
});

test('restricted offers', async ({ page }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await chooseStayDates(page, 1, 15);
  await page.getByRole('button', { name: 'Increase: Adults' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Increase: Children' }).click({ clickCount: 3 });
  await captureWhenVisible(page, /too many guests/, 'hotels-search-too-many');

  await chooseStayDates(page, 1, 2);
  await page.route('**/room-offers?*', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map((offer) => ({ ...offer, remainingCount: 2 }));
    await route.fulfill({ response, json });
  });
  await pressButton('Search rooms');
  await captureWhenVisible(page, /can't be cancelled/, 'hotels-offers-last-rooms');

  await stubJson(page, '/room-offers', []);
  await stubJson(page, '/room-offers/alternatives', []);
  await chooseStayDates(page, 1, 2);
  await pressButton('Search rooms');
  await captureWhenVisible(page, 'Change dates', 'hotels-all-full');
});
