import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WAIT_TONES } from '@/components/poi/status-appearance';
import { Pill } from '@/components/ui/pill';
import type { ScheduledStop } from '@/domain/itinerary/types';
import { getWaitLevel } from '@/domain/poi/live-status';

/** Forecasts are not precise to the minute, and the park's signs count in fives. */
const WAIT_STEP_MINUTES = 5;

/** The expected wait of a ride, or what fixes the time of another stop. */
export function StopPill({
  stop,
  isLate = false,
}: {
  stop: ScheduledStop;
  isLate?: boolean;
}): ReactElement {
  const { t } = useTranslation();

  if (isLate) return <Pill icon="warning" tone="danger" label={t('itinerary.late')} />;
  if (stop.kind === 'table')
    return <Pill icon="lock" tone="primary" label={t('itinerary.booked')} />;
  if (stop.kind === 'show') return <Pill icon="lock" tone="primary" label={t('poi.type.show')} />;
  if (stop.kind === 'meal') {
    return <Pill label={t('poi.minutes', { minutes: stop.finishMinute - stop.startMinute })} />;
  }
  const minutes = Math.round(stop.waitMinutes / WAIT_STEP_MINUTES) * WAIT_STEP_MINUTES;
  return (
    <Pill
      icon="clock"
      tone={WAIT_TONES[getWaitLevel(minutes)]}
      label={t('poi.minutes', { minutes })}
    />
  );
}
