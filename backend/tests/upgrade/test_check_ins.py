from tests.support.actor import get_error, read_json
from tests.support.check_ins import go_online


async def test_released_driver_needs_selfie_to_go_online(upgraded):
    driver = await upgraded.sign_in("Driver Paid")

    assert get_error(await go_online(driver)) == (403, "selfie_required")


async def test_released_trip_completes_without_selfie(upgraded):
    driver = await upgraded.sign_in("Driver Trip")
    ride = await driver.fetch_json("/rides/current")

    assert read_json(await driver.post(f"/rides/{ride['id']}/complete"))["status"] == "completed"
