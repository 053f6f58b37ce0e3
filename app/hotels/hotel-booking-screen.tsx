import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { BookingGate } from '@/components/booking/booking-gate';
import { StaySummary } from '@/components/hotels/stay-summary';
import { StayView } from '@/components/hotels/stay-view';
import { PurchaseView } from '@/components/payment/purchase-view';
import { getStay } from '@/domain/bookings/stays';

export function HotelBookingScreen({
  navigation,
  route,
}: StackScreenProps<'HotelBooking'>): ReactElement {
  const { t } = useTranslation();
  const title = t('hotels.yourStay');

  return (
    <BookingGate kind="hotel" id={route.params.bookingId} title={title}>
      {(stay) => (
        <PurchaseView
          kind="hotel"
          purchase={stay}
          title={title}
          summary={<StaySummary stay={stay} />}
          restartAction={{
            label: t('hotels.chooseOtherDates'),
            onPress: () =>
              navigation.navigate('RoomSearch', { hotelId: stay.hotelId, stay: getStay(stay) }),
          }}
          renderConfirmed={(isJustPaid) => <StayView stay={stay} isJustPaid={isJustPaid} />}
        />
      )}
    </BookingGate>
  );
}
