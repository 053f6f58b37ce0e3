import type { Park, Poi } from '@/store/api/generated';

import { getParkWindow } from './opening-hours';
import type { ItinerarySettings, PoiChoice } from './types';

export const MAX_VISIT_COUNT = 40;
export const MAX_VISITS_PER_RIDE = 5;

export function isPlannable(poi: Poi): poi is Poi & { parkId: string } {
  return poi.parkId !== null && (poi.type === 'attraction' || poi.type === 'show');
}

export function countVisits(choices: readonly PoiChoice[]): number {
  return choices.reduce((count, choice) => count + choice.visitCount, 0);
}

/** Appends one visit for each of `poiIds` that is not chosen yet, up to `MAX_VISIT_COUNT`. */
export function addChoices(choices: readonly PoiChoice[], poiIds: readonly string[]): PoiChoice[] {
  const added = poiIds
    .filter((poiId) => !hasChoice(choices, poiId))
    .slice(0, Math.max(0, MAX_VISIT_COUNT - countVisits(choices)))
    .map((poiId) => ({ poiId, visitCount: 1, isRequired: false }));
  return [...choices, ...added];
}

export function removeChoices(
  choices: readonly PoiChoice[],
  poiIds: readonly string[],
): PoiChoice[] {
  return choices.filter((choice) => !poiIds.includes(choice.poiId));
}

export function hasChoice(choices: readonly PoiChoice[], poiId: string): boolean {
  return choices.some((choice) => choice.poiId === poiId);
}

/** Why a POI of `park` cannot be added to `settings`; null if it can. */
export function findAddObstacle(
  settings: ItinerarySettings,
  park: Park,
): 'parkClosed' | 'full' | null {
  if (!getParkWindow(park, settings.date)) return 'parkClosed';
  return countVisits(settings.choices) >= MAX_VISIT_COUNT ? 'full' : null;
}

export function addPoi(
  settings: ItinerarySettings,
  poiId: string,
  parkId: string,
): ItinerarySettings {
  const parkIds = [...new Set([...settings.parkIds, parkId])];
  return { ...settings, parkIds, choices: addChoices(settings.choices, [poiId]) };
}
