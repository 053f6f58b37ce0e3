import { refreshProfile } from './account-thunks';
import { api, type TableBooking, type TableBookingRequest } from './api/generated';
import { getIdempotencyKey, storeReply } from './booking-requests';
import type { AppThunk } from './types';

const { endpoints } = api;

export function bookTable(body: TableBookingRequest): AppThunk<Promise<TableBooking>> {
  return async (dispatch) => {
    const request = dispatch(
      endpoints.createTableBooking.initiate({
        'Idempotency-Key': dispatch(getIdempotencyKey(JSON.stringify(body))),
        tableBookingRequest: body,
      }),
    );
    const booking = await dispatch(storeReply('table', request));
    // The server saves the guest name to an empty profile.
    void dispatch(refreshProfile());
    return booking;
  };
}

export function cancelTable(id: string): AppThunk<Promise<TableBooking>> {
  return (dispatch) =>
    dispatch(storeReply('table', dispatch(endpoints.cancelTableBooking.initiate({ id }))));
}
