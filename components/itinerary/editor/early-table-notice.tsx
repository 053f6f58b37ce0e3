import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { suggestArrivalMinute } from '@/domain/itinerary/settings';
import type { TableReservation } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';

interface EarlyTableNoticeProps {
  reservation: TableReservation;
  onArrivalChange: (arrivalMinute: number) => void;
}

/** Warns of a table before the arrival time. The plan can still be saved: it may be at a hotel. */
export function EarlyTableNotice({
  reservation,
  onArrivalChange,
}: EarlyTableNoticeProps): ReactElement {
  const { t } = useTranslation();
  const arrivalMinute = suggestArrivalMinute(reservation);

  return (
    <Notice
      tone="warning"
      message={t('itinerary.editor.earlyTable.message', {
        time: formatMinute(reservation.startMinute),
      })}
      action={{
        label: t('itinerary.editor.earlyTable.action', { time: formatMinute(arrivalMinute) }),
        onPress: () => onArrivalChange(arrivalMinute),
      }}
    />
  );
}
