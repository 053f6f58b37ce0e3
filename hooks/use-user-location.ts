import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { LocationAccess, LocationStatus, UserPosition } from '@/domain/map/location';
import {
  refreshLocationAccess,
  requestLocationAccess,
  selectLocationAccess,
  startTracking,
} from '@/store/location-slice';
import { selectLocationStatus, selectResortPosition } from '@/store/map-selectors';

import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

/**
 * Keeps the stored access and position current while the calling screen is focused and the app
 * is in the foreground. It never prompts, and a new position does not render the caller.
 */
export function useLocationTracking(): void {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const isForeground = useIsForeground();
  const isPrecise = useAppSelector(selectLocationAccess) === 'precise';

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      const refreshAccess = () => void dispatch(refreshLocationAccess());
      refreshAccess();
      return location.subscribeToAccessChanges(refreshAccess);
    }, [dispatch, isForeground, location]),
  );

  useFocusEffect(
    useCallback(
      () => (isForeground && isPrecise ? dispatch(startTracking()) : undefined),
      [dispatch, isForeground, isPrecise],
    ),
  );
}

export interface UserLocation {
  status: LocationStatus;
  /** Null unless `status` is `in_resort`. */
  position: UserPosition | null;
  /** Shows the system prompt, or opens Settings when the prompt cannot be shown. */
  requestAccess: () => Promise<LocationAccess>;
}

/** Tracks like `useLocationTracking`, and renders the caller with each position. */
export function useUserLocation(): UserLocation {
  useLocationTracking();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLocationStatus);
  const position = useAppSelector(selectResortPosition);
  const requestAccess = useCallback(() => dispatch(requestLocationAccess()), [dispatch]);
  return { status, position, requestAccess };
}
