"""Stores a batch of pings, from any number of drivers, in three statements."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, DateTime, Double, Text, Uuid, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import distinct_on, insert

from vahini.models.driver import DriverPosition
from vahini.models.ride import RIDE_IS_ACTIVE, LocationPing, Ride
from vahini.realtime.publisher import publish_events
from vahini.schemas.events import DriverPingEvent
from vahini.schemas.pings import Ping
from vahini.services.context import Context

IDLE_PING_INTERVAL_S = 15
RIDE_PING_INTERVAL_S = 5
STALE_POSITION_AGE_S = 15
# Older pings, from a phone's offline queue, count for the fare but are not sent to the passenger.
MAX_LIVE_PING_AGE = timedelta(seconds=60)

DriverPing = tuple[UUID, Ping]

BATCH = (
    func.json_to_recordset(cast(bindparam("batch_json", type_=Text), JSON))
    .table_valued(
        column("driver_id", Uuid),
        column("lat", Double),
        column("lng", Double),
        column("heading", Double),
        column("accuracy_m", Double),
        column("at", DateTime(timezone=True)),
    )
    .render_derived("batch", with_types=True)
)

INSERTED_PINGS = (
    insert(LocationPing)
    .from_select(
        ["ride_id", *BATCH.c.keys()],
        select(Ride.id, *BATCH.c)
        .join_from(BATCH, Ride, Ride.driver_id == BATCH.c.driver_id)
        .where(RIDE_IS_ACTIVE, BATCH.c.at >= Ride.requested_at)
        .order_by(Ride.id, BATCH.c.at),
    )
    .on_conflict_do_nothing()
    .returning(*LocationPing.__table__.c)
    .cte("inserted_pings")
)

INSERT_RIDE_PINGS = (
    select(Ride.passenger_id, INSERTED_PINGS)
    .join_from(INSERTED_PINGS, Ride, Ride.id == INSERTED_PINGS.c.ride_id)
    .where(INSERTED_PINGS.c.at >= bindparam("live_since"))
    .order_by(INSERTED_PINGS.c.at)
)

POSITION_COLUMNS = ["driver_id", "lat", "lng", "heading", "at"]

# Rows are written in driver_id order, so that two workers' batches cannot deadlock.
INSERT_POSITIONS = insert(DriverPosition).from_select(
    POSITION_COLUMNS,
    select(*(BATCH.c[name] for name in POSITION_COLUMNS))
    .ext(distinct_on(BATCH.c.driver_id))
    .order_by(BATCH.c.driver_id, BATCH.c.at.desc()),
)

UPSERT_POSITIONS = INSERT_POSITIONS.on_conflict_do_update(
    index_elements=[DriverPosition.driver_id],
    set_={name: INSERT_POSITIONS.excluded[name] for name in POSITION_COLUMNS[1:]},
    where=DriverPosition.at < INSERT_POSITIONS.excluded.at,
)


async def store_pings(context: Context, driver_pings: Sequence[DriverPing]) -> None:
    """Update positions, store the pings of active rides and forward them. Ignores duplicates."""
    now = context.get_now()
    batch_json = encode_batch(driver_pings, now)
    async with context.begin_transaction() as session:
        connection = await session.connection()
        await connection.execute(UPSERT_POSITIONS, {"batch_json": batch_json})
        live_pings = await connection.execute(
            INSERT_RIDE_PINGS, {"batch_json": batch_json, "live_since": now - MAX_LIVE_PING_AGE}
        )
        await publish_events(
            session, [(row.passenger_id, DriverPingEvent.model_validate(row)) for row in live_pings]
        )


def encode_batch(driver_pings: Sequence[DriverPing], now: datetime) -> str:
    rows = [
        {
            "driver_id": driver_id,
            "lat": ping.lat,
            "lng": ping.lng,
            "heading": ping.heading,
            "accuracy_m": ping.accuracy_m,
            # A ping dated in the future would outrank every true ping until that time.
            "at": min(ping.at, now).astimezone(UTC),
        }
        for driver_id, ping in driver_pings
    ]
    return to_json(rows).decode()
