"""Turns a street network into a StreetGraph."""

from collections import Counter, defaultdict
from itertools import accumulate, pairwise

import numpy as np
from routingkit_cch import compute_order_inertial
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.streets.graph import COST_UNITS_PER_M, Arc, Booleans, Integers, StreetGraph
from vahini.domain.streets.network import Street, StreetNetwork
from vahini.domain.streets.turn_restrictions import Turn, apply_turn_restrictions, trace_turn


class StreetGraphBuilder:
    def __init__(self, network: StreetNetwork) -> None:
        self._barrier_node_ids = network.barrier_node_ids
        self._use_counts = Counter(
            node_id for street in network.streets for node_id in street.node_ids
        )
        self._vertices_by_node_id: dict[int, int] = {}
        self._vertex_points: list[Point] = []
        self._edge_points: list[list[Point]] = []
        self._edge_cost_factors: list[float] = []
        self._arcs_by_way_id: defaultdict[int, list[Arc]] = defaultdict(list)
        for street in network.streets:
            self._add_street(street)
        self._turns = self._trace_turns(network)

    @property
    def turn_restriction_count(self) -> int:
        """Excludes restrictions that are malformed or refer to ways outside the network."""
        return len(self._turns)

    def build_graph(self) -> StreetGraph:
        arcs, copied_vertices = apply_turn_restrictions(
            [arc for way_arcs in self._arcs_by_way_id.values() for arc in way_arcs],
            len(self._vertex_points),
            self._turns,
        )
        vertex_points = self._vertex_points + [self._vertex_points[v] for v in copied_vertices]
        # The sort is stable, so an original arc stays ahead of its copies.
        arcs.sort(key=lambda arc: arc.edge)
        tails, heads, edges, is_backward = np.array(arcs, dtype=np.int32).T
        edge_is_connected = np.zeros(len(self._edge_points), dtype=np.bool_)
        edge_is_connected[edges[_mark_connected_arcs(tails, heads, len(vertex_points))]] = True
        point_starts = accumulate(map(len, self._edge_points), initial=0)
        return StreetGraph(
            points=np.array([(p.lat, p.lng) for points in self._edge_points for p in points]),
            point_offsets_m=np.array(
                [offset for points in self._edge_points for offset in _measure_offsets_m(points)]
            ),
            edge_point_starts=np.fromiter(point_starts, dtype=np.int32),
            edge_costs_per_m=np.array(self._edge_cost_factors) * COST_UNITS_PER_M,
            edge_is_connected=edge_is_connected,
            arc_edges=edges,
            arc_is_backward=is_backward.astype(np.bool_),
            arc_tails=tails,
            arc_heads=heads,
            vertex_order=_compute_vertex_order(tails, heads, vertex_points),
        )

    def _add_street(self, street: Street) -> None:
        last_index = len(street.node_ids) - 1
        junction_indexes = [
            index
            for index, node_id in enumerate(street.node_ids)
            if index in (0, last_index)
            or self._use_counts[node_id] > 1
            or node_id in self._barrier_node_ids
        ]
        for start, end in pairwise(junction_indexes):
            self._add_edge(street, start, end)

    def _add_edge(self, street: Street, start: int, end: int) -> None:
        edge = len(self._edge_points)
        self._edge_points.append(street.points[start : end + 1])
        self._edge_cost_factors.append(street.cost_factor)
        start_vertex = self._assign_vertex(street.node_ids[start], street.points[start])
        end_vertex = self._assign_vertex(street.node_ids[end], street.points[end])
        way_arcs = self._arcs_by_way_id[street.way_id]
        if street.allows_forward_travel:
            way_arcs.append(Arc(start_vertex, end_vertex, edge, is_backward=False))
        if street.allows_backward_travel:
            way_arcs.append(Arc(end_vertex, start_vertex, edge, is_backward=True))

    def _assign_vertex(self, node_id: int, point: Point) -> int:
        """Edges that meet at a barrier each get their own vertex, which disconnects them."""
        if node_id not in self._vertices_by_node_id or node_id in self._barrier_node_ids:
            self._vertices_by_node_id[node_id] = len(self._vertex_points)
            self._vertex_points.append(point)
        return self._vertices_by_node_id[node_id]

    def _trace_turns(self, network: StreetNetwork) -> list[Turn]:
        turns = []
        for restriction in network.turn_restrictions:
            via_node_id = restriction.via_node_id
            via_vertex = None if via_node_id is None else self._vertices_by_node_id.get(via_node_id)
            if path := trace_turn(restriction, self._arcs_by_way_id, via_vertex):
                turns.append((restriction, path))
        return turns


def _measure_offsets_m(points: list[Point]) -> list[float]:
    return list(accumulate((calculate_distance_m(a, b) for a, b in pairwise(points)), initial=0.0))


def _mark_connected_arcs(tails: Integers, heads: Integers, vertex_count: int) -> Booleans:
    adjacency = coo_array((np.ones(len(tails)), (tails, heads)), shape=(vertex_count, vertex_count))
    _, labels = connected_components(adjacency, connection="strong")
    is_in_largest: Booleans = labels == np.bincount(labels).argmax()
    return is_in_largest[tails] & is_in_largest[heads]


def _compute_vertex_order(tails: Integers, heads: Integers, points: list[Point]) -> Integers:
    order = compute_order_inertial(
        len(points),
        tails.tolist(),
        heads.tolist(),
        [point.lat for point in points],
        [point.lng for point in points],
    )
    return np.array(order, dtype=np.int32)
