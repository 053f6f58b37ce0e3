import { useEffect } from 'react';

import { baseApi, REFETCH } from '@/store/api/base-api';
import { api } from '@/store/api/generated';
import {
  networkChanged,
  selectIsNetworkConnected,
  selectIsOffline,
} from '@/store/connectivity-slice';
import { selectLocale } from '@/store/settings-slice';
import { syncWithServer } from '@/store/sync';

import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

const PROBE_INTERVAL_MS = 5_000;

/** Synchronises at start, on foreground, on reconnection, at sign-in and on a language change. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const { networkStatus } = useServices();
  const isForeground = useIsForeground();
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const isOffline = useAppSelector(selectIsOffline);
  const locale = useAppSelector(selectLocale);
  const token = useAppSelector((state) => state.session.token);

  useEffect(
    () => networkStatus.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, networkStatus],
  );

  useEffect(() => {
    if (isForeground && !isOffline) dispatch(syncWithServer());
  }, [dispatch, isForeground, isOffline, locale, token]);

  useEffect(() => {
    if (isForeground && !isOffline) dispatch(baseApi.internalActions.onOnline());
  }, [dispatch, isForeground, isOffline]);

  // A network that does not reach the server raises no event when it recovers.
  useEffect(() => {
    if (!isForeground || !isNetworkConnected || !isOffline) return undefined;
    const probeServer = () => dispatch(api.endpoints.getHealth.initiate(undefined, REFETCH));
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isNetworkConnected, isOffline]);
}
