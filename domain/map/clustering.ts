import Supercluster from 'supercluster';

import { fitCamera, MAX_ZOOM, centerCamera, type MapCamera, type MapFrame } from './camera';
import { getBounds, toLngLat, type Coordinates } from './geometry';

/** About the width of a pin, in points. */
const CLUSTER_RADIUS = 50;
const EXPANSION_PADDING = 72;
const MIN_EXPANSION_ZOOM_STEP = 1;
const MAX_EXPANSION_ZOOM_STEP = 2;
/** From this zoom on, every item has its own pin. */
const UNCLUSTERED_ZOOM = MAX_ZOOM - 0.5;

export interface Cluster<Item> extends Coordinates {
  /** Never empty. */
  items: Item[];
}

/** Groups the `items` whose pins would overlap at `zoom`, which may be fractional. */
export function clusterItems<Item extends Coordinates>(
  items: readonly Item[],
  zoom: number,
): Cluster<Item>[] {
  if (zoom >= UNCLUSTERED_ZOOM) {
    return items.map((item) => ({ lat: item.lat, lng: item.lng, items: [item] }));
  }
  // Supercluster has whole zoom levels only, so the fraction scales the radius.
  const level = Math.floor(zoom);
  const radius = CLUSTER_RADIUS / 2 ** (zoom - level);
  const index = new Supercluster<{ item: Item }>({ minZoom: level, maxZoom: level, radius }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: toLngLat(item) },
    })),
  );
  return index.getClusters([-180, -85, 180, 85], level).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ('item' in properties && !('cluster_id' in properties)) {
      return { lat, lng, items: [properties.item] };
    }
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return { lat, lng, items: leaves.map((leaf) => leaf.properties.item) };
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
