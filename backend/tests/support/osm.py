"""Builds small OpenStreetMap files on a grid of metres around `ORIGIN`."""

from itertools import count

import osmium
from osmium.osm.mutable import Node, Relation, Way

from vahini.domain.geo import Point, move_point

ORIGIN = Point(12.9716, 77.5946)


def get_grid_point(east_m, north_m, origin=ORIGIN):
    return move_point(move_point(origin, 90, east_m), 0, north_m)


class OsmBuilder:
    """A position is `(east_m, north_m)`. Ways that share a position share its node."""

    def __init__(self, origin=ORIGIN):
        self._origin = origin
        self._ids = count(1)
        self._node_ids_by_position = {}
        self._nodes, self._ways, self._relations = [], [], []

    def add_node(self, position, tags=None):
        point = get_grid_point(*position, self._origin)
        node = Node(id=next(self._ids), location=(point.lng, point.lat), tags=tags or {})
        self._nodes.append(node)
        self._node_ids_by_position.setdefault(position, node.id)
        return node.id

    def get_node_id(self, position):
        """Return the node at `position`, which is created if there is none."""
        return self._node_ids_by_position.get(position) or self.add_node(position)

    def add_way(self, positions, tags):
        node_ids = [self.get_node_id(position) for position in positions]
        way = Way(id=next(self._ids), nodes=node_ids, tags=tags)
        self._ways.append(way)
        return way.id

    def add_street(self, *positions, **tags):
        return self.add_way(positions, {"highway": "residential", **tags})

    def add_relation(self, members, tags):
        """Each member is `(type, id, role)`, where type is "n", "w" or "r"."""
        relation = Relation(id=next(self._ids), members=members, tags=tags)
        self._relations.append(relation)
        return relation.id

    def add_restriction(self, restriction, from_way_id, via_position, to_way_id):
        members = [
            ("w", from_way_id, "from"),
            ("n", self.get_node_id(via_position), "via"),
            ("w", to_way_id, "to"),
        ]
        return self.add_relation(members, {"type": "restriction", "restriction": restriction})

    def write_file(self, path):
        """The suffix of `path` selects the format: .osm, .osm.gz or .osm.pbf."""
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for node in self._nodes:
                writer.add_node(node)
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
        return path
