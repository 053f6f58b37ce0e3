import { completeSignIn } from '../support/auth';
import {
  captureScreen,
  captureScrolledScreen,
  captureWhenVisible,
} from '../support/capture-screen';
import { selectStayDate } from '../support/hotels';
import { payWithCard, submitCard } from '../support/payment';
import { test } from '../support/phone';
import { getServerDate } from '../support/tickets';

const DAYS_AHEAD = 28;

test.use({ timezoneId: 'Europe/London' });

test('a family plans a visit a month ahead', async ({ page }) => {
  test.slow();
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const visitDate = await getServerDate(page, DAYS_AHEAD);

  await page.goto('/bookings');
  await captureWhenVisible(page, 'Sign in to see your bookings', 'bookings-signed-out');
  await pressButton('Buy tickets');
  await selectStayDate(page, visitDate);
  await pressButton('Increase: Adult');
  await pressButton('Increase: Child');
  await pressButton('Continue');
  await pressButton(/^Pay /);
  const [popup] = await Promise.all([page.waitForEvent('popup'), completeSignIn(page)]);
  await submitCard(popup);

  await pressButton('Find a hotel');
  await pressButton(/Hotel Puerto Viejo/);
  await pressButton('Choose dates');
  await selectStayDate(page, await getServerDate(page, DAYS_AHEAD - 1));
  await selectStayDate(page, await getServerDate(page, DAYS_AHEAD + 1));
  await pressButton('Increase: Children');
  await captureScreen(page, 'trip-room-search');
  await pressButton('Search rooms');
  await pressButton('Choose room');
  await pressButton(/^Pay /);
  await captureWhenVisible(page, 'Enter your name.', 'hotels-checkout-no-name');
  await page.getByLabel('Name on the booking').fill('Amelia Clarke');
  await payWithCard(page);
  await page.getByText('Your room is booked').waitFor();
  await captureScrolledScreen(page, 'trip-stay');
  await pressButton('Back');
  await captureWhenVisible(page, 'My bookings', 'trip-bookings');

  await pressButton(/Marvento Park/);
  await pressButton(/^Plan this day/);
  await captureWhenVisible(page, /You have tickets for this day/, 'trip-editor');
  await pressButton('Choose rides and shows');
  await page.getByRole('checkbox', { name: 'Highlights' }).click();
  await pressButton(/^Plan \d+ stops$/);
  await captureWhenVisible(page, /done by about/, 'trip-itinerary');
});
