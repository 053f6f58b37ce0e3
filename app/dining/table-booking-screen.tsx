import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { BookingGate } from '@/components/booking/booking-gate';
import { UnknownStatusView } from '@/components/booking/unknown-status-view';
import { ActiveTableView } from '@/components/dining/active-table-view';
import { PastTableView } from '@/components/dining/past-table-view';
import { TableCard } from '@/components/dining/table-card';
import { getTableOutcome } from '@/domain/dining/bookings';
import { useAppSelector } from '@/hooks/use-store';
import type { TableBooking } from '@/store/api/generated';
import { selectPoi } from '@/store/catalogue-slice';
import { selectNow } from '@/store/clock-slice';

interface TableViewProps {
  booking: TableBooking;
  isJustBooked: boolean;
}

function TableView({ booking, isJustBooked }: TableViewProps): ReactElement {
  const { t } = useTranslation();
  const restaurant = useAppSelector((state) => selectPoi(state, booking.restaurantId));
  const outcome = useAppSelector((state) => getTableOutcome(booking, selectNow(state)));

  if (outcome === 'unknown') {
    return (
      <UnknownStatusView title={t('dining.booking.title')}>
        <TableCard booking={booking} restaurant={restaurant} />
      </UnknownStatusView>
    );
  }
  return outcome ? (
    <PastTableView booking={booking} restaurant={restaurant} outcome={outcome} />
  ) : (
    <ActiveTableView booking={booking} restaurant={restaurant} isJustBooked={isJustBooked} />
  );
}

export function TableBookingScreen({ route }: StackScreenProps<'TableBooking'>): ReactElement {
  const { bookingId, isJustBooked = false } = route.params;
  const { t } = useTranslation();

  return (
    <BookingGate kind="table" id={bookingId} title={t('dining.booking.title')}>
      {(booking) => <TableView booking={booking} isJustBooked={isJustBooked} />}
    </BookingGate>
  );
}
