from uuid import UUID

import pytest

from tests.support.actor import assert_success
from tests.support.safety import CONTACT_PHONE, add_contact, fetch_check_trigger, list_open_types
from tests.support.scenario import DROP, move_north
from vahini.domain.incident import IncidentType
from vahini.services.rides.locking import lock_ride
from vahini.services.safety.checks import create_check

UNTIL_NIGHT_S = 11 * 3600
DISTANT_DROP = {**move_north(30_000), "label": "Airport"}


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def stopped_ride(scenario, ride):
    await scenario.wait_with_pings(ride.driver, 305)
    return ride


@pytest.fixture
async def night_ride(scenario, passenger):
    await add_contact(passenger, sharesNightTrips=True)
    await scenario.advance_clock(UNTIL_NIGHT_S)
    return await scenario.create_started_ride(passenger=passenger)


async def test_long_stop_creates_check(stopped_ride):
    assert await fetch_check_trigger(stopped_ride) == "long_stop"


async def test_driving_away_from_drop_creates_check(scenario, ride):
    await scenario.drive_north(ride, step_m=60, step_count=25)

    await scenario.advance_clock(0)

    assert await fetch_check_trigger(ride) == "route_deviation"


@pytest.mark.parametrize(("distance_m", "expected_trigger"), [(490, None), (510, "early_ending")])
async def test_ending_far_from_drop_creates_check(scenario, ride, distance_m, expected_trigger):
    await scenario.advance_clock(600)
    position = scenario.build_ping(move_north(distance_m, DROP))

    assert_success(await ride.driver.post(f"{ride.path}/complete", {"position": position}))

    assert await fetch_check_trigger(ride) == expected_trigger


async def test_ending_without_any_position_creates_check(scenario):
    ride = await scenario.create_started_ride(drop=DISTANT_DROP)

    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    assert await fetch_check_trigger(ride) == "early_ending"


async def test_ending_at_unreachable_drop_creates_check(scenario):
    ride = await scenario.create_started_ride(drop=DISTANT_DROP)
    await scenario.wait_with_pings(ride.driver, 10, DISTANT_DROP)

    assert_success(
        await ride.driver.post(
            f"{ride.path}/complete", {"position": scenario.build_ping(DISTANT_DROP)}
        )
    )

    assert await fetch_check_trigger(ride) == "early_ending"


@pytest.mark.parametrize(("ping_age_s", "expected_trigger"), [(89, None), (90, "early_ending")])
async def test_ending_without_position_relies_on_recent_ping(
    scenario, ride, ping_age_s, expected_trigger
):
    await scenario.advance_clock(600)
    await scenario.send_ping(ride.driver, DROP)
    await scenario.advance_clock(ping_age_s)

    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    assert await fetch_check_trigger(ride) == expected_trigger


async def test_deviation_with_inaccurate_fixes_creates_check(scenario, ride):
    await scenario.drive_north(ride, step_m=60, step_count=100, accuracyM=65)

    await scenario.advance_clock(0)

    assert await fetch_check_trigger(ride) == "route_deviation"


@pytest.mark.parametrize(("accuracy_m", "expected_types"), [(500, []), (501, ["signal_lost"])])
async def test_signal_loss_counts_from_last_usable_fix(
    scenario, operator, ride, accuracy_m, expected_types
):
    await scenario.wait_with_pings(ride.driver, 90, accuracyM=accuracy_m)

    assert await list_open_types(operator) == expected_types


