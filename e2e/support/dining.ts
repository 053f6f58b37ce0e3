import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getResortTimestamp, parseTime } from '../../domain/resort-time';
import type { TableBooking, TableSlot } from '../../store/api/generated';
import { createSession } from './auth';
import { API_URL } from './environment';
import { getServerDate } from './tickets';

type Headers = Record<string, string>;

/** The seats of the sample's smallest restaurant are three parties of 12. */
export const SMALL_RESTAURANT_ID = 'el-celler-del-mestral';
const FULL_ROOM_PARTY_COUNT = 3;

export async function getSlotStart(page: Page, dayCount: number, time: string) {
  const date = await getServerDate(page, dayCount);
  return new Date(getResortTimestamp(date, parseTime(time))).toISOString();
}

/** Books a table through the API: by default for 4 at La Barca, tomorrow at 14:00. */
export async function createTableBooking(
  page: Page,
  headers: Headers,
  fields: Partial<TableBooking> = {},
): Promise<TableBooking> {
  const response = await page.request.post(`${API_URL}/table-bookings`, {
    headers: { ...headers, 'Idempotency-Key': randomUUID() },
    data: {
      restaurantId: 'la-barca',
      slotStart: await getSlotStart(page, 1, '14:00'),
      partySize: 4,
      guestName: 'Ana Puig',
      ...fields,
    },
    failOnStatusCode: true,
  });
  return response.json();
}

/** Books today's next slot at La Barca, which is less than 2 hours after the server's 12:00 start. */
export async function createImminentBooking(page: Page, headers: Headers) {
  const params = { restaurantId: 'la-barca', date: await getServerDate(page), partySize: 4 };
  const response = await page.request.get(`${API_URL}/table-slots`, { params });
  const slots: TableSlot[] = await response.json();
  return createTableBooking(page, headers, { slotStart: slots[0]!.slotStart });
}

/** Has other visitors take every seat of the small restaurant at `slotStart`. */
export async function fillSmallRestaurant(page: Page, slotStart: string) {
  for (let index = 0; index < FULL_ROOM_PARTY_COUNT; index += 1) {
    const { headers } = await createSession(page);
    const fields = { restaurantId: SMALL_RESTAURANT_ID, slotStart, partySize: 12 };
    await createTableBooking(page, headers, fields);
  }
}

export async function selectTableDate(page: Page, dayCount: number) {
  const date = await getServerDate(page, dayCount);
  await page.getByTestId(`table-day-${date}`).filter({ visible: true }).click();
}

/** Fills the open form, up to the confirm button. */
export async function chooseTable(page: Page, dayCount: number, time: string) {
  await selectTableDate(page, dayCount);
  await page.getByRole('radio', { name: time, exact: true }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Ana Puig');
}
