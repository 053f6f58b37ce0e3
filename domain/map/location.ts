import { isWithinBounds, type Bounds, type Coordinates } from './geometry';

/**
 * - `requestable`: not granted, and the system prompt can still be shown.
 * - `blocked`: denied permanently; only Settings can grant it.
 * - `services_off`: location is switched off for the whole device.
 */
export type LocationAccess = 'precise' | 'approximate' | 'requestable' | 'blocked' | 'services_off';

export interface UserPosition extends Coordinates {
  accuracyMetres: number;
}

/**
 * - `unknown`: the access has not been read yet.
 * - `locating`: precise access, but no position yet.
 * - `away`: a position outside the resort's bounds.
 * - `in_resort`: a precise position inside the bounds.
 */
export type LocationStatus =
  Exclude<LocationAccess, 'precise'> | 'unknown' | 'locating' | 'away' | 'in_resort';

export function isLocationGranted(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}

export function getLocationStatus(
  access: LocationAccess | null,
  position: UserPosition | null,
  resortBounds: Bounds | null,
): LocationStatus {
  if (access === null) return 'unknown';
  if (access !== 'precise') return access;
  if (!position || !resortBounds) return 'locating';
  return isWithinBounds(position, resortBounds) ? 'in_resort' : 'away';
}
