import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_SYMBOLS } from '@/components/booking/booking-appearance';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { isDuringStay } from '@/domain/bookings/stays';
import { isOrderValid } from '@/domain/bookings/tickets';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import type { HotelBooking } from '@/store/api/generated';
import { selectOrders } from '@/store/bookings-slice';
import { selectHotel } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';

/** The next steps for `stay`; nothing once it is over. */
export function StayLinks({ stay }: { stay: HotelBooking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const today = useAppSelector(selectToday);
  const hotel = useAppSelector((state) => selectHotel(state, stay.hotelId));
  const hasTickets = useAppSelector(selectOrders).some(
    (order) => isOrderValid(order) && isDuringStay(order.visitDate, stay),
  );
  if (stay.checkOut < today) return null;

  return (
    <ListGroup title={t('tickets.visit.title')}>
      {!hasTickets && (
        <ListRow
          {...KIND_SYMBOLS.tickets}
          title={t('poi.buyTickets')}
          subtitle={t('hotels.ticketsNotIncluded')}
          onPress={() => navigation.navigate('Tickets')}
        />
      )}
      <ListRow
        icon="bus"
        accent="teal"
        title={t('transport.title')}
        onPress={() => navigation.navigate('Transport')}
      />
      {hotel && (
        <ListRow
          icon="pin"
          accent="blue"
          title={t('common.showOnMap')}
          onPress={() => openTab('Map', { hotelId: hotel.id })}
        />
      )}
    </ListGroup>
  );
}
