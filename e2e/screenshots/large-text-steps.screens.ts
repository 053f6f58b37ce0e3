import { createEmailAddress, startSignedIn } from '../support/auth';
import { captureScrolledScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { openLink } from '../support/main-screens';
import { addMembers } from '../support/party';
import { setFontScale, test } from '../support/phone';
import { createOrder, getServerDate, selectDate } from '../support/tickets';

test('the steps behind the main screens at 200% text and 320 points', async ({ page }) => {
  test.slow();
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  async function captureStep(name: string) {
    // The toast library's hidden placeholder is 340 points wide, so a click can scroll the window.
    await page.evaluate(() => window.scrollTo(0, 0));
    await captureScrolledScreen(page, `large-text-step-${name}`, 2);
  }
  await page.setViewportSize({ width: 320, height: 640 });
  await setFontScale(page, 2);
  const { headers } = await startSignedIn(page);
  const order = await createOrder(page, headers);

  await page.goto('/tickets?parkId=laguna');
  await page.getByRole('checkbox', { name: 'Marvento Park' }).click();
  await selectDate(page, await getServerDate(page, 3));
  await pressButton('Compare');
  await captureStep('comparison');
  await pressButton('Done');
  await pressButton('Continue');
  await captureStep('ticket-checkout');
  await openLink(page, '/bookings');
  await captureStep('pending-booking');
  await openLink(page, `/orders/${order.id}`);
  await captureStep('payment');

  await openLink(page, '/party');
  await addMembers(page, { Montserrat: '104' });
  await pressButton(/Montserrat/);
  await captureStep('party-member');

  await page.goto('/my-day/edit?poiId=tramontana');
  await page.getByRole('switch', { name: 'Meal break' }).click();
  await page.getByText('Length').scrollIntoViewIfNeeded();
  await captureStep('meal-break');
  await pressButton('Choose rides and shows');
  await captureStep('choices');

  await page.goto('/poi/tramontana');
  await page.getByRole('img', { name: /^Expected wait/ }).scrollIntoViewIfNeeded();
  await captureStep('forecast');

  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await captureStep('email');
  await pressButton('Send code');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('481');
  await captureStep('code');
});
