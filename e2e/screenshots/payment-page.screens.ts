import { test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { submitCardForm, TEST_CARDS } from '../support/payment';
import { openCardForm } from '../support/payment-page';

test('Card form', async ({ page }) => {
  await openCardForm(page);
  await captureScreen(page, 'payment-form');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: /^Pay / }).click();
  await captureScreen(page, 'payment-form-errors-dark');
});

for (const [cardName, cardNumber] of Object.entries(TEST_CARDS)) {
  test(`Result of the ${cardName} card`, async ({ page }) => {
    await openCardForm(page);
    await submitCardForm(page, cardNumber);
    await page.waitForURL(/\/result$/);
    await captureScreen(page, `payment-result-${cardName}`);
  });
}

test('Expired link', async ({ page }) => {
  await page.goto(`${API_URL}/pay/0`);
  await captureScreen(page, 'payment-expired');
});