async def test_cancelled_trip_creates_check(ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel"))

    assert await fetch_check_trigger(ride) == "trip_cancelled"


async def test_ending_ride_leaves_check_pending(stopped_ride):
    assert_success(await stopped_ride.driver.post(f"{stopped_ride.path}/complete"))

    assert await fetch_check_trigger(stopped_ride) == "long_stop"


@pytest.mark.parametrize("triggers", [("long_stop", "early_ending"), ("early_ending", "long_stop")])
async def test_trip_check_precedes_ending_check_with_equal_deadline(context, ride, triggers):
    async with context.begin_transaction() as session:
        locked_ride = await lock_ride(session, UUID(ride.id))
        await create_check(session, locked_ride, IncidentType(triggers[0]), context.get_now())
        await create_check(session, locked_ride, IncidentType(triggers[1]), context.get_now())

    assert await fetch_check_trigger(ride) == "long_stop"


async def test_unanswered_check_is_repeated_by_sms(scenario, sms, stopped_ride):
    sms.texts_by_phone.clear()

    await scenario.wait_with_pings(stopped_ride.driver, 60)

    [text] = sms.texts_by_phone[stopped_ride.passenger.phone]
    assert "are you okay?" in text


@pytest.mark.parametrize(("elapsed_s", "expected_types"), [(179, []), (180, ["long_stop"])])
async def test_unanswered_check_opens_incident(
    scenario, operator, stopped_ride, elapsed_s, expected_types
):
    await scenario.wait_with_pings(stopped_ride.driver, elapsed_s)

    assert await list_open_types(operator) == expected_types


@pytest.mark.parametrize(("elapsed_s", "expected_trigger"), [(595, None), (600, "long_stop")])
async def test_okay_suppresses_trigger_for_ten_minutes(
    scenario, stopped_ride, elapsed_s, expected_trigger
):
    assert_success(await stopped_ride.passenger.post(f"{stopped_ride.path}/safety-checks/okay"))

    await scenario.wait_with_pings(stopped_ride.driver, elapsed_s)

    assert await fetch_check_trigger(stopped_ride) == expected_trigger


async def test_lost_signal_incident_closes_when_pings_resume(scenario, operator, ride):
    await scenario.advance_clock(90)
    assert await list_open_types(operator) == ["signal_lost"]

    await scenario.wait_with_pings(ride.driver, 5)

    assert await list_open_types(operator) == []


async def test_lost_signal_incident_closes_when_resumed_pings_end_trip(scenario, operator, ride):
    await scenario.advance_clock(90)
    await scenario.send_ping(ride.driver, DROP)

    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    assert await list_open_types(operator) == []


async def test_lost_signal_incident_stays_open_after_trip_ends_without_pings(
    scenario, operator, ride
):
    await scenario.advance_clock(90)

    assert_success(await operator.post(f"/ops{ride.path}/completion"))

    assert await list_open_types(operator) == ["signal_lost"]


async def test_low_priority_incident_is_not_texted(scenario, sms, operator, ride):
    await scenario.advance_clock(90)

    await scenario.advance_clock(600)

    assert sms.texts_by_phone[operator.phone] == []


async def test_higher_priority_cause_updates_existing_automatic_incident(scenario, operator, ride):
    await scenario.advance_clock(90)
    assert_success(await ride.driver.post(f"{ride.path}/cancel"))

    await scenario.advance_clock(180)

    assert await list_open_types(operator) == ["trip_cancelled"]


async def test_day_trip_is_not_shared(scenario, sms, passenger):
    await add_contact(passenger, sharesNightTrips=True)
    await scenario.create_started_ride(passenger=passenger)

    await scenario.advance_clock(1)

    assert sms.texts_by_phone[CONTACT_PHONE] == []


async def test_night_trip_texts_link(scenario, sms, night_ride):
    await scenario.advance_clock(1)

    [text] = sms.texts_by_phone[CONTACT_PHONE]
    assert "https://vahini.test/trip" in text


async def test_answer_to_reached_safely_is_texted(scenario, sms, night_ride):
    await scenario.advance_clock(0)
    await scenario.complete_trip(night_ride)

    assert_success(await night_ride.passenger.post(f"{night_ride.path}/safety-checks/okay"))
    await scenario.advance_clock(1)

    assert sms.texts_by_phone[CONTACT_PHONE][-1] == "Vahini: Test Passenger has reached safely."


async def test_okay_after_cancelled_night_trip_is_not_texted(scenario, sms, night_ride):
    await scenario.drive_north(night_ride, step_m=50, step_count=10)
    assert_success(await night_ride.driver.post(f"{night_ride.path}/cancel"))

    assert_success(await night_ride.passenger.post(f"{night_ride.path}/safety-checks/okay"))
    await scenario.advance_clock(1)

    assert "reached safely" not in " ".join(sms.texts_by_phone[CONTACT_PHONE])


async def test_repeated_okay_does_not_answer_next_question(night_ride):
    assert_success(await night_ride.driver.post(f"{night_ride.path}/cancel"))
    body = {"checkId": (await night_ride.passenger.fetch_json("/safety"))["check"]["id"]}
    assert_success(await night_ride.passenger.post(f"{night_ride.path}/safety-checks/okay", body))

    assert_success(await night_ride.passenger.post(f"{night_ride.path}/safety-checks/okay", body))

    assert await fetch_check_trigger(night_ride) == "reached_safely"


async def test_unanswered_check_after_night_trip_opens_incident(scenario, operator, night_ride):
    await scenario.complete_trip(night_ride)

    await scenario.advance_clock(600)

    assert await list_open_types(operator) == ["reached_safely"]
