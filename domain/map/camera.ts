import type { Bounds, Coordinates } from './geometry';

export const MIN_ZOOM = 13.2;
export const MAX_ZOOM = 19;

const EQUATOR_METRES = 40_075_017;
const TILE_SIZE = 512;
const ZOOM_STEP = 0.25;
/** The fraction of the view's size, on each side, in which markers stay mounted. */
const OVERSCAN = 0.25;

/** The map is always north up and never tilted. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** The size of the map view and the heights that controls cover, in points. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METRES * Math.cos((lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}

/** Web Mercator scale at `lat`; constant enough over the extent of a resort. */
export function getDegreesPerPoint(lat: number, zoom: number): Coordinates {
  const lng = 360 / (TILE_SIZE * 2 ** zoom);
  return { lng, lat: lng * Math.cos((lat * Math.PI) / 180) };
}

/** The camera that shows `target` in the middle of the uncovered part of `frame`. */
export function centerCamera(target: Coordinates, zoom: number, frame: MapFrame): MapCamera {
  const offsetPoints = (frame.topInset - frame.bottomInset) / 2;
  const lat = target.lat + offsetPoints * getDegreesPerPoint(target.lat, zoom).lat;
  return { center: { lat, lng: target.lng }, zoom };
}

/** The closest camera, up to `maxZoom`, that shows `bounds` with `padding` points around it. */
export function fitCamera(
  bounds: Bounds,
  frame: MapFrame,
  { padding, maxZoom = MAX_ZOOM }: { padding: number; maxZoom?: number },
): MapCamera {
  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const scale = getDegreesPerPoint(center.lat, 0);
  const width = Math.max(1, frame.width - 2 * padding);
  const uncoveredHeight = frame.height - frame.topInset - frame.bottomInset;
  // On a short screen the padding would leave no room at all.
  const height = Math.max(1, uncoveredHeight * 0.7, uncoveredHeight - 2 * padding);
  const zoom = Math.log2(
    Math.min(
      (width * scale.lng) / (bounds.east - bounds.west),
      (height * scale.lat) / (bounds.north - bounds.south),
    ),
  );
  return centerCamera(center, Math.max(MIN_ZOOM, Math.min(maxZoom, zoom)), frame);
}

/** The area in view, with an overscan so that panning reveals markers already mounted. */
export function getMountedBounds({ center, zoom }: MapCamera, frame: MapFrame): Bounds {
  const scale = getDegreesPerPoint(center.lat, zoom);
  const lngRadius = frame.width * (0.5 + OVERSCAN) * scale.lng;
  const latRadius = frame.height * (0.5 + OVERSCAN) * scale.lat;
  return {
    west: center.lng - lngRadius,
    south: center.lat - latRadius,
    east: center.lng + lngRadius,
    north: center.lat + latRadius,
  };
}

/** Rounds `zoom` down to the step at which markers are laid out again. */
export function quantizeZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
}

/** Whether the markers laid out for `previous` no longer serve `next`. */
export function needsMarkerLayout(previous: MapCamera, next: MapCamera, frame: MapFrame): boolean {
  const scale = getDegreesPerPoint(next.center.lat, next.zoom);
  const shiftPoints = Math.hypot(
    (next.center.lng - previous.center.lng) / scale.lng,
    (next.center.lat - previous.center.lat) / scale.lat,
  );
  const hasZoomed = quantizeZoom(previous.zoom) !== quantizeZoom(next.zoom);
  return hasZoomed || shiftPoints > (frame.width * OVERSCAN) / 2;
}
