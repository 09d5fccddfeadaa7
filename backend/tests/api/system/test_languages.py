import json
import re
from importlib.resources import files

import pytest

from tests.support.actor import assert_success
from tests.support.safety import CONTACT_PHONE, add_contact

KANNADA_LETTER = re.compile("[\u0c80-\u0cff]")
DEVANAGARI_LETTER = re.compile("[\u0900-\u097f]")


def read_placeholders(file_pattern, language):
    path = files("vahini").joinpath("data", file_pattern.format(language))
    texts = json.loads(path.read_bytes())
    return {key: set(re.findall(r"\{[^{}]+\}", text)) for key, text in texts.items()}


@pytest.mark.parametrize("language", ["hi", "kn"])
@pytest.mark.parametrize("file_pattern", ["messages.{}.json", "shared_trip/texts.{}.json"])
def test_translation_has_every_key_and_placeholder(file_pattern, language):
    assert read_placeholders(file_pattern, language) == read_placeholders(file_pattern, "en")


async def test_sign_in_code_is_sent_in_requested_language(client, sms):
    assert_success(
        await client.post("/auth/otp/request", json={"phone": CONTACT_PHONE, "language": "kn"})
    )

    assert KANNADA_LETTER.search(sms.texts_by_phone[CONTACT_PHONE][0])


async def test_sos_text_follows_reporter_language(scenario, sms):
    ride = await scenario.create_started_ride()
    await add_contact(ride.passenger, language="hi")
    assert_success(await ride.passenger.post(f"{ride.path}/sos"))

    await scenario.advance_clock(1)

    assert DEVANAGARI_LETTER.search(sms.texts_by_phone[CONTACT_PHONE][0])
