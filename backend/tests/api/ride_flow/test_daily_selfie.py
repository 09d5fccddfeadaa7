import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.check_ins import SELFIE_VALIDITY_S, go_online, list_check_ins, upload_selfie
from tests.support.documents import CHECKLIST
from tests.support.scenario import PICKUP


@pytest.fixture
async def due_driver(scenario):
    """Online at the pickup, with an approval that is 20 hours old."""
    driver = await scenario.create_online_driver(is_selfie_waived=False)
    scenario.context.adapters.clock.advance_time(SELFIE_VALIDITY_S)
    await scenario.send_ping(driver, PICKUP)
    return driver


async def test_approval_counts_as_selfie(scenario, operator):
    driver = await scenario.create_driver(verification="pending", is_selfie_waived=False)
    assert_success(await operator.post(f"/ops/drivers/{driver.id}/approval", CHECKLIST))
    await scenario.advance_clock(SELFIE_VALIDITY_S - 1)

    assert read_json(await go_online(driver))["online"] is True


async def test_going_online_requires_selfie_after_20_hours(due_driver):
    assert get_error(await go_online(due_driver)) == (403, "selfie_required")


async def test_profile_reports_due_selfie(due_driver):
    profile = await due_driver.fetch_json("/driver/profile")

    assert (profile["isSelfieRequired"], profile["selfieValidUntil"]) == (True, None)


async def test_selfie_counts_before_review(due_driver):
    assert_success(await upload_selfie(due_driver))

    assert read_json(await go_online(due_driver))["isSelfieRequired"] is False


async def test_selfie_expires_after_20_hours(scenario, due_driver):
    assert_success(await upload_selfie(due_driver))

    await scenario.advance_clock(SELFIE_VALIDITY_S)

    assert get_error(await go_online(due_driver)) == (403, "selfie_required")


async def test_selfie_leaves_driver_offline(scenario):
    assert read_json(await upload_selfie(await scenario.create_driver()))["online"] is False


async def test_driver_with_due_selfie_gets_no_offer(scenario, due_driver):
    await scenario.book_ride()

    assert await due_driver.fetch_json("/driver/offer") is None


async def test_selfie_restores_offers(scenario, due_driver):
    assert_success(await upload_selfie(due_driver))

    ride = await scenario.book_ride()

    assert (await due_driver.fetch_json("/driver/offer"))["rideId"] == ride.id


async def test_online_driver_is_told_when_selfie_becomes_due(scenario, due_driver):
    socket = await scenario.open_socket(due_driver)

    await scenario.advance_clock(0)

    assert (await socket.receive_event("data.changed"))["topic"] == "driver"


async def test_due_selfie_does_not_interrupt_ride(scenario):
    driver = await scenario.create_online_driver(is_selfie_waived=False)
    await scenario.advance_clock(SELFIE_VALIDITY_S - 1)
    await scenario.send_ping(driver, PICKUP)
    ride = await scenario.create_arrived_ride(driver=driver)
    await scenario.advance_clock(1)

    response = await driver.post(f"{ride.path}/start", {"code": ride.code})

    assert read_json(response)["status"] == "in_trip"


async def test_unapproved_driver_cannot_check_in(scenario):
    driver = await scenario.create_driver(verification="pending")

    assert get_error(await upload_selfie(driver)) == (403, "driver_not_approved")


async def test_invalid_image_is_not_queued(due_driver, operator):
    response = await upload_selfie(due_driver, b"not an image")

    assert (response.status_code, await list_check_ins(operator)) == (422, [])


async def test_check_in_requires_file(due_driver):
    assert get_error(await due_driver.post("/driver/check-ins")) == (422, "documents_missing")


async def test_driver_card_shows_only_recorded_checks(scenario):
    ride = await scenario.create_arriving_ride()

    checks = (await ride.fetch_view())["driver"]["checks"]

    assert [name for name, value in checks.items() if value is not None] == ["approvedAt"]
