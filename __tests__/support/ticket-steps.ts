import { fireEvent, screen } from '@testing-library/react-native';

import type { TicketOrder } from '@/store/api/generated';

import { createPendingOrder, createTicketDay } from './booking-factories';
import { TOMORROW } from './factories';
import { stubRoute } from './fake-api';
import { advanceTime, renderApp } from './render-app';
import { storeSession } from './session';
import { stubBookings } from './stub-bookings';
import { stubResort } from './stub-resort';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  // The first step sends the request, and the second renders its reply.
  await advanceTime(100);
  await advanceTime(100);
}

export const queryQrCodes = () => screen.queryAllByRole('img', { name: /^QR code/ });

/** Makes `route` answer with `order`, which the server holds from then on. */
export function stubOrderChange(route: string, order: TicketOrder) {
  stubRoute(route, () => {
    stubBookings({ orders: [order] });
    return order;
  });
}

/** A signed-in account with `orders`, at a resort that sells tickets for tomorrow. */
export async function stubTicketAccount(orders: TicketOrder[] = []) {
  stubResort();
  await storeSession();
  stubBookings({ orders });
  stubRoute('GET /ticket-availability', [createTicketDay()]);
  stubOrderChange('POST /orders', createPendingOrder());
}

/** Starts the app and goes to the summary of two adult tickets for tomorrow. */
export async function openCheckout() {
  await renderApp('tickets');
  fireEvent.press(await screen.findByTestId(`calendar-day-${TOMORROW}`));
  await pressButton('Increase: Adult');
  await pressButton('Continue');
}
