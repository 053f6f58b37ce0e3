import { useMemo } from 'react';

import { summarizeTable } from '@/components/dining/summarize-table';
import { summarizeStay } from '@/components/hotels/summarize-stay';
import { summarizeOrder } from '@/components/tickets/summarize-order';
import type { BookingSummary } from '@/domain/bookings/summary';
import { useAppSelector } from '@/hooks/use-store';
import { selectBookingLists } from '@/store/bookings-slice';

import { useSummaryContext } from './summary-context';

/** Returns every stored booking, of all kinds, in no particular order. */
export function useBookingSummaries(): BookingSummary[] {
  const context = useSummaryContext();
  const lists = useAppSelector(selectBookingLists);

  return useMemo(
    () => [
      // Each kind has its own mapper.
      ...lists.tickets.map((order) => summarizeOrder(order, context)),
      ...lists.hotel.map((stay) => summarizeStay(stay, context)),
      ...lists.table.map((booking) => summarizeTable(booking, context)),
    ],
    [context, lists],
  );
}
