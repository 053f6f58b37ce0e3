import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingsNotice } from '@/components/booking/bookings-notice';
import { SavedOfflineNote } from '@/components/booking/saved-offline-note';
import { RefundTerms } from '@/components/payment/refund-terms';
import { SuccessBanner } from '@/components/payment/success-banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { getStay } from '@/domain/bookings/stays';
import { useAppSelector } from '@/hooks/use-store';
import type { HotelBooking } from '@/store/api/generated';
import { selectHotel } from '@/store/catalogue-slice';

import { HotelHeading } from './hotel-heading';
import { PhotoCard } from './photo-card';
import { StayLinks } from './stay-links';
import { StaySummary } from './stay-summary';

interface StayViewProps {
  stay: HotelBooking;
  isJustPaid: boolean;
}

/** A confirmed stay. */
export function StayView({ stay, isJustPaid }: StayViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hotelId } = stay;
  const hotel = useAppSelector((state) => selectHotel(state, hotelId));

  const anotherRoomButton = hotel && (
    <Button
      variant="secondary"
      icon="bed"
      label={t('hotels.bookAnotherRoom')}
      onPress={() => navigation.navigate('RoomSearch', { hotelId, stay: getStay(stay) })}
    />
  );

  return (
    <Screen
      title={t('hotels.yourStay')}
      banner={<BookingsNotice />}
      footer={isJustPaid && anotherRoomButton}
    >
      {isJustPaid && (
        <SuccessBanner title={t('hotels.success.title')} message={t('hotels.success.message')} />
      )}
      {hotel && (
        <PhotoCard
          photo={hotel.photos[0]}
          aspectRatio={2.2}
          onPress={() => navigation.navigate('HotelDetail', { hotelId })}
        >
          <HotelHeading hotel={hotel} variant="heading" />
        </PhotoCard>
      )}
      <StaySummary stay={stay} />
      <SavedOfflineNote />
      <StayLinks stay={stay} />
      {!isJustPaid && anotherRoomButton}
      <RefundTerms kind="hotel" purchase={stay} />
    </Screen>
  );
}
