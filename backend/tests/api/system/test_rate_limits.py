from uuid import UUID, uuid4

import pytest
from websockets import InvalidStatus

from tests.support.actor import Actor, get_error
from tests.support.documents import upload_application
from vahini.services.accounts.sessions import decode_session_id


def consume_tokens(context, buckets, key, count):
    """Has the effect of `count` requests on the limit, without their cost."""
    for _ in range(count):
        buckets.get_bucket(key).take_token(context.get_now().timestamp())


@pytest.fixture
def count_session_requests(app, context):
    def count_requests(actor, count):
        session_id = decode_session_id(context, actor.token)
        consume_tokens(context, app.state.rate_limits.requests_by_session, session_id, count)

    return count_requests


@pytest.fixture
def exhausted_address(app, context):
    consume_tokens(context, app.state.rate_limits.requests_by_address, "127.0.0.1", 3000)


async def test_thousandth_request_of_session_is_last_allowed(passenger, count_session_requests):
    count_session_requests(passenger, 999)

    responses = [await passenger.get("/me"), await passenger.get("/me")]

    assert [response.status_code for response in responses] == [200, 429]


async def test_rate_limit_error_has_retry_time(passenger, count_session_requests):
    count_session_requests(passenger, 1000)

    response = await passenger.get("/me")

    assert response.json()["details"] == {"retryAt": "2027-01-11T04:30:00.010000Z"}


async def test_session_is_served_again_later(scenario, passenger, count_session_requests):
    count_session_requests(passenger, 1000)

    await scenario.advance_clock(1)

    assert (await passenger.get("/me")).status_code == 200


async def test_other_session_is_not_limited(passenger, operator, count_session_requests):
    count_session_requests(passenger, 1000)

    assert (await operator.get("/me")).status_code == 200


async def test_sos_is_not_limited(scenario, count_session_requests):
    ride = await scenario.create_started_ride()
    count_session_requests(ride.passenger, 1000)

    assert (await ride.passenger.post(f"{ride.path}/sos")).status_code == 200


async def test_driver_sos_without_ride_is_not_limited(scenario, count_session_requests):
    driver = await scenario.create_online_driver()
    count_session_requests(driver, 1000)

    assert (await driver.post("/driver/sos")).status_code == 200


async def test_socket_handshake_is_limited(scenario, passenger, count_session_requests):
    count_session_requests(passenger, 1000)

    with pytest.raises(InvalidStatus, match="429"):
        await scenario.open_socket(passenger)


async def test_anonymous_request_is_limited_by_address(client, exhausted_address):
    assert get_error(await client.get("/config")) == (429, "rate_limited")


async def test_invalid_token_is_limited_by_address(client, exhausted_address):
    response = await Actor(client, "invalid", None).post(f"/rides/{uuid4()}/sos")

    assert get_error(response) == (429, "rate_limited")


async def test_session_is_not_limited_by_address(passenger, exhausted_address):
    assert (await passenger.get("/me")).status_code == 200


async def test_twentieth_upload_of_driver_is_last_allowed(app, context, scenario):
    driver = await scenario.sign_up("driver", "+919876500001")
    consume_tokens(context, app.state.rate_limits.uploads_by_driver, UUID(driver.id), 19)

    responses = [await upload_application(driver), await upload_application(driver)]

    assert [response.status_code for response in responses] == [200, 429]
