import type { Page } from '@playwright/test';

import { MAX_PARTY_SIZE } from '../../domain/party';
import { captureScreen } from '../support/capture-screen';
import { submitPlan } from '../support/itinerary';
import { addMembers, saveMember } from '../support/party';
import { expect, setOffline, test, waitUntilStored } from '../support/phone';
import { stubError } from '../support/stub-api';
import { stubCatalogue } from '../support/stub-resort';
import { getServerDate } from '../support/tickets';

const FAMILY = { Marta: '168', Jordi: '198', Pau: '122', Lola: '96' };
const FORECAST_URL = '**/wait-forecasts?*';

async function captureAround(page: Page, text: string | RegExp, name: string) {
  const element = page.getByText(text).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('party', async ({ page }) => {
  await page.goto('/party');
  await captureAround(page, "Who's coming?", 'party-empty');

  await page.getByRole('button', { name: 'Add a person' }).click();
  await captureScreen(page, 'party-add');
  await saveMember(page, '', '12');
  await captureScreen(page, 'party-invalid');

  await saveMember(page, 'Maria del Carmen Puigdomènech', '160');
  await addMembers(page, FAMILY);
  await captureScreen(page, 'party-list');

  await page.getByRole('button', { name: /Maria del Carmen/ }).click();
  await captureScreen(page, 'party-edit');
  await page.getByRole('button', { name: 'Remove' }).click();
  await captureScreen(page, 'party-removed');

  await page.goto('/poi/mina-de-plata');
  await captureAround(page, /About \d+ min at best|Down from/, 'party-ride');

  await page.goto('/explore');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('switch', { name: 'Everyone can ride' }).click();
  await page.getByRole('button', { name: 'Add a person' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'party-filter');
  await page.getByRole('button', { name: /^Pau/ }).click();
  await captureScreen(page, 'party-filter-edit');
});

test('a full party', async ({ page }) => {
  const members = Array.from({ length: MAX_PARTY_SIZE }, (_, index) => [
    `Guest ${index + 1}`,
    '150',
  ]);
  await page.goto('/party');
  await addMembers(page, Object.fromEntries(members));
  await captureAround(page, 'Names and heights stay on this phone.', 'party-full');
});

test('wait chart', async ({ page }) => {
  await page.route(FORECAST_URL, () => undefined);
  await page.goto('/poi/tramontana');
  await captureAround(page, 'Who can ride?', 'forecast-loading');

  await stubError(page, '/wait-forecasts', 500, 'internal_error');
  await page.reload();
  await captureAround(page, /We couldn't load the expected/, 'forecast-failed');

  await waitUntilStored(page, 'catalogue', 'tramontana');
  await setOffline(page, true);
  await captureAround(page, /Expected waits will appear/, 'forecast-offline');

  await page.unrouteAll();
  await setOffline(page, false);
  await captureAround(page, 'Expected wait today', 'forecast-today');

  await page.goto('/poi/carrusel-del-puerto');
  await captureAround(page, 'Expected wait today', 'forecast-short-waits');

  const today = await getServerDate(page, 0);
  await stubCatalogue(page, ({ parks }) => ({
    parks: parks.map((park) => ({ ...park, hours: park.hours.filter(({ date }) => date > today) })),
  }));
  await page.goto('/poi/tramontana');
  await captureAround(page, 'Expected wait tomorrow', 'forecast-tomorrow');
});

test('reminders', async ({ page }) => {
  async function openSettings() {
    await page.goto('/account');
    await page.getByRole('button', { name: /Notifications/ }).click();
  }

  await openSettings();
  await captureAround(page, /Reminders need your permission/, 'reminders-requestable');

  await page.goto(`/my-day/edit?date=${await getServerDate(page, 1)}`);
  await submitPlan(page, ['Circo del Viento']);
  await page.waitForFunction(() => window.previewPush.getState().scheduled.length > 0);
  await page.evaluate(() => window.previewPush.fireNext());
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'reminders-banner');

  await page.evaluate(() => window.previewPush.setState({ isExactAlarmOptIn: true }));
  await page.reload();
  await captureAround(page, /^For reminders right on time/, 'reminders-exact-alarms');
  await openSettings();
  await captureAround(page, 'On-time reminders', 'reminders-exact-alarms-setting');

  await page.evaluate(() => window.previewPush.setState({ permission: 'blocked' }));
  await openSettings();
  await captureAround(page, /Notifications are turned off/, 'reminders-blocked');
});
