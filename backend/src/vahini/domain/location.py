from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from vahini.domain.geo import Point


class LocationSource(StrEnum):
    PHONE = "phone"
    VEHICLE = "vehicle"
    PICKUP = "pickup"
    DROP = "drop"
    # The vehicle's last position during the trip.
    TRIP_END = "trip_end"


@dataclass(frozen=True, slots=True)
class Location:
    """A person's last known location."""

    point: Point
    source: LocationSource
    # None for a booked stop, which is not a measured position.
    at: datetime | None


def choose_newest(*candidates: Location | None) -> Location | None:
    """Among equally recent candidates, return the first. Candidates without `at` are skipped."""
    dated = [(candidate.at, candidate) for candidate in candidates if candidate and candidate.at]
    return max(dated, key=lambda pair: pair[0])[1] if dated else None
