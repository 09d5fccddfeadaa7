"""A ride with what its view shows, as one Core row, which is cheaper than ORM objects."""

from types import SimpleNamespace
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, func, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.account import User
from vahini.models.base import TypedJson
from vahini.models.driver import DriverProfile
from vahini.models.payment import Payment, PendingFee
from vahini.models.ride import Rating, Ride
from vahini.services.rides.payment_views import RIDE_REFUNDS_COLUMN

# Reading an attribute of a SQLAlchemy Row is many times slower, and a view reads about sixty.
RideRow = SimpleNamespace
RideRowQuery = Select[*tuple[Any, ...]]

rides = Ride.__table__
passengers = User.__table__.alias("passengers")
drivers = User.__table__.alias("drivers")
profiles = DriverProfile.__table__
payments = Payment.__table__.alias()
fees = PendingFee.__table__.alias()
ratings = Rating.__table__.alias()

# JSON values stay dictionaries and lists, since the view validates them anyway.
RIDE_ROW_QUERY: RideRowQuery = select(
    *(column for column in rides.c if not isinstance(column.type, TypedJson)),
    type_coerce(rides.c.pickup, JSONB).label("pickup"),
    type_coerce(rides.c.drop, JSONB).label("drop"),
    type_coerce(rides.c.fare_lines, JSONB).label("fare_lines"),
    type_coerce(rides.c.tariff, JSONB)["cancel_fee"].astext.label("late_cancellation_fee"),
    passengers.c.name.label("passenger_name"),
    passengers.c.deleted_at.label("passenger_deleted_at"),
    passengers.c.erased_at.label("passenger_erased_at"),
    profiles.c.verified_name.label("driver_name"),
    profiles.c.verification.label("driver_verification"),
    profiles.c.rating_sum.label("driver_rating_sum"),
    profiles.c.rating_count.label("driver_rating_count"),
    drivers.c.deleted_at.label("driver_deleted_at"),
    drivers.c.erased_at.label("driver_erased_at"),
    func.to_json(payments.table_valued()).label("payment"),
    func.to_json(fees.table_valued()).label("fee"),
    func.to_json(ratings.table_valued()).label("rating"),
    RIDE_REFUNDS_COLUMN,
).select_from(
    rides.join(passengers, passengers.c.id == rides.c.passenger_id)
    .outerjoin(profiles, profiles.c.user_id == rides.c.driver_id)
    .outerjoin(drivers, drivers.c.id == rides.c.driver_id)
    .outerjoin(payments, (payments.c.ride_id == rides.c.id) & payments.c.is_current)
    .outerjoin(fees, fees.c.ride_id == rides.c.id)
    .outerjoin(ratings, ratings.c.ride_id == rides.c.id)
)
# Built once: SQLAlchemy computes a cache key over all columns for each new statement object.
RIDE_ROW_BY_ID = RIDE_ROW_QUERY.where(rides.c.id == bindparam("ride_id"))


async def fetch_ride_rows(
    session: AsyncSession, query: RideRowQuery, **parameters: object
) -> list[RideRow]:
    """The connection skips the ORM's result processing, and also its automatic flush."""
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(query, parameters)
    names = list(result.keys())
    return [RideRow(**dict(zip(names, row, strict=True))) for row in result.all()]


async def find_ride_row(session: AsyncSession, *conditions: ColumnElement[bool]) -> RideRow | None:
    rows = await fetch_ride_rows(session, RIDE_ROW_QUERY.where(*conditions))
    return rows[0] if rows else None


async def load_ride_row(session: AsyncSession, ride: Ride) -> RideRow:
    [row] = await fetch_ride_rows(session, RIDE_ROW_BY_ID, ride_id=ride.id)
    return row
