"""Reads the streets of an OpenStreetMap file."""

from collections.abc import Iterator
from itertools import groupby, product
from pathlib import Path

import osmium
from osmium.osm import Node, Relation, Way

from vahini.domain.geo import Point
from vahini.domain.streets import tags as street_tags
from vahini.domain.streets.classes import STREET_CLASS_BY_HIGHWAY, StreetClass
from vahini.domain.streets.network import Street, StreetNetwork, TurnRestriction
from vahini.errors import InvalidMapFileError


def read_street_network(path: Path) -> StreetNetwork:
    network = StreetNetwork()
    key_filter = osmium.filter.KeyFilter("highway", "barrier", *street_tags.RESTRICTION_KEYS)
    try:
        for entity in osmium.FileProcessor(path).with_locations().with_filter(key_filter):
            tags = dict(entity.tags)
            if isinstance(entity, Way) and street_tags.is_drivable(tags):
                network.streets.extend(_parse_streets(entity, tags))
            elif isinstance(entity, Node) and street_tags.is_blocking_barrier(tags):
                network.barrier_node_ids.add(entity.id)
            elif isinstance(entity, Relation):
                network.turn_restrictions.extend(_parse_turn_restrictions(entity, tags))
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise InvalidMapFileError(
            f"{path} is not a complete .osm.pbf, .osm or .osm.gz file: {error}"
        ) from error
    if not network.streets:
        raise InvalidMapFileError(f"{path} contains no drivable streets")
    return network


def read_street_shapes(path: Path) -> Iterator[tuple[StreetClass, list[tuple[float, float]]]]:
    """Yield the class and the (lat, lng) points of each street that a map draws."""
    highway_tags = [("highway", highway) for highway in STREET_CLASS_BY_HIGHWAY]
    ways = (
        osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.TagFilter(*highway_tags))
    )
    for way in ways:
        if not isinstance(way, Way):
            continue
        # An extract can omit the nodes of a way that lie beyond its border.
        coordinates = [(node.lat, node.lon) for node in way.nodes if node.location.valid()]
        if len(coordinates) > 1:
            yield STREET_CLASS_BY_HIGHWAY[way.tags["highway"]], coordinates


def _parse_streets(way: Way, tags: street_tags.Tags) -> Iterator[Street]:
    """Yield each run of nodes that the file contains: an extract clips ways at its boundary."""
    for has_location, run in groupby(way.nodes, key=lambda node: node.location.valid()):
        nodes = list(run)
        if has_location and len(nodes) > 1:
            yield Street(
                way_id=way.id,
                node_ids=[node.ref for node in nodes],
                points=[Point(node.lat, node.lon) for node in nodes],
                allows_forward_travel=street_tags.allows_forward_travel(tags),
                allows_backward_travel=street_tags.allows_backward_travel(tags),
                cost_factor=street_tags.get_cost_factor(tags),
            )


def _parse_turn_restrictions(relation: Relation, tags: street_tags.Tags) -> list[TurnRestriction]:
    def list_member_ids(role: str, member_type: str) -> list[int]:
        return [
            member.ref
            for member in relation.members
            if member.role == role and member.type == member_type
        ]

    restriction_type = street_tags.get_restriction_type(tags)
    if restriction_type is None:
        return []
    # no_entry has several `from` ways, and no_exit several `to` ways.
    way_id_pairs = product(list_member_ids("from", "w"), list_member_ids("to", "w"))
    return [
        TurnRestriction(
            from_way_id=from_way_id,
            via_node_id=next(iter(list_member_ids("via", "n")), None),
            via_way_ids=tuple(list_member_ids("via", "w")),
            to_way_id=to_way_id,
            is_mandatory=restriction_type.startswith("only_"),
        )
        for from_way_id, to_way_id in way_id_pairs
    ]
