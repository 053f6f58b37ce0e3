import { useEffect } from 'react';

import { selectIsOffline } from '@/store/connectivity-slice';
import { selectIsPaymentBrowserOpen } from '@/store/payment-slice';
import { refreshPendingPurchases, selectHasPendingPurchase } from '@/store/purchase-thunks';
import { selectIsSignedIn } from '@/store/session-slice';

import { useIsForeground } from './use-is-foreground';
import { useAppDispatch, useAppSelector } from './use-store';

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 5_000;
const BACKOFF_FACTOR = 1.5;

/** Polls pending purchases on any screen: at once when the payment page closes or the app starts. */
export function usePurchasePolling(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isBrowserOpen = useAppSelector(selectIsPaymentBrowserOpen);
  const shouldPoll = useAppSelector(
    (state) =>
      selectHasPendingPurchase(state) && selectIsSignedIn(state) && !selectIsOffline(state),
  );

  useEffect(() => {
    if (!isForeground || !shouldPoll) return undefined;
    let timer: ReturnType<typeof setTimeout>;

    function pollPurchases(delayMs: number): void {
      // The API layer drops a request while the same one is still running.
      void dispatch(refreshPendingPurchases());
      const nextDelayMs = Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS);
      timer = setTimeout(() => pollPurchases(nextDelayMs), delayMs);
    }

    pollPurchases(isBrowserOpen ? MAX_DELAY_MS : FIRST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isBrowserOpen, isForeground, shouldPoll]);
}
