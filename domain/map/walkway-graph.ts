import type CheapRuler from 'cheap-ruler';
import KDBush from 'kdbush';

import { createRuler, toLngLat, type Coordinates, type LngLat } from './geometry';

/** Every point of an edge is within this distance of one of the edge's indexed samples. */
const MAX_SAMPLE_DISTANCE_METRES = 10;

/** The wire format: `[lng, lat]` nodes and `[fromIndex, toIndex]` edges, walkable both ways. */
export interface Walkways {
  nodes: readonly (readonly number[])[];
  edges: readonly (readonly number[])[];
}

export interface GraphNode {
  index: number;
  point: LngLat;
  links: { node: GraphNode; metres: number }[];
}

export interface GraphEdge {
  start: GraphNode;
  end: GraphNode;
  metres: number;
}

export interface WalkwayGraph {
  nodes: GraphNode[];
  edges: GraphEdge[];
  ruler: CheapRuler;
  /** Lists every edge within `radiusMetres` of `location`, and some that are a little further. */
  listNearbyEdges(location: LngLat, radiusMetres: number): Set<GraphEdge>;
}

/** A location joined to the nearest point of the walkways. */
export interface SnappedPoint {
  location: LngLat;
  point: LngLat;
  edge: GraphEdge;
  /** Distance along `edge` from its start to `point`. */
  offsetMetres: number;
  /** Distance from `location` to `point`. */
  approachMetres: number;
}

function sampleEdge(edge: GraphEdge): { edge: GraphEdge; lng: number; lat: number }[] {
  const [startLng, startLat] = edge.start.point;
  const [endLng, endLat] = edge.end.point;
  const sampleCount = Math.floor(edge.metres / (2 * MAX_SAMPLE_DISTANCE_METRES)) + 1;
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 0.5) / sampleCount;
    const lng = startLng + (endLng - startLng) * fraction;
    return { edge, lng, lat: startLat + (endLat - startLat) * fraction };
  });
}

function indexEdges(edges: GraphEdge[], { kx, ky }: CheapRuler): WalkwayGraph['listNearbyEdges'] {
  const samples = edges.flatMap(sampleEdge);
  const index = new KDBush(samples.length, 16);
  for (const { lng, lat } of samples) index.add(lng * kx, lat * ky);
  index.finish();
  return ([lng, lat], radiusMetres) => {
    const sampleIndexes = index.within(
      lng * kx,
      lat * ky,
      radiusMetres + MAX_SAMPLE_DISTANCE_METRES,
    );
    return new Set(sampleIndexes.map((sampleIndex) => samples[sampleIndex]!.edge));
  };
}

/** Returns null when `walkways` has no edge. */
export function buildWalkwayGraph(walkways: Walkways): WalkwayGraph | null {
  const nodes = walkways.nodes.map(([lng = 0, lat = 0], index): GraphNode => ({
    index,
    point: [lng, lat],
    links: [],
  }));
  const ruler = createRuler(nodes[0]?.point[1] ?? 0);
  const edges: GraphEdge[] = [];
  for (const [startIndex = -1, endIndex = -1] of walkways.edges) {
    const start = nodes[startIndex];
    const end = nodes[endIndex];
    if (!start || !end) continue;
    const metres = ruler.distance(start.point, end.point);
    start.links.push({ node: end, metres });
    end.links.push({ node: start, metres });
    edges.push({ start, end, metres });
  }
  if (edges.length === 0) return null;
  return { nodes, edges, ruler, listNearbyEdges: indexEdges(edges, ruler) };
}

/** Doubles the search radius until the nearest edge found lies within it. */
function findNearestEdge(
  graph: WalkwayGraph,
  location: LngLat,
  radiusMetres = MAX_SAMPLE_DISTANCE_METRES,
): { edge: GraphEdge; metres: number } {
  let nearest: { edge: GraphEdge; metres: number } | undefined;
  for (const edge of graph.listNearbyEdges(location, radiusMetres)) {
    const metres = graph.ruler.pointToSegmentDistance(location, edge.start.point, edge.end.point);
    if (metres <= (nearest?.metres ?? radiusMetres)) nearest = { edge, metres };
  }
  return nearest ?? findNearestEdge(graph, location, 2 * radiusMetres);
}

export function snapToWalkway(graph: WalkwayGraph, coordinates: Coordinates): SnappedPoint {
  const location = toLngLat(coordinates);
  const { edge, metres } = findNearestEdge(graph, location);
  const { point, t } = graph.ruler.pointOnLine([edge.start.point, edge.end.point], location);
  return { location, point, edge, offsetMetres: t * edge.metres, approachMetres: metres };
}
