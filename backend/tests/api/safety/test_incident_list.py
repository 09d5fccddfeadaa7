import pytest

from tests.support.actor import assert_success, read_json
from tests.support.safety import list_open_incidents, raise_sos
from tests.support.scenario import DROP, move_north


async def test_incident_of_driver_without_ride_has_driver_position(scenario, operator):
    driver = await scenario.create_online_driver(distance_m=700)
    assert_success(await driver.post("/driver/sos"))

    [incident] = await list_open_incidents(operator)

    assert incident["position"]["lat"] == move_north(700)["lat"]


async def test_place_follows_vehicle_during_trip(scenario, operator):
    ride = await scenario.create_started_ride()
    assert_success(await raise_sos(ride.passenger, ride, position=move_north(0)))
    await scenario.wait_with_pings(ride.driver, 5, DROP)

    [incident] = await list_open_incidents(operator)

    assert (incident["reporterLocation"]["label"], incident["placeLabel"]) == (
        "Indiranagar",
        "Koramangala",
    )


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [
        ("resolved", ["resolved"]),
        ("unresolved", ["open"]),
        ("open", ["open"]),
        ("acknowledged", []),
    ],
)
async def test_list_filters_by_status(scenario, operator, status, expected_statuses):
    ride = await scenario.create_started_ride()
    sos = read_json(await raise_sos(ride.passenger, ride))
    assert_success(await operator.post(f"/ops/incidents/{sos['id']}/resolution", {}))
    assert_success(await raise_sos(ride.driver, ride))

    page = await operator.fetch_json(f"/ops/incidents?status={status}")

    assert [incident["status"] for incident in page["items"]] == expected_statuses
