import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiListSkeleton } from '@/components/poi/poi-list-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectBookingsErrorCode } from '@/store/bookings-slice';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectIsSignedIn } from '@/store/session-slice';
import { syncWithServer } from '@/store/sync';

interface BookingsFallbackProps {
  isLoading: boolean;
  /** Shown when the server has answered, and there is still nothing to show. */
  children?: ReactNode;
}

/** Explains why there is no stored booking to show. */
export function BookingsFallback({ isLoading, children }: BookingsFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);
  const errorCode = useAppSelector(selectBookingsErrorCode);

  if (!isSignedIn) {
    return (
      <EmptyState
        icon="ticket"
        title={t('bookings.signedOut.title')}
        message={t('bookings.signedOut.message')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        secondaryAction={{
          label: t('poi.buyTickets'),
          onPress: () => navigation.navigate('Tickets'),
        }}
      />
    );
  }
  if (isOffline || errorCode !== null) {
    return (
      <ErrorState
        isOffline={isOffline}
        message={isOffline ? undefined : getErrorText({ code: errorCode })}
        onRetry={() => dispatch(syncWithServer())}
      />
    );
  }
  if (!isLoading) return <>{children}</>;
  return <PoiListSkeleton rowCount={3} />;
}
