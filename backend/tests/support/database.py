import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

from sqlalchemy import select, text

from vahini.database import POOL_SIZE
from vahini.models.base import Base

LOCK_WAITER_QUERY = text("""
    SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))""")


async def dump_tables(context):
    """Return every row of every table, as text."""
    async with context.begin_transaction() as session:
        rows = [
            str([tuple(row) for row in await session.execute(select(table))])
            for table in Base.metadata.sorted_tables
            if not table.name.startswith("map_")
        ]
    return "\n".join(rows)


async def fetch_column(context, column):
    async with context.begin_transaction() as session:
        return list(await session.scalars(select(column)))


def list_stored_files(context):
    return set(context.settings.upload_directory.iterdir())


@asynccontextmanager
async def hold_every_connection(context):
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE):
            await stack.enter_async_context(context.engine.connect())
        yield


async def wait_for_lock_waiter(session):
    async with asyncio.timeout(10):
        while not await session.scalar(LOCK_WAITER_QUERY):
            pass
