import type { Ground, Park } from '@/store/api/generated';

import { getBounds, toCoordinates, type Bounds, type Coordinates } from './geometry';

export function getParkCenter(park: Park): Coordinates {
  return { lat: park.centerLat, lng: park.centerLng };
}

export function getParkEntrance(park: Park): Coordinates {
  return { lat: park.entranceLat, lng: park.entranceLng };
}

/** The bounds of the park's outline, or of its centre and entrance if `ground` has no outline. */
export function getParkBounds(ground: Ground, park: Park): Bounds {
  const outline = ground.features.flatMap(({ properties, geometry }) => {
    if (properties.kind !== 'park' || properties.id !== park.id) return [];
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat(2);
    return geometry.type === 'Polygon' ? geometry.coordinates.flat() : [];
  });
  return getBounds([getParkCenter(park), getParkEntrance(park), ...outline.map(toCoordinates)]);
}

/** The position of each zone's label, by zone id. */
export function getZoneLabelPositions(ground: Ground): Map<string, Coordinates> {
  return new Map(
    ground.features.flatMap(({ properties: { kind, id }, geometry }) =>
      kind === 'zone_label' && id !== null && geometry.type === 'Point'
        ? [[id, toCoordinates(geometry.coordinates)] as const]
        : [],
    ),
  );
}
