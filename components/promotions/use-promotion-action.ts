import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/button';
import { useAppSelector } from '@/hooks/use-store';
import type { Promotion } from '@/store/api/generated';
import { selectHotel, selectPark, selectPoi } from '@/store/catalogue-slice';

/**
 * The action that opens a promotion's target. A target missing from the catalogue opens its list,
 * and a ticket promotion that names no park is for all of them.
 */
export function usePromotionAction({ targetType, targetId }: Promotion): ButtonAction | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const park = useAppSelector((state) => selectPark(state, targetId ?? ''));
  const hotel = useAppSelector((state) => selectHotel(state, targetId ?? ''));
  const restaurant = useAppSelector((state) => selectPoi(state, targetId ?? ''));

  switch (targetType) {
    case 'ticket':
      return {
        label: t('poi.buyTickets'),
        onPress: () => navigate('Tickets', { parkId: park?.id, hasAllParks: targetId === null }),
      };
    case 'hotel':
      return hotel
        ? {
            label: t('poi.viewHotel'),
            onPress: () => navigate('HotelDetail', { hotelId: hotel.id }),
          }
        : { label: t('home.promotions.viewHotels'), onPress: () => navigate('Hotels') };
    case 'restaurant':
      if (!restaurant)
        return { label: t('home.promotions.viewRestaurants'), onPress: () => navigate('Dining') };
      return restaurant.tableService
        ? {
            label: t('poi.bookTable'),
            onPress: () => navigate('TableBookingForm', { restaurantId: restaurant.id }),
          }
        : {
            label: t('home.promotions.viewRestaurant'),
            onPress: () => navigate('PoiDetail', { poiId: restaurant.id }),
          };
    default:
      return null;
  }
}
