from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from vahini.domain.enums import (
    CancelCause,
    CancelledBy,
    CancelReason,
    PaymentMethod,
    RideType,
    VehicleColour,
)
from vahini.domain.fare import FareLineKind
from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import Schema
from vahini.schemas.fields import Comment, MobilePhone, PersonName, RideCode
from vahini.schemas.payments import CancellationCreditView, FeeView, PaymentView, RideRefundView
from vahini.schemas.pings import DeviceTime, Ping, PositionView
from vahini.schemas.places import Place, PlaceInput
from vahini.schemas.quotes import FareTermsView, RouteView


class GuestRequest(Schema):
    name: PersonName
    phone: MobilePhone


class GuestView(Schema):
    name: str
    phone: str


class BookingRequest(Schema):
    quote_id: UUID
    ride_type: RideType
    payment_method: PaymentMethod
    woman_traveller_confirmed: StrictBool
    has_male_companion: StrictBool = False
    # The traveller, if not the account holder.
    guest: GuestRequest | None = None


class ArrivalRequest(Schema):
    distant_arrival_confirmed: StrictBool = False


class CancellationRequest(Schema):
    """Each role's reasons are listed in `domain/cancellation.py`. The server alone decides
    whether a cancellation is late, so `late_passenger` counts as `other`."""

    reason: CancelCause | Literal[CancelReason.LATE_PASSENGER] | None = None
    # The fee that the passenger was shown. A higher one is refused with `fee_changed`.
    accepted_fee: Annotated[Decimal, Field(ge=0)] | None = None
    # The passenger's position, used when the driver's pings are missing.
    position: Ping | None = None


class DestinationQuoteRequest(Schema):
    drop: PlaceInput
    # The passenger's position, used when the driver's pings are missing.
    position: Ping | None = None


class DestinationQuoteView(RouteView, FareTermsView):
    """The whole trip: the driven distance plus the remaining route to `drop`."""

    id: UUID
    drop: Place
    expires_at: datetime
    carried_fee: float


class DestinationChangeRequest(Schema):
    quote_id: UUID


class TripStartRequest(Schema):
    code: RideCode


class TripCompletionRequest(Schema):
    position: Ping | None = None
    # When End trip was tapped. Defaults to the time of `position`, then to the present.
    ended_at: DeviceTime | None = None


class CompletionQuoteView(Schema):
    """The current fare if operations completes the trip."""

    fare: float
    carried_fee: float
    distance_m: int
    duration_s: int
    is_distance_estimated: bool


class OperatorCompletionRequest(Schema):
    # Whole rupees, at most the computed fare.
    fare: Annotated[int, Field(gt=0)] | None = None


class RatingRequest(Schema):
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: Comment | None = None


class StopView(Schema):
    """Once a ride has ended, its driver gets the area as the label, and no coordinates."""

    lat: float | None
    lng: float | None
    label: str
    area: str


class DriverCheckInView(Schema):
    at: datetime
    # Operations has compared the selfie with the approved one.
    is_confirmed: bool


class DriverChecksView(Schema):
    """Null stands for a date that was not recorded."""

    approved_at: datetime | None
    licence_valid_until: date | None
    insurance_valid_until: date | None
    police_check_valid_until: date | None


class RideDriverView(Schema):
    """A deleted driver has a generic name and an empty plate."""

    name: str
    plate: str
    vehicle_model: str
    rating_avg: float | None
    photo_url: str | None
    vehicle_colour: VehicleColour | None
    # Null once the ride has ended, so that a past passenger cannot follow the driver's shifts.
    check_in: DriverCheckInView | None
    # Null whenever `photo_url` is.
    checks: DriverChecksView | None


class RidePassengerView(Schema):
    first_name: str


class FareLineView(Schema):
    kind: FareLineKind
    amount: float
    # Rupees per kilometre or per minute on the distance and time lines; the night percentage.
    rate: float | None
    # The kilometres beyond the included ones, or the waiting minutes beyond the free ones.
    quantity: float | None = Field(default=None, exclude_if=lambda value: value is None)


class ReceiptView(Schema):
    number: int
    operator_name: str
    tax_number: str
    tax_rate_percent: float
    # Included in the ride's final_fare.
    tax_amount: float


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
    # For the driver of a guest, `passenger` is the guest and `guest` is null.
    passenger: RidePassengerView
    guest: GuestView | None
    woman_traveller_confirmed: bool
    has_male_companion: bool
    # The cancelled ride that this one's search replaces.
    previous_ride_id: UUID | None

    pickup: StopView
    drop: StopView
    distance_m: int
    duration_s: int
    route_polyline: str | None
    destination_changed_at: datetime | None
    search_expires_at: datetime
    # The booked time of a scheduled ride.
    pickup_at: datetime | None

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
    # When the oldest carried fee was charged.
    carried_fee_since: datetime | None
    final_fare: float | None
    total_amount: float | None
    fare_lines: list[FareLineView]
    # Null unless the operator's tax details were set when the trip ended.
    receipt: ReceiptView | None
    driven_distance_m: int | None
    driven_duration_s: int | None
    # Part of driven_distance_m, or of the distance behind a trip's cancellation fee, is estimated.
    is_distance_estimated: bool
    is_completed_by_operations: bool
    payment_method: PaymentMethod
    payment: PaymentView | None
    # Of `payment`. Present only for operations.
    bank_reference: str | None = Field(default=None, exclude_if=lambda value: value is None)
    # Set from completion until the ride is paid or reported as not paid.
    collection_due_at: datetime | None
    # The fee that this ride created, by its cancellation or by not being paid. Its driver
    # gets only the latter.
    fee: FeeView | None
    # Empty for the driver.
    refunds: list[RideRefundView]
    # Only for the driver: the fee that this cancelled ride earns.
    cancellation_credit: CancellationCreditView | None
    rating: RatingView | None

    # The passenger's current cancellation fee; on a cancelled ride, the fee that was charged.
    cancellation_fee: float
    free_cancellation_until: datetime | None
    # The fee once the free period has ended.
    late_cancellation_fee: float
    no_show_allowed_at: datetime | None
    # All three are set only while the driver waits at the pickup under a waiting charge.
    free_waiting_until: datetime | None = None
    waiting_per_min: float | None = None
    waiting_interval_min: int | None = None
    # Set when the driver confirmed an arrival far from the pickup.
    distant_arrival_m: int | None
    cancel_cause: CancelCause | None
    cancelled_by: CancelledBy | None
    cancel_reason: CancelReason | None
