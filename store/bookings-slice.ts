import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { BookingKind, BookingsByKind } from '@/domain/bookings/purchase';
import { getLineParkIds, isOrderValid } from '@/domain/bookings/tickets';

type Booking = BookingsByKind[BookingKind];
type BookingLists = { [Kind in BookingKind]: BookingsByKind[Kind][] };

interface BookingsState {
  lists: BookingLists;
  /** Whether the server has ever supplied every list of this account. */
  hasLoaded: boolean;
  isRefreshing: boolean;
  /** The error code of the latest refresh; null while one runs and after a success. */
  errorCode: string | null;
  /** The phone's time at which each booking was known to be current. */
  currentAtById: Record<string, number>;
}

type State = { bookings: BookingsState };

const initialState: BookingsState = {
  lists: { tickets: [], hotel: [], table: [] },
  hasLoaded: false,
  isRefreshing: false,
  errorCode: null,
  currentAtById: {},
};

function isStoredNewer(state: BookingsState, id: string, currentAt: number): boolean {
  return (state.currentAtById[id] ?? 0) > currentAt;
}

/** Stores `base` with `overrides` applied by id. Unchanged lists keep their identity, so they are not rewritten. */
function mergeList(
  state: BookingsState,
  kind: BookingKind,
  base: Booking[],
  overrides: Booking[],
): void {
  const bookings = [...new Map([...base, ...overrides].map((item) => [item.id, item])).values()];
  const lists: Record<BookingKind, Booking[]> = state.lists;
  lists[kind] = copyWithStructuralSharing(original(state)?.lists[kind], bookings);
}

// Replies can overtake each other, so each carries `currentAt`, and an older one never wins.
export const bookingsSlice = createSlice({
  name: 'bookings',
  initialState,
  reducers: {
    refreshStarted(state) {
      state.isRefreshing = true;
      state.errorCode = null;
    },
    refreshEnded(state, { payload: errorCode }: PayloadAction<string | null>) {
      state.isRefreshing = false;
      state.errorCode = errorCode;
      state.hasLoaded ||= errorCode === null;
    },
    bookingListReceived(
      state,
      action: PayloadAction<{ kind: BookingKind; bookings: Booking[]; currentAt: number }>,
    ) {
      const { kind, bookings, currentAt } = action.payload;
      const stored: Booking[] = original(state.lists[kind]) ?? [];
      const newer = stored.filter(({ id }) => isStoredNewer(state, id, currentAt));
      mergeList(state, kind, bookings, newer);
      for (const { id } of bookings) {
        if (!isStoredNewer(state, id, currentAt)) state.currentAtById[id] = currentAt;
      }
    },
    bookingReceived(
      state,
      action: PayloadAction<{ kind: BookingKind; booking: Booking; currentAt: number }>,
    ) {
      const { kind, booking, currentAt } = action.payload;
      if (isStoredNewer(state, booking.id, currentAt)) return;
      state.currentAtById[booking.id] = currentAt;
      mergeList(state, kind, original(state.lists[kind]) ?? [], [booking]);
    },
  },
});

export const { bookingListReceived, bookingReceived, refreshEnded, refreshStarted } =
  bookingsSlice.actions;

export const selectBookingLists = (state: State) => state.bookings.lists;
export const selectOrders = (state: State) => state.bookings.lists.tickets;
export const selectStays = (state: State) => state.bookings.lists.hotel;
export const selectTables = (state: State) => state.bookings.lists.table;
export const selectHasLoadedBookings = (state: State) => state.bookings.hasLoaded;
export const selectIsRefreshingBookings = (state: State) => state.bookings.isRefreshing;
export const selectBookingsErrorCode = (state: State) => state.bookings.errorCode;

export function selectBooking<Kind extends BookingKind>(
  state: State,
  kind: Kind,
  id: string,
): BookingsByKind[Kind] | undefined {
  const bookings: BookingsByKind[Kind][] = state.bookings.lists[kind];
  return bookings.find((booking) => booking.id === id);
}

/** The paid or used orders for `date`. */
export const selectValidOrdersOnDate = createSelector(
  [selectOrders, (_state: State, date: string) => date],
  (orders, date) => orders.filter((order) => order.visitDate === date && isOrderValid(order)),
);

export function selectHasParkTickets(state: State, parkId: string, date: string): boolean {
  return selectValidOrdersOnDate(state, date).some(({ lines }) =>
    getLineParkIds(lines).includes(parkId),
  );
}
