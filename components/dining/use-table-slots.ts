import { skipToken } from '@reduxjs/toolkit/query';

import { useAppSelector } from '@/hooks/use-store';
import { type TableSlot, useListTableSlotsQuery } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';

export interface TableSlots {
  /** The slots that have not started; undefined before the first reply. */
  slots: TableSlot[] | undefined;
  /** `slots` still belong to the previous date or party size. */
  isOutdated: boolean;
  /** Set only when there is no reply for the current date and party size. */
  error: unknown;
  refetch: () => void;
}

/** Every booking attempt refetches the slots, since it invalidates their tag even when refused. */
export function useTableSlots(
  restaurantId: string,
  date: string | undefined,
  partySize: number,
): TableSlots {
  const now = useAppSelector(selectNow);
  const { data, currentData, error, isFetching, refetch } = useListTableSlotsQuery(
    date === undefined ? skipToken : { restaurantId, date, partySize },
  );
  if (date === undefined) return { slots: [], isOutdated: false, error: undefined, refetch };

  return {
    slots: data?.filter(({ slotStart }) => Date.parse(slotStart) > now),
    isOutdated: currentData === undefined,
    error: currentData || isFetching ? undefined : error,
    refetch,
  };
}
