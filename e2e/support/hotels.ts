import { expect, type Page } from '@playwright/test';

import { getServerDate } from './tickets';

/** Taps `date`, turning the calendar's months towards it. */
export async function selectStayDate(page: Page, date: string) {
  const getDays = (idPattern: RegExp) => page.getByTestId(idPattern).filter({ visible: true });
  const firstDay = getDays(/^calendar-day-/).first();
  const day = getDays(new RegExp(`^calendar-day-${date}$`));
  await expect(firstDay).toBeVisible();
  if (!(await day.isVisible())) {
    const isLater = `calendar-day-${date}` > (await firstDay.getAttribute('data-testid'));
    const name = isLater ? /Next month|Mois suivant/ : /Previous month|Mois précédent/;
    await page.getByRole('button', { name }).click();
  }
  await day.click();
}

/** Fills the search form of Hotel Laguna with dates that many days from today. */
export async function chooseStayDates(page: Page, checkInDays: number, checkOutDays: number) {
  await page.goto('/hotels/hotel-laguna');
  await page.getByRole('button', { name: 'Choose dates' }).click();
  await selectStayDate(page, await getServerDate(page, checkInDays));
  await selectStayDate(page, await getServerDate(page, checkOutDays));
}

/** The sample's Hotel Laguna is full on the first Saturday after the next two weeks. */
export async function countDaysToSoldOutNight(page: Page) {
  const firstCandidate = new Date(await getServerDate(page, 15));
  return 15 + ((6 - firstCandidate.getUTCDay() + 7) % 7);
}
