import { MINUTE_MS } from './resort-time';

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

/** `requestable`: the system's prompt can be shown. `blocked`: only Settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  path: string;
  /** In the phone's time, in milliseconds since the epoch. */
  firesAt: number;
}

const LEAD_MINUTES: Record<Reminder['kind'], number> = { show: 20, table: 30 };
/** Replaces `LEAD_MINUTES` for an event that is added too late for it. */
const SHORT_LEAD_MINUTES: Record<Reminder['kind'], number> = { show: 5, table: 10 };

/** iOS keeps only 64 pending notifications per app. */
export const MAX_SCHEDULED_COUNT = 64;
/** iOS rejects a trigger that has passed by the time that it is scheduled. */
const MIN_SCHEDULING_DELAY_MS = 2_000;

/** Changes with the start time, because a moved event needs a new reminder. */
export function getReminderKey({ kind, id, startsAt }: Reminder): string {
  return `${kind}:${id}@${startsAt}`;
}

/** Returns when to notify, in server time. */
export function getFiringTime({ startsAt }: Reminder, leadMinutes: number): number {
  return startsAt - leadMinutes * MINUTE_MS;
}

/** The regular lead time, or the short one if the regular one has passed at server time `now`. */
export function chooseLeadMinutes(reminder: Reminder, now: number): number {
  const { kind } = reminder;
  const canSchedule = getFiringTime(reminder, LEAD_MINUTES[kind]) > now + MIN_SCHEDULING_DELAY_MS;
  return canSchedule ? LEAD_MINUTES[kind] : SHORT_LEAD_MINUTES[kind];
}

function isSameNotification(a: LocalNotification, b: LocalNotification): boolean {
  return (['id', 'title', 'body', 'path', 'firesAt'] as const).every((key) => a[key] === b[key]);
}

/**
 * Returns the changes that turn `scheduled` into the earliest of `expected`. A notification that
 * is already due is not scheduled again, nor cancelled: Android may still deliver it late.
 *
 * One that is unchanged is scheduled again, which replaces it. Android goes on listing an alarm
 * that a force stop has removed, and makes one exact only if that is allowed when it is scheduled.
 */
export function diffNotifications(
  scheduled: readonly LocalNotification[],
  expected: readonly LocalNotification[],
  deviceTime: number,
): { idsToCancel: string[]; toSchedule: LocalNotification[] } {
  const earliest = [...expected]
    .sort((a, b) => a.firesAt - b.firesAt)
    .slice(0, MAX_SCHEDULED_COUNT);
  const isExpected = (notification: LocalNotification) =>
    earliest.some((other) => isSameNotification(other, notification));
  return {
    idsToCancel: scheduled.filter((item) => !isExpected(item)).map(({ id }) => id),
    toSchedule: earliest.filter((item) => item.firesAt > deviceTime + MIN_SCHEDULING_DELAY_MS),
  };
}
