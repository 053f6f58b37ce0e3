// The style layers of the resort's ground and of a route. Sizes are in metres, so that the
// drawing scales like an illustration.
import type { MapPalette } from '@/constants/map-theme';
import { getMetresPerPoint, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import type { MapLayer } from '@/services/map-view';
import type { GroundKind } from '@/store/api/generated';

/** The resort's latitude, which sets the Mercator scale. */
const LATITUDE = 41.1;

type LineStyle = Extract<MapLayer, { type: 'line' }>['style'];
type Color = NonNullable<LineStyle['lineColor']>;
type Expression = Exclude<Color, string>;

function scaleByZoom(getValue: (pointsPerMetre: number) => number | Expression): Expression {
  const stops = [MIN_ZOOM, MAX_ZOOM].flatMap((zoom) => [
    zoom,
    getValue(1 / getMetresPerPoint(LATITUDE, zoom)),
  ]);
  return ['interpolate', ['exponential', 2], ['zoom'], ...stops];
}

function scaleMetres(metres: number): Expression {
  return scaleByZoom((pointsPerMetre) => metres * pointsPerMetre);
}

/** An offset of `metres` to the south and to the east. */
function scaleOffset(metres: number): Expression {
  return scaleByZoom((scale) => ['literal', [metres * scale, metres * scale]]);
}

/** A feature whose tone is not in `colors` is drawn in jade. */
function matchTone(colors: Record<string, string> & { jade: string }): Expression {
  return ['match', ['get', 'tone'], ...Object.entries(colors).flat(), colors.jade];
}

function createFill(id: string, kinds: GroundKind[], fillColor: Color, offset = 0): MapLayer {
  return { id, kinds, type: 'fill', style: { fillColor, fillTranslate: scaleOffset(offset) } };
}

function createLine(
  id: string,
  kinds: GroundKind[],
  lineColor: Color,
  metres: number,
  style: LineStyle = {},
): MapLayer {
  const lineWidth = scaleMetres(metres);
  return {
    id,
    kinds,
    type: 'line',
    style: { lineColor, lineWidth, lineCap: 'round', lineJoin: 'round', ...style },
  };
}

function createCircle(
  id: string,
  kind: GroundKind,
  circleColor: Color,
  metres: number,
  offset = 0,
): MapLayer {
  return {
    id,
    kinds: [kind],
    type: 'circle',
    style: { circleColor, circleRadius: scaleMetres(metres), circleTranslate: scaleOffset(offset) },
  };
}

export function buildGroundLayers(palette: MapPalette): MapLayer[] {
  const structureColor = matchTone(palette.structures);
  const foliageColor = matchTone(palette.foliage);
  return [
    createFill('lawn', ['park'], palette.lawn),
    createLine('hedge', ['park'], palette.hedge, 4),
    createFill('grounds', ['zone', 'hotel'], matchTone(palette.grounds)),
    createFill('sand', ['sand'], palette.sand),
    createLine('shore', ['water', 'channel'], palette.sand, 10),
    createLine('road', ['road'], palette.asphalt, 12),
    createFill('car-park', ['car_park'], palette.asphalt),
    createLine('kerb', ['raceway'], palette.marking, 9.5),
    createLine('raceway', ['raceway'], palette.raceway, 7.5),
    createLine('lane', ['raceway', 'road'], palette.marking, 0.6, { lineDasharray: [4, 6] }),
    createLine('paving-edge', ['paving'], palette.walkwayEdge, 2.4),
    createLine('walkway-edge', ['walkway'], palette.walkwayEdge, 10.4),
    createFill('paving', ['paving'], palette.walkway),
    createFill('water', ['water'], palette.water),
    createLine('shallows', ['water'], palette.shallows, 2.5),
    createLine('channel', ['channel'], palette.water, 6),
    createLine('bridge', ['bridge'], palette.bridge, 12, { lineCap: 'butt' }),
    createLine('walkway', ['walkway'], palette.walkway, 8),
    createLine('marking', ['marking'], palette.walkwayEdge, 0.8),
    createFill('building-shadow', ['building'], palette.shadow, 1.6),
    createLine('track-shadow', ['track'], palette.shadow, 2.6, { lineTranslate: scaleOffset(2.5) }),
    createLine('track', ['track'], structureColor, 3),
    createLine('track-ties', ['track'], palette.roofShade, 3, {
      lineCap: 'butt',
      lineDasharray: [0.3, 0.7],
    }),
    createFill('building', ['building'], structureColor),
    createFill('roof-shade', ['roof_shade'], palette.roofShade),
    createFill('roof-stripe', ['roof_stripe'], palette.roofStripe),
    createCircle('shrub-shadow', 'shrub', palette.shadow, 3.6, 1.1),
    createCircle('shrub', 'shrub', foliageColor, 3.6),
    createCircle('tree-shadow', 'tree', palette.shadow, 5.6, 1.6),
    createCircle('tree', 'tree', foliageColor, 5.6),
  ];
}

export const POSITION_KIND = 'position';

/** The halo is a layer: on iOS a marker takes the touches of every pin under it. */
export function buildPositionLayers(palette: MapPalette): MapLayer[] {
  const circleRadius = scaleByZoom((scale) => ['*', ['get', 'accuracyMetres'], scale]);
  return [
    {
      id: 'position-halo',
      kinds: [POSITION_KIND],
      type: 'circle',
      style: { circleColor: palette.positionHalo, circleRadius: 18 },
    },
    {
      id: 'position-accuracy',
      kinds: [POSITION_KIND],
      type: 'circle',
      style: { circleColor: palette.positionHalo, circleOpacity: 0.5, circleRadius },
    },
  ];
}

export const ROUTE_KIND = 'route';

export function buildRouteLayers(palette: MapPalette): MapLayer[] {
  const style = { lineCap: 'round', lineJoin: 'round' } as const;
  return [
    {
      id: 'route-casing',
      kinds: [ROUTE_KIND],
      type: 'line',
      style: { ...style, lineColor: palette.routeCasing, lineWidth: 10 },
    },
    {
      id: 'route',
      kinds: [ROUTE_KIND],
      type: 'line',
      style: { ...style, lineColor: palette.route, lineWidth: 6, lineDasharray: [0.01, 1.7] },
    },
  ];
}
