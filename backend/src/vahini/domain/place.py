"""Named places, whether bundled or imported, and the rules for combining them into one list."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from scipy.spatial import KDTree

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.search.matching import join_words

CITY = "city"
LOCALITY = "locality"
SUBLOCALITY = "sublocality"
STREET = "street"

AREA_RADIUS_M = 10_000
# OSM maps one street as many ways, and one stop as a node on each side of the road.
EXTENSIVE_DUPLICATE_RADIUS_M = 1_500
PLACE_DUPLICATE_RADIUS_M = 300

# A place of importance N ranks equal to one of importance 1 that is N times nearer.
DEFAULT_IMPORTANCE = 1
IMPORTANCE_BY_CATEGORY = {
    "airport": 30,
    CITY: 20,
    LOCALITY: 10,
    "railway_station": 8,
    "bus_station": 6,
    "metro_station": 6,
    SUBLOCALITY: 4,
    "hospital": 4,
    "mall": 4,
    "tech_park": 4,
    "college": 3,
    "landmark": 3,
    "park": 2,
}


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    name: str
    category: str
    point: Point
    # Empty when no locality or city is within AREA_RADIUS_M.
    area: str = ""
    other_names: tuple[str, ...] = ()

    @property
    def importance(self) -> int:
        return IMPORTANCE_BY_CATEGORY.get(self.category, DEFAULT_IMPORTANCE)


def merge_duplicates(records: Iterable[PlaceRecord]) -> list[PlaceRecord]:
    """Keep the first of nearby records with one name. It gains the other names of the rest."""
    records_by_name: dict[str, list[PlaceRecord]] = defaultdict(list)
    for record in records:
        kept_records = records_by_name[join_words(record.name)]
        for index, kept_record in enumerate(kept_records):
            if _is_duplicate(record, kept_record):
                other_names = tuple(dict.fromkeys(kept_record.other_names + record.other_names))
                kept_records[index] = replace(kept_record, other_names=other_names)
                break
        else:
            kept_records.append(record)
    return [record for kept_records in records_by_name.values() for record in kept_records]


def assign_areas(records: Sequence[PlaceRecord]) -> list[PlaceRecord]:
    """Give each record without an area its nearest locality, and each locality its city."""
    cities = _AreaIndex([record for record in records if record.category == CITY])
    localities = _AreaIndex([record for record in records if record.category == LOCALITY])

    def find_area_name(record: PlaceRecord) -> str:
        if record.area:
            return record.area
        if record.category in (CITY, LOCALITY):
            return cities.find_name(record.point) or record.name
        return localities.find_name(record.point) or cities.find_name(record.point) or ""

    return [replace(record, area=find_area_name(record)) for record in records]


def _is_duplicate(a: PlaceRecord, b: PlaceRecord) -> bool:
    is_extensive = a.category == b.category and a.category in (STREET, LOCALITY)
    radius_m = EXTENSIVE_DUPLICATE_RADIUS_M if is_extensive else PLACE_DUPLICATE_RADIUS_M
    return calculate_distance_m(a.point, b.point) <= radius_m


class _AreaIndex:
    def __init__(self, areas: Sequence[PlaceRecord]) -> None:
        self._areas = areas
        self._tree = KDTree([(area.point.lat, area.point.lng) for area in areas]) if areas else None

    def find_name(self, point: Point) -> str | None:
        if self._tree is None:
            return None
        _, index = self._tree.query((point.lat, point.lng))
        area = self._areas[int(index)]
        return area.name if calculate_distance_m(area.point, point) <= AREA_RADIUS_M else None
