import type { BookingStatus } from '@/domain/bookings/summary';
import { HOUR_MS } from '@/domain/resort-time';
import type { TableBooking, TableSlot } from '@/store/api/generated';

export const MIN_PARTY_SIZE = 1;
export const MAX_PARTY_SIZE = 12;
export const MAX_NOTES_LENGTH = 500;

const KNOWN_STATUSES: TableBooking['status'][] = ['confirmed', 'cancelled', 'completed', 'no_show'];
const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;

/** Why a booking is no longer active. `unknown`: its status is newer than this version of the app. */
export type TableOutcome =
  'cancelled' | 'cancelledByResort' | 'completed' | 'missed' | 'ended' | 'unknown';

export function isTableConfirmed({ status }: TableBooking): boolean {
  return status === 'confirmed';
}

/** Returns null for a confirmed booking whose sitting has not ended. */
export function getTableOutcome(booking: TableBooking, now: number): TableOutcome | null {
  switch (booking.status) {
    case 'confirmed':
      return now < Date.parse(booking.slotEnd) ? null : 'ended';
    case 'cancelled':
      return booking.isCancelledByResort ? 'cancelledByResort' : 'cancelled';
    case 'completed':
      return 'completed';
    case 'no_show':
      return 'missed';
    default:
      return 'unknown';
  }
}

export function getTableStatus({ status }: TableBooking): BookingStatus {
  return KNOWN_STATUSES.includes(status) ? status : 'unknown';
}

export function isTableCancellable(booking: TableBooking, now: number): boolean {
  return isTableConfirmed(booking) && now <= Date.parse(booking.cancellableUntil);
}

/** Whether a booking of `slot` made at `now` could still be cancelled. */
export function isSlotCancellable({ slotStart }: TableSlot, now: number): boolean {
  return now <= Date.parse(slotStart) - CANCELLATION_NOTICE_MS;
}
