import { getResortDate } from '@/domain/resort-time';

import type { BookingKind, Purchase, PurchaseState } from './purchase';

export type BookingStatus = PurchaseState | 'paid' | 'used' | 'completed' | 'no_show';

/** What lists show of a booking, whatever its kind. The texts are translated. */
export interface BookingSummary {
  kind: BookingKind;
  id: string;
  status: BookingStatus;
  title: string;
  dateText: string;
  detailText: string;
  photo: string | undefined;
  startsAt: number;
  /** The booking is in the past from this timestamp on. */
  endsAt: number;
  /** Set for the kinds that are paid for in the app. */
  purchase?: Purchase;
}

export type BookingGroups = Record<'pending' | 'upcoming' | 'past', BookingSummary[]>;

const VALID_STATUSES: BookingStatus[] = ['paid', 'confirmed', 'used'];
const UNSETTLED_STATUSES: BookingStatus[] = ['failed', 'unconfirmed', 'unknown'];

function isValidStatus(status: BookingStatus): boolean {
  return VALID_STATUSES.includes(status);
}

/** Whether the booking is valid and starts on `date`. */
export function isValidOnDate({ status, startsAt }: BookingSummary, date: string): boolean {
  return isValidStatus(status) && getResortDate(startsAt) === date;
}

function getGroupName({ status, endsAt }: BookingSummary, now: number): keyof BookingGroups {
  if (status === 'pending') return 'pending';
  const isActive = isValidStatus(status) || UNSETTLED_STATUSES.includes(status);
  return isActive && now < endsAt ? 'upcoming' : 'past';
}

/** Past bookings, cancelled ones included, come latest first, and the others soonest first. */
export function groupBookings(summaries: BookingSummary[], now: number): BookingGroups {
  const groups: BookingGroups = { pending: [], upcoming: [], past: [] };
  for (const summary of [...summaries].sort((first, second) => first.startsAt - second.startsAt)) {
    groups[getGroupName(summary, now)].push(summary);
  }
  groups.past.reverse();
  return groups;
}

/**
 * Returns a pending purchase, whose deadline is near, or else the soonest valid booking.
 * Tickets already used at the gate come after anything else that starts before they end.
 */
export function findNextBooking(
  summaries: BookingSummary[],
  now: number,
): BookingSummary | undefined {
  const { pending, upcoming } = groupBookings(summaries, now);
  const getDueAt = ({ status, startsAt, endsAt }: BookingSummary) =>
    status === 'used' ? endsAt : startsAt;
  const validBookings = upcoming
    .filter(({ status }) => isValidStatus(status))
    .sort((first, second) => getDueAt(first) - getDueAt(second));
  return pending[0] ?? validBookings[0];
}
