"""The part of a RideView that the app's History and its offline Ride detail show.

Each field has the name and meaning that it has in RideView.
"""

from datetime import datetime
from operator import not_
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field

from vahini.domain.enums import (
    CancelCause,
    CancelledBy,
    PaymentMethod,
    PaymentStatus,
    RideType,
    VehicleColour,
)
from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import Page, Schema
from vahini.schemas.payments import CancellationCreditView, FeeView, RideRefundView
from vahini.schemas.rides import (
    FareLineView,
    GuestView,
    RatingView,
    ReceiptView,
    RidePassengerView,
    RideView,
    StopView,
)

Value = TypeVar("Value")
# Absent from the JSON when null, false or an empty list.
Omittable = Annotated[Value, Field(exclude_if=not_)]


class TimesSummaryView(Schema):
    requested: datetime
    arrived: Omittable[datetime | None] = None
    in_trip: Omittable[datetime | None] = Field(default=None, alias=RideStatus.IN_TRIP.value)
    completed: Omittable[datetime | None] = None
    cancelled: Omittable[datetime | None] = None


class DriverSummaryView(Schema):
    name: str
    plate: str
    vehicle_model: str
    vehicle_colour: VehicleColour | None


class PaymentSummaryView(Schema):
    status: PaymentStatus
    method: PaymentMethod


class RideSummaryView(Schema):
    """Has no photo URL, which the app cannot load without a network."""

    id: UUID
    status: RideStatus
    status_times: TimesSummaryView
    ride_type: RideType
    passenger_id: UUID
    passenger: RidePassengerView
    guest: Omittable[GuestView | None] = None
    pickup: StopView
    drop: StopView
    route_polyline: Omittable[str | None] = None
    driver_id: UUID | None
    driver: DriverSummaryView | None

    carried_fee: float
    carried_fee_since: Omittable[datetime | None] = None
    final_fare: float | None
    total_amount: float | None
    fare_lines: list[FareLineView]
    receipt: Omittable[ReceiptView | None] = None
    driven_distance_m: int | None
    driven_duration_s: int | None
    is_distance_estimated: Omittable[bool] = False
    is_completed_by_operations: Omittable[bool] = False
    payment: PaymentSummaryView | None
    fee: Omittable[FeeView | None] = None
    refunds: Omittable[list[RideRefundView]] = Field(default_factory=list)
    cancellation_credit: Omittable[CancellationCreditView | None] = None
    rating: Omittable[RatingView | None] = None

    cancel_cause: Omittable[CancelCause | None] = None
    cancelled_by: Omittable[CancelledBy | None] = None


class HistoryPage(Page[RideView | RideSummaryView]):
    pass
