import pytest

from tests.support.guests import GUEST, GUEST_PHONE, list_texts
from vahini.adapters.sms import SmsRefusedError
from vahini.errors import SmsUnavailableError


@pytest.fixture
def fail_guest_texts(sms, monkeypatch):
    send_sms = sms.send_sms

    def set_error(error_type):
        async def send_unless_to_guest(phone, text):
            if phone == GUEST_PHONE:
                raise error_type("the test made the guest's SMS fail")
            await send_sms(phone, text)

        monkeypatch.setattr(sms, "send_sms", send_unless_to_guest)

    return set_error


async def count_fallback_texts(scenario, booker):
    return sum("we could not text" in text for text in await list_texts(scenario, booker.phone))


async def match_guest_ride(scenario, booker):
    await scenario.book_ride(booker, guest=GUEST)
    await scenario.match_waiting_ride()


async def test_booker_gets_no_fallback_when_guest_text_is_sent(scenario, booker):
    await match_guest_ride(scenario, booker)

    assert await count_fallback_texts(scenario, booker) == 0


async def test_booker_gets_fallback_when_gateway_refuses_guest_text(
    scenario, booker, fail_guest_texts
):
    fail_guest_texts(SmsRefusedError)

    await match_guest_ride(scenario, booker)

    assert await count_fallback_texts(scenario, booker) == 1


async def test_fallback_waits_while_guest_text_is_retried(scenario, booker, fail_guest_texts):
    fail_guest_texts(SmsUnavailableError)

    await match_guest_ride(scenario, booker)

    assert await count_fallback_texts(scenario, booker) == 0
