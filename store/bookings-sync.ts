import type { BookingKind, BookingsByKind } from '@/domain/bookings/purchase';

import { getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { api } from './api/generated';
import {
  bookingListReceived,
  bookingReceived,
  refreshEnded,
  refreshStarted,
} from './bookings-slice';
import { selectIsSignedIn, selectUser } from './session-slice';
import type { AppThunk } from './types';

const LIST_ENDPOINTS = {
  tickets: api.endpoints.listOrders,
  hotel: api.endpoints.listHotelBookings,
  table: api.endpoints.listTableBookings,
} satisfies Record<BookingKind, unknown>;

interface ListResult {
  data?: BookingsByKind[BookingKind][];
  error?: unknown;
  startedTimeStamp?: number;
}

/** Resolves to the error code, or to null after a success. */
function refreshList(kind: BookingKind): AppThunk<Promise<string | null>> {
  return async (dispatch) => {
    const request: AppThunk<Promise<ListResult>> = LIST_ENDPOINTS[kind].initiate(
      undefined,
      REFETCH,
    );
    const { data, error, startedTimeStamp = 0 } = await dispatch(request);
    if (error || !data) return getErrorCode(error);
    dispatch(bookingListReceived({ kind, bookings: data, currentAt: startedTimeStamp }));
    return null;
  };
}

/** Loads every booking of the account. A failure keeps what is stored. */
export function refreshBookings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const userId = selectUser(getState())?.id;
    dispatch(refreshStarted());
    const kinds = Object.keys(LIST_ENDPOINTS) as BookingKind[];
    const errorCodes = await Promise.all(kinds.map((kind) => dispatch(refreshList(kind))));
    if (userId !== selectUser(getState())?.id) return;
    dispatch(refreshEnded(errorCodes.find((errorCode) => errorCode !== null) ?? null));
  };
}

/** Stores the reply to a request that created or changed `booking`. */
export function storeBooking<Kind extends BookingKind>(
  kind: Kind,
  booking: BookingsByKind[Kind],
): AppThunk {
  return (dispatch) => void dispatch(bookingReceived({ kind, booking, currentAt: Date.now() }));
}
