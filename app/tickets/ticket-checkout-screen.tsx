import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CheckoutBanner } from '@/components/payment/checkout-banner';
import { PayFooter } from '@/components/payment/pay-footer';
import { SecurePaymentRow } from '@/components/payment/secure-payment-row';
import { usePayment } from '@/components/payment/use-payment';
import { OrderSummary } from '@/components/tickets/order-summary';
import { findParks } from '@/components/tickets/order-texts';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { buildOrderLines, buildOrderRequest, getTotalCents } from '@/domain/bookings/tickets';
import { useAppSelector } from '@/hooks/use-store';
import { useListTicketAvailabilityQuery } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';

export function TicketCheckoutScreen({ route }: StackScreenProps<'TicketCheckout'>): ReactElement {
  const { parkIds, visitDate, quantities, prices } = route.params;
  const { t } = useTranslation();
  const parks = findParks(useAppSelector(selectParks), parkIds);
  const terms = useAppSelector(selectToday) < visitDate ? 'refundable' : 'final';
  const payment = usePayment(getTotalCents(buildOrderLines(parkIds, quantities, prices)));

  // The prices that the visitor chose stay until the server refuses them and the footer says so.
  const { data: days } = useListTicketAvailabilityQuery(
    { parkIds },
    { skip: !payment.priceChange },
  );
  const currentPrices = days?.find((day) => day.date === visitDate)?.prices;
  const lines = buildOrderLines(parkIds, quantities, currentPrices ?? prices);
  const body = buildOrderRequest(visitDate, lines);
  const parkTiles = parks.map((park) => {
    const hours = park.hours.find(({ date }) => date === visitDate);
    const caption = hours && `${hours.openTime}–${hours.closeTime}`;
    return { photo: park.photos[0], title: park.name, caption };
  });

  return (
    <Screen
      title={t('bookings.payment.checkoutTitle')}
      footer={
        <PayFooter
          payment={payment}
          onPay={() => payment.purchaseSelection({ kind: 'tickets', body })}
        />
      }
    >
      <CheckoutBanner tiles={parkTiles} />
      <OrderSummary order={{ visitDate, lines, totalCents: payment.totalCents }} />
      <ListGroup>
        <ListRow
          icon={terms === 'refundable' ? 'undo' : 'info'}
          accent={terms === 'refundable' ? 'green' : 'orange'}
          title={t(`tickets.checkout.${terms}Title`)}
          subtitle={t(`tickets.checkout.${terms}`)}
        />
        <ListRow
          icon="qrCode"
          accent="violet"
          title={t('tickets.checkout.mobileTitle')}
          subtitle={t('tickets.checkout.mobile')}
        />
        <SecurePaymentRow />
      </ListGroup>
    </Screen>
  );
}
