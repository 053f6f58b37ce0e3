import type CheapRuler from 'cheap-ruler';

import { createRuler, toLngLat, type Coordinates, type LngLat } from './geometry';

/** The length of a degree of latitude at the equator, where it is shortest. */
const MIN_METRES_PER_DEGREE = 110_574;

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
  edges: [GraphEdge, ...GraphEdge[]];
  ruler: CheapRuler;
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
  const [firstEdge, ...otherEdges] = edges;
  return firstEdge ? { nodes, edges: [firstEdge, ...otherEdges], ruler } : null;
}

export function snapToWalkway(graph: WalkwayGraph, coordinates: Coordinates): SnappedPoint {
  const { ruler, edges } = graph;
  const location = toLngLat(coordinates);
  let [edge] = edges;
  let approachMetres = Infinity;
  for (const candidate of edges) {
    const { start, end } = candidate;
    // A cheap lower bound of the distance, which rules out most edges.
    const latitudeMetres = Math.abs(start.point[1] - coordinates.lat) * MIN_METRES_PER_DEGREE;
    if (latitudeMetres - candidate.metres > approachMetres) continue;
    const metres = ruler.pointToSegmentDistance(location, start.point, end.point);
    if (metres < approachMetres) {
      edge = candidate;
      approachMetres = metres;
    }
  }
  const { point, t } = ruler.pointOnLine([edge.start.point, edge.end.point], location);
  return { location, point, edge, offsetMetres: t * edge.metres, approachMetres };
}
