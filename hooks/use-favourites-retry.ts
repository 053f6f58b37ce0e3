import { useEffect } from 'react';

import { selectPendingChangeCount } from '@/store/favourites-slice';
import { syncFavourites } from '@/store/favourites-sync';

import { useIsForeground } from './use-is-foreground';
import { useAppDispatch, useAppSelector } from './use-store';

const RETRY_INTERVAL_MS = 15_000;

/** Resends queued changes after a timeout or server error, which no reconnection follows. */
export function useFavouritesRetry(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const hasPendingChanges = useAppSelector((state) => selectPendingChangeCount(state) > 0);

  useEffect(() => {
    if (!isForeground || !hasPendingChanges) return undefined;
    const timer = setInterval(() => void dispatch(syncFavourites()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasPendingChanges, isForeground]);
}
