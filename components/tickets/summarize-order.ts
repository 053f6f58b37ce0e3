import type { SummaryContext } from '@/components/booking/summary-context';
import { getPurchaseState } from '@/domain/bookings/purchase';
import type { BookingSummary } from '@/domain/bookings/summary';
import { getLineParkIds, getVisitPeriod, isOrderValid } from '@/domain/bookings/tickets';
import type { TicketOrder } from '@/store/api/generated';

import { findParks, formatParkNames, formatQuantities } from './order-texts';

export function summarizeOrder(
  order: TicketOrder,
  { t, formatDate, catalogue }: SummaryContext,
): BookingSummary {
  const parks = findParks(catalogue?.parks ?? [], getLineParkIds(order.lines));
  return {
    kind: 'tickets',
    id: order.id,
    status: isOrderValid(order) ? order.status : getPurchaseState(order),
    title: formatParkNames(parks, t),
    dateText: formatDate(order.visitDate),
    detailText: formatQuantities(order.lines, t),
    photo: parks[0]?.photos[0],
    purchase: order,
    ...getVisitPeriod(parks, order.visitDate),
  };
}
