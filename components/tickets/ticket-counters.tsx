import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Counter } from '@/components/ui/counter';
import {
  countTickets,
  getUnitCents,
  MAX_TICKET_COUNT,
  TICKET_TYPES,
  type TicketQuantities,
} from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import type { TicketPrices, TicketType } from '@/store/api/generated';

interface TicketCountersProps {
  quantities: TicketQuantities;
  prices: TicketPrices | null;
  onChange: (quantities: TicketQuantities) => void;
}

export function TicketCounters({
  quantities,
  prices,
  onChange,
}: TicketCountersProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortPrice } = useFormat();
  const remainingCount = MAX_TICKET_COUNT - countTickets(quantities);

  function getCaption(ticketType: TicketType): string {
    const ages = t(`tickets.ages.${ticketType}`);
    return prices ? `${ages} · ${formatShortPrice(getUnitCents(prices, ticketType))}` : ages;
  }

  return (
    <>
      {TICKET_TYPES.map((ticketType) => (
        <Counter
          key={ticketType}
          label={t(`tickets.type.${ticketType}`)}
          caption={getCaption(ticketType)}
          value={quantities[ticketType]}
          max={quantities[ticketType] + remainingCount}
          onChange={(quantity) => onChange({ ...quantities, [ticketType]: quantity })}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('tickets.rules', { max: MAX_TICKET_COUNT })}
      </AppText>
    </>
  );
}
