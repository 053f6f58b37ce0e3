import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { getLineParkIds } from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { TicketOrder } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { findParks, formatParkNames, formatTicketCount } from './order-texts';

interface OrderSummaryProps {
  /** A selection that is not yet an order has no reference. */
  order: Pick<TicketOrder, 'visitDate' | 'lines' | 'totalCents'> & { reference?: string };
}

export function OrderSummary({ order }: OrderSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatShortPrice } = useFormat();
  const parks = findParks(useAppSelector(selectParks), getLineParkIds(order.lines));

  return (
    <Card>
      {order.reference !== undefined && (
        <SummaryRow label={t('bookings.reference')} value={order.reference} />
      )}
      <SummaryRow
        label={t('tickets.parks', { count: Math.max(parks.length, 1) })}
        value={formatParkNames(parks, t)}
      />
      <SummaryRow label={t('tickets.date')} value={formatDate(order.visitDate, 'long')} />
      {order.lines.map(({ ticketType, qty, unitCents }, index) => (
        <SummaryRow
          key={index}
          label={`${formatTicketCount(ticketType, qty, t)} × ${formatShortPrice(unitCents)}`}
          value={formatPrice(qty * unitCents)}
        />
      ))}
      <SummaryRow isTotal label={t('bookings.total')} value={formatPrice(order.totalCents)} />
    </Card>
  );
}
