import { canRide, getRideEligibility } from '@/domain/poi/heights';
import type { Poi } from '@/store/api/generated';

export const PRESETS = ['favourites', 'highlights', 'thrills', 'children'] as const;
export type Preset = (typeof PRESETS)[number];

const HIGHLIGHT_COUNT = 8;

/** A maximum height does not rule a ride out: adults watch the smallest children ride. */
function suitsHeights(poi: Poi, heightsCm: readonly number[]): boolean {
  if (heightsCm.length === 0) return true;
  const isAnyoneTooShort = heightsCm.some(
    (height) => getRideEligibility(poi, height) === 'too_short',
  );
  return !isAnyoneTooShort && heightsCm.some((height) => canRide(poi, height));
}

function isForSmallChildren(poi: Poi): boolean {
  return poi.type === 'show'
    ? poi.isGoodWithChildren
    : poi.intensity === 'children' || poi.intensity === 'gentle';
}

/** The headliners, then the rides that draw the longest queues. */
function listHighlights(pois: readonly Poi[]): Poi[] {
  const popularRides = pois
    .filter((poi) => poi.type === 'attraction' && !poi.isHeadline)
    .sort((first, second) => (second.typicalWaitMinutes ?? 0) - (first.typicalWaitMinutes ?? 0));
  return [...pois.filter((poi) => poi.isHeadline), ...popularRides].slice(0, HIGHLIGHT_COUNT);
}

/** The ids among `pois` that `preset` picks. Favourites are the user's own, whatever the heights. */
export function listPresetPoiIds(
  preset: Preset,
  pois: readonly Poi[],
  heightsCm: readonly number[],
  favouriteIds: ReadonlySet<string>,
): string[] {
  const suitablePois = pois.filter((poi) => suitsHeights(poi, heightsCm));
  const poisByPreset: Record<Preset, Poi[]> = {
    favourites: pois.filter((poi) => favouriteIds.has(poi.id)),
    highlights: listHighlights(suitablePois),
    thrills: suitablePois.filter((poi) => poi.intensity === 'thrill'),
    children: suitablePois.filter(isForSmallChildren),
  };
  return poisByPreset[preset].map((poi) => poi.id);
}
