"""Loads a ride and the related data of its view in one Core query, without ORM overhead."""

from dataclasses import dataclass, fields
from datetime import date, datetime
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Result,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import (
    CancelCause,
    CancelledBy,
    CancelReason,
    PaymentMethod,
    RideType,
    VehicleColour,
    Verification,
)
from vahini.domain.fare import Receipt
from vahini.domain.guest import Guest
from vahini.domain.ride_status import RideStatus
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.monitoring import Heartbeat
from vahini.models.payment import Payment, PendingFee
from vahini.models.ride import RIDE_IS_ACTIVE, Rating, Ride
from vahini.services.rides.payment_views import RIDE_REFUNDS_COLUMN, FeeJson


class StopJson(TypedDict):
    lat: float
    lng: float
    label: str
    area: str


class PaymentJson(TypedDict):
    """The keys that are read by name. PaymentView validates the others."""

    provider_ref: str | None


@dataclass(slots=True)
class RideRow:
    """Each field is its entry in DERIVED_COLUMNS, or else the `rides` column of the same name.

    Reading an attribute of a SQLAlchemy Row is many times slower, and a view reads about sixty.
    """

    id: UUID
    version: int
    status: RideStatus
    quote_id: UUID
    previous_ride_id: UUID | None
    ride_type: RideType
    woman_traveller_confirmed: bool
    has_male_companion: bool

    passenger_id: UUID
    passenger_name: str
    passenger_deleted_at: datetime | None
    passenger_erased_at: datetime | None
    guest: Guest | None

    pickup: StopJson
    drop: StopJson
    distance_m: int
    duration_s: int
    route_polyline: str | None
    destination_changed_at: datetime | None
    search_expires_at: datetime
    pickup_at: datetime | None

    driver_id: UUID | None
    driver_name: str | None
    driver_verification: Verification | None
    driver_rating_sum: int
    driver_rating_count: int
    driver_deleted_at: datetime | None
    driver_erased_at: datetime | None
    driver_checked_in_at: datetime | None
    is_check_in_confirmed: bool | None
    driver_approved_at: datetime | None
    licence_valid_until: date | None
    insurance_valid_until: date | None
    police_check_valid_until: date | None
    vehicle_colour: VehicleColour | None
    vehicle_model: str | None
    vehicle_plate: str | None
    approach_polyline: str | None
    approach_distance_m: int | None
    approach_duration_s: int | None
    distant_arrival_m: int | None

    code: str
    code_locked_until: datetime | None

    estimated_fare: Decimal
    maximum_fare: Decimal
    carried_fee: Decimal
    carried_fee_since: datetime | None
    final_fare: Decimal | None
    fare_lines: list[dict[str, object]]
    receipt: Receipt | None
    driven_distance_m: int | None
    driven_duration_s: int | None
    is_distance_estimated: bool
    is_completed_by_operations: bool
    payment_method: PaymentMethod
    payment: PaymentJson | None
    collection_due_at: datetime | None
    fee: FeeJson | None
    refunds: list[dict[str, object]] | None
    rating: dict[str, object] | None

    late_cancellation_fee: str
    cancelled_by: CancelledBy | None
    cancel_cause: CancelCause | None
    cancel_reason: CancelReason | None

    requested_at: datetime
    matched_at: datetime | None
    arriving_at: datetime | None
    arrived_at: datetime | None
    in_trip_at: datetime | None
    completed_at: datetime | None
    cancelled_at: datetime | None

    # None once the ride has ended.
    driver_position: dict[str, object] | None
    heartbeat_at: datetime | None
    outage_ended_at: datetime | None


RideRowQuery = Select[*tuple[Any, ...]]

rides = Ride.__table__
passengers = User.__table__.alias("passengers")
drivers = User.__table__.alias("drivers")
profiles = DriverProfile.__table__
payments = Payment.__table__.alias()
fees = PendingFee.__table__.alias()
positions = DriverPosition.__table__.alias()
heartbeats = Heartbeat.__table__
ratings = Rating.__table__.alias()

