import asyncio
import logging
from uuid import UUID

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from vahini.schemas.pings import Ping
from vahini.services.common.context import Context
from vahini.services.rides.pings import DriverPing, store_pings

FLUSH_INTERVAL_S = 0.1
# Under load, small batches let the worker deliver one while PostgreSQL stores the next.
MAX_BATCH_SIZE = 2000
MAX_BUFFERED_PING_COUNT = 20_000

logger = logging.getLogger(__name__)


class PingBuffer:
    """Collects the pings that arrive on sockets, and stores them in one transaction per flush."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._pings: list[DriverPing] = []
        self._was_flushed = asyncio.Event()
        self._flush_lock = asyncio.Lock()

    async def add_ping(self, driver_id: UUID, ping: Ping) -> None:
        """While the buffer is full, wait: the socket is not read, so its sender slows down."""
        while len(self._pings) >= MAX_BUFFERED_PING_COUNT:
            self._was_flushed.clear()
            await self._was_flushed.wait()
        self._pings.append((driver_id, ping))

    async def flush_pings(self) -> None:
        """Store every ping that is buffered now, unless the database is unavailable."""
        async with self._flush_lock:
            for _ in range(0, len(self._pings), MAX_BATCH_SIZE):
                batch = self._pings[:MAX_BATCH_SIZE]
                try:
                    await store_pings(self._context, batch)
                except (OperationalError, PoolTimeoutError) as error:
                    logger.warning(
                        "Keeping %d pings for the next flush: %s", len(self._pings), error
                    )
                    return
                except Exception:
                    logger.exception("Dropping %d pings that cannot be stored", len(batch))
                del self._pings[: len(batch)]
                self._was_flushed.set()

    async def flush_periodically(self) -> None:
        while True:
            await asyncio.gather(self.flush_pings(), asyncio.sleep(FLUSH_INTERVAL_S))
