"""Reads named places, localities and streets from an OpenStreetMap file."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import pairwise
from math import ceil
from pathlib import Path
from statistics import fmean

import osmium
from osmium.osm import Area, Node, NodeRef, TagList, Way
from osmium.osm.types import OSMEntity

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.place import CITY, LOCALITY, STREET, SUBLOCALITY, PlaceRecord
from vahini.domain.text import normalize_line

# A pin's label holds two names, and the API accepts labels of up to 200 characters.
MAX_NAME_LENGTH = 99
STREET_POINT_SPACING_M = 30
# The first that is present becomes the label.
NAME_KEYS = ("name:en", "name", "name:kn", "name:hi")
OTHER_NAME_KEYS = ("alt_name", "old_name", "short_name", "loc_name", "official_name")

# The first matching tag determines the category.
CATEGORY_BY_TAG = {
    ("place", "city"): CITY,
    ("place", "town"): LOCALITY,
    ("place", "suburb"): LOCALITY,
    ("place", "village"): LOCALITY,
    ("place", "quarter"): SUBLOCALITY,
    ("place", "neighbourhood"): SUBLOCALITY,
    ("place", "hamlet"): SUBLOCALITY,
    ("place", "locality"): SUBLOCALITY,
    ("aeroway", "aerodrome"): "airport",
    ("aeroway", "terminal"): "airport",
    ("station", "subway"): "metro_station",
    ("railway", "station"): "railway_station",
    ("railway", "halt"): "railway_station",
    ("amenity", "bus_station"): "bus_station",
    ("highway", "bus_stop"): "bus_stop",
    ("amenity", "hospital"): "hospital",
    ("amenity", "college"): "college",
    ("amenity", "university"): "college",
    ("shop", "mall"): "mall",
    ("leisure", "park"): "park",
    ("tourism", "attraction"): "landmark",
    ("tourism", "museum"): "landmark",
    ("tourism", "hotel"): "hotel",
    ("amenity", "atm"): "atm",
    ("amenity", "bank"): "bank",
    ("amenity", "clinic"): "clinic",
    ("amenity", "doctors"): "clinic",
    ("amenity", "fuel"): "fuel",
    ("amenity", "pharmacy"): "pharmacy",
    ("amenity", "police"): "police",
    ("amenity", "restaurant"): "restaurant",
    ("amenity", "school"): "school",
    ("amenity", "toilets"): "toilets",
}
CATEGORY_BY_RELIGION = {"christian": "church", "hindu": "temple", "muslim": "mosque"}
OTHER_CATEGORY = "other"
OTHER_CATEGORY_KEYS = (
    *("amenity", "shop", "tourism", "leisure", "office", "healthcare", "historic"),
    *("building", "landuse", "junction"),
)
UNBUILT_HIGHWAY_VALUES = ("proposed", "construction")


@dataclass(frozen=True, slots=True)
class StreetPoint:
    name: str
    point: Point


@dataclass(slots=True)
class OsmPlaces:
    records: list[PlaceRecord] = field(default_factory=list)
    street_points: list[StreetPoint] = field(default_factory=list)


def read_osm_places(path: Path) -> OsmPlaces:
    places = OsmPlaces()
    processor = osmium.FileProcessor(path).with_areas()
    for element in processor.with_filter(osmium.filter.KeyFilter(*NAME_KEYS)):
        names = _read_names(element.tags)
        category = _get_category(element)
        points = _read_points(element)
        if not (names and category and points):
            continue
        if category == STREET:
            points = list(_interpolate_points(points))
            places.street_points.extend(StreetPoint(names[0], point) for point in points)
            center = points[len(points) // 2]
        else:
            center = Point(fmean(p.lat for p in points), fmean(p.lng for p in points))
        places.records.append(PlaceRecord(names[0], category, center, other_names=names[1:]))
    return places


def _read_names(tags: TagList) -> tuple[str, ...]:
    values = (tags.get(key) or "" for key in NAME_KEYS + OTHER_NAME_KEYS)
    names = (normalize_line(name) for value in values for name in value.split(";"))
    return tuple(dict.fromkeys(name[:MAX_NAME_LENGTH] for name in names if name))


def _get_category(element: OSMEntity) -> str | None:
    tags = element.tags
    # A closed way arrives a second time as an Area, which is when it counts as a place.
    if isinstance(element, Way):
        return None if tags.get("highway") in (None, *UNBUILT_HIGHWAY_VALUES) else STREET
    for (key, value), category in CATEGORY_BY_TAG.items():
        if tags.get(key) == value:
            return category
    if tags.get("amenity") == "place_of_worship":
        return CATEGORY_BY_RELIGION.get(tags.get("religion") or "", OTHER_CATEGORY)
    return OTHER_CATEGORY if any(key in tags for key in OTHER_CATEGORY_KEYS) else None


def _read_points(element: OSMEntity) -> list[Point]:
    nodes: Iterable[Node | NodeRef] = ()
    if isinstance(element, Node):
        nodes = [element]
    elif isinstance(element, Way):
        nodes = element.nodes
    elif isinstance(element, Area):
        # A ring's last node repeats its first.
        nodes = [node for ring in element.outer_rings() for node in list(ring)[:-1]]
    # An extract omits the nodes that lie outside it.
    return [Point(node.lat, node.lon) for node in nodes if node.location.valid()]


def _interpolate_points(path: list[Point]) -> Iterator[Point]:
    for start, end in pairwise(path):
        step_count = ceil(calculate_distance_m(start, end) / STREET_POINT_SPACING_M)
        for step in range(step_count):
            fraction = step / step_count
            yield Point(
                start.lat + fraction * (end.lat - start.lat),
                start.lng + fraction * (end.lng - start.lng),
            )
    yield path[-1]
