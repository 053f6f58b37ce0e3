import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { BookingGate } from '@/components/booking/booking-gate';
import { PurchaseView } from '@/components/payment/purchase-view';
import { OrderSummary } from '@/components/tickets/order-summary';
import { TicketsView } from '@/components/tickets/tickets-view';

export function OrderScreen({ navigation, route }: StackScreenProps<'Order'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const title = t('tickets.title');
  const restartAction = {
    label: t('tickets.chooseAnotherDate'),
    onPress: () => navigation.navigate('Tickets', { templateOrderId: orderId }),
  };

  return (
    <BookingGate kind="tickets" id={orderId} title={title}>
      {(order) => (
        <PurchaseView
          kind="tickets"
          purchase={order}
          title={title}
          summary={<OrderSummary order={order} />}
          restartAction={restartAction}
          renderConfirmed={(isJustPaid) => <TicketsView order={order} isJustPaid={isJustPaid} />}
        />
      )}
    </BookingGate>
  );
}
