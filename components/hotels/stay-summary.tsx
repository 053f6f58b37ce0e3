import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import type { Stay } from '@/domain/bookings/stays';
import { getResortTime } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';
import type { HotelBooking } from '@/store/api/generated';

import { NightPrices } from './night-prices';
import { formatGuests } from './stay-texts';

interface StaySummaryProps {
  /** A selection that is not yet a booking lacks the optional fields. */
  stay: Stay &
    Pick<HotelBooking, 'hotelName' | 'roomName' | 'nights' | 'totalCents'> &
    Partial<Pick<HotelBooking, 'reference' | 'guestName' | 'checkInAt' | 'checkOutAt'>>;
}

export function StaySummary({ stay }: StaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const styles = useStyles();
  const formatMoment = (date: string, instant?: string) =>
    instant ? `${formatDate(date)}, ${getResortTime(Date.parse(instant))}` : formatDate(date);

  return (
    <Card>
      {stay.reference && <SummaryRow label={t('bookings.reference')} value={stay.reference} />}
      <SummaryRow label={t('hotels.hotel')} value={stay.hotelName} />
      <SummaryRow label={t('hotels.room')} value={stay.roomName} />
      <SummaryRow label={t('hotels.checkIn')} value={formatMoment(stay.checkIn, stay.checkInAt)} />
      <SummaryRow
        label={t('hotels.checkOut')}
        value={formatMoment(stay.checkOut, stay.checkOutAt)}
      />
      <SummaryRow label={t('hotels.guests')} value={formatGuests(stay, t)} />
      {stay.guestName ? (
        <SummaryRow label={t('bookings.guestName')} value={stay.guestName} />
      ) : null}
      <View style={styles.divider} />
      <NightPrices nights={stay.nights} />
      <SummaryRow isTotal label={t('bookings.total')} value={formatPrice(stay.totalCents)} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
