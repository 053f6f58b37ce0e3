import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Schedule } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';
import { useOpenTab } from '@/hooks/use-open-tab';

const FINISH_STEP_MINUTES = 5;

export function ScheduleSummary({
  schedule: { stops, droppedStops },
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const finishMinute = stops.at(-1)?.finishMinute ?? 0;
  const time = formatMinute(Math.ceil(finishMinute / FINISH_STEP_MINUTES) * FINISH_STEP_MINUTES);
  const lines = [t('itinerary.summary', { count: stops.length, time })];
  if (droppedStops.length > 0)
    lines.push(t('itinerary.leftOut.count', { count: droppedStops.length }));
  const routePoiIds = stops.flatMap((stop) => stop.poiId ?? []);
  const mapAction = {
    label: t('common.showOnMap'),
    onPress: () => openTab('Map', { routePoiIds }),
  };

  return (
    <Notice
      tone="success"
      icon="sparkles"
      message={lines.join('\n')}
      action={routePoiIds.length > 0 ? mapAction : undefined}
    />
  );
}
