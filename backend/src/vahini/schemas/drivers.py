from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import StrictBool

from vahini.domain.enums import (
    DocumentPart,
    OfferStatus,
    PaymentMethod,
    PaymentStatus,
    RideType,
    VehicleColour,
    Verification,
)
from vahini.domain.geo import Point, calculate_coarse_bearing, coarsen_point
from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import Schema
from vahini.schemas.documents import DocumentView


class AvailabilityRequest(Schema):
    online: StrictBool


class DriverPreferencesRequest(Schema):
    # An omitted field keeps its value.
    accepts_male_companion: StrictBool | None = None
    vehicle_colour: VehicleColour | None = None


class OfferAnswer(Schema):
    ride_id: UUID
    accepted: StrictBool


class VehicleView(Schema):
    type: RideType
    model: str
    plate: str
    seats: int
    colour: VehicleColour | None


class DriverProfileView(Schema):
    # Null until the driver has submitted documents.
    verification: Verification | None
    submitted_at: datetime | None
    rejection_reason: str | None
    rejected_parts: list[DocumentPart]
    # With `verification=rejected`: the driver was approved until that decision.
    is_approval_withdrawn: bool = False
    online: bool
    # Why the server took the driver offline. Cleared by going online.
    offline_reason: Literal["offers_missed"] | None
    accepts_male_companion: bool
    rating_avg: float | None
    vehicle: VehicleView | None
    selfie_url: str | None
    # For an approved driver: going online, and the next offer, need a new selfie.
    is_selfie_required: bool
    selfie_valid_until: datetime | None
    documents: list[DocumentView]


class TripOutline(Schema):
    """The centre of the pickup's grid cell, about 1.1 km wide, and the trip's direction."""

    lat: float
    lng: float
    # Degrees clockwise from north, a multiple of 45.
    bearing: int

    @classmethod
    def from_stops(cls, pickup: Point, drop: Point) -> Self:
        center = coarsen_point(pickup)
        return cls(lat=center.lat, lng=center.lng, bearing=calculate_coarse_bearing(pickup, drop))


class OfferView(Schema):
    ride_id: UUID
    offered_at: datetime
    expires_at: datetime
    ride_type: RideType
    payment_method: PaymentMethod
    estimated_fare: float
    # estimated_fare less the commission.
    driver_earning: float
    carried_fee: float
    has_male_companion: bool
    pickup_area: str
    pickup_distance_m: int
    pickup_duration_s: int
    drop_area: str
    distance_m: int
    duration_s: int
    # The booked time of a scheduled ride.
    pickup_at: datetime | None
    outline: TripOutline | None = None


class PastOfferView(Schema):
    ride_id: UUID
    offered_at: datetime
    status: OfferStatus
    pickup_area: str
    drop_area: str
    fare: float
    payment_method: PaymentMethod
    # Both are null unless the driver accepted the offer.
    ride_status: RideStatus | None
    payment_status: PaymentStatus | None
