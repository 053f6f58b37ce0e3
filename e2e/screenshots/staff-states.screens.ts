import { expect, type Page, test } from '@playwright/test';

import { captureConsole, openConsole, pressButton, scanCode, submitSignIn } from '../support/staff';
import { getServerDate } from '../support/tickets';

test.describe.configure({ timeout: 300_000 });

const MAX_BODY_BYTES = 256 * 1024;

let staffPage: Page;

test.beforeEach(async ({ browser }) => {
  staffPage = await openConsole(browser, 'administrator');
});

test.afterEach(() => staffPage.close());

async function openFilledForm() {
  await staffPage.goto('/staff/users');
  await staffPage.getByLabel('Email').fill('nuria@marvento.example');
}

test('Empty lists', async ({ page }) => {
  const day = await getServerDate(page, 200);
  const paths = {
    bookings: 'bookings?query=nobody@example.com',
    tables: `tables?day=${day}`,
    arrivals: `arrivals?day=${day}`,
    notices: 'live/notices',
    changes: 'changes?before=1',
  };
  for (const [name, path] of Object.entries(paths)) {
    await staffPage.goto(`/staff/${path}`);
    await captureConsole(staffPage, `${name}-empty`);
  }
});

test('Error pages', async ({ browser }) => {
  await staffPage.goto('/staff/gate/unknown');
  await captureConsole(staffPage, 'not-found');
  await staffPage.goto('/staff/bookings/unknown');
  await captureConsole(staffPage, 'invalid-link');
  await staffPage.goto('/staff/users');
  await staffPage.getByLabel('Email').evaluate((input: HTMLInputElement, length) => {
    input.value = `${'a'.repeat(length)}@marvento.example`;
  }, MAX_BODY_BYTES);
  await pressButton(staffPage, 'Add');
  await captureConsole(staffPage, 'too-large');

  const operatorPage = await openConsole(browser, 'operator');
  await operatorPage.goto('/staff/sales');
  await captureConsole(operatorPage, 'forbidden');
  await operatorPage.goto('/staff/sign-in');
  await operatorPage.context().clearCookies();
  await pressButton(operatorPage, 'Send code');
  await captureConsole(operatorPage, 'form-expired');
  await operatorPage.close();
});

test('Saving after the session has ended', async () => {
  await openFilledForm();
  await staffPage.context().clearCookies();
  await staffPage.getByRole('button', { name: 'Add' }).click();
  await staffPage
    .getByRole('dialog')
    .getByLabel('Work email')
    .fill('someone.else@marvento.example');
  await captureConsole(staffPage, 'session-ended');

  await staffPage.getByRole('button', { name: 'Send code' }).click();
  await staffPage.getByLabel('Code').fill('123456');
  await staffPage.getByRole('button', { name: 'Sign in' }).click();
  await expect(staffPage.getByText('That code is wrong')).toBeVisible();
  await staffPage.emulateMedia({ colorScheme: 'dark' });
  await captureConsole(staffPage, 'session-code-dark');
});

test('Scanning after the session has ended', async ({ browser }) => {
  const gatePage = await openConsole(browser, 'operator');
  await gatePage.goto('/staff/gate/laguna');
  await gatePage.context().clearCookies();
  await scanCode(gatePage, 'NOT-A-TICKET');
  await expect(gatePage.getByLabel('Work email')).toBeFocused();
  await captureConsole(gatePage, 'gate-session-ended');
  await submitSignIn(gatePage, 'operator');
  await expect(gatePage.getByRole('heading', { name: 'Unknown code' })).toBeVisible();
  await gatePage.close();
});

test('Saving without a connection', async () => {
  await openFilledForm();
  await staffPage.context().setOffline(true);
  await staffPage.getByRole('button', { name: 'Add' }).click();
  await expect(staffPage.getByRole('dialog')).toBeVisible();
  await captureConsole(staffPage, 'unreachable');
});
