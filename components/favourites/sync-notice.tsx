import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectFavouritesErrorCode, selectPendingChangeCount } from '@/store/favourites-slice';
import { syncFavourites } from '@/store/favourites-sync';
import { selectIsSessionExpired } from '@/store/session-slice';

/** Explains why changes have not reached the server. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const isOffline = useAppSelector(selectIsOffline);
  const count = useAppSelector(selectPendingChangeCount);
  const hasFailed = useAppSelector((state) => selectFavouritesErrorCode(state) !== null);

  if (isExpired) {
    return (
      <Notice
        icon="lock"
        message={t('favourites.sessionExpired')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        style={styles.notice}
      />
    );
  }
  if (count === 0) return null;
  if (isOffline) {
    return (
      <Notice icon="refresh" message={t('favourites.pending', { count })} style={styles.notice} />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="warning"
      message={t('favourites.syncFailed')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(syncFavourites()) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xs } });
