import { screen } from '@testing-library/react-native';

import { createOrder, createStay, TICKET_CODES } from '../support/booking-factories';
import { createPark, TODAY, TOMORROW } from '../support/factories';
import { renderApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import { stubTicketAccount } from '../support/ticket-steps';

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

beforeEach(() => stubTicketAccount([createOrder()]));

describe('a ticket for two parks that was used at one', () => {
  async function openTicket(visitDate: string) {
    const ticket = {
      code: TICKET_CODES[0],
      holderType: 'adult' as const,
      parkIds: ['marvento-park', 'laguna'],
      admittedParkIds: ['marvento-park'],
    };
    stubResort({ parks: [createPark(), createPark({ id: 'laguna', name: 'Laguna' })] });
    stubBookings({ orders: [createOrder({ visitDate, status: 'used', tickets: [ticket] })] });
    await renderApp('orders/order-1');
  }

  test('names the other park on the day', async () => {
    await openTicket(TODAY);

    expect(screen.getByText('Still valid for Laguna')).toBeOnTheScreen();
  });

  test('does not claim to be valid afterwards', async () => {
    await openTicket('2027-07-01');

    expect(screen.getByText('Used')).toBeOnTheScreen();
    expect(screen.queryByText(/^Still valid/)).toBeNull();
  });
});

test('tickets for a later day offer a hotel', async () => {
  await renderApp('orders/order-1');

  expect(queryButton('Find a hotel')).toBeOnTheScreen();
});

test('tickets offer no hotel when a stay covers their day', async () => {
  const stay = createStay({ checkIn: TODAY, checkOut: TOMORROW });
  stubBookings({ orders: [createOrder()], stays: [stay] });

  await renderApp('orders/order-1');

  expect(queryButton('Getting here')).toBeOnTheScreen();
  expect(queryButton('Find a hotel')).toBeNull();
});
