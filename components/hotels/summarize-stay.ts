import type { SummaryContext } from '@/components/booking/summary-context';
import { getPurchaseState } from '@/domain/bookings/purchase';
import type { BookingSummary } from '@/domain/bookings/summary';
import type { HotelBooking } from '@/store/api/generated';

import { formatStayDates } from './stay-texts';

export function summarizeStay(
  stay: HotelBooking,
  { formatDate, catalogue }: SummaryContext,
): BookingSummary {
  return {
    kind: 'hotel',
    id: stay.id,
    status: getPurchaseState(stay),
    title: stay.hotelName,
    dateText: formatStayDates(stay, formatDate),
    detailText: stay.roomName,
    photo: catalogue?.hotels.find((hotel) => hotel.id === stay.hotelId)?.photos[0],
    purchase: stay,
    startsAt: Date.parse(stay.checkInAt),
    endsAt: Date.parse(stay.checkOutAt),
  };
}
