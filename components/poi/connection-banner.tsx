import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OfflineBanner } from '@/components/ui/offline-banner';
import { spacing } from '@/constants/theme';
import { getResortDate, getResortTime } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api } from '@/store/api/generated';
import { selectCatalogue, selectCatalogueErrorCode } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';
import { selectIsNetworkConnected, selectIsOffline } from '@/store/connectivity-slice';
import { selectLiveErrorCode, selectLiveReceivedAt } from '@/store/live-slice';
import { syncWithServer } from '@/store/sync';

/** Shown over cached content while the app is offline or the latest refresh failed. */
export function ConnectionBanner({
  style = styles.pinned,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const hasCatalogue = useAppSelector((state) => selectCatalogue(state) !== null);
  const isOffline = useAppSelector(selectIsOffline);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const errorCode = useAppSelector(
    (state) => selectCatalogueErrorCode(state) ?? selectLiveErrorCode(state),
  );
  const receivedAt = useAppSelector(selectLiveReceivedAt);
  const { isFetching } = api.endpoints.listPoiLive.useQueryState();
  const today = useAppSelector(selectToday);

  // An `offline` error code outlives the outage until the refresh after reconnection completes.
  const hasFailed = errorCode !== null && errorCode !== 'offline';
  if (!hasCatalogue || !(isOffline || hasFailed)) return null;

  function formatTimestamp(timestamp: number): string {
    const date = getResortDate(timestamp);
    const time = getResortTime(timestamp);
    return date === today ? time : `${formatDate(date, 'dayMonth')}, ${time}`;
  }

  const lastUpdated = receivedAt === null ? undefined : formatTimestamp(receivedAt);
  const failureKey = errorCode === 'timeout' ? 'poi.slowConnection' : 'poi.refreshFailed';

  return (
    <OfflineBanner
      title={isOffline ? undefined : t(failureKey)}
      lastUpdated={lastUpdated}
      isRetrying={isFetching}
      // On a weak signal the phone stays connected, so no reconnection triggers a refresh.
      onRetry={isNetworkConnected ? () => dispatch(syncWithServer()) : undefined}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
