import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/poi/poi-appearance';
import type { ItineraryStop, TableReservation } from '@/domain/itinerary/types';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectPoisById } from '@/store/catalogue-slice';
import { selectReservations } from '@/store/itinerary-selectors';
import { selectParty } from '@/store/party-slice';

import { describePoi, getStopName } from './stop-texts';

interface StopDetails {
  name: string;
  caption: string;
  poi: Poi | undefined;
  reservation: TableReservation | undefined;
  /** Opens the POI or the booking; undefined for the meal break. */
  openDetails: (() => void) | undefined;
}

export function useStopDetails(stop: ItineraryStop, date: string): StopDetails {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const poisById = useAppSelector(selectPoisById);
  const party = useAppSelector(selectParty);
  const reservation = useAppSelector((state) =>
    selectReservations(state, date).find(({ id }) => id === stop.id),
  );
  const name = getStopName(stop, poisById, t);
  const poi = stop.poiId === null ? undefined : poisById.get(stop.poiId);

  if (reservation) {
    const caption = t('dining.tableFor', { partySize: reservation.partySize });
    const openDetails = () => navigation.navigate('TableBooking', { bookingId: reservation.id });
    return { name, caption, poi, reservation, openDetails };
  }
  if (!poi) {
    const caption = stop.kind === 'meal' ? t('itinerary.mealAnywhere') : '';
    return { name, caption, poi, reservation, openDetails: undefined };
  }
  const caption = joinDetails([stop.isRepeat && t('itinerary.again'), describePoi(poi, party, t)]);
  return {
    name,
    caption,
    poi,
    reservation,
    openDetails: () => navigation.navigate('PoiDetail', { poiId: poi.id }),
  };
}
