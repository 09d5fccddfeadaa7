import asyncio

import pytest

from tests.support.actor import assert_success, get_error, read_json

FARE_RULE = {"base": 60, "perKm": 12.5, "perMin": 1, "minimum": 999, "cancelFee": 30}


@pytest.fixture
async def driver(scenario):
    return await scenario.create_driver(name="Kavya Shetty", phone="+919876501234")


@pytest.mark.parametrize(
    "query",
    [
        "shetty KAV",
        "098765 01234",
        "+91 98765-012",
        "(98765) 01234",
        "\u202a+91 98765 01234\u202c",
        "ka 01 ts 1234",
    ],
)
async def test_search_finds_account(operator, driver, query):
    page = read_json(await operator.get("/ops/users", params={"q": query}))

    assert [item["id"] for item in page["items"]] == [driver.id]


async def test_search_finds_name_typed_in_another_unicode_form(scenario, operator):
    passenger = await scenario.sign_up("passenger", "+919876501234", name="Zoe\u0308 Rao")

    page = read_json(await operator.get("/ops/users", params={"q": "Zo\u00eb"}))

    assert [item["id"] for item in page["items"]] == [passenger.id]


@pytest.mark.parametrize("query", ["%", "_", "' OR 1=1 --"])
async def test_search_treats_query_as_text(operator, driver, query):
    assert read_json(await operator.get("/ops/users", params={"q": query}))["items"] == []


async def test_account_rides_omit_code(scenario, operator):
    ride = await scenario.book_ride()

    [view] = (await operator.fetch_json(f"/ops/users/{ride.passenger.id}/rides"))["items"]

    assert "code" not in view


async def test_unlock_lets_number_request_code(client, operator):
    body = {"phone": "+919876501234"}
    assert_success(await client.post("/auth/otp/request", json=body))
    wrong_guess = body | {"code": "000000"}
    guesses = [client.post("/auth/otp/verify", json=wrong_guess) for _ in range(5)]
    responses = await asyncio.gather(*guesses)
    assert (429, "sign_in_locked") in map(get_error, responses)

    assert_success(await operator.post("/ops/sign-in-unlocks", body))

    assert (await client.post("/auth/otp/request", json=body)).status_code == 200


async def test_new_fare_rule_prices_next_quote(scenario, operator, passenger):
    assert_success(await operator.put("/ops/fare-rules/mini", FARE_RULE))

    quote = await scenario.create_quote(passenger)

    assert quote["options"][1]["estimatedFare"] == 999


@pytest.mark.parametrize("amount", [-1, 0.001, 1e9, "free"])
async def test_fare_rule_rejects_invalid_amount(operator, amount):
    response = await operator.put("/ops/fare-rules/mini", FARE_RULE | {"perKm": amount})

    assert list(response.json()["details"]["fields"]) == ["perKm"]
