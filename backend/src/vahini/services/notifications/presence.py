"""The sockets that are open on any worker.

A worker's LISTEN connection holds an advisory lock, so a killed worker's rows are invalid at once.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Boolean, Select, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.account import User
from vahini.models.message import OpenSocket
from vahini.services.common.context import Context

WORKER_LOCK_IS_RELEASED = func.pg_try_advisory_xact_lock_shared(
    OpenSocket.worker_key, type_=Boolean
)
# No autoflush: the result does not depend on pending changes, and a flush would split their UPDATE.
SELECT_DISCONNECTED_USER = (
    select(User)
    .where(
        User.id == bindparam("user_id"),
        select(func.bool_and(WORKER_LOCK_IS_RELEASED))
        .where(OpenSocket.user_id == bindparam("user_id"))
        .scalar_subquery()
        .is_not(False),
    )
    .execution_options(autoflush=False)
)


@asynccontextmanager
async def record_presence(context: Context, user: User, worker_key: int) -> AsyncIterator[None]:
    socket_id = await _insert_open_socket(context, user, worker_key)
    try:
        yield
    finally:
        await _delete_open_socket(context, socket_id)


async def _insert_open_socket(context: Context, user: User, worker_key: int) -> UUID:
    socket_id = uuid4()
    async with context.open_autocommit_session() as session:
        await session.execute(
            insert(OpenSocket).values(id=socket_id, user_id=user.id, worker_key=worker_key)
        )
    return socket_id


async def _delete_open_socket(context: Context, socket_id: UUID) -> None:
    """Retry on PoolTimeoutError: a stale row would suppress the user's SMS fallback. After an
    OperationalError the worker's lock is released too, which invalidates the row."""
    with suppress(OperationalError):
        while True:
            with suppress(PoolTimeoutError):
                async with context.open_autocommit_session() as session:
                    await session.execute(delete(OpenSocket).where(OpenSocket.id == socket_id))
                return


async def find_disconnected_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Return None if the user has an open socket."""
    result = await session.scalars(SELECT_DISCONNECTED_USER, {"user_id": user_id})
    return result.one_or_none()


def select_socket_count() -> Select[Any]:
    counts_by_worker = (
        select(
            func.count().label("socket_count"), WORKER_LOCK_IS_RELEASED.label("is_lock_released")
        )
        .group_by(OpenSocket.worker_key)
        .subquery()
    )
    return select(func.sum(counts_by_worker.c.socket_count)).where(
        ~counts_by_worker.c.is_lock_released
    )
