import { useEffect } from 'react';

import { clockTicked } from '@/store/clock-slice';

import { useIsForeground } from './use-is-foreground';
import { useAppDispatch } from './use-store';

const TICK_INTERVAL_MS = 15_000;

/** Advances the time that `selectNow` returns while the app is in the foreground. */
export function useClockTicks(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return undefined;
    const dispatchTick = () => dispatch(clockTicked(Date.now()));
    dispatchTick();
    const timer = setInterval(dispatchTick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground]);
}
