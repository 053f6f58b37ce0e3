import type { TFunction } from 'i18next';

import type { Stay } from '@/domain/bookings/stays';
import type { Formatters } from '@/utils/format';

export function formatGuests({ adults, children }: Stay, t: TFunction): string {
  const adultsText = t('hotels.adultCount', { count: adults });
  return children === 0
    ? adultsText
    : `${adultsText}, ${t('hotels.childCount', { count: children })}`;
}

export function formatStayDates(stay: Stay, formatDate: Formatters['formatDate']): string {
  return `${formatDate(stay.checkIn, 'dayMonth')} – ${formatDate(stay.checkOut, 'dayMonth')}`;
}
