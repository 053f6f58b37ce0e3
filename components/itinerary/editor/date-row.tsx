import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/ui/calendar';
import type { CalendarDayState } from '@/components/ui/calendar-day';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { listOpenParks, type SettingsContext } from '@/domain/itinerary/settings';
import { useFormat } from '@/hooks/use-format';

interface DateRowProps {
  date: string;
  context: SettingsContext;
  onChange: (date: string) => void;
}

export function DateRow({ date, context, onChange }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const lastDate = context.parks
    .flatMap((park) => park.hours.map((hours) => hours.date))
    .reduce((latest, other) => (other > latest ? other : latest), context.today);

  function getDayState(day: string): CalendarDayState | undefined {
    if (context.plannedDates.includes(day))
      return { isDisabled: true, caption: t('itinerary.editor.dayPlanned') };
    if (listOpenParks(context.parks, day).length === 0) return { isDisabled: true };
    if (!context.ticketParkIdsByDate.has(day)) return undefined;
    return { caption: t('itinerary.editor.dayTickets'), captionColor: 'success' };
  }

  function selectDate(day: string): void {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <ListRow
        icon="calendar"
        accent="blue"
        title={t('itinerary.editor.date')}
        value={formatDate(date)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('itinerary.add.chooseDay')} onClose={() => setIsOpen(false)}>
        <Calendar
          minDate={context.today}
          maxDate={lastDate}
          selectedDate={date}
          getDayState={getDayState}
          onSelectDate={selectDate}
        />
      </Sheet>
    </>
  );
}
