from datetime import datetime
from enum import StrEnum
from uuid import UUID

from vahini.domain.enums import RideType
from vahini.schemas.base import Schema
from vahini.schemas.pings import PositionView


class FleetState(StrEnum):
    FREE = "free"
    ON_THE_WAY = "on_the_way"
    IN_TRIP = "in_trip"
    SILENT = "silent"


class FleetDriverView(Schema):
    id: UUID
    name: str
    plate: str
    ride_type: RideType
    state: FleetState
    position: PositionView | None
    ride_id: UUID | None


class SearchView(Schema):
    ride_id: UUID
    area: str
    ride_type: RideType
    requested_at: datetime


class HourView(Schema):
    hour: int
    served_count: int
    unserved_count: int


class UnservedView(Schema):
    area: str
    hour: int
    count: int


class TodayView(Schema):
    """A ride and its replacement searches are one request. Hours are in the service's time zone."""

    search_count: int
    searches: list[SearchView]
    ride_count: int
    served_share: float | None
    median_wait_s: int | None
    takings: float
    hours: list[HourView]
    unserved: list[UnservedView]
