import { useState } from 'react';

import { type BookingDay, findOpenDate, listBookingDays } from '@/domain/dining/slots';
import { addDaysToDate } from '@/domain/resort-time';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi, TableSlot } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';
import { selectNow } from '@/store/clock-slice';

import { type TableSlots, useTableSlots } from './use-table-slots';

const DEFAULT_PARTY_SIZE = 2;

interface Choice {
  date?: string;
  partySize: number;
  slotStart?: string;
}

export interface TableSelection {
  days: BookingDay[];
  /** Undefined when the park is closed on every day. */
  date: string | undefined;
  /** The first open date after `date`. */
  nextDate: string | undefined;
  partySize: number;
  tableSlots: TableSlots;
  /** The chosen slot, for as long as the server offers it to this party. */
  slot: TableSlot | undefined;
  selectDate: (date: string) => void;
  selectPartySize: (partySize: number) => void;
  selectSlot: (slot: TableSlot) => void;
}

/** `onChange` runs after each choice that the visitor makes. */
export function useTableSelection(restaurant: Poi, onChange: () => void): TableSelection {
  const now = useAppSelector(selectNow);
  const park = useAppSelector((state) => selectPark(state, restaurant.parkId ?? ''));
  const [choice, setChoice] = useState<Choice>({ partySize: DEFAULT_PARTY_SIZE });
  const days = listBookingDays(restaurant, park, now);
  const date = findOpenDate(days, choice.date) ?? findOpenDate(days);
  const tableSlots = useTableSlots(restaurant.id, date, choice.partySize);

  function updateChoice(changes: Partial<Choice>): void {
    setChoice((current) => ({ ...current, ...changes }));
    onChange();
  }

  return {
    days,
    date,
    nextDate: date && findOpenDate(days, addDaysToDate(date, 1)),
    partySize: choice.partySize,
    tableSlots,
    slot: tableSlots.slots?.find((slot) => slot.isAvailable && slot.slotStart === choice.slotStart),
    selectDate: (selectedDate) => updateChoice({ date: selectedDate, slotStart: undefined }),
    selectPartySize: (partySize) => updateChoice({ partySize }),
    selectSlot: ({ slotStart }) => updateChoice({ slotStart }),
  };
}
