import { canRide, getRideEligibility } from '@/domain/poi/heights';
import type { Poi } from '@/store/api/generated';

export const PRESETS = ['favourites', 'highlights', 'thrills', 'children'] as const;
export type Preset = (typeof PRESETS)[number];

/** A maximum height does not rule a ride out: adults watch the smallest children ride. */
function suitsHeights(poi: Poi, heightsCm: readonly number[]): boolean {
  if (heightsCm.length === 0) return true;
  const isAnyoneTooShort = heightsCm.some(
    (height) => getRideEligibility(poi, height) === 'too_short',
  );
  return !isAnyoneTooShort && heightsCm.some((height) => canRide(poi, height));
}

const PRESET_FILTERS: Record<Exclude<Preset, 'favourites'>, (poi: Poi) => boolean> = {
  highlights: (poi) => poi.isHeadline,
  thrills: (poi) => poi.intensity === 'thrill',
  children: (poi) =>
    poi.type === 'show'
      ? poi.isGoodWithChildren
      : poi.intensity === 'children' || poi.intensity === 'gentle',
};

/** The ids among `pois` that `preset` picks. Favourites are the user's own, whatever the heights. */
export function listPresetPoiIds(
  preset: Preset,
  pois: readonly Poi[],
  heightsCm: readonly number[],
  favouriteIds: ReadonlySet<string>,
): string[] {
  const matches =
    preset === 'favourites'
      ? pois.filter((poi) => favouriteIds.has(poi.id))
      : pois.filter((poi) => PRESET_FILTERS[preset](poi) && suitsHeights(poi, heightsCm));
  return matches.map((poi) => poi.id);
}
