import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '@/components/ui/notice';
import { isClosure, sortChangesByImportance } from '@/domain/itinerary/changes';
import { getStopMinute } from '@/domain/itinerary/stop-times';
import type { Itinerary, ScheduleChange } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectPoisById } from '@/store/catalogue-slice';
import { selectWeatherClosedStopIds } from '@/store/itinerary-selectors';
import { changesDismissed } from '@/store/itinerary-slice';

import { getStopName } from './stop-texts';

const MAX_LINE_COUNT = 3;

function describeChange(
  change: ScheduleChange,
  poisById: ReadonlyMap<string, Poi>,
  weatherClosedStopIds: readonly string[],
  t: TFunction,
): string {
  if (change.type === 'reordered') {
    return change.savedMinutes > 0
      ? t('itinerary.changes.reorderedWithSaving', { minutes: change.savedMinutes })
      : t('itinerary.changes.reordered');
  }
  const name = getStopName(change.stop, poisById, t);
  if (change.type === 'dropped') {
    const closure = weatherClosedStopIds.includes(change.stop.id) ? 'weatherClosed' : 'closed';
    return t(`itinerary.changes.${isClosure(change) ? closure : 'dropped'}`, { name });
  }
  return t(`itinerary.changes.${change.type}`, {
    name,
    time: formatMinute(getStopMinute(change.stop)),
  });
}

/** What automatic replanning has changed, until the user dismisses it. */
export function ChangesNotice({ itinerary }: { itinerary: Itinerary }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const poisById = useAppSelector(selectPoisById);
  const weatherClosedStopIds = useAppSelector(
    (state) => selectWeatherClosedStopIds(state, itinerary.settings.date),
    shallowEqual,
  );
  if (itinerary.changes.length === 0) return null;

  const lines = sortChangesByImportance(itinerary.changes)
    .slice(0, MAX_LINE_COUNT)
    .map((change) => describeChange(change, poisById, weatherClosedStopIds, t));
  const hiddenCount = itinerary.changes.length - lines.length;
  if (hiddenCount > 0) lines.push(t('itinerary.changes.more', { count: hiddenCount }));

  return (
    <Notice
      tone="warning"
      icon="refresh"
      title={t('itinerary.changes.title')}
      message={lines.join('\n')}
      action={{
        label: t('itinerary.changes.dismiss'),
        onPress: () => dispatch(changesDismissed(itinerary.settings.date)),
      }}
    />
  );
}
