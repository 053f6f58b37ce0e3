import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { KIND_SYMBOLS } from '@/components/booking/booking-appearance';
import { GuestNameField, useGuestName } from '@/components/booking/guest-name-field';
import { CancellationTerms } from '@/components/hotels/cancellation-terms';
import { HotelGate } from '@/components/hotels/hotel-gate';
import { StaySummary } from '@/components/hotels/stay-summary';
import { CheckoutBanner } from '@/components/payment/checkout-banner';
import { PayFooter } from '@/components/payment/pay-footer';
import { SecurePaymentRow } from '@/components/payment/secure-payment-row';
import { usePayment } from '@/components/payment/use-payment';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { type Hotel, useListRoomOffersQuery } from '@/store/api/generated';

export function StayCheckoutScreen({ route }: StackScreenProps<'StayCheckout'>): ReactElement {
  const { offer: chosenOffer, stay } = route.params;
  const { hotelId, roomType } = chosenOffer;
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const nameFieldY = useRef(0);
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
    if (name === null) scrollRef.current?.scrollTo({ y: nameFieldY.current });
    else
      payment.purchaseSelection({
        kind: 'hotel',
        body: { hotelId, roomType, ...stay, guestName: name },
      });
  }

  function renderCheckout(hotel: Hotel): ReactElement {
    const room = hotel.roomTypes.find(({ id }) => id === roomType);
    return (
      <Screen
        title={t('bookings.payment.checkoutTitle')}
        scrollRef={scrollRef}
        footer={<PayFooter payment={payment} onPay={submitPayment} />}
      >
        {room && (
          <CheckoutBanner
            tiles={[{ photo: room.photos[0], title: room.name, caption: hotel.name }]}
          />
        )}
        <CancellationTerms offer={offer} />
        <View onLayout={({ nativeEvent }) => (nameFieldY.current = nativeEvent.layout.y)}>
          <GuestNameField guestName={guestName} />
        </View>
        <StaySummary
          stay={{
            ...stay,
            hotelName: hotel.name,
            roomName: room?.name ?? '',
            nights: offer.nights,
            totalCents: payment.totalCents,
          }}
        />
        <ListGroup>
          <ListRow
            {...KIND_SYMBOLS.tickets}
            title={t('tickets.parkTickets')}
            subtitle={t('hotels.ticketsNotIncluded')}
          />
          <SecurePaymentRow />
        </ListGroup>
      </Screen>
    );
  }

  return <HotelGate hotelId={hotelId}>{renderCheckout}</HotelGate>;
}
