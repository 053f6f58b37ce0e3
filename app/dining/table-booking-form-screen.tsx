import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { TableForm } from '@/components/dining/table-form';
import { PoiUnavailable } from '@/components/poi/poi-unavailable';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectPoi } from '@/store/catalogue-slice';

export function TableBookingFormScreen({
  navigation,
  route,
}: StackScreenProps<'TableBookingForm'>): ReactElement {
  const { t } = useTranslation();
  const restaurant = useAppSelector((state) => selectPoi(state, route.params.restaurantId));
  const showConfirmation = useCallback(
    (bookingId: string) => navigation.replace('TableBooking', { bookingId, isJustBooked: true }),
    [navigation],
  );

  if (restaurant?.type !== 'restaurant') return <PoiUnavailable />;
  if (restaurant.tableService) {
    return <TableForm key={restaurant.id} restaurant={restaurant} onBooked={showConfirmation} />;
  }
  return (
    <Screen title={restaurant.name}>
      <EmptyState
        icon="dining"
        accent="green"
        title={t('dining.form.walkInTitle')}
        message={t('errors.no_table_service')}
        action={{
          label: t('home.promotions.viewRestaurant'),
          onPress: () => navigation.replace('PoiDetail', { poiId: restaurant.id }),
        }}
        secondaryAction={{
          label: t('dining.form.allRestaurants'),
          onPress: () => navigation.replace('Dining'),
        }}
      />
    </Screen>
  );
}
