import type { TFunction } from 'i18next';

import type { OrderLine, Park, TicketType } from '@/store/api/generated';

/** Returns the parks of `parkIds` in the catalogue's order. */
export function findParks(parks: Park[], parkIds: string[]): Park[] {
  return parks.filter((park) => parkIds.includes(park.id));
}

export function formatParkNames(parks: Park[], t: TFunction): string {
  return parks.map((park) => park.name).join(' + ') || t('tickets.parkTickets');
}

/** A `ticketType` that this version of the app does not know reads as "Ticket". */
export function formatTicketType(ticketType: TicketType, t: TFunction): string {
  return t([`tickets.type.${ticketType}`, 'tickets.ticket']);
}

export function formatTicketCount(ticketType: TicketType, count: number, t: TFunction): string {
  return t([`tickets.count.${ticketType}`, 'tickets.count.other'], { count });
}

export function formatQuantities(lines: OrderLine[], t: TFunction): string {
  const ticketTypes = new Set(lines.map((line) => line.ticketType));
  return [...ticketTypes]
    .map((ticketType) => {
      const typeLines = lines.filter((line) => line.ticketType === ticketType);
      const count = typeLines.reduce((sum, line) => sum + line.qty, 0);
      return formatTicketCount(ticketType, count, t);
    })
    .join(', ');
}
