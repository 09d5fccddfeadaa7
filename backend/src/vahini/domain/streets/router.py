"""Routes on a StreetGraph. RoutingKit's customizable contraction hierarchies do the search."""

from collections.abc import Iterator
from dataclasses import astuple, dataclass
from datetime import datetime
from itertools import groupby, pairwise, product
from typing import NamedTuple

import numpy as np
import polyline
from routingkit_cch import CCH, CCHMetric, CCHQuery

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.route_model import Route, estimate_trip_duration_s
from vahini.domain.streets.edge_index import EdgeIndex, Snap
from vahini.domain.streets.graph import COST_UNITS_PER_M, Arc, Floats, StreetGraph
from vahini.domain.streets.turn_graph import TurnGraph

# Within this distance, a pin snaps to the street at no cost. Beyond it, the off-street distance is
# added, as for a campus or private road that the graph lacks.
MAX_WALKING_DISTANCE_M = 50
# Bounds the search for a path without a U-turn. Without a detour below this cost, the U-turn is
# kept.
MAX_DETOUR_COST = 10_000 * COST_UNITS_PER_M


class Leg(NamedTuple):
    """A drive along one edge, between two offsets from its start."""

    edge: int
    start_m: float
    end_m: float

    @property
    def length_m(self) -> float:
        return abs(self.end_m - self.start_m)


class Link(NamedTuple):
    """The leg between a snapped point and a vertex."""

    cost: int
    snap: Snap
    leg: Leg
    arc_index: int
    vertex: int


@dataclass(frozen=True, slots=True)
class StreetPath:
    cost: int
    start: Point
    legs: list[Leg]
    end: Point

    @property
    def has_u_turn(self) -> bool:
        return any(
            a.edge == b.edge and (a.end_m - a.start_m) * (b.end_m - b.start_m) < 0
            for a, b in pairwise(self.legs)
        )


