"""Snaps a point to the nearest edges of a StreetGraph."""

from dataclasses import dataclass
from math import cos, radians

import numpy as np
from scipy.spatial import KDTree

from vahini.domain.geo import EARTH_RADIUS_M, Point
from vahini.domain.streets.graph import StreetGraph

METRES_PER_DEGREE = radians(EARTH_RADIUS_M)
MAX_SNAP_DISTANCE_M = 300
# All edges this close to the nearest one are kept: at a junction, the nearest is arbitrary.
SNAP_TOLERANCE_M = 0.5
# A long segment is indexed by several samples, at most this far apart.
SAMPLE_SPACING_M = 100


@dataclass(frozen=True, slots=True)
class Snap:
    edge: int
    # From the start of the edge.
    offset_m: float
    point: Point


class EdgeIndex:
    def __init__(self, graph: StreetGraph) -> None:
        self._graph = graph
        # A segment is identified by the row of its first point. Offsets restart at each edge, so
        # the pair of rows that spans two edges gets no samples.
        lengths_m = np.diff(graph.point_offsets_m).clip(min=0)
        sample_counts = np.ceil(lengths_m / SAMPLE_SPACING_M).astype(np.int32)
        segments = np.arange(len(lengths_m), dtype=np.int32).repeat(sample_counts)
        sample_indexes = np.arange(len(segments)) - segments.searchsorted(segments)
        fractions = ((sample_indexes + 0.5) / sample_counts[segments])[:, np.newaxis]
        samples = graph.points[segments] * (1 - fractions) + graph.points[segments + 1] * fractions
        self._tree = KDTree(samples)
        self._sample_segments = segments

    def find_nearest_snaps(self, point: Point, *, connected_only: bool) -> list[Snap]:
        """Return no snaps when no edge is within MAX_SNAP_DISTANCE_M."""
        graph = self._graph
        position = np.array([point.lat, point.lng])
        scale = METRES_PER_DEGREE * np.array([1, cos(radians(point.lat))])
        radius = (MAX_SNAP_DISTANCE_M + SAMPLE_SPACING_M / 2) / scale.min()
        if radius > 1:
            # Within 20 km of a pole, the radius in degrees would select the whole map.
            return []
        segments = np.unique(self._sample_segments[self._tree.query_ball_point(position, radius)])
        edges = graph.edge_point_starts.searchsorted(segments, side="right") - 1

        starts = (graph.points[segments] - position) * scale
        spans = (graph.points[segments + 1] - position) * scale - starts
        fractions = (-np.vecdot(starts, spans) / np.vecdot(spans, spans)).clip(0, 1)
        projections = starts + spans * fractions[:, np.newaxis]
        distances_m = np.linalg.norm(projections, axis=1)
        if connected_only:
            distances_m[~graph.edge_is_connected[edges]] = np.inf

        limit_m = min(distances_m.min(initial=np.inf) + SNAP_TOLERANCE_M, MAX_SNAP_DISTANCE_M)
        offsets_m = (
            graph.point_offsets_m[segments] * (1 - fractions)
            + graph.point_offsets_m[segments + 1] * fractions
        )
        return [
            Snap(
                edge=int(edges[index]),
                offset_m=float(offsets_m[index]),
                point=Point(*(position + projections[index] / scale).tolist()),
            )
            for index in np.flatnonzero(distances_m <= limit_m)
        ]
