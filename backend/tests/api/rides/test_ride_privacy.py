import pytest

from tests.support.actor import assert_success, read_json


async def test_offered_driver_cannot_read_ride(scenario):
    driver = await scenario.create_online_driver()
    ride = await scenario.book_ride()

    assert (await driver.get(ride.path)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/rides"),
        ("GET", "/rides/current"),
        ("GET", "/rides/{id}"),
        ("POST", "/rides/{id}/arrive"),
        ("GET", "/driver/requests"),
    ],
)
async def test_driver_never_receives_code(scenario, method, path):
    ride = await scenario.create_arriving_ride()

    response = await ride.driver.send_request(method, path.format(id=ride.id))

    assert ride.id in response.text
    assert f'"{ride.code}"' not in response.text


async def test_driver_sees_only_first_name(scenario):
    passenger = await scenario.create_passenger(name="Asha Rao")
    ride = await scenario.create_arriving_ride(passenger=passenger)

    assert (await ride.driver.fetch_json(ride.path))["passenger"] == {"firstName": "Asha"}


async def test_driver_history_shows_only_areas(scenario):
    ride = await scenario.create_paid_ride()

    [view] = (await ride.driver.fetch_json("/rides"))["items"]

    area = "Indiranagar"
    assert view["pickup"] == {"lat": None, "lng": None, "label": area, "area": area}
    assert view["routePolyline"] is None


async def test_driver_cannot_read_rating_of_ride(scenario):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": 2}))

    assert (await ride.driver.fetch_json(ride.path))["rating"] is None


async def test_ended_ride_loses_driver_position(scenario):
    view = await (await scenario.create_completed_ride()).fetch_view()

    assert (view["driverPosition"], view["approachPolyline"]) == (None, None)


async def test_matched_passenger_gets_driver_photo(scenario):
    ride = await scenario.create_arriving_ride()

    response = await ride.passenger.get((await ride.fetch_view())["driver"]["photoUrl"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_cancelled_ride_has_no_driver_photo(scenario):
    ride = await scenario.create_arriving_ride()

    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    assert (await ride.passenger.get(f"{ride.path}/driver-photo")).status_code == 404


async def test_unpaid_fee_hides_dispute_and_next_ride_from_driver(scenario):
    ride = await scenario.create_completed_ride()
    fee = read_json(await ride.driver.post(f"{ride.path}/non-payment"))["fee"]

    assert_success(await ride.passenger.post(f"/fees/{fee['id']}/dispute", {"text": "I paid"}))
    await scenario.book_ride(ride.passenger)

    assert (await ride.driver.fetch_json(ride.path))["fee"] == fee


async def test_driver_cannot_read_cancellation_fee_record(scenario):
    ride = await scenario.create_ride_with_fee()

    assert (await ride.driver.fetch_json(ride.path))["fee"] is None
