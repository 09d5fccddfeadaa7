"""Everything that the holder of a share link can read."""

from datetime import datetime

from pydantic import ConfigDict

from vahini.domain.enums import Role, VehicleColour
from vahini.domain.ride_status import RideStatus
from vahini.domain.streets.classes import StreetClass
from vahini.schemas.base import Schema
from vahini.schemas.pings import PositionView
from vahini.schemas.places import Coordinates
from vahini.schemas.safety import LocationView, SosView
from vahini.schemas.safety_checks import SafetyCheckView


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


class SharedSosView(Schema):
    raised_at: datetime
    marked_safe_at: datetime | None
    resolved_at: datetime | None
    # Null once the SOS is resolved.
    location: LocationView | None


class SharedGuestView(Schema):
    booker_name: str
    # From matching until the trip starts.
    code: str | None
    check: SafetyCheckView | None
    can_raise_sos: bool
    # The guest's own unresolved SOS.
    sos: SosView | None


class SharedRideSummary(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    # These four are null for the SOS of a driver without a ride.
    status: RideStatus | None = None
    passenger_name: str | None = None
    pickup_label: str | None = None
    drop_label: str | None = None
    # `status` is that of the cancelled ride until the search for its replacement finds a driver.
    is_replacing_driver: bool = False
    # These four are null while a passenger has no driver.
    driver_name: str | None
    vehicle_model: str | None
    vehicle_colour: VehicleColour | None
    plate: str | None
    ended_at: datetime | None = None


class SharedTripView(SharedRideSummary):
    sharer_role: Role
    # On a link of the booker or the guest, the guest's name.
    sharer_name: str
    # Only on a link that the server texted to the guest.
    guest: SharedGuestView | None
    # Only on a link that the server texted to the emergency contact.
    sos: SharedSosView | None
    # Null once the ride has ended.
    progress: SharedProgressView | None
    # The vehicle.
    position: SharedPositionView | None
    # Most important first.
    map_labels: list[MapLabelView]
    uses_open_street_map: bool
    # What GET /trip/{token}/streets covers now. Null when there is no map to draw.
    street_area: AreaView | None
    stale_position_age_s: int
    refresh_interval_s: int
    emergency_number: str
