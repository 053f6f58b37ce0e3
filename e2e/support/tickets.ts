import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { addDaysToDate, getResortDate } from '../../domain/resort-time';
import type { TicketOrder } from '../../store/api/generated';
import { API_URL } from './environment';

type Headers = Record<string, string>;

/** Returns the resort's date `dayCount` days from the server's today. */
export async function getServerDate(page: Page, dayCount = 0) {
  const response = await page.request.get(`${API_URL}/health`);
  const today = getResortDate(Date.parse(response.headers()['x-server-time']!));
  return addDaysToDate(today, dayCount);
}

/** Taps `date`, which is in the calendar's visible month or the next. */
export async function selectDate(page: Page, date: string) {
  const nextMonthButton = page.getByRole('button', { name: 'Next month' });
  const day = page.getByTestId(`calendar-day-${date}`).filter({ visible: true });
  await expect(nextMonthButton).toBeVisible();
  if (!(await day.isVisible())) await nextMonthButton.click();
  await day.click();
}

/** Goes from the open Tickets screen to the summary of two adult tickets in three days' time. */
export async function chooseTwoAdultTickets(page: Page) {
  await selectDate(page, await getServerDate(page, 3));
  await page.getByRole('button', { name: 'Increase: Adult' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function listOrders(page: Page, headers: Headers): Promise<TicketOrder[]> {
  return (await page.request.get(`${API_URL}/orders`, { headers })).json();
}

/** Creates a pending order of two adult tickets through the API. */
export async function createOrder(
  page: Page,
  headers: Headers,
  { parkIds = ['marvento-park'], dayCount = 3 } = {},
): Promise<TicketOrder> {
  const response = await page.request.post(`${API_URL}/orders`, {
    headers: { ...headers, 'Idempotency-Key': randomUUID() },
    data: {
      visitDate: await getServerDate(page, dayCount),
      lines: [{ parkIds, ticketType: 'adult', qty: 2 }],
    },
    failOnStatusCode: true,
  });
  return response.json();
}

export function decodeQrCode(pngBytes: Buffer) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
