import pytest

from tests.support.actor import assert_success
from tests.support.database import fetch_column
from tests.support.safety import CONTACT_PHONE
from tests.support.scenario import PICKUP
from vahini.models.account import SignInChallenge
from vahini.models.fare import Quote
from vahini.models.ride import LocationPing
from vahini.models.safety import ShareLink

DAY_S = 24 * 3600


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arriving_ride()


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (90, 0)])
async def test_pings_are_deleted_after_ninety_days(
    scenario, context, ride, elapsed_days, expected_count
):
    await scenario.send_ping(ride.driver, PICKUP)

    await scenario.advance_clock(elapsed_days * DAY_S)

    assert len(await fetch_column(context, LocationPing.at)) == expected_count


@pytest.mark.parametrize(
    ("action", "body"), [("sos", {}), ("reports", {"reason": "abuse", "text": "Shouted"})]
)
async def test_pings_of_ride_with_incident_or_report_are_kept(
    scenario, context, ride, action, body
):
    await scenario.send_ping(ride.driver, PICKUP)
    assert_success(await ride.passenger.post(f"{ride.path}/{action}", body))

    await scenario.advance_clock(90 * DAY_S)

    assert len(await fetch_column(context, LocationPing.at)) == 1


@pytest.mark.parametrize("column", [Quote.id, ShareLink.token_hash, SignInChallenge.phone])
async def test_expired_quotes_links_and_codes_are_deleted(scenario, context, ride, column):
    assert_success(await scenario.client.post("/auth/otp/request", json={"phone": CONTACT_PHONE}))
    assert_success(await ride.passenger.post(f"{ride.path}/share-links"))
    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    await scenario.advance_clock(2 * DAY_S)

    assert await fetch_column(context, column) == []
