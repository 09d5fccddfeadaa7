from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from vahini.domain.enums import RideType
from vahini.schemas.base import Schema
from vahini.schemas.places import Coordinates, Place, PlaceInput


class RouteRequest(Schema):
    pickup: Coordinates
    drop: Coordinates


class RouteView(Schema):
    distance_m: int
    duration_s: int
    polyline: str


class QuoteRequest(Schema):
    pickup: PlaceInput
    drop: PlaceInput
    # Set to quote a scheduled ride.
    pickup_at: AwareDatetime | None = None


class PickupEstimateView(Schema):
    # Null when no driver nearby could be offered this passenger's ride, and for a scheduled one.
    pickup_eta_s: int | None


class FareTermsView(Schema):
    estimated_fare: float
    maximum_fare: float
    included_km: float
    # Part of estimated_fare. Both are 0 unless the pickup is within the night hours.
    night_surcharge: float
    night_surcharge_percent: float
    free_waiting_min: int
    # Charged for each started waiting_interval_min after the free minutes.
    waiting_per_min: float
    waiting_interval_min: int


class QuoteOptionView(PickupEstimateView, FareTermsView):
    # Like pickup_eta_s, among the drivers who accept a male companion.
    pickup_eta_with_companion_s: int | None
    ride_type: RideType
    seats: int


class QuoteView(RouteView):
    id: UUID
    pickup: Place
    drop: Place
    pickup_at: datetime | None
    expires_at: datetime
    carried_fee: float
    carried_fee_since: datetime | None
    # Set when unpaid trips would refuse the booking.
    unpaid_trips_amount: float | None
    options: list[QuoteOptionView]
