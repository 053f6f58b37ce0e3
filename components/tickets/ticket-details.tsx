import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingStatusPill } from '@/components/booking/booking-status-pill';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { getGatesOpenTime, getVisitPeriod } from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { Park, Ticket } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';

import { formatParkNames, formatTicketType } from './order-texts';

function TicketField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

interface TicketDetailsProps {
  ticket: Ticket;
  parks: Park[];
  visitDate: string;
}

export function TicketDetails({ ticket, parks, visitDate }: TicketDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isUsed = ticket.admittedParkIds.length > 0;
  const remainingParks = parks.filter(({ id }) => !ticket.admittedParkIds.includes(id));
  const gatesOpenTime = getGatesOpenTime(parks, visitDate);
  const hasEnded = useAppSelector(
    (state) => selectNow(state) >= getVisitPeriod(parks, visitDate).endsAt,
  );

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <AppText variant="heading" style={styles.title}>
          {formatParkNames(parks, t)}
        </AppText>
        <BookingStatusPill status={isUsed ? 'used' : 'paid'} />
      </View>
      <View style={styles.row}>
        <TicketField label={t('tickets.date')} value={formatDate(visitDate)} />
        <TicketField label={t('tickets.ticket')} value={formatTicketType(ticket.holderType, t)} />
        {gatesOpenTime && <TicketField label={t('tickets.gatesOpen')} value={gatesOpenTime} />}
      </View>
      {isUsed && !hasEnded && remainingParks.length > 0 && (
        <AppText variant="caption" weight="semibold" color="success">
          {t('tickets.stillValid', { parks: formatParkNames(remainingParks, t) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
});
