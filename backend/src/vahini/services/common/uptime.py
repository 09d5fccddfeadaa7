"""How long the service has been able to receive requests.

A driver ping timeout expires only once the uptime has reached it too, so that downtime
of the server or the database never counts against the driver.
"""

import math
import time
from datetime import datetime, timedelta

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.monitoring import Heartbeat
from vahini.services.common.context import Context

MAX_HEARTBEAT_GAP = timedelta(seconds=15)

SELECT_HEARTBEAT = select(Heartbeat.recorded_at, Heartbeat.outage_ended_at)


class HeartbeatRecorder:
    """One per worker. An outage is a gap in the heartbeats of all workers together."""

    def __init__(self) -> None:
        self._last_success_s = -math.inf

    async def record_heartbeat(self, context: Context) -> None:
        started_s = time.monotonic()
        now = context.get_now()
        changes: dict[str, object] = {"recorded_at": func.greatest(Heartbeat.recorded_at, now)}
        # While this worker's own heartbeats are continuous, a gap is only a step of the clock.
        if started_s - self._last_success_s > MAX_HEARTBEAT_GAP.total_seconds():
            changes["outage_ended_at"] = case(
                (Heartbeat.recorded_at < now - MAX_HEARTBEAT_GAP, now),
                else_=Heartbeat.outage_ended_at,
            )
        async with context.open_autocommit_session() as session:
            await session.execute(
                insert(Heartbeat)
                .values(recorded_at=now)
                .on_conflict_do_update(index_elements=[Heartbeat.id], set_=changes)
            )
        self._last_success_s = started_s


async def get_uptime(session: AsyncSession, now: datetime) -> timedelta:
    recorded_at, outage_ended_at = (await session.execute(SELECT_HEARTBEAT)).first() or (None, None)
    return calculate_uptime(recorded_at, outage_ended_at, now)


def calculate_uptime(
    heartbeat_at: datetime | None, outage_ended_at: datetime | None, now: datetime
) -> timedelta:
    """Return the time since the last outage, or `timedelta.max` if there was none."""
    if heartbeat_at is None:
        return timedelta.max
    if now - heartbeat_at > MAX_HEARTBEAT_GAP:
        # The outage has only just ended, and no worker has recorded that yet.
        return timedelta(0)
    return timedelta.max if outage_ended_at is None else now - outage_ended_at


async def has_uptime(context: Context, duration: timedelta, now: datetime) -> bool:
    async with context.open_autocommit_session() as session:
        return await get_uptime(session, now) >= duration
