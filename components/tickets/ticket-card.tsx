import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { BookingStatusPill } from '@/components/booking/booking-status-pill';
import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { formatTicketCode, getGatesOpenTime } from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Ticket } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { findParks, formatParkNames, formatTicketType } from './order-texts';
import { TicketQrCode } from './ticket-qr-code';

const MAX_QR_SIZE = 288;
/** The photo takes the window height left over after this much, so the QR code needs no scrolling. */
const RESERVED_HEIGHT = 700;
const MIN_PHOTO_HEIGHT = 96;
const MAX_PHOTO_HEIGHT = 192;
const NOTCH_SIZE = 24;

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

function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  // A dashed border on one side of a View is not drawn on iOS.
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.fill}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

interface TicketCardProps {
  ticket: Ticket;
  visitDate: string;
  width: number;
  /** Leaves room for a banner above the card. */
  isCompact: boolean;
}

export function TicketCard({ ticket, visitDate, width, isCompact }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const parks = findParks(useAppSelector(selectParks), ticket.parkIds);
  const gatesOpenTime = getGatesOpenTime(parks, visitDate);
  const codeText = formatTicketCode(ticket.code);
  const qrSize = Math.min(width, MAX_QR_SIZE);
  const photoHeight = Math.min(useWindowDimensions().height - RESERVED_HEIGHT, MAX_PHOTO_HEIGHT);
  const hasPhoto = !isCompact && photoHeight >= MIN_PHOTO_HEIGHT;

  return (
    <View style={styles.card}>
      {hasPhoto && (
        <Photo path={parks[0]?.photos[0]} style={[styles.photo, { height: photoHeight }]} />
      )}
      <View style={styles.details}>
        <View style={styles.row}>
          <AppText variant="heading" style={styles.title}>
            {formatParkNames(parks, t)}
          </AppText>
          <BookingStatusPill status={ticket.admittedParkIds.length > 0 ? 'used' : 'paid'} />
        </View>
        <View style={styles.row}>
          <TicketField label={t('tickets.date')} value={formatDate(visitDate)} />
          <TicketField label={t('tickets.ticket')} value={formatTicketType(ticket.holderType, t)} />
          {gatesOpenTime && <TicketField label={t('tickets.gatesOpen')} value={gatesOpenTime} />}
        </View>
      </View>
      <Perforation />
      <View
        accessible
        role="img"
        aria-label={t('tickets.qrCode', { code: codeText })}
        style={styles.qrCode}
      >
        <TicketQrCode code={ticket.code} size={qrSize} />
      </View>
      <AppText variant="label" align="center" selectable style={styles.code}>
        {codeText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  photo: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  details: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
  perforation: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    marginHorizontal: -NOTCH_SIZE / 2,
    zIndex: 1,
    borderRadius: radius.full,
    backgroundColor: colors.panel,
  },
  qrCode: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
  code: { letterSpacing: 2, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
