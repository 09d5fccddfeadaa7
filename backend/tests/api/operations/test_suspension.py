import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.database import fetch_column
from tests.support.scenario import build_booking
from vahini.models.audit import AuditEntry


async def suspend_user(operator, user):
    assert_success(await operator.post(f"/ops/users/{user.id}/suspension", {"reason": "Abuse"}))


async def test_suspended_passenger_cannot_book(scenario, operator, passenger):
    quote = await scenario.create_quote(passenger)
    await suspend_user(operator, passenger)

    response = await passenger.post("/rides", build_booking(quote))

    assert (response.status_code, response.json()["details"]) == (403, {"reason": "Abuse"})


async def test_suspended_driver_cannot_go_online(scenario, operator):
    driver = await scenario.create_driver()
    await suspend_user(operator, driver)

    response = await driver.put("/driver/availability", {"online": True})

    assert get_error(response) == (403, "account_suspended")


async def test_suspended_user_can_contact_support(operator, passenger):
    await suspend_user(operator, passenger)

    assert (await passenger.post("/tickets", {"category": "other", "text": "Why?"})).is_success


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_suspension_cancels_unstarted_ride(scenario, operator, role):
    ride = await scenario.create_arrived_ride()

    await suspend_user(operator, getattr(ride, role))

    assert (await ride.fetch_view())["cancelledBy"] == "system"


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_suspension_lets_trip_finish(scenario, operator, role):
    ride = await scenario.create_started_ride()

    await suspend_user(operator, getattr(ride, role))

    assert read_json(await ride.driver.post(f"{ride.path}/complete"))["status"] == "completed"


async def test_suspension_withdraws_open_offer(scenario, operator):
    driver = await scenario.create_online_driver()
    ride = await scenario.book_ride()

    await suspend_user(operator, driver)

    assert get_error(await scenario.answer_offer(driver, ride)) == (409, "offer_unavailable")


async def test_unsuspension_restores_account(operator, passenger):
    await suspend_user(operator, passenger)

    assert_success(await operator.delete(f"/ops/users/{passenger.id}/suspension"))

    user = await passenger.fetch_json("/me")
    assert (user["status"], user["suspensionReason"]) == ("active", None)


async def test_suspension_is_audited(context, operator, passenger):
    await suspend_user(operator, passenger)

    assert await fetch_column(context, AuditEntry.detail) == ["Abuse"]


async def test_suspension_of_phone_persists_after_erasure(scenario, operator, passenger):
    await suspend_user(operator, passenger)
    assert_success(await passenger.delete("/me"))
    await scenario.advance_clock(31 * 24 * 3600)

    new_account = await scenario.sign_up("passenger", passenger.phone)

    assert (await new_account.fetch_json("/me"))["status"] == "suspended"


async def test_suspending_deleted_account_suspends_its_successor(scenario, operator, passenger):
    assert_success(await passenger.delete("/me"))
    new_account = await scenario.sign_up("passenger", passenger.phone)

    await suspend_user(operator, passenger)

    assert (await new_account.fetch_json("/me"))["status"] == "suspended"


async def test_suspending_arriving_driver_starts_new_search(scenario, operator):
    ride = await scenario.create_arriving_ride()

    await suspend_user(operator, ride.driver)

    assert (await ride.passenger.fetch_json("/rides/current"))["previousRideId"] == ride.id


async def test_sms_is_sent_once_after_gateway_recovers(scenario, sms, operator, passenger):
    sms.is_available = False
    await suspend_user(operator, passenger)
    await scenario.advance_clock(1)
    sms.is_available = True

    await scenario.advance_clock(5)
    await scenario.advance_clock(60)

    assert len(sms.texts_by_phone[passenger.phone]) == 1
