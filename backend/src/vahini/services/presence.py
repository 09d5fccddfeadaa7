"""The sockets that are open on any worker.

A worker's LISTEN connection holds an advisory lock, so a killed worker's rows are void at once.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Select, delete, func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.account import User
from vahini.models.message import OpenSocket
from vahini.services.context import Context

WORKER_IS_GONE = func.pg_try_advisory_xact_lock_shared(OpenSocket.worker_key, type_=Boolean)


@asynccontextmanager
async def record_presence(context: Context, user: User, worker_key: int) -> AsyncIterator[None]:
    open_socket = OpenSocket(user_id=user.id, worker_key=worker_key)
    async with context.begin_transaction() as session:
        session.add(open_socket)
    try:
        yield
    finally:
        # Without a database the worker's lock is gone too, which voids the row.
        with suppress(OperationalError):
            async with context.begin_transaction() as session:
                await session.execute(delete(OpenSocket).where(OpenSocket.id == open_socket.id))


async def has_open_socket(session: AsyncSession, user_id: UUID) -> bool:
    workers_gone = await session.scalars(
        select(WORKER_IS_GONE).where(OpenSocket.user_id == user_id)
    )
    return not all(workers_gone)


def select_socket_count() -> Select[Any]:
    counts_by_worker = (
        select(func.count().label("socket_count"), WORKER_IS_GONE.label("is_gone"))
        .group_by(OpenSocket.worker_key)
        .subquery()
    )
    return select(func.sum(counts_by_worker.c.socket_count)).where(~counts_by_worker.c.is_gone)
