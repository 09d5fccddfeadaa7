"""The drivable part of an OpenStreetMap file, identified by OSM IDs."""

from dataclasses import dataclass, field

from vahini.domain.geo import Point


@dataclass(frozen=True, slots=True)
class Street:
    way_id: int
    node_ids: list[int]
    points: list[Point]
    allows_forward_travel: bool
    allows_backward_travel: bool
    cost_factor: float


@dataclass(frozen=True, slots=True)
class TurnRestriction:
    """A mandatory or forbidden turn, through one node or along a chain of ways."""

    from_way_id: int
    via_node_id: int | None
    via_way_ids: tuple[int, ...]
    to_way_id: int
    is_mandatory: bool


@dataclass(slots=True)
class StreetNetwork:
    streets: list[Street] = field(default_factory=list)
    turn_restrictions: list[TurnRestriction] = field(default_factory=list)
    barrier_node_ids: set[int] = field(default_factory=set)
