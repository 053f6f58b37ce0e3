import type { Page } from '@playwright/test';

import { createSession } from './auth';
import { createOrder } from './tickets';

/** Creates a pending order for a new visitor and opens its payment page in `page`. */
export async function openCardForm(page: Page) {
  const { headers } = await createSession(page);
  const order = await createOrder(page, headers, { parkIds: ['marvento-park', 'circuito'] });
  await page.goto(order.paymentUrl!);
  return order;
}
