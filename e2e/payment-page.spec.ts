import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { submitCardForm } from './support/payment';
import { openCardForm } from './support/payment-page';

test('the card fields format what is typed or autofilled', async ({ page }) => {
  await openCardForm(page);

  await page.getByLabel('Card number').pressSequentially('4242424242424242');
  await page.getByLabel('Expiry date').fill('4/2039');

  await expect(page.getByLabel('Card number')).toHaveValue('4242 4242 4242 4242');
  await expect(page.getByLabel('Expiry date')).toHaveValue('04/39');
});

test('a mistyped card number is caught before it is sent', async ({ page }) => {
  const order = await openCardForm(page);

  await submitCardForm(page, '4242 4242 4242 4241');

  await expect(page.getByText('Check the card number.')).toBeVisible();
  await expect(page).toHaveURL(order.paymentUrl!);
});

test('the result page returns to the app by itself', async ({ page }) => {
  const order = await openCardForm(page);
  const appRequest = page.waitForRequest((request) => request.url().startsWith('marvento:'));

  await submitCardForm(page);

  expect((await appRequest).url()).toBe(`marvento://payment-result?kind=tickets&id=${order.id}`);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} card form has no accessibility violations`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openCardForm(page);
    await page.getByRole('button', { name: /^Pay / }).click();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
