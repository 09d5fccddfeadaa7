from collections import defaultdict
from datetime import UTC, datetime, timedelta


class FakeClock:
    """The system's time, plus an offset that only grows."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_time(self, seconds: float) -> None:
        self._offset += timedelta(seconds=seconds)


class FakeSmsSender:
    """Prints each message and keeps it."""

    def __init__(self) -> None:
        self.texts_by_phone: defaultdict[str, list[str]] = defaultdict(list)

    async def send_sms(self, phone: str, text: str) -> None:
        self.texts_by_phone[phone].append(text)
        print(f"SMS to {phone}: {text}", flush=True)
