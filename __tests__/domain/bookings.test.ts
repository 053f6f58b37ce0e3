import { resolvePaymentResultPath } from '@/domain/bookings/payment-link';
import { getPurchaseState } from '@/domain/bookings/purchase';
import { findNextBooking, groupBookings } from '@/domain/bookings/summary';
import { buildOrderLines, getTotalCents, getVisitPeriod } from '@/domain/bookings/tickets';

import { createFailedOrder, createOrder, createPendingOrder } from '../support/booking-factories';
import { createPark, TODAY } from '../support/factories';

const NOW = 100;

const createSummary = (id, fields = {}) => ({
  id,
  status: 'paid',
  startsAt: 200,
  endsAt: 300,
  ...fields,
});
const listIds = (summaries) => summaries.map((summary) => summary.id);

test.each([
  ['pending', createPendingOrder()],
  ['confirmed', createOrder({ status: 'used' })],
  ['confirmed', createOrder({ refundedCents: 11200 })],
  ['confirmed', createOrder({ status: 'partly_used' as never })],
  ['failed', createFailedOrder({ failureReason: 'wrong_amount', refundedCents: 100 })],
  ['cancelled', createFailedOrder({ canRetry: false })],
  ['refunded', createFailedOrder({ status: 'refunded', canRetry: false, refundedCents: 11200 })],
])('the state of purchase %# is %s', (expectedState, purchase) => {
  expect(getPurchaseState(purchase)).toBe(expectedState);
});

test.each([
  ['payment-result?kind=tickets&id=a1', 'orders/a1'],
  ['/payment-result/?kind=hotel&id=b2', 'hotel-bookings/b2'],
  ['payment-result', 'bookings'],
  ['payment-result?kind=other&id=a1', 'bookings'],
  ['tickets?parkId=laguna', 'tickets?parkId=laguna'],
])('the link %s opens %s', (path, expectedPath) => {
  expect(resolvePaymentResultPath(path)).toBe(expectedPath);
});

test('order lines omit empty quantities and total each at its own price', () => {
  const prices = { adultCents: 6800, childCents: 5800, seniorCents: 5000 };

  const lines = buildOrderLines(['laguna'], { adult: 2, child: 1, senior: 0 }, prices);

  expect(lines.map((line) => line.ticketType)).toEqual(['adult', 'child']);
  expect(getTotalCents(lines)).toBe(19400);
});

test('a visit runs from the first opening to a closing time after midnight', () => {
  const parks = [createPark({ openTime: '11:00', closeTime: '01:00' }), createPark()];

  expect(getVisitPeriod(parks, TODAY)).toEqual({
    startsAt: Date.parse('2027-07-10T10:00:00+02:00'),
    endsAt: Date.parse('2027-07-11T01:00:00+02:00'),
  });
});

describe('groupBookings', () => {
  test('a booking is upcoming until it ends, soonest first', () => {
    const summaries = [createSummary('later'), createSummary('started', { startsAt: 50 })];

    expect(listIds(groupBookings(summaries, NOW).upcoming)).toEqual(['started', 'later']);
  });

  test('ended and refunded bookings are past, latest first', () => {
    const summaries = [
      createSummary('ended', { startsAt: 50, endsAt: NOW }),
      createSummary('refunded', { status: 'refunded' }),
    ];

    expect(listIds(groupBookings(summaries, NOW).past)).toEqual(['refunded', 'ended']);
  });
});

describe('findNextBooking', () => {
  test('skips a failed purchase', () => {
    const summaries = [
      createSummary('failed', { status: 'failed', startsAt: 150 }),
      createSummary('paid'),
    ];

    expect(findNextBooking(summaries, NOW).id).toBe('paid');
  });

  test('prefers a purchase that waits for payment', () => {
    const summaries = [
      createSummary('paid'),
      createSummary('pending', { status: 'pending', startsAt: 250 }),
    ];

    expect(findNextBooking(summaries, NOW).id).toBe('pending');
  });

  test("prefers today's table to tickets already used at the gate", () => {
    const summaries = [
      createSummary('used', { status: 'used', startsAt: 50 }),
      createSummary('table'),
    ];

    expect(findNextBooking(summaries, NOW).id).toBe('table');
  });
});
