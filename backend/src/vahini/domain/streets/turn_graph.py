"""Finds paths that reverse on an edge only at a dead end.

Its vertices are the arcs of a StreetGraph and its edges are the turns between them. It is derived
when a map is loaded, so the stored form of a map does not depend on it.
"""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from vahini.domain.streets.graph import StreetGraph


class Connection(NamedTuple):
    """The arcs that lie between a start arc and `end_arc_index`, and their cost."""

    end_arc_index: int
    arc_indexes: list[int]
    cost: int


class TurnGraph:
    def __init__(self, graph: StreetGraph) -> None:
        arc_count = len(graph.arc_tails)
        arc_indexes = np.arange(arc_count, dtype=np.int32)
        ones = np.ones(arc_count, dtype=np.int8)
        shape = (arc_count, len(graph.vertex_order))
        heads = csr_array((ones, (arc_indexes, graph.arc_heads)), shape=shape)
        tails = csr_array((ones, (arc_indexes, graph.arc_tails)), shape=shape)
        from_arcs, to_arcs = (heads @ tails.T).nonzero()

        is_u_turn = (graph.arc_edges[from_arcs] == graph.arc_edges[to_arcs]) & (
            graph.arc_is_backward[from_arcs] != graph.arc_is_backward[to_arcs]
        )
        is_dead_end = np.bincount(from_arcs[~is_u_turn], minlength=arc_count) == 0
        is_allowed = ~is_u_turn | is_dead_end[from_arcs]
        from_arcs, to_arcs = from_arcs[is_allowed], to_arcs[is_allowed]
        # A turn costs as much as the arc that leads to it.
        costs = graph.calculate_arc_costs().astype(np.float64)[from_arcs]
        self._turns = csr_array((costs, (from_arcs, to_arcs)), shape=(arc_count, arc_count))

    def find_connections(
        self, start_arc_index: int, end_arc_indexes: Iterable[int], max_cost: int
    ) -> Iterator[Connection]:
        """Yield the cheapest connection to each end arc that is within max_cost."""
        start, stop = self._turns.indptr[start_arc_index : start_arc_index + 2]
        if start == stop:
            return
        costs, predecessors, _ = dijkstra(
            self._turns,
            indices=self._turns.indices[start:stop],
            limit=max_cost,
            min_only=True,
            return_predecessors=True,
        )
        for end_arc_index in end_arc_indexes:
            if np.isinf(costs[end_arc_index]):
                continue
            arc_indexes = []
            arc_index = end_arc_index
            while (arc_index := int(predecessors[arc_index])) >= 0:
                arc_indexes.append(arc_index)
            yield Connection(end_arc_index, arc_indexes[::-1], int(costs[end_arc_index]))
