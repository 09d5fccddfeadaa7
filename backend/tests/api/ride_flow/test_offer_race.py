from datetime import timedelta

import pytest

from tests.support.actor import assert_success
from tests.support.scenario import build_booking
from vahini.domain.enums import OfferStatus
from vahini.models.offer import Offer


@pytest.fixture
def commit_offer_during_routing(context, monkeypatch):
    """A search plans the approach after it has chosen a driver and before it stores the offer."""
    planner = context.adapters.route_planner
    plan_route = planner.plan_route

    def install_hook(ride, driver):
        async def commit_offer_and_plan_route(*arguments):
            now = context.get_now()
            async with context.begin_transaction() as session:
                session.add(
                    Offer(
                        ride_id=ride.id,
                        driver_id=driver.id,
                        status=OfferStatus.OPEN,
                        pickup_distance_m=1000,
                        pickup_duration_s=120,
                        offered_at=now,
                        expires_at=now + timedelta(seconds=20),
                    )
                )
            return await plan_route(*arguments)

        monkeypatch.setattr(planner, "plan_route", commit_offer_and_plan_route)

    return install_hook


async def test_booking_skips_driver_who_gets_concurrent_offer(
    scenario, passenger, commit_offer_during_routing
):
    other_ride = await scenario.book_ride()
    driver = await scenario.create_online_driver()
    booking = build_booking(await scenario.create_quote(passenger))
    commit_offer_during_routing(other_ride, driver)

    assert_success(await passenger.post("/rides", booking))

    assert (await driver.fetch_json("/driver/offer"))["rideId"] == other_ride.id
