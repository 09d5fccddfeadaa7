from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.driven_distance import Fix
from vahini.domain.enums import (
    CancelCause,
    CancelledBy,
    CancelReason,
    PaymentMethod,
    RideType,
    VehicleColour,
)
from vahini.domain.fare import FareLine, Receipt, Tariff
from vahini.domain.guest import Guest
from vahini.domain.ride_status import ACTIVE_STATUSES, RideStatus
from vahini.domain.stop import Stop
from vahini.domain.trip_progress import Track
from vahini.models.account import User
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, inline_values
from vahini.models.driver import DriverProfile
from vahini.models.payment import Payment

BOOKING_COLUMNS = (
    "passenger_id",
    "quote_id",
    "ride_type",
    "payment_method",
    "woman_traveller_confirmed",
    "has_male_companion",
    "pickup",
    "drop",
    "distance_m",
    "duration_s",
    "route_polyline",
    "follows_streets",
    "tariff",
    "estimated_fare",
    "maximum_fare",
    "was_handed_over",
    "pickup_at",
    "guest",
)

STATUS_TIME_COLUMNS = {status: f"{status}_at" for status in RideStatus}


def collect_status_times(ride: object) -> dict[RideStatus, datetime]:
    """`ride` is a Ride, or a row with its columns."""
    return {
        status: time
        for status, column_name in STATUS_TIME_COLUMNS.items()
        if (time := getattr(ride, column_name)) is not None
    }


def calculate_total_amount(final_fare: Decimal | None, carried_fee: Decimal) -> Decimal | None:
    return None if final_fare is None else final_fare + carried_fee


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),)

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    stars: Mapped[int]
    comment: Mapped[str | None]


class Ride(Base):
    __tablename__ = "rides"
    __table_args__ = (
        CheckConstraint("woman_traveller_confirmed", name="woman_traveller_confirmed"),
        Index(None, "passenger_id", "requested_at", "id"),
        Index(None, "driver_id", "requested_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Incremented with every published change, so that clients can ignore stale data.
    version: Mapped[int] = mapped_column(default=0)
    status: Mapped[RideStatus]
    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # No foreign key: a ride outlives its quote.
    quote_id: Mapped[UUID]
    ride_type: Mapped[RideType]
    payment_method: Mapped[PaymentMethod]
    woman_traveller_confirmed: Mapped[bool]
    has_male_companion: Mapped[bool]
    # The traveller, if not the passenger, who is then the booker.
    guest: Mapped[Guest | None] = mapped_column(TypedJson(Guest))
    previous_ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))
    skipped_driver_ids: Mapped[list[UUID]] = mapped_column(TypedJson(list[UUID]), default=list)

    pickup: Mapped[Stop] = mapped_column(TypedJson(Stop))
    drop: Mapped[Stop] = mapped_column(TypedJson(Stop))
    distance_m: Mapped[int]
    duration_s: Mapped[int]
    # Null once the passenger's data is erased.
    route_polyline: Mapped[str | None]
    follows_streets: Mapped[bool]
    destination_changed_at: Mapped[datetime | None]
    search_expires_at: Mapped[datetime]
    # The booked time of a scheduled ride. Null for an on-demand ride.
    pickup_at: Mapped[datetime | None]
    # Gets the first offer, at any distance. Cleared when that offer ends without acceptance.
    reserved_driver_id: Mapped[UUID | None]

    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("driver_profiles.user_id"))
    vehicle_model: Mapped[str | None]
    vehicle_colour: Mapped[VehicleColour | None]
    vehicle_plate: Mapped[str | None]
    approach_polyline: Mapped[str | None]
    approach_distance_m: Mapped[int | None]
    approach_duration_s: Mapped[int | None]
    distant_arrival_m: Mapped[int | None]
    # When the vehicle left the pickup without the code. Cleared by the answer "not in the vehicle".
    left_pickup_at: Mapped[datetime | None]
    # Not null while the replacement search waits for that answer: the fees that it will carry.
    deferred_replacement_fee_ids: Mapped[list[UUID] | None] = mapped_column(TypedJson(list[UUID]))

    code: Mapped[str]
    failed_code_attempt_count: Mapped[int] = mapped_column(default=0)
    code_locked_until: Mapped[datetime | None]

    tariff: Mapped[Tariff] = mapped_column(TypedJson(Tariff))
    estimated_fare: Mapped[Decimal]
    maximum_fare: Mapped[Decimal]
    carried_fee: Mapped[Decimal] = mapped_column(default=Decimal(0))
    carried_fee_since: Mapped[datetime | None]
    final_fare: Mapped[Decimal | None]
    fare_lines: Mapped[list[FareLine]] = mapped_column(TypedJson(list[FareLine]), default=list)
    receipt: Mapped[Receipt | None] = mapped_column(TypedJson(Receipt))
    driven_distance_m: Mapped[int | None]
    driven_duration_s: Mapped[int | None]
    is_distance_estimated: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_completed_by_operations: Mapped[bool] = mapped_column(default=False, server_default="false")
    collection_due_at: Mapped[datetime | None]

    is_night_shared: Mapped[bool] = mapped_column(default=False)
    was_handed_over: Mapped[bool] = mapped_column(default=False)
    # When SOS and share links end. Not derived from completed_at, which can be backdated.
    safety_ends_at: Mapped[datetime | None]

    # The maximum cancellation fee until held_fee_expires_at.
    held_fee: Mapped[Decimal | None]
    held_fee_expires_at: Mapped[datetime | None]
    cancelled_by: Mapped[CancelledBy | None]
    cancel_cause: Mapped[CancelCause | None]
    cancel_reason: Mapped[CancelReason | None]

    # One column for each RideStatus, named "<status>_at".
    requested_at: Mapped[datetime] = mapped_column(index=True)
    matched_at: Mapped[datetime | None]
    arriving_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    in_trip_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    passenger: Mapped[User] = relationship(lazy="raise", viewonly=True)
    driver: Mapped[DriverProfile | None] = relationship(lazy="raise", viewonly=True)
    payment: Mapped[Payment | None] = relationship(
        primaryjoin="and_(Payment.ride_id == Ride.id, Payment.is_current)",
        lazy="raise",
        viewonly=True,
    )

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES

    @property
    def may_carry_passenger_without_code(self) -> bool:
        return self.left_pickup_at is not None and self.in_trip_at is None

    @property
    def ended_at(self) -> datetime | None:
        return self.completed_at or self.cancelled_at

    @property
    def waiting_since(self) -> datetime | None:
        """None unless the vehicle arrived at the pickup and stayed there."""
        was_at_pickup = self.distant_arrival_m is None and self.left_pickup_at is None
        if self.arrived_at is None or not was_at_pickup:
            return None
        return max(self.arrived_at, self.pickup_at or self.arrived_at)

    @property
    def waiting_s(self) -> int:
        """0 until the trip starts."""
        if self.waiting_since is None or self.in_trip_at is None:
            return 0
        return max(int((self.in_trip_at - self.waiting_since).total_seconds()), 0)

    @property
    def amount_due(self) -> Decimal:
        return self.total_amount or self.carried_fee

    @property
    def total_amount(self) -> Decimal | None:
        return calculate_total_amount(self.final_fare, self.carried_fee)

    @property
    def status_times(self) -> dict[RideStatus, datetime]:
        return collect_status_times(self)

    def has_safety_features_at(self, at: datetime) -> bool:
        """SOS and sharing are available from matching until safety_ends_at."""
        has_ended = self.safety_ends_at is not None and at > self.safety_ends_at
        return self.driver_id is not None and not has_ended

    def set_status(self, status: RideStatus, at: datetime) -> None:
        self.status = status
        setattr(self, f"{status}_at", at)

    def copy_booking(self) -> "Ride":
        """Return a new ride with this one's booking and price, whose search skips its driver."""
        return Ride(
            previous_ride_id=self.id,
            skipped_driver_ids=[*self.skipped_driver_ids, self.driver_id],
            **{name: getattr(self, name) for name in BOOKING_COLUMNS},
        )


