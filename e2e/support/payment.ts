import { expect, type Locator, type Page } from '@playwright/test';

export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  delayedWebhook: '4000 0000 0000 0077',
};

/** Presses `button`, by default the checkout's Pay button, and returns the payment page's popup. */
export async function openPaymentPage(
  page: Page,
  button: Locator = page.getByRole('button', { name: /^Pay / }),
) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return popup;
}

export async function submitCardForm(paymentPage: Page, cardNumber = TEST_CARDS.approved) {
  await paymentPage.getByLabel('Card number').fill(cardNumber);
  await paymentPage.getByLabel('Expiry date').fill('12/39');
  await paymentPage.getByLabel('Security code').fill('123');
  await paymentPage.getByRole('button', { name: /^Pay / }).click();
}

/** Pays in `popup`, waits for its result page and closes it, as the return link does on a phone. */
export async function submitCard(popup: Page, cardNumber = TEST_CARDS.approved) {
  await submitCardForm(popup, cardNumber);
  await expect(popup.getByRole('link', { name: 'Back to Marvento' })).toBeVisible();
  await popup.close();
}

/** Presses `button` and pays with `cardNumber` on the real payment page. */
export async function payWithCard(page: Page, cardNumber = TEST_CARDS.approved, button?: Locator) {
  await submitCard(await openPaymentPage(page, button), cardNumber);
}
