import type { Page } from '@playwright/test';

import { startSignedIn } from './support/auth';
import { payWithCard } from './support/payment';
import { expect, test } from './support/phone';
import { openConsole, PHONE_VIEWPORT, scanCode } from './support/staff';
import { decodeQrCode, getServerDate, selectDate } from './support/tickets';

const GATE_PATH = '/staff/gate/marvento-park';

let staffPage: Page;

test.beforeEach(async ({ browser }) => {
  staffPage = await openConsole(browser, 'operator', { viewport: PHONE_VIEWPORT });
});

test.afterEach(() => staffPage.close());

const getScanResult = () => staffPage.getByRole('status').getByRole('heading');

test('a weather closure reaches an open app, and so does lifting it', async ({ page }) => {
  await page.goto('/poi/tramontana');
  await expect(page.getByTestId('wait-tile')).toBeVisible();
  await staffPage.goto('/staff/live?area=marvento-park');

  await staffPage.getByRole('button', { name: 'Close for weather' }).click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'Close for weather' }).click();

  await expect(page.getByText('Closed for weather').filter({ visible: true })).toBeVisible();

  await staffPage.getByRole('button', { name: 'Lift weather closure' }).click();

  await expect(page.getByTestId('wait-tile')).toBeVisible();
});

test('a notice appears on an open Home until it is withdrawn', async ({ page }) => {
  const notice = page.getByText('The parade starts late');
  await page.goto('/');
  await expect(page.getByText('Marvento Park').first()).toBeVisible();
  await staffPage.goto('/staff/live/notices');

  await staffPage.getByLabel('Spanish').fill('El desfile empieza tarde');
  await staffPage.getByLabel('English').fill('The parade starts late');
  await staffPage.getByRole('button', { name: 'Publish notice' }).click();

  await expect(notice).toBeVisible();

  await staffPage.getByRole('button', { name: 'Withdraw' }).click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(notice).toBeHidden();
});

test('a ticket bought in the app is admitted once', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/tickets');
  await selectDate(page, await getServerDate(page));
  await page.getByRole('button', { name: 'Continue' }).click();
  await payWithCard(page);
  const qrCode = page.getByRole('img', { name: /^QR code/ });
  const code = decodeQrCode(await qrCode.screenshot())!;
  await staffPage.goto(GATE_PATH);

  await scanCode(staffPage, code);
  await expect(getScanResult()).toHaveText('Valid');

  await scanCode(staffPage, code);
  await expect(getScanResult()).toHaveText('Already used');
});

test('a scan without a connection shows a warning', async () => {
  await staffPage.goto(GATE_PATH);
  await staffPage.context().setOffline(true);

  await scanCode(staffPage, 'ABCD1234ABCD1234');

  await expect(getScanResult()).toHaveText('No answer');
});
