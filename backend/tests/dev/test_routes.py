import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest

from dev.seed import seed_test_accounts
from tests.support.actor import Actor, assert_success, get_error, read_json
from tests.support.scenario import DROP, PICKUP


async def sign_in(dev_client, path, body):
    session = read_json(await dev_client.post(path, json=body))
    return Actor(dev_client, session["token"], user=None)


async def test_new_driver_is_approved_and_offline(dev_client):
    driver = await sign_in(dev_client, "/dev/accounts", {"role": "driver", "rideType": "sedan"})

    profile = await driver.fetch_json("/driver/profile")

    assert profile["verification"] == "approved"
    assert profile["online"] is False
    assert profile["vehicle"]["type"] == "sedan"


async def test_new_driver_has_requested_verification(dev_client):
    body = {"role": "driver", "verification": "pending"}
    driver = await sign_in(dev_client, "/dev/accounts", body)

    assert (await driver.fetch_json("/driver/profile"))["verification"] == "pending"


async def test_test_accounts_list_every_role(dev_client):
    assert read_json(await dev_client.get("/dev/test-accounts")) == [
        {"role": "passenger", "name": "Ananya Rao", "phone": "+919000000001"},
        {"role": "driver", "name": "Kavitha Reddy", "phone": "+919000000002"},
        {"role": "ops", "name": "Test Operations", "phone": "+919000000003"},
    ]


async def test_test_driver_has_jpeg_selfie(dev_app, dev_client):
    await seed_test_accounts(dev_app.state.context)
    driver = await sign_in(dev_client, "/dev/sessions", {"phone": "+919000000002"})

    assert (await driver.get("/driver/selfie")).content[:3] == b"\xff\xd8\xff"


async def test_seeding_again_keeps_test_account(dev_app, dev_client):
    await seed_test_accounts(dev_app.state.context)
    passenger = await sign_in(dev_client, "/dev/sessions", {"phone": "+919000000001"})
    user = await passenger.fetch_json("/me")

    await seed_test_accounts(dev_app.state.context)

    assert await passenger.fetch_json("/me") == user


async def test_newest_sms_holds_valid_sign_in_code(dev_client):
    phone = {"phone": "90000 00003"}
    assert_success(await dev_client.post("/auth/otp/request", json=phone))
    assert_success(await dev_client.post("/dev/clock/advance", json={"seconds": 31}))
    assert_success(await dev_client.post("/auth/otp/request", json=phone))

    newest_sms, _ = read_json(await dev_client.get("/dev/sms", params=phone))

    code = re.search(r"\d{6}", newest_sms["text"]).group()
    response = await dev_client.post("/auth/otp/verify", json={**phone, "code": code})
    assert response.status_code == 200


async def test_clock_advance_returns_new_time(dev_client):
    body = read_json(await dev_client.post("/dev/clock/advance", json={"seconds": 3600}))

    offset = datetime.fromisoformat(body["now"]) - datetime.now(UTC)
    assert timedelta(minutes=59) < offset <= timedelta(minutes=60)


async def test_clock_advance_runs_due_jobs(dev_client, dev_scenario):
    ride = await dev_scenario.book_ride()

    assert_success(await dev_client.post("/dev/clock/advance", json={"seconds": 120}))

    assert (await ride.fetch_view())["cancelReason"] == "no_driver"


async def test_clock_cannot_go_back(dev_client):
    response = await dev_client.post("/dev/clock/advance", json={"seconds": -1})

    assert get_error(response) == (422, "invalid_input")


async def test_fixed_route_is_quoted(dev_client, dev_scenario):
    route = {"pickup": PICKUP, "drop": DROP, "distanceM": 10_000, "durationS": 1_200}
    assert_success(await dev_client.put("/dev/fixed-route", json=route))

    quote = await dev_scenario.create_quote(await dev_scenario.create_passenger())

    assert (quote["distanceM"], quote["durationS"]) == (10_000, 1_200)


async def test_ride_request_is_offered_to_caller(dev_scenario):
    driver = await dev_scenario.create_online_driver(ride_type="auto")

    request = read_json(await driver.post("/dev/ride-requests"))

    assert (await driver.fetch_json("/driver/offer"))["rideId"] == request["rideId"]


async def test_ride_request_requires_online_driver(dev_scenario):
    driver = await dev_scenario.create_driver()

    assert get_error(await driver.post("/dev/ride-requests")) == (409, "wrong_state")


async def test_ride_code_is_the_one_passenger_sees(dev_client, dev_scenario):
    ride = await dev_scenario.book_ride()

    assert read_json(await dev_client.get(f"/dev/rides/{ride.id}/code"))["code"] == ride.code


async def test_code_of_unknown_ride_is_not_found(dev_client):
    assert get_error(await dev_client.get(f"/dev/rides/{uuid4()}/code")) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/dev/accounts"), ("POST", "/dev/sessions"), ("GET", "/dev/sms")],
)
async def test_caller_on_lan_is_refused(dev_app, method, path):
    transport = httpx.ASGITransport(dev_app, client=("192.0.2.7", 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        assert get_error(await client.request(method, path)) == (403, "forbidden")


async def test_dev_routes_are_absent_from_openapi(dev_app, app):
    assert dev_app.openapi()["paths"].keys() == app.openapi()["paths"].keys()


async def test_production_app_has_no_dev_routes(client):
    assert (await client.get("/dev/test-accounts")).status_code == 404


async def test_preview_may_read_server_time(dev_client):
    response = await dev_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert response.headers["Access-Control-Expose-Headers"] == "Server-Time"


async def test_other_origin_is_not_allowed(dev_client):
    response = await dev_client.get("/health", headers={"Origin": "http://localhost.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_new_driver_skips_stored_plates_after_restart(dev_scenario, monkeypatch):
    monkeypatch.setattr("dev.accounts.PHONE_SUFFIXES", iter([1000, 1000, 1001]))
    await dev_scenario.create_driver()

    driver = await dev_scenario.create_driver()

    assert (await driver.fetch_json("/driver/profile"))["vehicle"]["plate"] == "KA01TS1001"
