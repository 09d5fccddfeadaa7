import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from vahini.realtime.publisher import REPLACEMENT, REVOCATION, Recipient

MAX_QUEUED_MESSAGE_COUNT = 2000
CLOSE_CODE_LIMIT_EXCEEDED = 1008
CLOSE_CODE_TRY_AGAIN = 1013
CLOSE_CODE_REVOKED = 4401


class Subscription:
    """The messages that wait to be written to one socket."""

    def __init__(self) -> None:
        self.recipients: list[str] = []
        self.close_code: int | None = None
        self.close_reason = ""
        self._messages: list[str] = []
        self._has_work = asyncio.Event()

    def queue_message(self, message: str) -> None:
        if message == REVOCATION:
            self.request_close(CLOSE_CODE_REVOKED)
        elif message == REPLACEMENT:
            self.request_close(CLOSE_CODE_REVOKED, REPLACEMENT)
        elif len(self._messages) >= MAX_QUEUED_MESSAGE_COUNT:
            self.request_close(CLOSE_CODE_TRY_AGAIN)
        else:
            self._messages.append(message)
            self._has_work.set()

    def request_close(self, close_code: int, reason: str = "") -> None:
        self.close_code = close_code
        self.close_reason = reason
        self._has_work.set()

    async def take_messages(self) -> list[str]:
        """Wait for messages or for a request to close."""
        await self._has_work.wait()
        self._has_work.clear()
        messages, self._messages = self._messages, []
        return messages


class SocketHub:
    """This worker's sockets, by recipient."""

    def __init__(self) -> None:
        self.worker_key = 0
        self._subscriptions: defaultdict[str, list[Subscription]] = defaultdict(list)

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        try:
            yield subscription
        finally:
            for recipient in subscription.recipients:
                self._subscriptions[recipient].remove(subscription)
                if not self._subscriptions[recipient]:
                    del self._subscriptions[recipient]

    def add_recipient(self, subscription: Subscription, recipient: Recipient) -> None:
        subscription.recipients.append(str(recipient))
        self._subscriptions[str(recipient)].append(subscription)

    def close_oldest_subscriptions(self, recipient: Recipient, kept_count: int) -> None:
        for subscription in self._subscriptions.get(str(recipient), [])[:-kept_count]:
            subscription.request_close(CLOSE_CODE_LIMIT_EXCEEDED)

    def deliver_payload(self, payload: str) -> None:
        for line in payload.split("\n"):
            recipient, _, message = line.partition(" ")
            for subscription in self._subscriptions.get(recipient, ()):
                subscription.queue_message(message)

    def list_subscriptions(self) -> set[Subscription]:
        return set().union(*self._subscriptions.values())
