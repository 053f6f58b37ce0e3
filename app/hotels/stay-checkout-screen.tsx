import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { GuestNameField, useGuestName } from '@/components/booking/guest-name-field';
import { CancellationTerms } from '@/components/hotels/cancellation-terms';
import { HotelGate } from '@/components/hotels/hotel-gate';
import { StaySummary } from '@/components/hotels/stay-summary';
import { PayFooter } from '@/components/payment/pay-footer';
import { usePayment } from '@/components/payment/use-payment';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useListRoomOffersQuery } from '@/store/api/generated';

export function StayCheckoutScreen({ route }: StackScreenProps<'StayCheckout'>): ReactElement {
  const { offer: chosenOffer, stay } = route.params;
  const { hotelId, roomType } = chosenOffer;
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const guestName = useGuestName();
  const payment = usePayment(chosenOffer.totalCents);

  // The prices that the visitor chose stay until the server refuses them and the footer says so.
  const { data: offers } = useListRoomOffersQuery(
    { hotelId, ...stay },
    { skip: !payment.priceChange },
  );
  const offer = offers?.find((current) => current.roomType === roomType) ?? chosenOffer;

  function submitPayment(): void {
    const name = guestName.validate();
    if (name === null) scrollRef.current?.scrollTo({ y: 0 });
    else
      payment.purchaseSelection({
        kind: 'hotel',
        body: { hotelId, roomType, ...stay, guestName: name },
      });
  }

  return (
    <HotelGate hotelId={hotelId}>
      {(hotel) => (
        <Screen
          title={t('bookings.payment.checkoutTitle')}
          scrollRef={scrollRef}
          footer={<PayFooter payment={payment} onPay={submitPayment} />}
        >
          <GuestNameField guestName={guestName} />
          <StaySummary
            stay={{
              ...stay,
              hotelName: hotel.name,
              roomName: hotel.roomTypes.find(({ id }) => id === roomType)?.name ?? '',
              nights: offer.nights,
              totalCents: payment.totalCents,
            }}
          />
          <CancellationTerms offer={offer} />
          <ListGroup>
            <ListRow
              icon="shield"
              accent="teal"
              title={t('bookings.payment.secureTitle')}
              subtitle={t('bookings.payment.secure')}
            />
          </ListGroup>
        </Screen>
      )}
    </HotelGate>
  );
}
