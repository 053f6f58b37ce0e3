import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingsNotice } from '@/components/booking/bookings-notice';
import { SavedOfflineNote } from '@/components/booking/saved-offline-note';
import { SuccessBanner } from '@/components/payment/success-banner';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { Poi, TableBooking } from '@/store/api/generated';

import { ParkAccessNotice } from './park-access-notice';
import { TableCancellation } from './table-cancellation';
import { TableCard } from './table-card';

interface ActiveTableViewProps {
  booking: TableBooking;
  restaurant: Poi | undefined;
  isJustBooked: boolean;
}

export function ActiveTableView({
  booking,
  restaurant,
  isJustBooked,
}: ActiveTableViewProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openTab = useOpenTab();

  return (
    <Screen title={t('dining.booking.title')} background="panel" banner={<BookingsNotice />}>
      {isJustBooked && (
        <SuccessBanner
          title={t('dining.booking.successTitle')}
          message={t('dining.booking.success')}
        />
      )}
      <TableCard booking={booking} restaurant={restaurant} />
      <SavedOfflineNote />
      {restaurant && (
        <>
          <ParkAccessNotice restaurant={restaurant} date={booking.serviceDate} />
          <ListGroup>
            <ListRow
              icon="pin"
              accent="teal"
              title={t('common.showOnMap')}
              onPress={() => openTab('Map', { poiId: restaurant.id })}
            />
            <ListRow
              icon="menu"
              accent="green"
              title={t('poi.viewMenu')}
              onPress={() => navigate('Menu', { restaurantId: restaurant.id })}
            />
          </ListGroup>
        </>
      )}
      <TableCancellation booking={booking} />
    </Screen>
  );
}
