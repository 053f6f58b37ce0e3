import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { formatTicketCode } from '@/domain/bookings/tickets';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Ticket } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { findParks } from './order-texts';
import { TicketDetails } from './ticket-details';
import { TicketQrCode } from './ticket-qr-code';

const MAX_QR_SIZE = 288;
/** The photo takes the window height left over after this much, so the QR code needs no scrolling. */
const RESERVED_HEIGHT = 700;
const MIN_PHOTO_HEIGHT = 96;
const MAX_PHOTO_HEIGHT = 192;
const NOTCH_SIZE = 24;

/** The screen colour behind a ticket: in either theme, the one that is darker than the card. */
export function useTicketBackground(): 'page' | 'panel' {
  return useTheme().isDark ? 'page' : 'panel';
}

function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors[useTicketBackground()] }];

  // A dashed border on one side of a View is not drawn on iOS.
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={notchStyle} />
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
      <View style={notchStyle} />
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
  const parks = findParks(useAppSelector(selectParks), ticket.parkIds);
  const codeText = formatTicketCode(ticket.code);
  const qrSize = Math.min(width, MAX_QR_SIZE);
  const photoHeight = Math.min(useWindowDimensions().height - RESERVED_HEIGHT, MAX_PHOTO_HEIGHT);
  const isSingleColumn = useIsSingleColumn();
  const hasPhoto = !isCompact && !isSingleColumn && photoHeight >= MIN_PHOTO_HEIGHT;
  const details = <TicketDetails ticket={ticket} parks={parks} visitDate={visitDate} />;

  return (
    <View style={[styles.card, isSingleColumn && styles.paddedCard]}>
      {hasPhoto && (
        <Photo path={parks[0]?.photos[0]} style={[styles.photo, { height: photoHeight }]} />
      )}
      {!isSingleColumn && details}
      {!isSingleColumn && <Perforation />}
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
      {/* Large text would push the QR code off the screen, so the code comes first. */}
      {isSingleColumn && <Perforation />}
      {isSingleColumn && details}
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
  paddedCard: { paddingVertical: spacing.md },
  photo: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  perforation: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    marginHorizontal: -NOTCH_SIZE / 2,
    zIndex: 1,
    borderRadius: radius.full,
  },
  qrCode: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
  code: { letterSpacing: 2, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
