import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_SYMBOLS } from '@/components/booking/booking-appearance';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { isDuringStay } from '@/domain/bookings/stays';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import { selectStays } from '@/store/bookings-slice';
import { selectItinerary, selectServiceDate } from '@/store/itinerary-slice';

/** The next steps for a visit on `date`; nothing once it has passed. */
export function VisitLinks({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const today = useAppSelector(selectServiceDate);
  const isPlanned = useAppSelector((state) => selectItinerary(state, date) !== undefined);
  const hasStay = useAppSelector(selectStays).some(
    (stay) => stay.status === 'confirmed' && isDuringStay(date, stay),
  );
  if (date < today) return null;

  function openItinerary(): void {
    if (isPlanned) openTab('Itinerary', { date });
    else navigation.navigate('ItineraryEditor', { date });
  }

  return (
    <ListGroup title={t('tickets.visit.title')}>
      <ListRow
        icon="route"
        accent="blue"
        title={t(isPlanned ? 'itinerary.seePlan' : 'tickets.visit.plan')}
        subtitle={t('itinerary.empty.title')}
        onPress={openItinerary}
      />
      {date > today && !hasStay && (
        <ListRow
          {...KIND_SYMBOLS.hotel}
          title={t('bookings.empty.findHotel')}
          onPress={() => navigation.navigate('Hotels')}
        />
      )}
      {date > today && (
        <ListRow
          icon="bus"
          accent="teal"
          title={t('transport.title')}
          onPress={() => navigation.navigate('Transport')}
        />
      )}
    </ListGroup>
  );
}
