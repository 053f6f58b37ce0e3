import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import type { Stay } from '@/domain/bookings/stays';
import { useAppSelector } from '@/hooks/use-store';
import { type Hotel, useListAlternativeRoomOffersQuery } from '@/store/api/generated';
import { selectHotelsById } from '@/store/catalogue-slice';

import { CardSkeletons } from './card-skeletons';
import { HotelCard } from './hotel-card';

interface AlternativeHotelsProps {
  /** The hotel that has no room for `stay`. */
  hotel: Hotel;
  stay: Stay;
  onSelectHotel: (hotelId: string) => void;
  onChangeDates: () => void;
}

export function AlternativeHotels({
  hotel,
  stay,
  onSelectHotel,
  onChangeDates,
}: AlternativeHotelsProps): ReactElement {
  const { t } = useTranslation();
  const hotelsById = useAppSelector(selectHotelsById);
  const {
    currentData: offers,
    error,
    isFetching,
    refetch,
  } = useListAlternativeRoomOffersQuery({
    hotelId: hotel.id,
    ...stay,
  });
  const title = t('hotels.full.title', { name: hotel.name });

  if (error) return <ErrorState title={title} isRetrying={isFetching} onRetry={refetch} />;
  if (!offers) return <CardSkeletons />;
  if (offers.length === 0) {
    return (
      <EmptyState
        icon="bed"
        accent="violet"
        title={title}
        message={t('hotels.full.noAlternatives')}
        action={{ label: t('hotels.changeDates'), onPress: onChangeDates }}
      />
    );
  }
  return (
    <>
      <Notice tone="warning" title={title} message={t('hotels.full.alternatives')} />
      {offers.map(({ hotelId, totalCents }) => {
        const otherHotel = hotelsById.get(hotelId);
        return (
          otherHotel && (
            <HotelCard
              key={hotelId}
              hotel={otherHotel}
              fromCents={totalCents}
              priceUnit="stay"
              onPress={() => onSelectHotel(hotelId)}
            />
          )
        );
      })}
    </>
  );
}
