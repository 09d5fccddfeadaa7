import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.scenario import build_booking, move_north

NEW_DROP = {**move_north(12_000), "label": "3 Neem Avenue"}


@pytest.fixture
async def ride(scenario):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=41)
    return ride


@pytest.fixture
async def quote(ride):
    body = {"drop": NEW_DROP}
    return read_json(await ride.passenger.post(f"{ride.path}/destination-quotes", body))


async def accept_quote(ride, quote):
    return await ride.passenger.put(f"{ride.path}/destination", {"quoteId": quote["id"]})


async def test_quote_adds_driven_distance_to_new_route(ride, quote):
    body = {"pickup": move_north(2000), "drop": NEW_DROP}

    remaining_route = read_json(await ride.passenger.post("/route", body))

    assert quote["distanceM"] == 2000 + remaining_route["distanceM"]


async def test_unaccepted_quote_changes_nothing(ride, quote):
    assert (await ride.fetch_view())["drop"]["label"] == "7 Tamarind Court"


async def test_accepted_quote_gives_driver_new_drop_and_cap(ride, quote):
    assert_success(await accept_quote(ride, quote))

    view = await ride.driver.fetch_json(ride.path)

    assert (view["drop"]["label"], view["maximumFare"]) == ("3 Neem Avenue", quote["maximumFare"])


async def test_accept_can_be_retried(ride, quote):
    assert_success(await accept_quote(ride, quote))

    assert (await accept_quote(ride, quote)).status_code == 200


async def test_expired_quote_is_refused(scenario, ride, quote):
    await scenario.advance_clock(300)

    assert get_error(await accept_quote(ride, quote)) == (409, "quote_expired")


async def test_destination_quote_cannot_book_new_ride(ride, quote):
    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    assert (await ride.passenger.post("/rides", build_booking(quote))).status_code == 404
