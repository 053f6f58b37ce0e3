import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { TableForm } from '@/components/dining/table-form';
import { PoiUnavailable } from '@/components/poi/poi-unavailable';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { listBookingDays } from '@/domain/dining/slots';
import { useAppSelector } from '@/hooks/use-store';
import { selectPark, selectPoi } from '@/store/catalogue-slice';
import { selectNow } from '@/store/clock-slice';

export function TableBookingFormScreen({
  navigation,
  route,
}: StackScreenProps<'TableBookingForm'>): ReactElement {
  const { t } = useTranslation();
  const restaurant = useAppSelector((state) => selectPoi(state, route.params.restaurantId));
  const park = useAppSelector((state) => selectPark(state, restaurant?.parkId ?? ''));
  const now = useAppSelector(selectNow);
  const showConfirmation = useCallback(
    (bookingId: string) => navigation.replace('TableBooking', { bookingId, isJustBooked: true }),
    [navigation],
  );

  if (restaurant?.type !== 'restaurant') return <PoiUnavailable />;
  const hasOpenDate = listBookingDays(restaurant, park, now).some((day) => day.isOpen);
  if (restaurant.tableService && hasOpenDate) {
    return <TableForm key={restaurant.id} restaurant={restaurant} onBooked={showConfirmation} />;
  }
  return (
    <Screen title={restaurant.name}>
      <EmptyState
        icon="dining"
        accent="green"
        title={t(restaurant.tableService ? 'dining.form.closedTitle' : 'dining.form.walkInTitle')}
        message={t(
          restaurant.tableService ? 'dining.form.closedMessage' : 'errors.no_table_service',
        )}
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
