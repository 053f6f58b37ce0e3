import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingStatusPill } from '@/components/booking/booking-status-pill';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Fact, FactRow } from '@/components/ui/fact';
import { Photo } from '@/components/ui/photo';
import { SummaryRow } from '@/components/ui/summary-row';
import { getTableStatus } from '@/domain/dining/bookings';
import { getSlotDate, getSlotTime } from '@/domain/dining/slots';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi, TableBooking } from '@/store/api/generated';

interface TableCardProps {
  booking: TableBooking;
  /** Undefined when the booking has outlived the restaurant's catalogue entry. */
  restaurant: Poi | undefined;
}

export function TableCard({ booking, restaurant }: TableCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const photo = restaurant?.photos[0];

  return (
    <Card isPadded={false}>
      {photo !== undefined && <Photo path={photo} style={styles.photo} />}
      <View style={styles.section}>
        <View style={[styles.heading, isSingleColumn && styles.column]}>
          <View style={!isSingleColumn && styles.titles}>
            <AppText variant="title" role="heading">
              {restaurant?.name ?? booking.restaurantName}
            </AppText>
            {restaurant && (
              <AppText variant="caption" color="textSecondary">
                {restaurant.zone}
              </AppText>
            )}
          </View>
          <BookingStatusPill status={getTableStatus(booking)} />
        </View>
        <FactRow>
          <Fact
            icon="calendar"
            accent="blue"
            value={formatDate(getSlotDate(booking), 'dayMonth')}
            label={formatDate(getSlotDate(booking), 'weekday')}
          />
          <Fact
            icon="clock"
            accent="orange"
            value={getSlotTime(booking)}
            label={t('dining.time')}
          />
          <Fact
            icon="users"
            accent="green"
            value={String(booking.partySize)}
            label={t('dining.guests')}
          />
        </FactRow>
      </View>
      <View style={[styles.section, styles.divided]}>
        <SummaryRow label={t('bookings.reference')} value={booking.reference} />
        <SummaryRow label={t('dining.guestName')} value={booking.guestName} />
        {booking.notes !== '' && (
          <View accessible>
            <AppText color="textSecondary">{t('dining.notes')}</AppText>
            <AppText>{booking.notes}</AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  photo: { aspectRatio: 2 },
  section: { gap: spacing.md, padding: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  column: { flexDirection: 'column' },
  titles: { flex: 1 },
}));
