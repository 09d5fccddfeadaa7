import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from tests.support.actor import assert_success, get_error, read_json
from vahini.models.account import SignInChallenge, SignInCodeSend

PHONE = "+919876501234"


async def request_code(client, phone=PHONE):
    return await client.post("/auth/otp/request", json={"phone": phone})


async def verify_code(client, code, phone=PHONE):
    return await client.post("/auth/otp/verify", json={"phone": phone, "code": code})


async def submit_wrong_codes(client, code, count, phone=PHONE):
    wrong_code = f"{(int(code) + 1) % 10**6:06d}"
    guesses = [verify_code(client, wrong_code, phone) for _ in range(count)]
    responses = await asyncio.gather(*guesses)
    assert {response.status_code for response in responses} <= {422, 429}
    return responses


async def request_codes(scenario, count):
    for _ in range(count):
        assert_success(await request_code(scenario.client))
        await scenario.advance_clock(30)


@pytest.fixture
async def code(client, sms):
    assert_success(await request_code(client))
    return sms.texts_by_phone[PHONE][-1][:6]


async def test_verify_returns_no_user_for_new_number(client, code):
    assert read_json(await verify_code(client, code))["user"] is None


async def test_verify_returns_user_of_registered_number(scenario, code):
    await scenario.create_passenger(phone=PHONE, name="Asha Rao")

    assert read_json(await verify_code(scenario.client, code))["user"]["name"] == "Asha Rao"


@pytest.mark.parametrize(
    "typed_phone",
    ["98765 01234", "098765-01234", "+91 98765 01234", "919876501234", "९८७६५०१२३४", "೯೮೭೬೫೦೧೨೩೪"],
)
async def test_request_normalizes_phone(client, typed_phone):
    assert read_json(await request_code(client, typed_phone))["phone"] == PHONE


@pytest.mark.parametrize("phone", ["", "12345", "98765O1234", "9876501234\x00", "9" * 50, 98765])
async def test_request_rejects_invalid_phone(client, phone):
    assert get_error(await request_code(client, phone)) == (422, "invalid_input")


async def test_verify_accepts_spaced_devanagari_digits(client, code):
    typed_code = " ".join(code.translate(str.maketrans("0123456789", "०१२३४५६७८९")))

    assert (await verify_code(client, typed_code)).status_code == 200


async def test_code_is_stored_as_hash(context, code):
    async with context.begin_transaction() as session:
        code_hash = await session.scalar(select(SignInChallenge.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_code_works_once(client, code):
    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires_after_five_minutes(scenario, code):
    await scenario.advance_clock(300)

    assert get_error(await verify_code(scenario.client, code)) == (422, "sign_in_code_expired")


async def test_wrong_code_reports_attempts_left(client, code):
    [response] = await submit_wrong_codes(client, code, 1)

    assert (response.status_code, response.json()["details"]) == (422, {"attemptsLeft": 4})


async def test_five_wrong_codes_lock_out_correct_code(client, code):
    await submit_wrong_codes(client, code, 5)

    assert get_error(await verify_code(client, code)) == (429, "sign_in_locked")


async def test_concurrent_guesses_share_one_counter(client, code):
    responses = await submit_wrong_codes(client, code, 12)

    assert Counter(response.status_code for response in responses) == {422: 4, 429: 8}


async def test_counter_survives_resend_and_other_spelling(scenario, sms, code):
    await submit_wrong_codes(scenario.client, code, 4)
    await scenario.advance_clock(30)
    assert_success(await request_code(scenario.client))
    new_code = sms.texts_by_phone[PHONE][-1][:6]

    [response] = await submit_wrong_codes(scenario.client, new_code, 1, "098765 01234")

    assert get_error(response) == (429, "sign_in_locked")


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(899, 429), (900, 200)])
async def test_lock_lasts_fifteen_minutes(scenario, code, elapsed_s, expected_status):
    await submit_wrong_codes(scenario.client, code, 5)
    await scenario.advance_clock(elapsed_s)

    assert (await request_code(scenario.client)).status_code == expected_status


async def test_lock_leaves_existing_session_valid(scenario, code):
    passenger = await scenario.create_passenger(phone=PHONE)

    await submit_wrong_codes(scenario.client, code, 5)

    assert (await passenger.get("/me")).status_code == 200


@pytest.mark.usefixtures("code")
async def test_resend_is_refused_within_thirty_seconds(scenario):
    await scenario.advance_clock(29)

    response = await request_code(scenario.client)

    assert get_error(response) == (429, "resend_too_soon")
    assert response.json()["details"] == {"retryAt": "2027-01-11T04:30:30Z"}


async def test_sixth_send_within_an_hour_is_refused(scenario):
    await request_codes(scenario, 5)

    assert get_error(await request_code(scenario.client)) == (429, "rate_limited")


async def test_address_is_limited_to_thousand_sends_per_hour(client, context):
    async with context.begin_transaction() as session:
        session.add_all(
            SignInCodeSend(phone=str(index), client_address="127.0.0.1", sent_at=context.get_now())
            for index in range(1000)
        )

    assert get_error(await request_code(client)) == (429, "rate_limited")


async def test_gateway_failure_is_reported(client, sms):
    sms.is_available = False

    assert get_error(await request_code(client)) == (503, "sms_unavailable")


async def test_gateway_failure_allows_immediate_retry(client, sms):
    sms.is_available = False
    assert get_error(await request_code(client)) == (503, "sms_unavailable")
    sms.is_available = True

    assert (await request_code(client)).status_code == 200


async def test_failed_resend_leaves_previous_code_valid(scenario, client, sms, code):
    await scenario.advance_clock(30)
    sms.is_available = False
    assert get_error(await request_code(client)) == (503, "sms_unavailable")

    assert (await verify_code(client, code)).status_code == 200
