import { validateStay } from '@/domain/bookings/stays';

const TODAY = '2027-07-10';
const ROOM_TYPES = [{ maxAdults: 2, maxChildren: 2, maxGuests: 3 }];
const STAY = { checkIn: TODAY, checkOut: '2027-07-11', adults: 2, children: 0 };

test.each([
  ['one night from today', {}, undefined],
  ['14 nights', { checkOut: '2027-07-24' }, undefined],
  ['no check-out yet', { checkOut: undefined }, undefined],
  ['15 nights', { checkOut: '2027-07-25' }, 'stay_too_long'],
  ['no nights', { checkOut: TODAY }, 'check_out_not_after_check_in'],
  ['a past check-in', { checkIn: '2027-07-09' }, 'date_in_past'],
])('the dates error of %s', (_case, fields, expectedError) => {
  expect(validateStay({ ...STAY, ...fields }, ROOM_TYPES, TODAY).dates).toBe(expectedError);
});

test.each([
  [2, 1, undefined],
  [3, 0, 'occupancy_exceeded'],
  [2, 2, 'occupancy_exceeded'],
])('the guests error of %i adults and %i children', (adults, children, expectedError) => {
  expect(validateStay({ ...STAY, adults, children }, ROOM_TYPES, TODAY).guests).toBe(expectedError);
});
