import type { Purchase, PurchaseKind, PurchaseSelection } from '@/domain/bookings/purchase';

import { REFETCH } from './api/base-api';
import { api } from './api/generated';
import { getIdempotencyKey, storeReply } from './booking-requests';
import { bookingReceived, selectOrders, selectStays } from './bookings-slice';
import {
  browserVisibilityChanged,
  selectIsPaymentBrowserOpen,
  submissionSettled,
} from './payment-slice';
import type { AppThunk, RootState } from './types';

const { endpoints } = api;

export function createPurchase(
  { kind, body }: PurchaseSelection,
  expectedTotalCents: number,
): AppThunk<Promise<Purchase>> {
  return (dispatch) => {
    const fingerprint = JSON.stringify({ body, expectedTotalCents });
    const header = { 'Idempotency-Key': dispatch(getIdempotencyKey(fingerprint)) };
    const request =
      kind === 'tickets'
        ? dispatch(
            endpoints.createOrder.initiate({
              ...header,
              orderRequest: { ...body, expectedTotalCents },
            }),
          )
        : dispatch(
            endpoints.createHotelBooking.initiate({
              ...header,
              hotelBookingRequest: { ...body, expectedTotalCents },
            }),
          );
    return dispatch(storeReply(kind, request));
  };
}

export function retryPurchase(
  kind: PurchaseKind,
  id: string,
  expectedTotalCents: number,
): AppThunk<Promise<Purchase>> {
  return (dispatch) => {
    const args = { id, body: { expectedTotalCents } };
    const request =
      kind === 'tickets'
        ? dispatch(endpoints.retryOrderPayment.initiate(args))
        : dispatch(endpoints.retryHotelBookingPayment.initiate(args));
    return dispatch(storeReply(kind, request));
  };
}

export function cancelPurchase(kind: PurchaseKind, id: string): AppThunk<Promise<Purchase>> {
  return (dispatch) => {
    const request =
      kind === 'tickets'
        ? dispatch(endpoints.cancelOrder.initiate({ id }))
        : dispatch(endpoints.cancelHotelBooking.initiate({ id }));
    return dispatch(storeReply(kind, request));
  };
}

/** Resolves when the page has closed, and rejects if it cannot open. */
export function openPaymentPage({ paymentUrl }: Purchase): AppThunk<Promise<void>> {
  return async (dispatch, getState, { paymentBrowser }) => {
    if (paymentUrl === null || selectIsPaymentBrowserOpen(getState())) return;
    dispatch(submissionSettled());
    dispatch(browserVisibilityChanged(true));
    try {
      await paymentBrowser.openPage(paymentUrl);
    } finally {
      dispatch(browserVisibilityChanged(false));
    }
  };
}

function refreshPurchase(kind: PurchaseKind, id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const {
      data,
      error,
      startedTimeStamp = 0,
    } = kind === 'tickets'
      ? await dispatch(endpoints.getOrder.initiate({ id }, REFETCH))
      : await dispatch(endpoints.getHotelBooking.initiate({ id }, REFETCH));
    if (error || !data) return;
    dispatch(bookingReceived({ kind, booking: data, currentAt: startedTimeStamp }));
  };
}

const isPending = (purchase: Purchase) => purchase.status === 'pending';

export function selectHasPendingPurchase(state: RootState): boolean {
  return selectOrders(state).some(isPending) || selectStays(state).some(isPending);
}

/** A failed request leaves its purchase pending: an unknown result is not a failure. */
export function refreshPendingPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const refreshAll = (kind: PurchaseKind, purchases: Purchase[]) =>
      purchases.filter(isPending).map(({ id }) => dispatch(refreshPurchase(kind, id)));
    await Promise.all([
      ...refreshAll('tickets', selectOrders(getState())),
      ...refreshAll('hotel', selectStays(getState())),
    ]);
  };
}
