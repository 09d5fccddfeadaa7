from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from vahini.domain.enums import CancelledBy, CancelReason, PaymentMethod, PaymentStatus, RideType
from vahini.domain.fare import FareLineKind
from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import Schema
from vahini.schemas.fields import Comment, RideCode
from vahini.schemas.pings import Ping, PositionView


class BookingRequest(Schema):
    quote_id: UUID
    ride_type: RideType
    payment_method: PaymentMethod
    woman_traveller_confirmed: StrictBool


class TripStartRequest(Schema):
    code: RideCode


class TripCompletionRequest(Schema):
    position: Ping | None = None


class RatingRequest(Schema):
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: Comment | None = None


class StopView(Schema):
    """Once a ride has ended, its driver gets the area as the label, and no coordinates."""

    lat: float | None
    lng: float | None
    label: str
    area: str


class RideDriverView(Schema):
    """A deleted driver has a generic name and an empty plate."""

    name: str
    plate: str
    vehicle_model: str
    rating_avg: float | None
    photo_url: str | None


class RidePassengerView(Schema):
    first_name: str


class FareLineView(Schema):
    kind: FareLineKind
    amount: float
    # Rupees per kilometre or per minute, on the distance and time lines.
    rate: float | None


class PaymentView(Schema):
    id: UUID
    status: PaymentStatus
    method: PaymentMethod
    amount: float
    paid_at: datetime | None


class RatingView(Schema):
    stars: int
    comment: str | None


class RideView(Schema):
    id: UUID
    version: int
    status: RideStatus
    status_times: dict[RideStatus, datetime]
    ride_type: RideType
    passenger_id: UUID
    passenger: RidePassengerView
    woman_traveller_confirmed: bool

    pickup: StopView
    drop: StopView
    distance_m: int
    duration_s: int
    route_polyline: str | None
    search_expires_at: datetime

    driver_id: UUID | None
    driver: RideDriverView | None
    # The position and the route to the pickup are null once the ride has ended.
    driver_position: PositionView | None
    approach_polyline: str | None
    approach_distance_m: int | None
    approach_duration_s: int | None

    # Present only for the passenger.
    code: str | None = Field(default=None, exclude_if=lambda code: code is None)
    code_locked_until: datetime | None

    estimated_fare: float
    maximum_fare: float
    carried_fee: float
    final_fare: float | None
    total_amount: float | None
    fare_lines: list[FareLineView]
    driven_distance_m: int | None
    driven_duration_s: int | None
    payment_method: PaymentMethod
    payment: PaymentView | None
    rating: RatingView | None

    free_cancellation_until: datetime | None
    cancelled_by: CancelledBy | None
    cancel_reason: CancelReason | None
