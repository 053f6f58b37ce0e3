/** An event that the visitor is reminded of. */
export interface Reminder {
  /** Unique within its kind, and stable while the event exists. */
  id: string;
  kind: 'show' | 'table';
  /** The show or the restaurant. */
  name: string;
  /** The event's start in server time, in milliseconds since the epoch. */
  startsAt: number;
  /** The deep link that a tap opens, such as `/table-bookings/42`. */
  path: string;
}
