import KDBush from 'kdbush';

import {
  centerCamera,
  fitCamera,
  getDegreesPerPoint,
  MAX_ZOOM,
  type MapCamera,
  type MapFrame,
} from './camera';
import { getBounds, type Coordinates } from './geometry';

/** The size of a pin with a wait and a count badge, in points. */
export const PIN_SIZE = { width: 72, height: 44 };
const EXPANSION_PADDING = 72;
const MIN_EXPANSION_ZOOM_STEP = 1;
const MAX_EXPANSION_ZOOM_STEP = 2;
/** From this zoom on, every item has its own pin. */
const UNCLUSTERED_ZOOM = MAX_ZOOM - 0.5;

export interface Cluster<Item> extends Coordinates {
  /** Never empty. The cluster has the coordinates of the first item. */
  items: Item[];
}

/**
 * Groups the `items` whose pins would overlap at `zoom`. Each item, in order, takes the unclustered
 * ones under its pin, so earlier items stay visible and no two clusters overlap.
 */
export function clusterItems<Item extends Coordinates>(
  items: readonly Item[],
  zoom: number,
): Cluster<Item>[] {
  if (zoom >= UNCLUSTERED_ZOOM) {
    return items.map((item) => ({ lat: item.lat, lng: item.lng, items: [item] }));
  }
  const spatialIndex = new KDBush(items.length);
  for (const { lng, lat } of items) spatialIndex.add(lng, lat);
  spatialIndex.finish();

  const clusteredIndexes = new Set<number>();
  return items.flatMap(({ lat, lng }, itemIndex) => {
    if (clusteredIndexes.has(itemIndex)) return [];
    const scale = getDegreesPerPoint(lat, zoom);
    const lngSpan = PIN_SIZE.width * scale.lng;
    const latSpan = PIN_SIZE.height * scale.lat;
    const indexes = spatialIndex
      .range(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)
      .filter((index) => !clusteredIndexes.has(index))
      .sort((first, second) => first - second);
    for (const index of indexes) clusteredIndexes.add(index);
    return { lat, lng, items: indexes.flatMap((index) => items[index] ?? []) };
  });
}

/** The camera that spreads the items of `cluster` out, starting from `zoom`. */
export function getExpansionCamera(
  cluster: Cluster<Coordinates>,
  zoom: number,
  frame: MapFrame,
): MapCamera {
  const minZoom = Math.min(MAX_ZOOM, zoom + MIN_EXPANSION_ZOOM_STEP);
  const maxZoom = Math.min(MAX_ZOOM, zoom + MAX_EXPANSION_ZOOM_STEP);
  const camera = fitCamera(getBounds(cluster.items), frame, {
    padding: EXPANSION_PADDING,
    maxZoom,
  });
  return camera.zoom >= minZoom ? camera : centerCamera(cluster, minZoom, frame);
}
