import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Counter } from '@/components/ui/counter';
import { MAX_PARTY_SIZE, MIN_PARTY_SIZE } from '@/domain/dining/bookings';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectConfirmedTables } from '@/store/dining-selectors';

import { DateStrip } from './date-strip';
import { ParkAccessNotice } from './park-access-notice';
import { SlotPicker } from './slot-picker';
import type { TableSelection } from './use-table-selection';

interface TableChooserProps {
  restaurant: Poi;
  selection: TableSelection;
}

/** The date, the party size and the time. */
export function TableChooser({ restaurant, selection }: TableChooserProps): ReactElement {
  const { t } = useTranslation();
  const { days, date, partySize } = selection;
  const bookedDates = useAppSelector(selectConfirmedTables)
    .filter(({ restaurantId }) => restaurantId === restaurant.id)
    .map(({ serviceDate }) => serviceDate);

  return (
    <>
      {date !== undefined && <ParkAccessNotice restaurant={restaurant} date={date} />}
      <DateStrip
        days={days}
        selectedDate={date}
        bookedDates={bookedDates}
        onSelect={selection.selectDate}
      />
      <Counter
        label={t('dining.guests')}
        caption={
          partySize === MAX_PARTY_SIZE
            ? t('dining.form.guestsLimit', { partySize })
            : t('dining.form.guestsHint')
        }
        value={partySize}
        min={MIN_PARTY_SIZE}
        max={MAX_PARTY_SIZE}
        onChange={selection.selectPartySize}
      />
      <SlotPicker selection={selection} />
    </>
  );
}
