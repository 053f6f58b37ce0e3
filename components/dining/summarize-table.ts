import type { SummaryContext } from '@/components/booking/summary-context';
import type { BookingSummary } from '@/domain/bookings/summary';
import { getTableStatus } from '@/domain/dining/bookings';
import { getSlotDate, getSlotTime } from '@/domain/dining/slots';
import type { TableBooking } from '@/store/api/generated';

export function summarizeTable(
  booking: TableBooking,
  { t, formatDate, catalogue }: SummaryContext,
): BookingSummary {
  const restaurant = catalogue?.pois.find((poi) => poi.id === booking.restaurantId);
  return {
    kind: 'table',
    id: booking.id,
    status: getTableStatus(booking),
    title: restaurant?.name ?? booking.restaurantName,
    dateText: `${formatDate(getSlotDate(booking))} · ${getSlotTime(booking)}`,
    detailText: t('dining.tableFor', { partySize: booking.partySize }),
    photo: restaurant?.photos[0],
    startsAt: Date.parse(booking.slotStart),
    endsAt: Date.parse(booking.slotEnd),
  };
}
