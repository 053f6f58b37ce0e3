"""Shape constructors. Coordinates are metres east and north of the resort's origin."""

import math
from collections.abc import Sequence

import numpy as np
from shapely import LineString, MultiPolygon, Point, Polygon, affinity, box
from shapely.geometry.base import BaseGeometry

ControlPoints = Sequence[Sequence[float]]

SPLINE_STEP_METRES = 7


def build_spline(control_points: ControlPoints) -> LineString:
    """Return the Catmull-Rom spline through `control_points`, closed if its ends are equal."""
    points = np.array(control_points, dtype=float)
    is_closed = bool((points[0] == points[-1]).all())
    before, after = (points[-2], points[1]) if is_closed else (points[0], points[-1])
    padded = np.vstack([before, points, after])
    vertices = []
    for p0, p1, p2, p3 in zip(padded, padded[1:], padded[2:], padded[3:], strict=False):
        step_count = min(14, max(5, round(math.dist(p1, p2) / SPLINE_STEP_METRES)))
        for t in np.linspace(0, 1, step_count, endpoint=False):
            cubic = (3 * (p1 - p2) + p3 - p0) * t**3 + (2 * p0 - 5 * p1 + 4 * p2 - p3) * t**2
            vertices.append(p1 + (cubic + (p2 - p0) * t) / 2)
    return LineString([*vertices, points[-1]])


def build_smooth_polygon(control_points: ControlPoints) -> Polygon:
    return Polygon(build_spline([*control_points, control_points[0]]))


def build_rectangle(x: float, y: float, width: float, depth: float) -> Polygon:
    return box(x - width / 2, y - depth / 2, x + width / 2, y + depth / 2)


def build_circle(x: float, y: float, radius: float) -> Polygon:
    return Point(x, y).buffer(radius, quad_segs=6)


def count_canopy_segments(radius: float) -> int:
    return 8 if radius < 7 else 16


def build_canopy(x: float, y: float, radius: float) -> Polygon:
    return Point(x, y).buffer(radius, quad_segs=count_canopy_segments(radius) // 4)


def build_roof_slope(x: float, y: float, width: float, depth: float) -> Polygon:
    """Return the shaded half of a gabled roof whose ridge follows the longer side."""
    if width >= depth:
        return build_rectangle(x, y + depth / 4, width, depth / 2)
    return build_rectangle(x + width / 4, y, width / 2, depth)


def build_canopy_stripes(x: float, y: float, radius: float) -> MultiPolygon:
    """Return every second segment of a round canopy."""
    angle = 360 / count_canopy_segments(radius)
    rim = Point(x + radius, y)
    stripe = Polygon([Point(x, y), rim, affinity.rotate(rim, angle, (x, y))])
    indexes = range(0, count_canopy_segments(radius), 2)
    return MultiPolygon([affinity.rotate(stripe, angle * index, (x, y)) for index in indexes])


def move_shape(shape: BaseGeometry, origin: Point, angle_degrees: float) -> BaseGeometry:
    """Rotate `shape` about (0, 0) by `angle_degrees`, then translate it to `origin`."""
    return affinity.translate(affinity.rotate(shape, angle_degrees, (0, 0)), origin.x, origin.y)
