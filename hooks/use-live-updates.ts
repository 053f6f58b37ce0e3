import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectIsNetworkConnected } from '@/store/connectivity-slice';
import { liveSubscriberAdded, liveSubscriberRemoved } from '@/store/live-slice';
import { startLiveUpdates } from '@/store/live-updates';

import { useIsForeground } from './use-is-foreground';
import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps waits and statuses current while the calling screen is focused. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    dispatch(liveSubscriberAdded());
    return () => void dispatch(liveSubscriberRemoved());
  }, [dispatch, isFocused]);
}

/** Owns the one connection that serves every `useLiveUpdates` caller. */
export function useLiveConnection(): void {
  const dispatch = useAppDispatch();
  const hasSubscriber = useAppSelector((state) => state.live.subscriberCount > 0);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const shouldConnect = useIsForeground() && hasSubscriber && isNetworkConnected;

  useEffect(
    () => (shouldConnect ? dispatch(startLiveUpdates()) : undefined),
    [dispatch, shouldConnect],
  );
}
