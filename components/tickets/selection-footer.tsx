import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { PriceFooter } from '@/components/ui/price-footer';
import {
  buildOrderLines,
  countTickets,
  findSelectionProblem,
  getLowestAdultCents,
  getTotalCents,
  type TicketQuantities,
} from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { TicketDay } from '@/store/api/generated';
import { selectIsOffline } from '@/store/connectivity-slice';

interface SelectionFooterProps {
  parkIds: string[];
  days: TicketDay[];
  selectedDay: TicketDay | undefined;
  quantities: TicketQuantities;
}

export function SelectionFooter({
  parkIds,
  days,
  selectedDay,
  quantities,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatShortPrice } = useFormat();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const problem = findSelectionProblem(selectedDay, quantities);
  const selection =
    selectedDay?.prices && problem !== 'date_unavailable'
      ? { parkIds, quantities, visitDate: selectedDay.date, prices: selectedDay.prices }
      : null;

  function getWarning(): string | null {
    if (isOffline) return t('common.offline');
    if (problem === 'date_unavailable') return t('tickets.dateUnavailable');
    if (problem !== 'too_few_left') return null;
    return t('tickets.fewLeft', { count: selectedDay?.maxTicketCount ?? 0 });
  }

  function getPriceTexts(): { price: string; caption: string } {
    if (!selection) {
      const lowestCents = getLowestAdultCents(days);
      return {
        price: lowestCents ? t('tickets.fromPrice', { price: formatShortPrice(lowestCents) }) : '–',
        caption: t('tickets.chooseDate'),
      };
    }
    const countText = t('tickets.count.any', { count: countTickets(quantities) });
    return {
      price: formatPrice(getTotalCents(buildOrderLines(parkIds, quantities, selection.prices))),
      caption: `${countText} · ${formatDate(selection.visitDate)}`,
    };
  }

  const warning = getWarning();
  return (
    <>
      {warning && (
        <Notice tone="warning" icon={isOffline ? 'offline' : undefined} message={warning} />
      )}
      <PriceFooter
        {...getPriceTexts()}
        action={{
          label: t('common.continue'),
          isDisabled: isOffline || problem !== null,
          onPress: () => selection && navigation.navigate('TicketCheckout', selection),
        }}
      />
    </>
  );
}
