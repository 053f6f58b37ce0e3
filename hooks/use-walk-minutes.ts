import { selectWalkMinutes } from '@/store/map-selectors';

import { useAppSelector } from './use-store';

/** Null unless the user is in the resort. The screen must call `useLocationTracking`. */
export function useWalkMinutes(poiId: string): number | null {
  return useAppSelector((state) => selectWalkMinutes(state, poiId));
}
