"""Encodes turn restrictions in the graph, so that a plain shortest-path query obeys them.

A restriction forbids sequences of arcs. Each proper prefix of such a sequence gets its own copy
of the vertex at which it ends, and that copy lacks the arc that would complete the sequence.
"""

from collections import defaultdict
from collections.abc import Iterator

from vahini.domain.streets.graph import Arc
from vahini.domain.streets.network import TurnRestriction

ArcPath = tuple[Arc, ...]
Turn = tuple[TurnRestriction, ArcPath]


def trace_turn(
    restriction: TurnRestriction, arcs_by_way_id: dict[int, list[Arc]], via_vertex: int | None
) -> ArcPath | None:
    """Return the arcs that `restriction` describes, or None unless exactly one path fits."""
    paths: list[ArcPath] = [(arc,) for arc in arcs_by_way_id.get(restriction.from_way_id, [])]
    if not restriction.via_way_ids:
        paths = [path for path in paths if path[-1].head == via_vertex]
    for way_id in restriction.via_way_ids:
        way_arcs = arcs_by_way_id.get(way_id, [])
        paths = [extended for path in paths for extended in _extend_along_way(path, way_arcs)]
    paths = [
        (*path, arc)
        for path in paths
        for arc in arcs_by_way_id.get(restriction.to_way_id, [])
        if arc.tail == path[-1].head
    ]
    return paths[0] if len(paths) == 1 else None


def apply_turn_restrictions(
    arcs: list[Arc], vertex_count: int, turns: list[Turn]
) -> tuple[list[Arc], list[int]]:
    """Return the new arcs, and the original of each vertex added from index vertex_count on."""
    outgoing_arcs: defaultdict[int, list[Arc]] = defaultdict(list)
    for arc in arcs:
        outgoing_arcs[arc.tail].append(arc)
    forbidden_paths = {
        path for turn in turns for path in _list_forbidden_paths(turn, outgoing_arcs)
    }
    prefixes = sorted({path[:stop] for path in forbidden_paths for stop in range(1, len(path))})
    prefix_vertices = {prefix: vertex_count + index for index, prefix in enumerate(prefixes)}

    def find_head(path: ArcPath) -> int:
        copies = (prefix_vertices[end] for end in _list_suffixes(path) if end in prefix_vertices)
        return next(copies, path[-1].head)

    new_arcs = [arc._replace(head=find_head((arc,))) for arc in arcs]
    for prefix, vertex in prefix_vertices.items():
        for arc in outgoing_arcs[prefix[-1].head]:
            path = (*prefix, arc)
            if forbidden_paths.isdisjoint(_list_suffixes(path)):
                new_arcs.append(arc._replace(tail=vertex, head=find_head(path)))
    return new_arcs, [prefix[-1].head for prefix in prefixes]


def _extend_along_way(path: ArcPath, way_arcs: list[Arc]) -> Iterator[ArcPath]:
    used_edges = {arc.edge for arc in path}
    for arc in way_arcs:
        if arc.tail == path[-1].head and arc.edge not in used_edges:
            yield (*path, arc)
            yield from _extend_along_way((*path, arc), way_arcs)


def _list_forbidden_paths(turn: Turn, outgoing_arcs: dict[int, list[Arc]]) -> list[ArcPath]:
    restriction, path = turn
    departures = [
        (*path[:index], arc)
        for index in range(1, len(path))
        for arc in outgoing_arcs[path[index].tail]
        if arc != path[index]
    ]
    if restriction.is_mandatory:
        return departures
    # Driving a via way back and forth would otherwise evade the restriction.
    return [path, *filter(_reverses_on_via_way, departures)]


def _reverses_on_via_way(path: ArcPath) -> bool:
    return len(path) > 2 and path[-1].edge == path[-2].edge


def _list_suffixes(path: ArcPath) -> list[ArcPath]:
    """Longest first."""
    return [path[start:] for start in range(len(path))]
