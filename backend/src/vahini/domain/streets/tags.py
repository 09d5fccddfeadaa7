"""Interprets OpenStreetMap tags for car routing."""

from collections.abc import Mapping

Tags = Mapping[str, str]

# The cost of a metre, by `highway` value. Drivers accept a short detour to stay on a main road.
COST_FACTORS = {
    "motorway": 0.8,
    "motorway_link": 0.9,
    "trunk": 0.85,
    "trunk_link": 0.95,
    "primary": 0.9,
    "primary_link": 1.0,
    "secondary": 1.0,
    "secondary_link": 1.0,
    "tertiary": 1.1,
    "tertiary_link": 1.1,
    "unclassified": 1.3,
    "residential": 1.3,
    "road": 1.3,
    "living_street": 2.0,
    "service": 2.0,
}
# High enough that a route uses such a street only to start or end on it.
DESTINATION_ONLY_COST_MULTIPLIER = 10

# From the most specific key to the most general.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
ONE_WAY_KEYS = ("oneway:motorcar", "oneway:motor_vehicle", "oneway")
RESTRICTION_KEYS = ("restriction:motorcar", "restriction:motor_vehicle", "restriction")

DENIED_ACCESS_VALUES = frozenset(
    {"no", "private", "permit", "military", "emergency", "agricultural", "forestry", "bus"}
)
DESTINATION_ACCESS_VALUES = frozenset({"destination", "customers", "delivery", "residents"})
BLOCKING_BARRIERS = frozenset(
    {"block", "bollard", "bus_trap", "chain", "cycle_barrier", "jersey_barrier", "turnstile"}
)


def is_drivable(tags: Tags) -> bool:
    return (
        tags.get("highway") in COST_FACTORS
        and tags.get("area") != "yes"
        and tags.get("service") != "emergency_access"
        # The direction of a reversible street at a given time is not mapped.
        and _get_first_value(tags, ONE_WAY_KEYS) != "reversible"
        and not _has_access(tags, DENIED_ACCESS_VALUES)
    )


def is_blocking_barrier(tags: Tags) -> bool:
    if _get_first_value(tags, ACCESS_KEYS):
        return _has_access(tags, DENIED_ACCESS_VALUES)
    return tags.get("barrier") in BLOCKING_BARRIERS


def get_cost_factor(tags: Tags) -> float:
    cost_factor = COST_FACTORS[tags["highway"]]
    if _has_access(tags, DESTINATION_ACCESS_VALUES):
        return cost_factor * DESTINATION_ONLY_COST_MULTIPLIER
    return cost_factor


def allows_forward_travel(tags: Tags) -> bool:
    return _get_first_value(tags, ONE_WAY_KEYS) not in ("-1", "reverse")


def allows_backward_travel(tags: Tags) -> bool:
    if one_way := _get_first_value(tags, ONE_WAY_KEYS):
        return one_way not in ("yes", "true", "1")
    return tags.get("junction") not in ("roundabout", "circular") and tags["highway"] != "motorway"


def get_restriction_type(tags: Tags) -> str | None:
    """Return a relation's `no_*` or `only_*` value, if it applies to cars at all times."""
    restriction_type = _get_first_value(tags, RESTRICTION_KEYS)
    exempt_vehicles = _split_values(tags.get("except", ""))
    if exempt_vehicles & {"motorcar", "motor_vehicle"} or restriction_type.endswith("_on_red"):
        return None
    return restriction_type if restriction_type.startswith(("no_", "only_")) else None


def _has_access(tags: Tags, values: frozenset[str]) -> bool:
    return _split_values(_get_first_value(tags, ACCESS_KEYS)) <= values


def _get_first_value(tags: Tags, keys: tuple[str, ...]) -> str:
    return next((tags[key] for key in keys if key in tags), "")


def _split_values(text: str) -> set[str]:
    return {value.strip() for value in text.split(";")}
