import { countDaysBetween } from '@/domain/resort-time';
import type { RoomType } from '@/store/api/generated';

export const MAX_NIGHT_COUNT = 14;
export const MAX_ADULT_COUNT = 4;
export const MAX_CHILD_COUNT = 3;
export const BOOKING_HORIZON_DAYS = 365;

export interface Stay {
  checkIn: string;
  checkOut: string;
  adults: number;
  children: number;
}

/** A stay whose dates may not be chosen yet. */
export type StayDraft = Pick<Stay, 'adults' | 'children'> & Partial<Stay>;

const DEFAULT_DRAFT: StayDraft = { adults: 2, children: 0 };

export interface StayErrors {
  dates?: 'date_in_past' | 'check_out_not_after_check_in' | 'stay_too_long';
  guests?: 'occupancy_exceeded';
}

export function getStay({ checkIn, checkOut, adults, children }: Stay): Stay {
  return { checkIn, checkOut, adults, children };
}

/** Starts a search from an earlier `stay`, without its dates once the check-in has passed. */
export function createDraft(stay: Stay | undefined, today: string): StayDraft {
  if (!stay) return DEFAULT_DRAFT;
  return stay.checkIn < today ? { adults: stay.adults, children: stay.children } : stay;
}

export function countNights({ checkIn, checkOut }: Pick<Stay, 'checkIn' | 'checkOut'>): number {
  return countDaysBetween(checkIn, checkOut);
}

/** The days of check-in and check-out both count. */
export function isDuringStay(date: string, { checkIn, checkOut }: Stay): boolean {
  return checkIn <= date && date <= checkOut;
}

function canAccommodate(roomType: RoomType, { adults, children }: StayDraft): boolean {
  return (
    adults <= roomType.maxAdults &&
    children <= roomType.maxChildren &&
    adults + children <= roomType.maxGuests
  );
}

function getDatesError({ checkIn, checkOut }: StayDraft, today: string): StayErrors['dates'] {
  if (checkIn && checkIn < today) return 'date_in_past';
  if (!checkIn || !checkOut) return undefined;
  if (checkOut <= checkIn) return 'check_out_not_after_check_in';
  return countNights({ checkIn, checkOut }) > MAX_NIGHT_COUNT ? 'stay_too_long' : undefined;
}

/** The values are the error codes with which the server refuses the same stay. */
export function validateStay(draft: StayDraft, roomTypes: RoomType[], today: string): StayErrors {
  const hasFittingRoom = roomTypes.some((roomType) => canAccommodate(roomType, draft));
  return {
    dates: getDatesError(draft, today),
    guests: hasFittingRoom ? undefined : 'occupancy_exceeded',
  };
}
