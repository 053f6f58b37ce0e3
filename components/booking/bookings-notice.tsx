import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, type NoticeProps } from '@/components/ui/notice';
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

  function getNotice(): NoticeProps | null {
    if (isOffline) return { icon: 'offline', message: t('bookings.notice.offline') };
    if (isSessionExpired) {
      const action = { label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') };
      return { icon: 'lock', message: t('bookings.notice.sessionExpired'), action };
    }
    if (errorCode === null || errorCode === 'offline') return null;
    const action = { label: t('common.retry'), onPress: () => void dispatch(refreshBookings()) };
    return { message: t('bookings.notice.refreshFailed'), action };
  }

  const notice = getNotice();
  return notice && <Notice tone="warning" {...notice} style={isPinned && styles.pinned} />;
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