RIDE_IS_ACTIVE = Ride.status.in_(inline_values(ACTIVE_STATUSES))
RIDE_IS_CANCELLED = Ride.status.in_(inline_values([RideStatus.CANCELLED]))
RIDE_IS_SEARCHING = Ride.status.in_(inline_values([RideStatus.REQUESTED]))

Index("uq_rides_active_passenger", Ride.passenger_id, unique=True, postgresql_where=RIDE_IS_ACTIVE)
Index("uq_rides_active_driver", Ride.driver_id, unique=True, postgresql_where=RIDE_IS_ACTIVE)
Index("ix_rides_active", Ride.requested_at, Ride.id, postgresql_where=RIDE_IS_ACTIVE)
Index(
    "ix_rides_collecting",
    Ride.collection_due_at,
    postgresql_where=Ride.collection_due_at.is_not(None),
)
Index(
    "ix_rides_cancelled_passenger",
    Ride.passenger_id,
    Ride.requested_at,
    Ride.id,
    postgresql_where=RIDE_IS_CANCELLED,
)
Index(
    "ix_rides_cancelled_driver",
    Ride.driver_id,
    Ride.requested_at,
    Ride.id,
    postgresql_where=RIDE_IS_CANCELLED,
)
Index("ix_rides_with_guest", Ride.requested_at, postgresql_where=Ride.guest.is_not(None))
Index("ix_rides_searching", Ride.requested_at, postgresql_where=RIDE_IS_SEARCHING)


class TripMeter(Base):
    """Exists while a trip is under way, so the passenger's positions do not outlive it."""

    __tablename__ = "trip_meters"

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    # A checkpoint for reads of the ride. It misses older pings that arrive after it.
    track: Mapped[Track | None] = mapped_column(TypedJson(Track))
    # The passenger's last fix before each destination change, and the newest one.
    passenger_fixes: Mapped[list[Fix]] = mapped_column(TypedJson(list[Fix]), default=list)


class LocationPing(Base):
    """No foreign keys: checking them would lock two rows for every ping."""

    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "at", postgresql_using="brin"),)

    ride_id: Mapped[UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    driver_id: Mapped[UUID]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    heading: Mapped[float | None] = mapped_column(Double)
    accuracy_m: Mapped[float | None] = mapped_column(Double)
