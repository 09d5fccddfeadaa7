import pytest

from tests.support.debts import create_unpaid_ride

GUEST = {"name": "Lata Rao", "phone": "+919812345678"}


async def fetch_summary(actor):
    [summary] = (await actor.fetch_json("/rides?summary=true"))["items"]
    return summary


async def test_summary_of_paid_ride_has_only_what_history_shows(scenario):
    ride = await scenario.create_paid_ride()

    assert set(await fetch_summary(ride.passenger)) == {
        *("id", "status", "statusTimes", "rideType", "passengerId", "passenger", "pickup", "drop"),
        *("driverId", "driver", "carriedFee", "finalFare", "totalAmount", "fareLines", "payment"),
        *("drivenDistanceM", "drivenDurationS", "routePolyline"),
    }


async def test_summary_has_times_of_timeline(scenario):
    ride = await scenario.create_paid_ride()

    summary = await fetch_summary(ride.passenger)

    assert list(summary["statusTimes"]) == ["requested", "arrived", "in_trip", "completed"]


async def test_summary_has_payment_state(scenario):
    ride = await scenario.create_paid_ride()

    assert (await fetch_summary(ride.passenger))["payment"] == {"status": "paid", "method": "cash"}


async def test_summary_has_fee_of_unpaid_ride(scenario, passenger):
    await create_unpaid_ride(scenario, passenger)

    fee = (await fetch_summary(passenger))["fee"]

    assert (fee["kind"], fee["status"], fee["amount"]) == ("unpaid_ride", "open", 80)


async def test_summary_gives_driver_only_area_of_drop(scenario):
    ride = await scenario.create_paid_ride()

    drop = (await fetch_summary(ride.driver))["drop"]

    assert drop == {"lat": None, "lng": None, "label": "Koramangala", "area": "Koramangala"}


@pytest.mark.parametrize(("role", "expected_guest"), [("passenger", GUEST), ("driver", None)])
async def test_summary_names_guest_only_to_booker(scenario, role, expected_guest):
    ride = await scenario.create_paid_ride(guest=GUEST)

    assert (await fetch_summary(getattr(ride, role))).get("guest") == expected_guest


async def test_ride_under_collection_stays_whole(scenario):
    ride = await scenario.create_completed_ride()

    assert await fetch_summary(ride.passenger) == await ride.fetch_view()


async def test_list_without_summary_keeps_whole_rides(scenario):
    ride = await scenario.create_paid_ride()

    assert (await ride.passenger.fetch_json("/rides"))["items"] == [await ride.fetch_view()]


async def test_summary_hides_route_from_driver(scenario):
    ride = await scenario.create_paid_ride()

    assert "routePolyline" not in await fetch_summary(ride.driver)
