import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/ui/calendar';
import type { CalendarDayState } from '@/components/ui/calendar-day';
import { getLowestAdultCents } from '@/domain/bookings/tickets';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { TicketDay } from '@/store/api/generated';
import { selectToday } from '@/store/clock-slice';

interface TicketCalendarProps {
  /** In date order. A date without an entry cannot be selected. */
  days: TicketDay[];
  /** Hides the prices of `days` while those of other parks load, and keeps the visible month. */
  isLoading: boolean;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
}

/** Shows each day's adult price, with the lowest ones in green. */
export function TicketCalendar({
  days,
  isLoading,
  ...calendarProps
}: TicketCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortPrice } = useFormat();
  const today = useAppSelector(selectToday);
  const lowestCents = getLowestAdultCents(days);

  function getDayState(date: string): CalendarDayState {
    const day = isLoading ? undefined : days.find((entry) => entry.date === date);
    if (day?.status === 'available' && day.prices) {
      const { adultCents } = day.prices;
      return {
        caption: formatShortPrice(adultCents),
        captionColor: adultCents === lowestCents ? 'success' : undefined,
      };
    }
    if (day?.status === 'sold_out') return { caption: t('tickets.day.soldOut'), isDisabled: true };
    const isClosed = day?.status === 'closed' || day?.status === 'sales_ended';
    return { caption: isClosed ? t('tickets.day.closed') : undefined, isDisabled: true };
  }

  return (
    <Calendar
      {...calendarProps}
      minDate={days[0]?.date ?? today}
      maxDate={days.at(-1)?.date ?? today}
      getDayState={getDayState}
    />
  );
}
