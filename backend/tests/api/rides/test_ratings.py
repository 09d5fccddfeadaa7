import pytest

from tests.support.actor import assert_success


async def test_new_rating_replaces_earlier_one_in_average(scenario):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": 2}))

    assert_success(
        await ride.passenger.put(f"{ride.path}/rating", {"stars": 5, "comment": "Smooth"})
    )

    assert (await ride.driver.fetch_json("/driver/profile"))["ratingAvg"] == 5


@pytest.mark.parametrize("stars", [0, 6, 4.5, "5"])
async def test_rating_rejects_invalid_stars(scenario, stars):
    ride = await scenario.create_paid_ride()

    assert (await ride.passenger.put(f"{ride.path}/rating", {"stars": stars})).status_code == 422
