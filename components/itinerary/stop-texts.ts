import type { TFunction } from 'i18next';

import { getPoiCategoryLabel, joinDetails } from '@/components/poi/poi-appearance';
import type { DroppedStop, ItineraryStop } from '@/domain/itinerary/types';
import type { PartyMember } from '@/domain/party';
import { canRide } from '@/domain/poi/heights';
import type { Poi } from '@/store/api/generated';

export function getStopName(
  stop: ItineraryStop,
  poisById: ReadonlyMap<string, Poi>,
  t: TFunction,
): string {
  if (stop.poiId === null) return t('itinerary.mealBreak');
  return poisById.get(stop.poiId)?.name ?? t('itinerary.unknownStop');
}

/** Who can ride, or without a party the kind of ride; for a show, its genre and length. */
export function describePoi(poi: Poi, party: readonly PartyMember[], t: TFunction): string {
  const category = getPoiCategoryLabel(poi, t);
  if (poi.type === 'show') {
    return joinDetails([
      category,
      poi.durationMinutes !== null && t('poi.minutes', { minutes: poi.durationMinutes }),
    ]);
  }
  if (party.length === 0) {
    return joinDetails([
      category,
      poi.minHeightCm !== null && t('poi.centimetres', { height: poi.minHeightCm }),
    ]);
  }
  const count = party.filter((member) => canRide(poi, member.heightCm)).length;
  if (count === party.length) return t('itinerary.riders.everyone');
  return count === 0
    ? t('itinerary.riders.nobody')
    : t('itinerary.riders.some', { count, total: party.length });
}

export function describeDropReason(
  { kind, reason }: DroppedStop,
  isToday: boolean,
  t: TFunction,
): string {
  if (kind === 'meal' || kind === 'table') return t(`itinerary.leftOut.${kind}`);
  return t(`itinerary.leftOut.${reason === 'closed' && isToday ? 'closedNow' : reason}`);
}
