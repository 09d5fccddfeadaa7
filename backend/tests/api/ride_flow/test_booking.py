import asyncio

import pytest
from sqlalchemy import update

from tests.support.actor import assert_success, get_error, read_json
from tests.support.scenario import DROP, PICKUP, build_booking, move_north
from vahini.models.fare import FareRule


@pytest.fixture
async def quote(scenario, passenger):
    return await scenario.create_quote(passenger)


async def test_quote_lists_every_ride_type_with_seats(quote):
    options = [(option["rideType"], option["seats"]) for option in quote["options"]]

    assert options == [("auto", 3), ("mini", 4), ("sedan", 4)]


async def test_quote_gives_pickup_time_only_for_available_types(scenario, passenger):
    await scenario.create_online_driver(distance_m=1000)

    quote = await scenario.create_quote(passenger)

    assert [option["pickupEtaS"] for option in quote["options"]] == [None, 300, None]


async def test_pickup_estimate_hides_small_driver_movements(scenario, passenger):
    path = "/pickup-estimate?lat=12.9719&lng=77.6412"
    driver = await scenario.create_online_driver(distance_m=500)
    first_estimate = await passenger.fetch_json(path)
    await scenario.advance_clock(15)

    await scenario.send_ping(driver, move_north(1400))

    assert await passenger.fetch_json(path) == first_estimate


@pytest.mark.parametrize(
    ("distance_m", "expected_code"), [(99, "trip_too_short"), (130_000, "trip_too_long")]
)
async def test_quote_refuses_trip_outside_limits(passenger, distance_m, expected_code):
    drop = {**DROP, **move_north(distance_m)}

    response = await passenger.post("/quotes", {"pickup": PICKUP, "drop": drop})

    assert get_error(response) == (422, expected_code)


async def test_route_matches_quote(passenger, quote):
    route = read_json(await passenger.post("/route", {"pickup": PICKUP, "drop": DROP}))

    assert route == {name: quote[name] for name in ("distanceM", "durationS", "polyline")}


async def test_book_requires_woman_traveller(passenger, quote):
    response = await passenger.post("/rides", build_booking(quote, womanTravellerConfirmed=False))

    assert get_error(response) == (422, "woman_traveller_required")


async def test_book_refuses_expired_quote(scenario, passenger, quote):
    await scenario.advance_clock(300)

    assert get_error(await passenger.post("/rides", build_booking(quote))) == (409, "quote_expired")


async def test_book_refuses_quote_of_other_passenger(scenario, quote):
    other_passenger = await scenario.create_passenger()

    assert (await other_passenger.post("/rides", build_booking(quote))).status_code == 404


async def test_ride_keeps_quoted_fare_after_rule_change(context, passenger, quote):
    async with context.begin_transaction() as session:
        await session.execute(update(FareRule).values(base=500))

    ride = read_json(await passenger.post("/rides", build_booking(quote)))

    assert ride["estimatedFare"] == quote["options"][1]["estimatedFare"]


async def test_concurrent_bookings_of_one_quote_make_one_ride(passenger, quote):
    responses = await asyncio.gather(
        *(passenger.post("/rides", build_booking(quote)) for _ in range(4))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_book_refuses_second_active_ride(scenario, passenger, quote):
    await scenario.book_ride(passenger)

    response = await passenger.post("/rides", build_booking(quote))

    assert get_error(response) == (409, "active_ride_exists")


async def test_quote_cannot_be_rebooked_after_ride_ends(passenger, quote):
    ride = read_json(await passenger.post("/rides", build_booking(quote)))
    assert_success(await passenger.post(f"/rides/{ride['id']}/cancel"))

    assert get_error(await passenger.post("/rides", build_booking(quote))) == (409, "quote_spent")
