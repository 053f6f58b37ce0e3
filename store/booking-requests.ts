import { nanoid } from '@reduxjs/toolkit';

import type { BookingKind, BookingsByKind } from '@/domain/bookings/purchase';

import { refreshBookings, storeBooking } from './bookings-sync';
import { selectSubmission, submissionSettled, submissionStarted } from './payment-slice';
import type { AppThunk } from './types';

/**
 * Stores the reply to `request`, or rejects with an ApiError. A failed request may have reached
 * the server, or been refused because a stored booking is out of date, so it refreshes them.
 */
export function storeReply<Kind extends BookingKind>(
  kind: Kind,
  request: { unwrap(): Promise<BookingsByKind[Kind]> },
): AppThunk<Promise<BookingsByKind[Kind]>> {
  return async (dispatch) => {
    try {
      const booking = await request.unwrap();
      dispatch(storeBooking(kind, booking));
      dispatch(submissionSettled());
      return booking;
    } catch (error) {
      void dispatch(refreshBookings());
      throw error;
    }
  };
}

/** Returns the key of the unanswered submission with the same `fingerprint`, or a new key. */
export function getIdempotencyKey(fingerprint: string): AppThunk<string> {
  return (dispatch, getState) => {
    const submission = selectSubmission(getState());
    if (submission?.fingerprint === fingerprint) return submission.idempotencyKey;
    const idempotencyKey = nanoid();
    dispatch(submissionStarted({ fingerprint, idempotencyKey }));
    return idempotencyKey;
  };
}
