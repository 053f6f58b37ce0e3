import type { Coordinates } from '@/domain/map/geometry';
import type { ResortMap } from '@/store/api/generated';

/** The point `eastMetres` and `northMetres` from the centre of the test park. */
export function createPoint(eastMetres: number, northMetres: number): Coordinates {
  return { lat: 41.1 + northMetres / 111_056, lng: 1.1 + eastMetres / 84_008 };
}

function createNode(eastMetres: number, northMetres: number) {
  const { lat, lng } = createPoint(eastMetres, northMetres);
  return [lng, lat];
}

/** A U around a lake: from (0, 140) south to (0, -140), east to (140, -140), north to (140, 140). */
export const WALKWAYS = {
  nodes: [createNode(0, 140), createNode(0, -140), createNode(140, -140), createNode(140, 140)],
  edges: [
    [0, 1],
    [1, 2],
    [2, 3],
  ],
};

export function createResortMap(): ResortMap {
  const outline = [
    [-200, -200],
    [200, -200],
    [200, 200],
    [-200, 200],
    [-200, -200],
  ].map(([east, north]) => createNode(east, north));
  return {
    bounds: { west: 1.09, south: 41.09, east: 1.11, north: 41.11 },
    walkways: WALKWAYS,
    ground: {
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          properties: { kind: 'park', tone: null, id: 'marvento-park' },
          geometry: { type: 'Polygon', coordinates: [outline] },
        },
        {
          type: 'Feature',
          properties: { kind: 'zone_label', tone: null, id: 'cabo-norte' },
          geometry: { type: 'Point', coordinates: createNode(70, 100) },
        },
      ],
    },
  };
}
