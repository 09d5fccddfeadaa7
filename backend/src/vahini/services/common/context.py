import asyncio
from collections.abc import Hashable
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from weakref import WeakValueDictionary

import jwt
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from vahini.adapters import Adapters
from vahini.adapters.file_storage import FileStorage
from vahini.domain.geo import Point
from vahini.domain.route_model import Route
from vahini.settings import Settings

TOKEN_ALGORITHM = "HS256"
# A longer queue for the pool would outlast the app's 10 s timeout.
MAX_PENDING_AUTHENTICATION_COUNT = 100


class LockTable:
    """One in-memory lock per key, which exists only while a task holds it or waits for it."""

    def __init__(self) -> None:
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    def get_lock(self, key: Hashable) -> asyncio.Lock:
        return self._locks.setdefault(key, asyncio.Lock())


class Context:
    """The dependencies of every service. A worker has one Context per connection pool."""

    def __init__(self, settings: Settings, adapters: Adapters, engine: AsyncEngine) -> None:
        self.settings = settings
        self.adapters = adapters
        self.token_key = jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
        self.file_storage = FileStorage(settings.upload_directory)
        self.engine = engine
        self.authentication_slots = asyncio.Semaphore(MAX_PENDING_AUTHENTICATION_COUNT)
        self.sos_locks_by_caller = LockTable()
        self.sign_in_locks_by_phone = LockTable()
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self._autocommit_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )

    def begin_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Commit when the block ends, or roll back if it raises."""
        return self._session_factory.begin()

    def open_autocommit_session(self) -> AsyncSession:
        """For reads and single statements: saves the round trips of BEGIN and COMMIT."""
        return self._autocommit_session_factory()

    def get_now(self) -> datetime:
        return self.adapters.clock.get_now()

    def get_local_now(self) -> datetime:
        return self.get_now().astimezone(self.settings.time_zone)

    async def plan_route(
        self, origin: Point, destination: Point, departure_at: datetime | None = None
    ) -> Route:
        local_time = (departure_at or self.get_now()).astimezone(self.settings.time_zone)
        return await self.adapters.route_planner.plan_route(origin, destination, local_time)
