import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AlternativeHotels } from '@/components/hotels/alternative-hotels';
import { CancellationTerms } from '@/components/hotels/cancellation-terms';
import { CardSkeletons } from '@/components/hotels/card-skeletons';
import { HotelGate } from '@/components/hotels/hotel-gate';
import { RoomOfferCard } from '@/components/hotels/room-offer-card';
import { formatGuests, formatStayDates } from '@/components/hotels/stay-texts';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { type Hotel, useListRoomOffersQuery } from '@/store/api/generated';
import { selectIsOffline } from '@/store/connectivity-slice';

export function RoomOffersScreen({
  navigation,
  route,
}: StackScreenProps<'RoomOffers'>): ReactElement {
  const { hotelId, stay } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const isOffline = useAppSelector(selectIsOffline);
  const {
    currentData: offers,
    error,
    isFetching,
    refetch,
  } = useListRoomOffersQuery({ hotelId, ...stay });

  function renderOffers(hotel: Hotel): ReactElement {
    if (!offers && error) {
      const message = isOffline ? undefined : getErrorText(error);
      return (
        <ErrorState
          isOffline={isOffline}
          message={message}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      );
    }
    if (!offers) return <CardSkeletons />;
    if (!offers[0]) {
      return (
        <AlternativeHotels
          hotel={hotel}
          stay={stay}
          onSelectHotel={(otherId) => navigation.push('RoomOffers', { hotelId: otherId, stay })}
          onChangeDates={navigation.goBack}
        />
      );
    }
    return (
      <>
        <CancellationTerms offer={offers[0]} />
        {offers.map((offer) => {
          const roomType = hotel.roomTypes.find(({ id }) => id === offer.roomType);
          const openCheckout = () => navigation.navigate('StayCheckout', { offer, stay });
          return (
            roomType && (
              <RoomOfferCard
                key={roomType.id}
                offer={offer}
                roomType={roomType}
                onSelect={openCheckout}
              />
            )
          );
        })}
      </>
    );
  }

  return (
    <HotelGate hotelId={hotelId}>
      {(hotel) => (
        <Screen title={hotel.name}>
          <Card variant="tinted" isPadded={false}>
            <ListRow
              icon="calendar"
              title={formatStayDates(stay, formatDate)}
              subtitle={formatGuests(stay, t)}
              onPress={() => navigation.popTo('RoomSearch', { hotelId, stay })}
            />
          </Card>
          {renderOffers(hotel)}
        </Screen>
      )}
    </HotelGate>
  );
}
