"""Everything that the holder of a share link can read."""

from datetime import datetime

from vahini.domain.enums import Role
from vahini.domain.ride_status import RideStatus
from vahini.domain.street_class import StreetClass
from vahini.schemas.base import Schema
from vahini.schemas.pings import PositionView
from vahini.schemas.places import Coordinates


class SharedProgressView(Schema):
    """The leg to the pickup or, once the trip has started, to the drop."""

    travelled_route: list[Coordinates]
    remaining_route: list[Coordinates]
    remaining_distance_m: int
    remaining_duration_s: int
    completed_fraction: float


class SharedPositionView(PositionView):
    label: str


class MapLabelView(Coordinates):
    name: str
    is_locality: bool


class AreaView(Schema):
    south: float
    west: float
    north: float
    east: float


class StreetLayerView(Schema):
    street_class: StreetClass
    polylines: list[str]


class SharedTripView(Schema):
    status: RideStatus
    # The view is of the cancelled ride until the search for its replacement finds a driver.
    is_replacing_driver: bool
    sharer_role: Role
    passenger_name: str
    driver_name: str
    vehicle_model: str
    plate: str
    pickup_label: str
    drop_label: str
    ended_at: datetime | None
    # Null once the ride has ended.
    progress: SharedProgressView | None
    position: SharedPositionView | None
    # Most important first.
    map_labels: list[MapLabelView]
    uses_open_street_map: bool
    # What GET /trip/{token}/streets covers now. Null when there is no map to draw.
    street_area: AreaView | None
    stale_position_age_s: int
    refresh_interval_s: int
    emergency_number: str
