import { sendReadings } from './support/feed';
import { addMembers, saveMember } from './support/party';
import { expect, test } from './support/phone';

test('"Everyone can ride" hides the rides that a child cannot go on', async ({ page }) => {
  await page.goto('/explore');
  await expect(page.getByTestId('poi-row-tramontana')).toBeVisible();

  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('switch', { name: 'Everyone can ride' }).click();
  await saveMember(page, 'Lola', '100');
  await page.getByRole('button', { name: /^Show \d+ / }).click();

  await expect(page.getByTestId('poi-row-carrusel-del-puerto')).toBeVisible();
  await expect(page.getByTestId('poi-row-tramontana')).toBeHidden();
});

test('a ride says who in the party can ride', async ({ page }) => {
  await page.goto('/poi/tramontana');

  await page.getByRole('button', { name: /Who can ride/ }).click();
  await addMembers(page, { Marta: '168', Lola: '100' });
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('On their own: Marta')).toBeVisible();
  await expect(page.getByText('Not tall enough: Lola')).toBeVisible();
});

test('the wait chart follows today’s readings', async ({ page, request }) => {
  await page.goto('/poi/mina-de-plata');
  const chart = page.getByRole('img', { name: /^Expected wait by hour/ });
  const [, currentWait] = /: (\d+) minutes/.exec((await chart.getAttribute('aria-label')) ?? '')!;
  const reading = { poiId: 'mina-de-plata', status: 'open' };

  await sendReadings(request, [{ ...reading, waitMinutes: 150 }]);
  await page.reload();

  await expect(chart).toHaveAccessibleName(/^Expected wait by hour\. \d\d:00: 150 minutes/);
  await expect(page.getByText(/^Down from 150 min now/)).toBeVisible();
  await sendReadings(request, [{ ...reading, waitMinutes: Number(currentWait) }]);
});
