"""Turns walkway lines into the graph that the app routes on."""

import itertools
import math
from collections import defaultdict

from marvento.resort_map.schemas import MapBounds, Walkways

BOUNDS_MARGIN_METRES = 200
METRES_PER_DEGREE = 111_195


def build_walkways(lines: list[list[list[float]]]) -> Walkways:
    """Join `lines` wherever they share a vertex."""
    node_indexes: dict[tuple[float, ...], int] = {}
    edges: set[tuple[int, ...]] = set()
    for line in lines:
        indexes = [node_indexes.setdefault(tuple(vertex), len(node_indexes)) for vertex in line]
        pairs = itertools.pairwise(indexes)
        edges.update(tuple(sorted(pair)) for pair in pairs if pair[0] != pair[1])
    return Walkways(
        nodes=[list(node) for node in node_indexes], edges=[list(edge) for edge in sorted(edges)]
    )


def find_unreachable_node(walkways: Walkways) -> list[float] | None:
    """Return a node that no path joins to the first node, or None if the graph is connected."""
    neighbours = defaultdict(list)
    for start, end in walkways.edges:
        neighbours[start].append(end)
        neighbours[end].append(start)
    visited, stack = {0}, [0]
    while stack:
        unvisited = [index for index in neighbours[stack.pop()] if index not in visited]
        visited.update(unvisited)
        stack += unvisited
    return next((node for index, node in enumerate(walkways.nodes) if index not in visited), None)


def compute_bounds(walkways: Walkways) -> MapBounds:
    """Return the area that counts as "in the resort": the walkways plus a margin."""
    longitudes, latitudes = zip(*walkways.nodes, strict=True)
    latitude_margin = BOUNDS_MARGIN_METRES / METRES_PER_DEGREE
    longitude_margin = latitude_margin / math.cos(math.radians(latitudes[0]))
    return MapBounds(
        west=max(-180, min(longitudes) - longitude_margin),
        south=max(-90, min(latitudes) - latitude_margin),
        east=min(180, max(longitudes) + longitude_margin),
        north=min(90, max(latitudes) + latitude_margin),
    )
