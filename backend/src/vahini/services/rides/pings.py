"""Stores a batch of pings, from any number of drivers, in one statement."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    DateTime,
    Double,
    Integer,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on, insert

from vahini.models.driver import DriverPosition
from vahini.models.ride import RIDE_IS_ACTIVE, LocationPing, Ride
from vahini.realtime.publisher import CHANNEL
from vahini.schemas.pings import Ping
from vahini.services.common.context import Context

IDLE_PING_INTERVAL_S = 15
RIDE_PING_INTERVAL_S = 5
STALE_POSITION_AGE_S = 15
# Older pings, from a phone's offline queue, count for the fare but are not sent to the passenger.
MAX_LIVE_PING_AGE = timedelta(seconds=60)

# An event is under 250 bytes, and a NOTIFY payload under 8,000.
EVENTS_PER_PAYLOAD = 30

DriverPing = tuple[UUID, Ping]

BATCH_ROWS = (
    func.json_to_recordset(cast(bindparam("batch_json", type_=Text), JSON))
    .table_valued(
        column("driver_id", Uuid),
        column("lat", Double),
        column("lng", Double),
        column("heading", Double),
        column("accuracy_m", Double),
        column("timestamp", Double),
    )
    .render_derived("batch_rows", with_types=True)
)

# A ping dated in the future would outrank every true ping until that time.
PING_TIME = func.least(
    func.to_timestamp(BATCH_ROWS.c.timestamp), bindparam("now", type_=DateTime(timezone=True))
)

BATCH = select(
    *BATCH_ROWS.c["driver_id", "lat", "lng", "heading", "accuracy_m"], PING_TIME.label("at")
).cte("batch")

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

# The recipient and a DriverPingEvent. Building it here saves reading every ping back into Python.
EVENT_LINE = func.format(
    '%s {"type":"driver.ping","rideId":"%s","lat":%s,"lng":%s,"heading":%s,"at":"%s"}',
    Ride.passenger_id,
    INSERTED_PINGS.c.ride_id,
    INSERTED_PINGS.c.lat,
    INSERTED_PINGS.c.lng,
    func.coalesce(cast(INSERTED_PINGS.c.heading, Text), "null"),
    func.to_char(INSERTED_PINGS.c.at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
)

EVENT_LINES = (
    select(
        EVENT_LINE.label("line"),
        func.row_number().over(order_by=INSERTED_PINGS.c.at).label("number"),
    )
    .join_from(INSERTED_PINGS, Ride, Ride.id == INSERTED_PINGS.c.ride_id)
    .where(INSERTED_PINGS.c.at >= bindparam("live_since"))
    .subquery()
)

PAYLOAD_NUMBER = EVENT_LINES.c.number // literal_column(str(EVENTS_PER_PAYLOAD), Integer)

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


STORE_AND_PUBLISH = (
    select(
        func.pg_notify(
            CHANNEL,
            func.string_agg(EVENT_LINES.c.line, "\n").aggregate_order_by(EVENT_LINES.c.number),
        )
    )
    .group_by(PAYLOAD_NUMBER)
    .order_by(PAYLOAD_NUMBER)
    .add_cte(UPSERT_POSITIONS.cte("upserted_positions"))
)


async def store_pings(context: Context, driver_pings: Sequence[DriverPing]) -> None:
    """Update positions, store the pings of active rides and forward them. Ignores duplicates."""
    now = context.get_now()
    parameters = {
        "batch_json": _encode_batch(driver_pings),
        "now": now,
        "live_since": now - MAX_LIVE_PING_AGE,
    }
    async with context.open_autocommit_session() as session:
        connection = await session.connection()
        await connection.execute(STORE_AND_PUBLISH, parameters)


def _encode_batch(driver_pings: Sequence[DriverPing]) -> str:
    rows = [
        {
            "driver_id": driver_id.hex,
            "lat": ping.lat,
            "lng": ping.lng,
            "heading": ping.heading,
            "accuracy_m": ping.accuracy_m,
            "timestamp": ping.at.timestamp(),
        }
        for driver_id, ping in driver_pings
    ]
    return to_json(rows).decode()
