import select
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import cast

import psycopg
from alembic import command
from alembic.config import Config
from pydantic_core import from_json
from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

# Three pools, so that request overload delays neither an SOS nor the jobs and the ping flush.
POOL_SIZE = 10
SOS_POOL_SIZE = 2
BACKGROUND_POOL_SIZE = 5
POOL_TIMEOUT_S = 8
CONNECT_TIMEOUT_S = 5
# Below POOL_TIMEOUT_S, so that requests behind a held row lock do not exhaust the pool.
LOCK_TIMEOUT_S = 5
NO_LOCK_TIMEOUT = 0


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    database_url: str,
    pool_size: int = POOL_SIZE,
    *,
    pre_ping: bool = False,
    lock_timeout_s: float = LOCK_TIMEOUT_S,
) -> AsyncEngine:
    options = f"-c timezone=UTC -c lock_timeout={lock_timeout_s}s"
    engine = create_async_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        # The most recently used connection has the prepared statements.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_S,
        # Costs a round trip, but also detects a host that failed without closing its sockets.
        pool_pre_ping=pre_ping,
        # Parameters hold phone numbers and positions, which must stay out of logged errors.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": options},
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(_connection: object, entry: ConnectionPoolEntry, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, without a round trip.

    An idle connection's socket is readable only once the server has sent its final error or EOF.
    """
    poller = select.poll()
    poller.register(cast(psycopg.AsyncConnection, entry.driver_connection), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the idle connection")


async def open_direct_connection(database_url: str) -> psycopg.AsyncConnection:
    """Open a connection outside the pool, with keepalives that detect an unreachable server."""
    libpq_url = make_url(database_url).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        libpq_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
        keepalives_idle=5,
        keepalives_interval=2,
        keepalives_count=3,
    )


def create_migration_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "vahini:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_migration_config(database_url), "head")


@asynccontextmanager
async def begin_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """One transaction for a command that runs without the app. It waits for locks indefinitely."""
    engine = create_database_engine(database_url, lock_timeout_s=NO_LOCK_TIMEOUT)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()
