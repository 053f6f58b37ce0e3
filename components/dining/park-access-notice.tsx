import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectHasParkTickets } from '@/store/bookings-slice';
import { selectPark } from '@/store/catalogue-slice';

interface ParkAccessNoticeProps {
  restaurant: Poi;
  date: string;
}

/** Says whether reaching `restaurant` on `date` takes a park ticket. */
export function ParkAccessNotice({ restaurant, date }: ParkAccessNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const park = useAppSelector((state) => selectPark(state, restaurant.parkId ?? ''));
  const hasTickets = useAppSelector((state) => selectHasParkTickets(state, park?.id ?? '', date));

  if (!park) return <Notice tone="success" message={t('dining.access.noTicket')} />;
  if (hasTickets) {
    const message = t('dining.access.hasTickets', { park: park.name });
    return <Notice tone="success" icon="ticket" message={message} />;
  }
  return (
    <Notice
      icon="ticket"
      message={t('dining.access.ticketNeeded', { park: park.name })}
      action={{
        label: t('poi.buyTickets'),
        onPress: () => navigate('Tickets', { parkId: park.id }),
      }}
    />
  );
}
