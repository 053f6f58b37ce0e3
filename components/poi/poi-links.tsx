import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectHasParkTickets } from '@/store/bookings-slice';
import { selectHotel, selectPark } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';

import { useDishCountText } from './use-dish-count-text';
import { useHoursText } from './use-hours-text';
import { useOnlineAction } from './use-online-action';

/** Today's hours, and the screens related to `poi`. */
export function PoiLinks({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const runOnline = useOnlineAction();
  const park = useAppSelector((state) => selectPark(state, poi.parkId ?? ''));
  const hotel = useAppSelector((state) => selectHotel(state, poi.hotelId ?? ''));
  const hoursText = useHoursText(poi);
  const hasTickets = useAppSelector((state) =>
    selectHasParkTickets(state, poi.parkId ?? '', selectToday(state)),
  );
  const dishCountText = useDishCountText(poi.id);
  const hasHours = poi.type !== 'show' && hoursText !== null;
  if (poi.type !== 'restaurant' && !hasHours && !park && !hotel) return null;

  return (
    <ListGroup>
      {poi.type === 'restaurant' && (
        <ListRow
          icon="menu"
          accent="green"
          title={t('poi.viewMenu')}
          subtitle={dishCountText ?? t('poi.viewMenuHint')}
          onPress={() => navigate('Menu', { restaurantId: poi.id })}
        />
      )}
      {hasHours && <ListRow icon="clock" title={t('poi.hoursToday')} value={hoursText} />}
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
