from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vahini.domain.enums import PaymentMethod, RideType, VehicleColour
from vahini.domain.scheduled_ride import ScheduledRideStatus
from vahini.schemas.base import Schema
from vahini.schemas.places import Place
from vahini.schemas.rides import BookingRequest, GuestView

# 1 is Monday.
IsoWeekday = Annotated[int, Field(ge=1, le=7, strict=True)]


class ScheduledRideRequest(BookingRequest):
    # The quoted ride then repeats on these days, at the same local time. Empty means once.
    weekdays: Annotated[list[IsoWeekday], Field(max_length=7)] | None = None


class ReservedDriverView(Schema):
    # The first name only.
    name: str
    rating_avg: float | None
    vehicle_model: str
    vehicle_colour: VehicleColour | None


class RideSeriesView(Schema):
    id: UUID
    weekdays: list[int]


class ScheduledRideView(Schema):
    id: UUID
    status: ScheduledRideStatus
    pickup_at: datetime
    ride_type: RideType
    payment_method: PaymentMethod
    has_male_companion: bool
    pickup: Place
    drop: Place
    distance_m: int
    duration_s: int
    route_polyline: str
    estimated_fare: float
    maximum_fare: float
    carried_fee: float
    driver: ReservedDriverView | None
    ride_id: UUID | None
    # Null for a single ride, and once the series has ended.
    series: RideSeriesView | None
    guest: GuestView | None


class RegularDriverRequest(Schema):
    ride_id: UUID


class RegularDriverView(ReservedDriverView):
    id: UUID
