import { fireEvent, screen } from '@testing-library/react-native';

import type { TableBooking, TableSlot } from '@/store/api/generated';

import { createRestaurant, createTableBooking, createTableSlot } from './dining-factories';
import { TOMORROW } from './factories';
import { type FakeRequest, stubRoute } from './fake-api';
import { advanceTime, renderApp } from './render-app';
import { storeSession } from './session';
import { stubBookings } from './stub-bookings';
import { stubResort } from './stub-resort';

export const TOMORROWS_TABLE = createTableBooking({
  serviceDate: TOMORROW,
  slotStart: '2027-07-11T12:00:00.000Z',
  slotEnd: '2027-07-11T13:30:00.000Z',
  cancellableUntil: '2027-07-11T10:00:00.000Z',
});

/** Offers `slots` tomorrow, and none on any other date. */
export function stubSlots(slots: TableSlot[]) {
  stubRoute('GET /table-slots', ({ query }: FakeRequest) =>
    query.get('date') === TOMORROW ? slots : [],
  );
}

/** Makes `route` answer with `booking`, which the server holds from then on. */
export function stubTableChange(route: string, booking: TableBooking) {
  stubRoute(route, () => {
    stubBookings({ tables: [booking] });
    return booking;
  });
}

/** A signed-in account with `tables`, and La Barca with a lunch and a dinner slot tomorrow. */
export async function stubDiningAccount(tables: TableBooking[] = []) {
  stubResort({ pois: [createRestaurant()] });
  await storeSession();
  stubBookings({ tables });
  stubSlots([createTableSlot('14:00'), createTableSlot('20:30', { meal: 'dinner' })]);
  stubTableChange('POST /table-bookings', TOMORROWS_TABLE);
}

export async function pressRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(100);
  await advanceTime(100);
}

export async function openTomorrowsSlots() {
  await renderApp('dining/la-barca/book');
  await pressRadio('Sunday 11 July');
}
