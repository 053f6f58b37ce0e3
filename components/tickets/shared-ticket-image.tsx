import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { lightTheme, spacing } from '@/constants/theme';
import { formatTicketCode } from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { Ticket } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { findParks, formatTicketType } from './order-texts';
import { TicketQrCode } from './ticket-qr-code';

/** Narrower than the ticket card on the smallest phone. */
const WIDTH = 240;
const LINE_HEIGHT = 20;
const TITLE_FONT_SIZE = 15;
const FONT_SIZE = 13;

interface SharedTicketImageProps {
  ticket: Ticket;
  visitDate: string;
  ref: Ref<Svg>;
}

/**
 * The picture that is shared: the QR code and what it admits to. Android exports an SVG only once
 * it has been drawn, so this belongs on screen, behind the ticket's card.
 */
export function SharedTicketImage({
  ticket,
  visitDate,
  ref,
}: SharedTicketImageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const parks = findParks(useAppSelector(selectParks), ticket.parkIds);
  const { colors } = lightTheme;
  // SVG text does not wrap, so each park has its own line.
  const titles = parks.length > 0 ? parks.map((park) => park.name) : [t('tickets.parkTickets')];
  const details = `${formatDate(visitDate, 'withYear')} · ${formatTicketType(ticket.holderType, t)}`;
  const headerHeight = (titles.length + 2) * LINE_HEIGHT;
  const height = headerHeight + WIDTH + LINE_HEIGHT;
  const textProps = {
    x: WIDTH / 2,
    textAnchor: 'middle',
    fontFamily: 'Helvetica',
    fontSize: FONT_SIZE,
    fill: colors.text,
  } as const;

  return (
    <View aria-hidden style={styles.behindCard}>
      <Svg ref={ref} testID="shared-ticket-image" width={WIDTH} height={height}>
        <Rect width={WIDTH} height={height} fill={colors.white} />
        <G transform={`translate(0 ${headerHeight - spacing.sm})`}>
          <TicketQrCode code={ticket.code} size={WIDTH} />
        </G>
        {titles.map((title, index) => (
          <Text
            key={title}
            {...textProps}
            y={(index + 1.5) * LINE_HEIGHT}
            fontSize={TITLE_FONT_SIZE}
            fontWeight="bold"
          >
            {title}
          </Text>
        ))}
        <Text {...textProps} y={(titles.length + 1.5) * LINE_HEIGHT}>
          {details}
        </Text>
        <Text {...textProps} y={height - LINE_HEIGHT}>
          {formatTicketCode(ticket.code)}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  behindCard: { position: 'absolute', top: spacing.xl, alignSelf: 'center', pointerEvents: 'none' },
});
