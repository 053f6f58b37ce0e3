import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { getPoiHours } from '@/domain/poi/park-hours';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectHasParkTickets } from '@/store/bookings-slice';
import { selectHotel, selectPark } from '@/store/catalogue-slice';
import { selectNow, selectToday } from '@/store/clock-slice';

import { useOnlineAction } from './use-online-action';

/** Today's hours, and the screens related to `poi`. */
export function PoiLinks({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const runOnline = useOnlineAction();
  const park = useAppSelector((state) => selectPark(state, poi.parkId ?? ''));
  const hotel = useAppSelector((state) => selectHotel(state, poi.hotelId ?? ''));
  const hours = useAppSelector((state) => getPoiHours(poi, park, selectNow(state)), shallowEqual);
  const hasTickets = useAppSelector((state) =>
    selectHasParkTickets(state, poi.parkId ?? '', selectToday(state)),
  );
  const hasHours = poi.type !== 'show' && (park !== undefined || hours !== null);
  if (poi.type !== 'restaurant' && !hasHours && !park && !hotel) return null;

  return (
    <ListGroup>
      {poi.type === 'restaurant' && (
        <ListRow
          icon="menu"
          accent="green"
          title={t('poi.viewMenu')}
          subtitle={t('poi.viewMenuHint')}
          onPress={() => navigate('Menu', { restaurantId: poi.id })}
        />
      )}
      {hasHours && (
        <ListRow
          icon="clock"
          title={t('poi.hoursToday')}
          value={hours ? t('poi.timeRange', { ...hours }) : t('poi.closedToday')}
        />
      )}
      {park && (
        <ListRow
          icon="ticket"
          accent="orange"
          title={t('poi.buyTickets')}
          subtitle={t(hasTickets ? 'poi.hasTickets' : 'poi.ticketNeeded', { park: park.name })}
          onPress={() => runOnline(() => navigate('Tickets', { parkId: park.id }))}
        />
      )}
      {hotel && (
        <ListRow
          icon="bed"
          accent="violet"
          title={t('poi.viewHotel')}
          subtitle={hotel.name}
          onPress={() => navigate('HotelDetail', { hotelId: hotel.id })}
        />
      )}
    </ListGroup>
  );
}
