import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectBookingsErrorCode } from '@/store/bookings-slice';
import { refreshBookings } from '@/store/bookings-sync';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectIsSessionExpired } from '@/store/session-slice';

/** Says why the stored bookings on display may be out of date. Pinned, it is a screen's banner. */
export function BookingsNotice({ isPinned = true }: { isPinned?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const errorCode = useAppSelector(selectBookingsErrorCode);
  const style = isPinned && styles.pinned;

  if (isOffline) return <OfflineBanner title={t('bookings.notice.offline')} style={style} />;
  if (isSessionExpired) {
    return (
      <Notice
        tone="warning"
        icon="lock"
        message={t('bookings.notice.sessionExpired')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        style={style}
      />
    );
  }
  if (errorCode === null || errorCode === 'offline') return null;
  return (
    <OfflineBanner
      title={t('bookings.notice.refreshFailed')}
      onRetry={() => void dispatch(refreshBookings())}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
