import asyncio
import logging
import secrets

import psycopg

from vahini.database import open_direct_connection
from vahini.realtime.hub import CLOSE_CODE_TRY_AGAIN, SocketHub
from vahini.realtime.publisher import CHANNEL

RECONNECT_DELAY_S = 0.5

logger = logging.getLogger(__name__)


class EventListener:
    """Forwards NOTIFY payloads to this worker's sockets."""

    def __init__(self, database_url: str, hub: SocketHub) -> None:
        self._database_url = database_url
        self._hub = hub
        # Set only while events are being forwarded.
        self.is_listening = asyncio.Event()

    async def forward_events(self) -> None:
        """Run until cancelled. Every failure can lose events, so each one reconnects."""
        while True:
            try:
                await self._forward_until_disconnected()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed: %s", error)
            except Exception:
                logger.exception("Forwarding events failed")
            finally:
                self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _forward_until_disconnected(self) -> None:
        async with await open_direct_connection(self._database_url) as connection:
            # Held until this connection closes: see services/notifications/presence.py.
            self._hub.worker_key = secrets.randbits(63)
            await connection.execute("SELECT pg_advisory_lock(%s)", [self._hub.worker_key])
            await connection.execute(f"LISTEN {CHANNEL}")
            # Events and revocations sent before LISTEN are lost. A client that reconnects is
            # authenticated again and fetches a snapshot.
            for subscription in self._hub.list_subscriptions():
                subscription.request_close(CLOSE_CODE_TRY_AGAIN)
            self.is_listening.set()
            async for notification in connection.notifies():
                self._hub.deliver_payload(notification.payload)
