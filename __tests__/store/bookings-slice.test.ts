import { bookingListReceived, bookingReceived, bookingsSlice } from '@/store/bookings-slice';

import { createOrder, createPendingOrder } from '../support/booking-factories';

const receiveOrder = (booking, currentAt) =>
  bookingReceived({ kind: 'tickets', booking, currentAt });
const receiveList = (bookings, currentAt) =>
  bookingListReceived({ kind: 'tickets', bookings, currentAt });
const reduceToOrders = (...actions) =>
  actions.reduce(bookingsSlice.reducer, bookingsSlice.getInitialState()).lists.tickets;

test('a list requested before an order was created does not remove it', () => {
  expect(reduceToOrders(receiveOrder(createOrder(), 2), receiveList([], 1))).toEqual([
    createOrder(),
  ]);
});

test('a slow reply does not turn a paid order back into a pending one', () => {
  const orders = reduceToOrders(
    receiveOrder(createOrder(), 2),
    receiveOrder(createPendingOrder(), 1),
  );

  expect(orders).toEqual([createOrder()]);
});

test('a slow poll does not undo the payment that a newer list reported', () => {
  const orders = reduceToOrders(
    receiveList([createOrder()], 2),
    receiveOrder(createPendingOrder(), 1),
  );

  expect(orders).toEqual([createOrder()]);
});

test('a newer list replaces the stored order', () => {
  const orders = reduceToOrders(
    receiveOrder(createPendingOrder(), 1),
    receiveList([createOrder()], 2),
  );

  expect(orders).toEqual([createOrder()]);
});

test('an unchanged list keeps its identity', () => {
  const state = bookingsSlice.reducer(undefined, receiveList([createOrder()], 1));

  expect(bookingsSlice.reducer(state, receiveList([createOrder()], 2)).lists).toBe(state.lists);
});
