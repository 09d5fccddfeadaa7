"""The routable form of a map, as arrays that load quickly.

An edge is the part of a street between two junctions. An arc is an edge in one direction, from
its tail vertex to its head vertex.
"""

from dataclasses import dataclass
from io import BytesIO
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Integers = NDArray[np.int32]
Floats = NDArray[np.float64]
Booleans = NDArray[np.bool_]

# RoutingKit takes integer costs. At 10 per metre, its 31 bits hold a route of 200,000 km.
COST_UNITS_PER_M = 10


class Arc(NamedTuple):
    tail: int
    head: int
    edge: int
    is_backward: bool


@dataclass(frozen=True)
class StreetGraph:
    # The (lat, lng) rows of all edges, edge after edge, and each row's distance along its edge.
    points: Floats
    point_offsets_m: Floats
    # Edge `e` has the rows from edge_point_starts[e] up to edge_point_starts[e + 1].
    edge_point_starts: Integers
    edge_costs_per_m: Floats
    # Whether the edge lies in the largest strongly connected component.
    edge_is_connected: Booleans
    # Sorted by edge. Near a turn restriction, an edge has several arcs per direction.
    arc_edges: Integers
    arc_is_backward: Booleans
    arc_tails: Integers
    arc_heads: Integers
    # The contraction order, which takes seconds to compute.
    vertex_order: Integers

    def get_point_rows(self, edge: int) -> slice:
        return slice(self.edge_point_starts[edge], self.edge_point_starts[edge + 1])

    def get_length_m(self, edge: int) -> float:
        return float(self.point_offsets_m[self.edge_point_starts[edge + 1] - 1])

    def get_arc(self, index: int) -> Arc:
        return Arc(
            tail=int(self.arc_tails[index]),
            head=int(self.arc_heads[index]),
            edge=int(self.arc_edges[index]),
            is_backward=bool(self.arc_is_backward[index]),
        )

    def list_arc_indexes(self, edge: int) -> range:
        # With bounds of another dtype, NumPy would convert all of arc_edges on each call.
        start, stop = self.arc_edges.searchsorted(np.array([edge, edge + 1], dtype=np.int32))
        return range(start, stop)

    def list_arcs(self, edge: int) -> list[Arc]:
        return [self.get_arc(index) for index in self.list_arc_indexes(edge)]

    def calculate_arc_costs(self) -> Integers:
        edge_lengths_m = self.point_offsets_m[self.edge_point_starts[1:] - 1]
        edge_costs = np.ceil(edge_lengths_m * self.edge_costs_per_m).astype(np.int32)
        return np.maximum(edge_costs, 1)[self.arc_edges]


def serialize_street_graph(graph: StreetGraph) -> bytes:
    buffer = BytesIO()
    np.savez_compressed(buffer, allow_pickle=False, **vars(graph))
    return buffer.getvalue()


def deserialize_street_graph(data: bytes) -> StreetGraph:
    with np.load(BytesIO(data)) as arrays:
        return StreetGraph(**arrays)
