import { getTableOutcome, isSlotCancellable } from '@/domain/dining/bookings';
import {
  findOpenDate,
  getSlotDate,
  getSlotTime,
  isAfterMidnight,
  listBookingDays,
} from '@/domain/dining/slots';

import { createRestaurant, createTableBooking, createTableSlot } from '../support/dining-factories';
import { createPark, TODAY, TOMORROW } from '../support/factories';

const NOON = Date.parse('2027-07-10T12:00:00+02:00');

describe('booking days', () => {
  test('run from today to 30 days ahead', () => {
    const days = listBookingDays(createRestaurant(), undefined, NOON);

    expect([days[0]?.date, days.at(-1)?.date]).toEqual([TODAY, '2027-08-09']);
  });

  test("skip the park's closed days", () => {
    const days = listBookingDays(createRestaurant(), createPark({ dateOpen: [TOMORROW] }), NOON);

    expect(findOpenDate(days)).toBe(TOMORROW);
  });

  test.each([
    ['00:10', TODAY],
    ['01:00', TOMORROW],
  ])('of a restaurant open until 01:00 start, at %s, on %s', (time, expectedDate) => {
    const restaurant = createRestaurant({ openTime: '19:00', closeTime: '01:00' });
    const now = Date.parse(`${TOMORROW}T${time}:00+02:00`);

    expect(listBookingDays(restaurant, undefined, now)[0]?.date).toBe(expectedDate);
  });
});

describe('slots', () => {
  test.each(['2027-03-28T11:00:00Z', '2027-10-31T12:00:00Z'])(
    'show the resort time on the daylight-saving day of %s',
    (slotStart) => {
      expect(getSlotTime({ slotStart })).toBe('13:00');
    },
  );

  test('after midnight show the next calendar date', () => {
    const slot = createTableSlot('00:15', {}, TOMORROW);

    expect([getSlotDate(slot), isAfterMidnight(slot)]).toEqual([TOMORROW, true]);
  });

  test.each([
    ['14:00', true],
    ['13:45', false],
  ])('at %s, booked at noon, are cancellable: %s', (time, expected) => {
    expect(isSlotCancellable(createTableSlot(time, {}, TODAY), NOON)).toBe(expected);
  });
});

test.each([
  [{}, null],
  [{ slotEnd: '2027-07-10T12:00:00+02:00' }, 'ended'],
  [{ status: 'cancelled' }, 'cancelled'],
  [{ status: 'cancelled', isCancelledByResort: true }, 'cancelledByResort'],
  [{ status: 'no_show' }, 'missed'],
  [{ status: 'completed' }, 'completed'],
] as const)('a booking with %j has the outcome %s', (fields, expectedOutcome) => {
  expect(getTableOutcome(createTableBooking(fields), NOON)).toBe(expectedOutcome);
});
