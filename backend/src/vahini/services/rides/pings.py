"""Stores a batch of pings, from any number of drivers, in one statement."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from vahini.domain.ride_status import ACTIVE_STATUSES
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

# In the SQL text: a prepared statement with bound statuses cannot use the partial index.
ACTIVE_STATUSES_SQL = ", ".join(f"'{status}'" for status in sorted(ACTIVE_STATUSES))

STORE_AND_PUBLISH = text(f"""
    WITH batch AS (
        SELECT driver_id, lat, lng, heading, accuracy_m,
            -- A ping dated in the future would outrank every valid ping until that time.
            least(to_timestamp(epoch_s), :now) AS at
        FROM unnest(
            CAST(:driver_id AS uuid[]), CAST(:lat AS float8[]), CAST(:lng AS float8[]),
            CAST(:heading AS float8[]), CAST(:accuracy_m AS float8[]), CAST(:epoch_s AS float8[])
        ) AS batch_rows(driver_id, lat, lng, heading, accuracy_m, epoch_s)
    ), upserted_positions AS (
        -- The newest ping of each driver. Writing in driver_id order prevents deadlocks
        -- between the batches of two workers.
        INSERT INTO driver_positions (driver_id, lat, lng, heading, at)
        SELECT DISTINCT ON (driver_id) driver_id, lat, lng, heading, at
        FROM batch
        ORDER BY driver_id, at DESC
        ON CONFLICT (driver_id) DO UPDATE
        SET lat = excluded.lat, lng = excluded.lng, heading = excluded.heading, at = excluded.at
        WHERE driver_positions.at < excluded.at
    ), inserted_pings AS (
        -- The pings of active rides. A duplicate is not returned, so it is not published again.
        INSERT INTO location_pings (ride_id, driver_id, lat, lng, heading, accuracy_m, at)
        SELECT rides.id, batch.driver_id, lat, lng, heading, accuracy_m, at
        FROM batch JOIN rides ON rides.driver_id = batch.driver_id
        WHERE rides.status IN ({ACTIVE_STATUSES_SQL}) AND at >= rides.requested_at
        ORDER BY rides.id, at
        ON CONFLICT DO NOTHING
        RETURNING ride_id, lat, lng, heading, at
    ), event_lines AS (
        -- The recipient and a DriverPingEvent, built here to avoid reading pings back into Python.
        SELECT row_number() OVER (ORDER BY at) AS line_number,
            format(
              '%s {{"type":"driver.ping","rideId":"%s","lat":%s,"lng":%s,"heading":%s,"at":"%s"}}',
              rides.passenger_id, ride_id, lat, lng, coalesce(CAST(heading AS text), 'null'),
              to_char(at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
            ) AS line
        FROM inserted_pings JOIN rides ON rides.id = inserted_pings.ride_id
        WHERE at >= :live_since
    )
    -- One NOTIFY per EVENTS_PER_PAYLOAD lines, oldest first.
    SELECT pg_notify('{CHANNEL}', string_agg(line, chr(10) ORDER BY line_number))
    FROM event_lines
    GROUP BY line_number / {EVENTS_PER_PAYLOAD}
    ORDER BY line_number / {EVENTS_PER_PAYLOAD}
""")


async def store_pings(context: Context, driver_pings: Sequence[DriverPing]) -> None:
    """Update positions, store the pings of active rides and forward them. Ignores duplicates."""
    now = context.get_now()
    pings = [ping for _, ping in driver_pings]
    parameters = {
        "driver_id": _encode_array([driver_id for driver_id, _ in driver_pings]),
        "lat": _encode_array([ping.lat for ping in pings]),
        "lng": _encode_array([ping.lng for ping in pings]),
        "heading": _encode_array([ping.heading for ping in pings]),
        "accuracy_m": _encode_array([ping.accuracy_m for ping in pings]),
        "epoch_s": _encode_array([ping.at for ping in pings]),
        "now": now,
        "live_since": now - MAX_LIVE_PING_AGE,
    }
    async with context.open_autocommit_session() as session:
        connection = await session.connection()
        await connection.execute(STORE_AND_PUBLISH, parameters)


def _encode_array(values: Sequence[UUID | float | datetime | None]) -> str:
    """Return a PostgreSQL array literal, with a datetime as seconds since the epoch.

    For these types it differs from JSON only in its brackets, and psycopg's own list adapter
    takes seven times the CPU.
    """
    elements = to_json(values, temporal_mode="seconds").decode()[1:-1]
    return f"{{{elements}}}"
