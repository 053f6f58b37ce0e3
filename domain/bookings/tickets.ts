import { getResortTimestamp, MINUTES_PER_DAY, parseTime } from '@/domain/resort-time';
import type {
  OrderLine,
  OrderRequest,
  Park,
  TicketDay,
  TicketOrder,
  TicketPrices,
  TicketType,
} from '@/store/api/generated';

export const MAX_TICKET_COUNT = 10;
export const TICKET_TYPES: readonly TicketType[] = ['adult', 'child', 'senior'];

export type TicketQuantities = Record<TicketType, number>;

export function getUnitCents(prices: TicketPrices, ticketType: TicketType): number {
  return prices[`${ticketType}Cents`];
}

export function countTickets(quantities: TicketQuantities): number {
  return TICKET_TYPES.reduce((count, ticketType) => count + quantities[ticketType], 0);
}

export function buildOrderLines(
  parkIds: string[],
  quantities: TicketQuantities,
  prices: TicketPrices,
): OrderLine[] {
  return TICKET_TYPES.filter((ticketType) => quantities[ticketType] > 0).map((ticketType) => ({
    parkIds,
    ticketType,
    qty: quantities[ticketType],
    unitCents: getUnitCents(prices, ticketType),
  }));
}

export function buildOrderRequest(visitDate: string, lines: OrderLine[]): OrderRequest {
  return {
    visitDate,
    lines: lines.map(({ parkIds, ticketType, qty }) => ({ parkIds, ticketType, qty })),
  };
}

/** For display only: the server prices the order. */
export function getTotalCents(lines: OrderLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.qty * line.unitCents, 0);
}

export function getLineQuantities(lines: OrderLine[]): TicketQuantities {
  const quantities = { adult: 0, child: 0, senior: 0 };
  for (const line of lines) quantities[line.ticketType] += line.qty;
  return quantities;
}

export function getLineParkIds(lines: OrderLine[]): string[] {
  return [...new Set(lines.flatMap((line) => line.parkIds))];
}

export function getLowestAdultCents(days: TicketDay[]): number | null {
  const prices = days.flatMap((day) =>
    day.status === 'available' && day.prices ? [day.prices.adultCents] : [],
  );
  return prices.length > 0 ? Math.min(...prices) : null;
}

export function isOrderValid({ status }: TicketOrder): boolean {
  return status === 'paid' || status === 'used';
}

function listParkHours(parks: Park[], date: string): Park['hours'] {
  return parks.flatMap((park) => park.hours.filter((hours) => hours.date === date));
}

/** Returns when the first of `parks` opens on `date`; undefined if the catalogue has no hours. */
export function getGatesOpenTime(parks: Park[], date: string): string | undefined {
  return listParkHours(parks, date)
    .map((hours) => hours.openTime)
    .sort()[0];
}

/** A visit lasts until midnight, or until the last of `parks` closes if that is later. */
export function getVisitPeriod(parks: Park[], date: string): { startsAt: number; endsAt: number } {
  const overnightMinutes = listParkHours(parks, date)
    .filter((hours) => hours.closeTime <= hours.openTime)
    .map((hours) => parseTime(hours.closeTime));
  return {
    startsAt: getResortTimestamp(date, parseTime(getGatesOpenTime(parks, date) ?? '00:00')),
    endsAt: getResortTimestamp(date, MINUTES_PER_DAY + Math.max(0, ...overnightMinutes)),
  };
}

export function formatTicketCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

/** A complete choice, with the prices that the visitor saw. */
export interface TicketSelection {
  parkIds: string[];
  visitDate: string;
  quantities: TicketQuantities;
  prices: TicketPrices;
}

export type SelectionProblem = 'no_date' | 'date_unavailable' | 'no_tickets' | 'too_few_left';

/** `day` is the availability of the chosen date, if a date is chosen. */
export function findSelectionProblem(
  day: TicketDay | undefined,
  quantities: TicketQuantities,
): SelectionProblem | null {
  const ticketCount = countTickets(quantities);
  if (!day) return 'no_date';
  if (day.status !== 'available') return 'date_unavailable';
  if (ticketCount === 0) return 'no_tickets';
  return ticketCount > day.maxTicketCount ? 'too_few_left' : null;
}
