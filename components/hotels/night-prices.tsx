import type { ReactElement } from 'react';

import { SummaryRow } from '@/components/ui/summary-row';
import { useFormat } from '@/hooks/use-format';
import type { NightPrice } from '@/store/api/generated';

export function NightPrices({ nights }: { nights: NightPrice[] }): ReactElement[] {
  const { formatDate, formatPrice } = useFormat();
  return nights.map(({ date, priceCents }) => (
    <SummaryRow key={date} label={formatDate(date)} value={formatPrice(priceCents)} />
  ));
}
