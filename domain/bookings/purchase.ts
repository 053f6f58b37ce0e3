import type {
  HotelBooking,
  HotelBookingRequest,
  OrderRequest,
  TableBooking,
  TicketOrder,
} from '@/store/api/generated';

/** The API record of each kind of booking. */
export interface BookingsByKind {
  tickets: TicketOrder;
  hotel: HotelBooking;
  table: TableBooking;
}

export type BookingKind = keyof BookingsByKind;

/** A purchase is a booking that is paid for in the app. */
export type PurchaseKind = 'tickets' | 'hotel';
export type Purchase = BookingsByKind[PurchaseKind];

export type PurchaseSelection =
  { kind: 'tickets'; body: OrderRequest } | { kind: 'hotel'; body: HotelBookingRequest };

/**
 * A `failed` purchase can be retried, and so can an `unconfirmed` one, which expired before the
 * gateway answered. A `cancelled` one was never charged.
 * `unknown` stands for a status that the server gained after this version of the app.
 */
export type PurchaseState =
  'pending' | 'confirmed' | 'failed' | 'unconfirmed' | 'cancelled' | 'refunded' | 'unknown';

export function getPurchaseState(purchase: Purchase): PurchaseState {
  const { status, canRetry, refundedCents } = purchase;
  if (status === 'pending') return 'pending';
  if (status === 'paid' || status === 'used' || status === 'confirmed') return 'confirmed';
  if (canRetry) return purchase.failureReason === 'unconfirmed' ? 'unconfirmed' : 'failed';
  if (status === 'refunded') return 'refunded';
  if (status === 'failed' || status === 'cancelled')
    return refundedCents > 0 ? 'refunded' : 'cancelled';
  // The server sends only valid tickets, so they are shown whatever the status is called.
  return 'tickets' in purchase && purchase.tickets.length > 0 ? 'confirmed' : 'unknown';
}

export function isPayable({ paymentDeadline }: Purchase, now: number): boolean {
  return paymentDeadline !== null && now < Date.parse(paymentDeadline);
}

export function isWithinCancellationPeriod({ cancellableUntil }: Purchase, now: number): boolean {
  return cancellableUntil !== null && now <= Date.parse(cancellableUntil);
}