class StreetRouter:
    """Immutable, so threads can share it."""

    def __init__(self, graph: StreetGraph) -> None:
        self._graph = graph
        self._edge_index = EdgeIndex(graph)
        self._turn_graph = TurnGraph(graph)
        hierarchy = CCH(
            graph.vertex_order.tolist(),
            graph.arc_tails.tolist(),
            graph.arc_heads.tolist(),
            filter_always_inf_arcs=False,
        )
        self._metric = CCHMetric(hierarchy, graph.calculate_arc_costs().tolist())

    def find_route(self, origin: Point, destination: Point, local_time: datetime) -> Route | None:
        """Return None when an end is off the map, or no street joins the two."""
        # The nearest street can be a fragment, such as a lane behind a gate.
        path = self._find_path(origin, destination, connected_only=False) or self._find_path(
            origin, destination, connected_only=True
        )
        if path is None:
            return None
        distance_m = round(
            _measure_off_street_distance_m(origin, path.start)
            + sum(leg.length_m for leg in path.legs)
            + _measure_off_street_distance_m(destination, path.end)
        )
        points = np.concatenate(
            [
                [astuple(origin), astuple(path.start)],
                *(self._get_leg_points(leg) for leg in path.legs),
                [astuple(path.end), astuple(destination)],
            ]
        )
        return Route(
            distance_m=distance_m,
            duration_s=estimate_trip_duration_s(origin, destination, distance_m, local_time),
            polyline=_encode_points(points),
            follows_streets=True,
        )

    def _find_path(
        self, origin: Point, destination: Point, *, connected_only: bool
    ) -> StreetPath | None:
        starts = self._edge_index.find_nearest_snaps(origin, connected_only=connected_only)
        ends = self._edge_index.find_nearest_snaps(destination, connected_only=connected_only)
        if not starts or not ends:
            return None
        paths = list(self._list_single_edge_paths(starts, ends))
        if path := self._search_graph(self._link_starts(starts), self._link_ends(ends)):
            paths.append(path)
        return min(paths, key=lambda path: path.cost, default=None)

    def _list_single_edge_paths(self, starts: list[Snap], ends: list[Snap]) -> Iterator[StreetPath]:
        for start, end in product(starts, ends):
            if start.edge != end.edge:
                continue
            directions = {arc.is_backward for arc in self._graph.list_arcs(start.edge)}
            if start.offset_m == end.offset_m or (end.offset_m < start.offset_m) in directions:
                leg = Leg(start.edge, start.offset_m, end.offset_m)
                yield StreetPath(self._calculate_cost(leg), start.point, [leg], end.point)

    def _link_starts(self, snaps: list[Snap]) -> list[Link]:
        """Return the links to the vertices that a car at one of `snaps` reaches first."""
        links = []
        for snap in snaps:
            # A car that starts on the edge has no earlier turns, so the copies of an arc do not
            # apply. Reversed, the list ends with the original of each direction.
            arc_indexes_by_direction = {
                self._graph.get_arc(index).is_backward: index
                for index in reversed(self._graph.list_arc_indexes(snap.edge))
            }
            for index in arc_indexes_by_direction.values():
                arc = self._graph.get_arc(index)
                leg = self._create_leg(arc)._replace(start_m=snap.offset_m)
                links.append(Link(self._calculate_cost(leg), snap, leg, index, arc.head))
        return links

    def _link_ends(self, snaps: list[Snap]) -> list[Link]:
        links = []
        for snap in snaps:
            for index in self._graph.list_arc_indexes(snap.edge):
                arc = self._graph.get_arc(index)
                leg = self._create_leg(arc)._replace(end_m=snap.offset_m)
                links.append(Link(self._calculate_cost(leg), snap, leg, index, arc.tail))
        return links

    def _search_graph(self, starts: list[Link], ends: list[Link]) -> StreetPath | None:
        # The hierarchy allows a U-turn at any vertex, but one is optimal only near a turn
        # restriction. The slower turn graph search runs only in that case.
        path = self._search_hierarchy(starts, ends)
        if path is None or not path.has_u_turn:
            return path
        paths = self._search_turn_graph(starts, ends, path.cost + MAX_DETOUR_COST)
        return min(paths, key=lambda path: path.cost, default=path)

    def _search_hierarchy(self, starts: list[Link], ends: list[Link]) -> StreetPath | None:
        sources, targets = _index_cheapest_links(starts), _index_cheapest_links(ends)
        # A CCHQuery may be used only by the thread that created it, so it is not kept.
        result = CCHQuery(self._metric).run_multi(
            [(vertex, link.cost) for vertex, link in sources.items()],
            [(vertex, link.cost) for vertex, link in targets.items()],
        )
        if result.distance is None:
            return None
        vertices = result.node_path
        first, last = sources[vertices[0]], targets[vertices[-1]]
        return self._build_path(result.distance, first, result.arc_path, last)

    def _search_turn_graph(
        self, starts: list[Link], ends: list[Link], max_cost: int
    ) -> Iterator[StreetPath]:
        ends_by_arc_index = {link.arc_index: link for link in ends}
        for first in starts:
            for connection in self._turn_graph.find_connections(
                first.arc_index, ends_by_arc_index, max_cost
            ):
                last = ends_by_arc_index[connection.end_arc_index]
                cost = first.cost + connection.cost + last.cost
                yield self._build_path(cost, first, connection.arc_indexes, last)

    def _build_path(self, cost: int, first: Link, arc_indexes: list[int], last: Link) -> StreetPath:
        legs = [self._create_leg(self._graph.get_arc(index)) for index in arc_indexes]
        return StreetPath(cost, first.snap.point, [first.leg, *legs, last.leg], last.snap.point)

    def _create_leg(self, arc: Arc) -> Leg:
        length_m = self._graph.get_length_m(arc.edge)
        return Leg(arc.edge, length_m, 0) if arc.is_backward else Leg(arc.edge, 0, length_m)

    def _calculate_cost(self, leg: Leg) -> int:
        return round(leg.length_m * float(self._graph.edge_costs_per_m[leg.edge]))

    def _get_leg_points(self, leg: Leg) -> Floats:
        rows = self._graph.get_point_rows(leg.edge)
        points = self._graph.points[rows]
        if leg.length_m < self._graph.get_length_m(leg.edge):
            offsets_m = self._graph.point_offsets_m[rows]
            low_m, high_m = sorted((leg.start_m, leg.end_m))
            points = points[(low_m <= offsets_m) & (offsets_m <= high_m)]
        return points if leg.start_m <= leg.end_m else points[::-1]


def _index_cheapest_links(links: list[Link]) -> dict[int, Link]:
    """Return the cheapest link of each vertex."""
    return {link.vertex: link for link in sorted(links, key=lambda link: -link.cost)}


def _measure_off_street_distance_m(pin: Point, street_point: Point) -> float:
    return max(0, calculate_distance_m(pin, street_point) - MAX_WALKING_DISTANCE_M)


def _encode_points(points: Floats) -> str:
    """Drop points that repeat at the encoding's precision, but keep two for a route of 0 m."""
    coordinates = [coordinate for coordinate, _ in groupby(points.round(5).tolist())]
    return str(polyline.encode(coordinates if len(coordinates) > 1 else coordinates * 2))
