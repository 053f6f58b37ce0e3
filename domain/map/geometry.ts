import CheapRuler from 'cheap-ruler';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** GeoJSON order: longitude, then latitude. */
export type LngLat = [number, number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function toLngLat({ lng, lat }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng = 0, lat = 0]: readonly number[]): Coordinates {
  return { lat, lng };
}

/** A flat-earth ruler in metres, accurate to 0.1% within a few hundred kilometres of `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return createRuler(from.lat).distance(toLngLat(from), toLngLat(to));
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  return (createRuler(from.lat).bearing(toLngLat(from), toLngLat(to)) + 360) % 360;
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** The bounding box of `points`, which must not be empty. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  const longitudes = points.map((point) => point.lng);
  const latitudes = points.map((point) => point.lat);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}
