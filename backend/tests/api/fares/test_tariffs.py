import pytest

from tests.support.actor import assert_success, read_json
from tests.support.reservations import schedule_reserved_ride
from tests.support.scenario import move_north
from tests.support.upcoming import HOUR_S, book_ahead, create_quote_ahead, list_upcoming

# Tests start at 10:00 local time, one minute before these hours end.
ENDING_NIGHT = {"nightSurchargePercent": 50, "nightStart": "22:00", "nightEnd": "10:01"}
TAXI_RULE = {
    "base": 100,
    "perKm": 24,
    "perMin": 0,
    "minimum": 100,
    "cancelFee": 30,
    "includedKm": 4,
    "nightSurchargePercent": 10,
    "nightStart": "00:00",
    "nightEnd": "06:00",
    "freeWaitingMin": 5,
    "waitingPerMin": 1,
}


async def start_trip(ride):
    assert_success(await ride.driver.post(f"{ride.path}/start", {"code": ride.code}))


async def run_trip(ride):
    """Start and end the trip, and return its fare lines by kind."""
    await start_trip(ride)
    view = read_json(await ride.driver.post(f"{ride.path}/complete"))
    return {line["kind"]: line["amount"] for line in view["fareLines"] if line["amount"]}


async def test_omitted_term_keeps_stored_value(set_rule):
    await set_rule(includedKm=2, nightStart="23:00", commissionPercent=10)

    rule = await set_rule()

    assert (rule["includedKm"], rule["nightStart"], rule["commissionPercent"]) == (2, "23:00", 10)


@pytest.mark.parametrize(
    "terms",
    [
        {"nightStart": "24:00"},
        {"nightStart": "05:00"},
        {"waitingIntervalMin": 0},
        {"includedKm": -1},
        {"commissionPercent": 51},
    ],
)
async def test_invalid_term_is_refused(put_rule, terms):
    assert (await put_rule(**terms)).status_code == 422


async def test_preview_applies_proposed_terms(operator):
    preview = read_json(await operator.post("/ops/fare-rules/mini/preview", TAXI_RULE))

    assert (preview["currentFare"], preview["proposedFare"]) == (125, 124)


async def test_quote_shows_terms(scenario, passenger, set_rule):
    await set_rule(includedKm=2, waitingPerMin=10, waitingIntervalMin=15, **ENDING_NIGHT)

    option = (await scenario.create_quote(passenger))["options"][1]

    assert (
        option.items()
        >= {
            "estimatedFare": 150,
            "maximumFare": 180,
            "includedKm": 2,
            "nightSurcharge": 50,
            "nightSurchargePercent": 50,
            "freeWaitingMin": 5,
            "waitingPerMin": 10,
            "waitingIntervalMin": 15,
        }.items()
    )


@pytest.mark.parametrize(("lead_h", "expected_fare"), [(11, 100), (12, 150)])
async def test_scheduled_quote_follows_pickup_time(
    scenario, passenger, set_rule, lead_h, expected_fare
):
    await set_rule(**ENDING_NIGHT)

    quote = await create_quote_ahead(scenario, passenger, lead_h * HOUR_S)

    assert quote["options"][1]["estimatedFare"] == expected_fare


async def test_series_occurrences_follow_pickup_time(scenario, passenger, set_rule):
    await set_rule(nightSurchargePercent=50)

    await book_ahead(scenario, passenger, 13 * HOUR_S, weekdays=[1, 2, 3])

    assert (await list_upcoming(passenger, "estimatedFare"))[:2] == [150, 150]


async def test_trip_that_starts_after_night_keeps_surcharge(scenario, set_rule):
    await set_rule(**ENDING_NIGHT)
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, 120)

    assert await run_trip(ride) == {"base": 100, "night_surcharge": 50}


async def test_destination_change_keeps_quoted_surcharge(scenario, set_rule):
    await set_rule(**ENDING_NIGHT)
    ride = await scenario.create_started_ride()
    await scenario.wait_with_pings(ride.driver, 120)
    body = {"drop": {**move_north(3000), "label": "9 Peepal Road"}}

    quote = read_json(await ride.passenger.post(f"{ride.path}/destination-quotes", body))

    assert (quote["estimatedFare"], quote["nightSurcharge"]) == (150, 50)


async def test_waiting_is_charged_after_free_minutes(scenario, set_rule):
    await set_rule(waitingPerMin=2)
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, 480)

    assert await run_trip(ride) == {"base": 100, "waiting": 6}


async def test_waiting_stays_inside_cap(scenario, set_rule):
    await set_rule(waitingPerMin=10)
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, 480)

    assert await run_trip(ride) == {"base": 100, "waiting": 30, "cap_reduction": -10}


async def test_waiting_ride_shows_end_of_free_minutes(scenario, set_rule):
    await set_rule(waitingPerMin=2)

    view = await (await scenario.create_arrived_ride()).fetch_view()

    assert (view["freeWaitingUntil"], view["waitingPerMin"]) == ("2027-01-11T04:35:00Z", 2)


async def test_ride_without_waiting_charge_shows_no_free_minutes(scenario):
    ride = await scenario.create_arrived_ride()

    assert (await ride.fetch_view())["freeWaitingUntil"] is None


async def test_waiting_is_free_after_distant_arrival(scenario, set_rule):
    await set_rule(waitingPerMin=2)
    ride = await scenario.create_arriving_ride(driver=await scenario.create_online_driver(1000))
    assert_success(await ride.driver.post(f"{ride.path}/arrive", {"distantArrivalConfirmed": True}))
    await scenario.wait_with_pings(ride.driver, 480, move_north(1000))

    assert await run_trip(ride) == {"base": 100}


async def test_waiting_is_free_after_vehicle_left_pickup(scenario, set_rule):
    await set_rule(waitingPerMin=2)
    ride = await scenario.create_arrived_ride()
    await scenario.drive_north(ride, step_m=50, step_count=96)
    await scenario.advance_clock(0)

    assert "waiting" not in await run_trip(ride)


async def test_waiting_starts_at_booked_time(scenario, set_rule):
    await set_rule(waitingPerMin=2)
    booking = await schedule_reserved_ride(scenario)
    ride = await booking.match_reserved_driver(offset_min=-4)
    assert_success(await ride.driver.post(f"{ride.path}/arrive"))
    await scenario.wait_with_pings(ride.driver, 600)

    assert await run_trip(ride) == {"base": 100, "waiting": 2}


async def test_metered_cancellation_fee_includes_waiting(scenario, set_rule):
    await set_rule(waitingPerMin=2)
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, 480)
    await start_trip(ride)
    await scenario.drive_north(ride, step_m=50, step_count=20)
    await scenario.advance_clock(0)

    assert (await ride.fetch_view())["cancellationFee"] == 106


async def test_offer_shows_earning_at_quoted_commission(scenario, set_rule):
    await set_rule(commissionPercent=12.5)
    driver = await scenario.create_online_driver()
    await scenario.book_ride()
    await set_rule(commissionPercent=50)

    assert (await driver.fetch_json("/driver/offer"))["driverEarning"] == 87.5


async def test_scheduled_ride_shows_driver_earning(scenario, passenger, set_rule):
    await set_rule(commissionPercent=10)
    await book_ahead(scenario, passenger)
    driver = await scenario.create_driver()

    assert (await driver.fetch_json("/driver/scheduled-rides"))["items"][0]["driverEarning"] == 90
