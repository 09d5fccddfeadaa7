"""Locks of scheduled rides and series. The passenger's row is always locked first."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.scheduling import RideSeries, ScheduledRide
from vahini.services.common.context import Context
from vahini.services.rides.locking import process_with_passenger_lock

Row = TypeVar("Row", ScheduledRide, RideSeries)

# Per run. Shutdown waits for a running job, so a backlog is left to later runs.
BATCH_SIZE = 200


async def lock_scheduled_ride(
    session: AsyncSession, scheduled_ride_id: UUID, *conditions: ColumnElement[bool]
) -> ScheduledRide:
    passenger_id = await session.scalar(
        select(User.id)
        .join(ScheduledRide, ScheduledRide.passenger_id == User.id)
        .where(ScheduledRide.id == scheduled_ride_id, *conditions)
        .with_for_update(of=User, key_share=True)
    )
    if passenger_id is None:
        raise NotFoundError(f"scheduled_ride_id={scheduled_ride_id} was not found")
    return await session.get_one(
        ScheduledRide,
        scheduled_ride_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )


async def process_due_rows(
    context: Context,
    model: type[Row],
    deadline: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    handle_row: Callable[[Context, AsyncSession, Row], Awaitable[None]],
) -> None:
    """Handle each due row in its own transaction. A locked passenger is left to the next run."""
    is_due = deadline <= context.get_now()
    async with context.open_autocommit_session() as session:
        due_keys = await session.execute(
            select(model.id, model.passenger_id).where(is_due).order_by(deadline).limit(BATCH_SIZE)
        )

    async def handle_if_due(session: AsyncSession, row_id: UUID) -> None:
        query = select(model).where(model.id == row_id, is_due)
        if row := await session.scalar(query.with_for_update(key_share=True)):
            await handle_row(context, session, row)

    await process_with_passenger_lock(context, due_keys, handle_if_due)
