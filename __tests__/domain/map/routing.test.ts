import fc from 'fast-check';

import { getDistanceMetres, toCoordinates, toLngLat } from '@/domain/map/geometry';
import { findNearest } from '@/domain/map/nearest';
import { buildMultiStopRoute } from '@/domain/map/routing';
import { buildWalkwayGraph, snapToWalkway } from '@/domain/map/walkway-graph';

import { createPoint, WALKWAYS } from '../../support/map';

const graph = buildWalkwayGraph(WALKWAYS)!;
const loopGraph = buildWalkwayGraph({ ...WALKWAYS, edges: [...WALKWAYS.edges, [3, 0]] })!;
const splitGraph = buildWalkwayGraph({
  ...WALKWAYS,
  edges: [
    [0, 1],
    [2, 3],
  ],
})!;

const WEST_SHORE = createPoint(0, 100);
const EAST_SHORE = createPoint(140, 100);

const arbitraryPoint = fc
  .tuple(fc.integer({ min: -50, max: 190 }), fc.integer({ min: -190, max: 190 }))
  .map(([east, north]) => createPoint(east, north));

describe('a route', () => {
  it('follows the walkways instead of the straight line', () => {
    const route = buildMultiStopRoute(graph, [WEST_SHORE, EAST_SHORE]);

    expect(route?.metres).toBeCloseTo(620, 0);
    expect(route?.line).toEqual(expect.arrayContaining([WALKWAYS.nodes[1], WALKWAYS.nodes[2]]));
  });

  it('takes the shorter way round a loop', () => {
    expect(buildMultiStopRoute(loopGraph, [WEST_SHORE, EAST_SHORE])?.metres).toBeCloseTo(220, 0);
  });

  it('stays on one edge when both ends are on it', () => {
    expect(buildMultiStopRoute(graph, [WEST_SHORE, createPoint(0, 70)])?.metres).toBeCloseTo(30, 0);
  });

  it('includes the steps from and to the walkway', () => {
    const stops = [createPoint(-10, 100), createPoint(-20, 0)];

    expect(buildMultiStopRoute(graph, stops)?.metres).toBeCloseTo(130, 0);
  });

  it('starts and ends at its stops', () => {
    const stops = [createPoint(-10, 100), createPoint(150, 0)];

    const { line } = buildMultiStopRoute(graph, stops)!;

    expect([line[0], line.at(-1)]).toEqual(stops.map(toLngLat));
  });

  it('visits several stops in the given order', () => {
    const stops = [WEST_SHORE, EAST_SHORE, WEST_SHORE];

    expect(buildMultiStopRoute(graph, stops)?.metres).toBeCloseTo(1240, 0);
  });

  it('takes at least a minute', () => {
    expect(buildMultiStopRoute(graph, [WEST_SHORE, WEST_SHORE])?.minutes).toBe(1);
  });

  it('does not exist for a single stop', () => {
    expect(buildMultiStopRoute(graph, [WEST_SHORE])).toBeNull();
  });

  it('does not exist between disconnected walkways', () => {
    expect(buildMultiStopRoute(splitGraph, [WEST_SHORE, EAST_SHORE])).toBeNull();
  });

  it('is as long as its line', () => {
    fc.assert(
      fc.property(arbitraryPoint, arbitraryPoint, (from, to) => {
        const { line, metres } = buildMultiStopRoute(loopGraph, [from, to])!;
        const points = line.map(toCoordinates);
        const lengths = points
          .slice(1)
          .map((point, index) => getDistanceMetres(points[index], point));

        expect(lengths.reduce((sum, length) => sum + length)).toBeCloseTo(metres, 0);
      }),
      { seed: 1 },
    );
  });

  it('is equally long in both directions', () => {
    fc.assert(
      fc.property(arbitraryPoint, arbitraryPoint, (from, to) => {
        const outbound = buildMultiStopRoute(loopGraph, [from, to])!;

        expect(buildMultiStopRoute(loopGraph, [to, from])?.metres).toBeCloseTo(outbound.metres);
      }),
      { seed: 1 },
    );
  });
});

it('snaps a point to the nearest of all edges', () => {
  fc.assert(
    fc.property(arbitraryPoint, (point) => {
      const distances = loopGraph.edges.map(({ start, end }) =>
        loopGraph.ruler.pointToSegmentDistance(toLngLat(point), start.point, end.point),
      );

      expect(snapToWalkway(loopGraph, point).approachMetres).toBe(Math.min(...distances));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

it('snaps a point that is far from the resort', () => {
  const { point } = snapToWalkway(graph, createPoint(-1_000_000, 100));

  expect(getDistanceMetres(toCoordinates(point), WEST_SHORE)).toBeLessThan(1);
});

it('builds no graph from walkways without edges', () => {
  expect(buildWalkwayGraph({ nodes: [], edges: [] })).toBeNull();
});

describe('the nearest candidate', () => {
  it('is the shortest walk, not the shortest straight line', () => {
    const downThePath = createPoint(0, -110);

    expect(findNearest(graph, WEST_SHORE, [EAST_SHORE, downThePath])?.item).toBe(downThePath);
  });

  it('is never one that cannot be reached', () => {
    expect(findNearest(splitGraph, WEST_SHORE, [EAST_SHORE])).toBeNull();
  });
});
