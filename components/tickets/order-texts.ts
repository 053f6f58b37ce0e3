import type { TFunction } from 'i18next';

import { getLineQuantities, TICKET_TYPES } from '@/domain/bookings/tickets';
import type { OrderLine, Park } from '@/store/api/generated';

/** Returns the parks of `parkIds` in the catalogue's order. */
export function findParks(parks: Park[], parkIds: string[]): Park[] {
  return parks.filter((park) => parkIds.includes(park.id));
}

export function formatParkNames(parks: Park[], t: TFunction): string {
  return parks.map((park) => park.name).join(' + ') || t('tickets.parkTickets');
}

export function formatQuantities(lines: OrderLine[], t: TFunction): string {
  const quantities = getLineQuantities(lines);
  return TICKET_TYPES.filter((ticketType) => quantities[ticketType] > 0)
    .map((ticketType) => t(`tickets.count.${ticketType}`, { count: quantities[ticketType] }))
    .join(', ');
}
