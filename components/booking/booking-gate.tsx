import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { BookingKind, BookingsByKind } from '@/domain/bookings/purchase';
import { useBookingsRefresh } from '@/hooks/use-bookings-refresh';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import {
  selectBooking,
  selectHasLoadedBookings,
  selectIsRefreshingBookings,
} from '@/store/bookings-slice';

import { BookingsFallback } from './bookings-fallback';

interface BookingGateProps<Kind extends BookingKind> {
  kind: Kind;
  id: string;
  title: string;
  /** Renders the whole screen. */
  children: (booking: BookingsByKind[Kind]) => ReactElement;
}

/** Shows a stored booking at once, with or without a network or a session, and refreshes it. */
export function BookingGate<Kind extends BookingKind>({
  kind,
  id,
  title,
  children,
}: BookingGateProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const booking = useAppSelector((state) => selectBooking(state, kind, id));
  const isLoading = useAppSelector(
    (state) => selectIsRefreshingBookings(state) || !selectHasLoadedBookings(state),
  );
  useBookingsRefresh();

  if (booking) return <Fragment key={id}>{children(booking)}</Fragment>;
  return (
    <Screen title={title}>
      <BookingsFallback isLoading={isLoading}>
        <EmptyState
          icon="help"
          accent="violet"
          title={t('bookings.notFound.title')}
          message={t('bookings.notFound.message')}
          action={{ label: t('bookings.title'), onPress: () => openTab('Bookings') }}
        />
      </BookingsFallback>
    </Screen>
  );
}