# JSON values stay dictionaries and lists, since the view validates them anyway.
DERIVED_COLUMNS: dict[str, ColumnElement[Any]] = {
    "pickup": type_coerce(rides.c.pickup, JSONB),
    "drop": type_coerce(rides.c.drop, JSONB),
    "fare_lines": type_coerce(rides.c.fare_lines, JSONB),
    "late_cancellation_fee": type_coerce(rides.c.tariff, JSONB)["cancel_fee"].astext,
    "passenger_name": passengers.c.name,
    "passenger_deleted_at": passengers.c.deleted_at,
    "passenger_erased_at": passengers.c.erased_at,
    "driver_name": profiles.c.verified_name,
    "driver_verification": profiles.c.verification,
    "driver_rating_sum": func.coalesce(profiles.c.rating_sum, literal_column("0")),
    "driver_rating_count": func.coalesce(profiles.c.rating_count, literal_column("0")),
    "driver_checked_in_at": profiles.c.checked_in_at,
    "is_check_in_confirmed": profiles.c.is_check_in_confirmed,
    "driver_approved_at": profiles.c.approved_at,
    "licence_valid_until": profiles.c.licence_valid_until,
    "insurance_valid_until": profiles.c.insurance_valid_until,
    "police_check_valid_until": profiles.c.police_check_valid_until,
    "driver_deleted_at": drivers.c.deleted_at,
    "driver_erased_at": drivers.c.erased_at,
    "payment": func.to_json(payments.table_valued()),
    "fee": func.to_json(fees.table_valued()),
    "rating": func.to_json(ratings.table_valued()),
    "refunds": RIDE_REFUNDS_COLUMN,
    "driver_position": func.to_json(positions.table_valued()),
    "heartbeat_at": select(heartbeats.c.recorded_at).scalar_subquery(),
    "outage_ended_at": select(heartbeats.c.outage_ended_at).scalar_subquery(),
}


def _get_column(name: str) -> ColumnElement[Any]:
    return DERIVED_COLUMNS[name].label(name) if name in DERIVED_COLUMNS else rides.c[name]


RIDE_ROW_QUERY: RideRowQuery = select(
    *(_get_column(field.name) for field in fields(RideRow))
).select_from(
    rides.join(passengers, passengers.c.id == rides.c.passenger_id)
    .outerjoin(profiles, profiles.c.user_id == rides.c.driver_id)
    .outerjoin(drivers, drivers.c.id == rides.c.driver_id)
    .outerjoin(payments, (payments.c.ride_id == rides.c.id) & payments.c.is_current)
    .outerjoin(fees, fees.c.ride_id == rides.c.id)
    .outerjoin(ratings, ratings.c.ride_id == rides.c.id)
    .outerjoin(positions, (positions.c.driver_id == rides.c.driver_id) & RIDE_IS_ACTIVE)
)
# Built once: SQLAlchemy computes a cache key over all columns for each new statement object.
RIDE_ROW_BY_ID = RIDE_ROW_QUERY.where(rides.c.id == bindparam("ride_id"))


async def execute_row_query(
    session: AsyncSession, query: RideRowQuery, **parameters: object
) -> Result[*tuple[Any, ...]]:
    """The connection skips the ORM's result processing, and also its automatic flush."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(query, parameters)


async def fetch_ride_rows(
    session: AsyncSession, query: RideRowQuery, **parameters: object
) -> list[RideRow]:
    result = await execute_row_query(session, query, **parameters)
    return [RideRow(*row) for row in result.all()]


async def find_ride_row(session: AsyncSession, *conditions: ColumnElement[bool]) -> RideRow | None:
    rows = await fetch_ride_rows(session, RIDE_ROW_QUERY.where(*conditions))
    return rows[0] if rows else None


async def load_ride_row(session: AsyncSession, ride: Ride) -> RideRow:
    [row] = await fetch_ride_rows(session, RIDE_ROW_BY_ID, ride_id=ride.id)
    return row
