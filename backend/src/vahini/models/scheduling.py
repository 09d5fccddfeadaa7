from datetime import datetime, time
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import PaymentMethod, RideType
from vahini.domain.fare import Tariff
from vahini.domain.guest import Guest
from vahini.domain.scheduled_ride import PENDING_STATUSES, ScheduledRideStatus
from vahini.domain.stop import Stop
from vahini.models.account import User
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, inline_values
from vahini.models.driver import DriverProfile

OVERLAP_CONSTRAINT_NAME = "ex_scheduled_rides_reservation_overlap"


class TripRequest:
    """The columns that a series passes on to each of its occurrences."""

    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ride_type: Mapped[RideType]
    payment_method: Mapped[PaymentMethod]
    has_male_companion: Mapped[bool]
    pickup: Mapped[Stop] = mapped_column(TypedJson(Stop))
    drop: Mapped[Stop] = mapped_column(TypedJson(Stop))
    guest: Mapped[Guest | None] = mapped_column(TypedJson(Guest))

    def get_trip_request(self) -> dict[str, object]:
        return {name: getattr(self, name) for name in TripRequest.__annotations__}


class RideSeries(TripRequest, Base):
    """A weekly repetition. The row is deleted when the series ends."""

    __tablename__ = "ride_series"
    __table_args__ = (Index(None, "passenger_id"),)

    id: Mapped[UuidPrimaryKey]
    # ISO weekdays and wall-clock time, in the service's time zone.
    weekdays: Mapped[list[int]] = mapped_column(TypedJson(list[int]))
    local_time: Mapped[time]
    # The first occurrence that is not created yet, and when to try to create it.
    next_pickup_at: Mapped[datetime]
    extend_at: Mapped[datetime] = mapped_column(index=True)
    consecutive_no_show_count: Mapped[int] = mapped_column(default=0)


class ScheduledRide(TripRequest, Base):
    """Lock the passenger's row before this one."""

    __tablename__ = "scheduled_rides"
    __table_args__ = (
        CheckConstraint("status <> 'reserved' OR driver_id IS NOT NULL", name="reserved_driver"),
        UniqueConstraint("series_id", "pickup_at"),
        Index(None, "passenger_id", "pickup_at", "id"),
        ExcludeConstraint(
            ("driver_id", "="),
            (func.tstzrange(column("pickup_at"), column("busy_until")), "&&"),
            where=text("driver_id IS NOT NULL AND status IN ('reserved', 'dispatched')"),
            name=OVERLAP_CONSTRAINT_NAME,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    status: Mapped[ScheduledRideStatus]
    # Also the quote_id of its Ride and of that ride's replacements. An occurrence that the
    # server priced has a random one.
    quote_id: Mapped[UUID] = mapped_column(unique=True)
    series_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("ride_series.id", ondelete="SET NULL")
    )
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    # The driver who holds the reservation.
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("driver_profiles.user_id"))

    distance_m: Mapped[int]
    duration_s: Mapped[int]
    route_polyline: Mapped[str]
    follows_streets: Mapped[bool]
    tariff: Mapped[Tariff] = mapped_column(TypedJson(Tariff))
    estimated_fare: Mapped[Decimal]
    maximum_fare: Mapped[Decimal]
    # The fees that the quote showed. The Ride carries those that are still open at dispatch.
    fee_ids: Mapped[list[UUID]] = mapped_column(TypedJson(list[UUID]), default=list)

    created_at: Mapped[datetime]
    pickup_at: Mapped[datetime] = mapped_column(index=True)
    # The expected drop time plus RESERVATION_GAP.
    busy_until: Mapped[datetime]
    # Until then, only the passenger's regular drivers see the ride.
    public_at: Mapped[datetime]
    # Deadlines of the jobs. Null when the job has nothing left to do.
    remind_at: Mapped[datetime | None]
    dispatch_check_at: Mapped[datetime | None]
    attendance_check_at: Mapped[datetime | None]

    passenger: Mapped[User] = relationship(lazy="raise", viewonly=True)
    driver: Mapped[DriverProfile | None] = relationship(lazy="raise", viewonly=True)
    series: Mapped[RideSeries | None] = relationship(lazy="raise", viewonly=True)

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES


SCHEDULED_RIDE_IS_PENDING = ScheduledRide.status.in_(inline_values(PENDING_STATUSES))
SCHEDULED_RIDE_IS_OPEN = ScheduledRide.status.in_(inline_values([ScheduledRideStatus.OPEN]))
SCHEDULED_RIDE_IS_RESERVED = ScheduledRide.status.in_(inline_values([ScheduledRideStatus.RESERVED]))

Index(
    "ix_scheduled_rides_open",
    ScheduledRide.ride_type,
    ScheduledRide.pickup_at,
    ScheduledRide.id,
    postgresql_where=SCHEDULED_RIDE_IS_OPEN,
)
Index(
    "ix_scheduled_rides_pending",
    ScheduledRide.status,
    ScheduledRide.pickup_at,
    ScheduledRide.id,
    postgresql_where=SCHEDULED_RIDE_IS_PENDING,
)
Index(
    "ix_scheduled_rides_driver",
    ScheduledRide.driver_id,
    ScheduledRide.pickup_at,
    ScheduledRide.id,
    postgresql_where=ScheduledRide.driver_id.is_not(None),
)
for deadline in (
    ScheduledRide.remind_at,
    ScheduledRide.dispatch_check_at,
    ScheduledRide.attendance_check_at,
):
    Index(None, deadline, postgresql_where=deadline.is_not(None))


class RegularDriver(Base):
    __tablename__ = "regular_drivers"

    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(
        ForeignKey("driver_profiles.user_id"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
