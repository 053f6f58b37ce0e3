import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';

import { BookingsNotice } from '@/components/booking/bookings-notice';
import { SavedOfflineNote } from '@/components/booking/saved-offline-note';
import { RefundTerms } from '@/components/payment/refund-terms';
import { SuccessBanner } from '@/components/payment/success-banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import type { TicketOrder } from '@/store/api/generated';

import { OrderSummary } from './order-summary';
import { SharedTicketImage } from './shared-ticket-image';
import { TicketCard, useTicketBackground } from './ticket-card';
import { TicketPager } from './ticket-pager';
import { VisitLinks } from './visit-links';

interface TicketsViewProps {
  order: TicketOrder;
  isJustPaid: boolean;
}

/** The tickets of a paid order, ready to be scanned. */
export function TicketsView({ order, isJustPaid }: TicketsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { brightness, sharing } = useServices();
  const background = useTicketBackground();
  const [activeIndex, setActiveIndex] = useState(0);
  const sharedImageRef = useRef<Svg>(null);

  useFocusEffect(useCallback(() => brightness.holdFullBrightness(), [brightness]));

  function shareActiveTicket(): void {
    const fileName = `Marvento-${order.visitDate}-${order.reference}-${activeIndex + 1}.png`;
    sharedImageRef.current?.toDataURL((pngBase64) => {
      sharing
        .shareImage({ pngBase64, fileName, title: t('tickets.share') })
        .catch(() => showToast({ tone: 'danger', message: t('tickets.shareFailed') }));
    });
  }

  const addDayButton = (
    <Button
      label={t('tickets.addDay')}
      icon="calendar"
      variant="secondary"
      onPress={() => navigation.navigate('Tickets', { templateOrderId: order.id })}
    />
  );

  return (
    <Screen
      title={t('tickets.yourTickets')}
      background={background}
      headerRight={
        <IconButton icon="share" label={t('tickets.share')} onPress={shareActiveTicket} />
      }
      footer={isJustPaid && addDayButton}
    >
      {isJustPaid && (
        <SuccessBanner title={t('tickets.success.title')} message={t('tickets.success.message')} />
      )}
      <TicketPager
        tickets={order.tickets}
        activeIndex={activeIndex}
        onIndexChange={setActiveIndex}
        renderTicket={(ticket, width) => (
          <>
            {ticket === order.tickets[activeIndex] && (
              <SharedTicketImage ref={sharedImageRef} ticket={ticket} visitDate={order.visitDate} />
            )}
            <TicketCard
              ticket={ticket}
              visitDate={order.visitDate}
              width={width}
              isCompact={isJustPaid}
            />
          </>
        )}
      />
      <SavedOfflineNote />
      <BookingsNotice isPinned={false} />
      <VisitLinks date={order.visitDate} />
      {!isJustPaid && addDayButton}
      <OrderSummary order={order} />
      <RefundTerms kind="tickets" purchase={order} />
    </Screen>
  );
}
