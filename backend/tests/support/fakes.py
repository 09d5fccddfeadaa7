from datetime import UTC, datetime, timedelta

from dev.fakes import FakeSmsSender
from vahini.adapters.sms import SmsRefusedError
from vahini.errors import SmsUnavailableError

# A Monday, 10:00 in Bengaluru.
START_TIME = datetime(2027, 1, 11, 4, 30, tzinfo=UTC)


class FrozenClock:
    def __init__(self):
        self.reset_time()

    def reset_time(self):
        self._now = START_TIME

    def get_now(self):
        return self._now

    def advance_time(self, seconds):
        self._now += timedelta(seconds=seconds)


class SwitchableSmsSender(FakeSmsSender):
    is_available = True
    is_refusing = False

    def reset_state(self):
        self.is_available = True
        self.is_refusing = False
        self.texts_by_phone.clear()

    async def send_sms(self, phone, text):
        if not self.is_available:
            raise SmsUnavailableError("the test switched the gateway off")
        if self.is_refusing:
            raise SmsRefusedError("the test made the gateway refuse")
        await super().send_sms(phone, text)
