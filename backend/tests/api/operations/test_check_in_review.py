import pytest

from tests.support.actor import assert_success, get_error
from tests.support.check_ins import (
    check_in,
    decide_check_in,
    go_online,
    list_check_ins,
    upload_selfie,
)
from tests.support.database import fetch_column
from tests.support.safety import fetch_open_incident, list_open_types, raise_sos
from vahini.models.audit import AuditEntry
from vahini.models.check_in import CheckIn

RETENTION_S = 30 * 24 * 3600


@pytest.fixture
async def driver(scenario):
    return await scenario.create_online_driver(distance_m=100)


@pytest.fixture
async def path(driver, operator):
    return await check_in(driver, operator)


@pytest.fixture
async def ride(scenario, driver, path):
    return await scenario.create_started_ride(driver=driver)


async def fetch_card_check_in(ride):
    return (await ride.fetch_view())["driver"]["checkIn"]


async def test_queue_lists_online_drivers_first(scenario, operator, driver):
    offline_driver = await scenario.create_driver()
    assert_success(await upload_selfie(offline_driver))
    await scenario.advance_clock(1)
    assert_success(await upload_selfie(driver))

    assert [row["online"] for row in await list_check_ins(operator)] == [True, False]


async def test_queue_marks_driver_on_ride(operator, ride):
    assert [row["isOnRide"] for row in await list_check_ins(operator)] == [True]


async def test_workload_counts_pending_check_ins(operator, path):
    assert (await operator.fetch_json("/ops/workload"))["pendingCheckInCount"] == 1


async def test_viewing_either_selfie_is_audited(context, operator, path):
    [row] = await list_check_ins(operator)

    assert_success(await operator.get(row["selfieUrl"]))
    assert_success(await operator.get(row["approvedSelfieUrl"]))

    assert set(await fetch_column(context, AuditEntry.action)) == {"view_check_in", "view_document"}


async def test_decision_removes_check_in_from_queue(operator, path):
    await decide_check_in(operator, path, matches=True)

    assert await list_check_ins(operator) == []


async def test_card_is_unconfirmed_before_review(ride):
    assert (await fetch_card_check_in(ride))["isConfirmed"] is False


async def test_match_confirms_card(operator, path, ride):
    await decide_check_in(operator, path, matches=True)

    assert (await fetch_card_check_in(ride))["isConfirmed"] is True


async def test_older_match_does_not_confirm_newer_selfie(scenario, operator, path, ride):
    await scenario.advance_clock(1)
    assert_success(await upload_selfie(ride.driver))

    await decide_check_in(operator, path, matches=True)

    assert (await fetch_card_check_in(ride))["isConfirmed"] is False


async def test_ended_ride_shows_no_check_in(scenario, ride):
    await scenario.complete_trip(ride)

    assert await fetch_card_check_in(ride) is None


async def test_mismatch_takes_driver_offline(operator, driver, path):
    await decide_check_in(operator, path, matches=False)

    assert (await driver.fetch_json("/driver/profile"))["online"] is False


async def test_new_selfie_does_not_end_hold(operator, driver, path):
    await decide_check_in(operator, path, matches=False)

    assert_success(await upload_selfie(driver))

    assert get_error(await go_online(driver)) == (403, "driver_under_review")


async def test_resolved_mismatch_requires_new_selfie(operator, driver, path):
    await decide_check_in(operator, path, matches=False)
    [incident] = (await operator.fetch_json("/ops/incidents"))["items"]
    body = {"requestId": incident["id"], "text": "Called the driver."}

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/resolution", body))

    assert get_error(await go_online(driver)) == (403, "selfie_required")


async def test_mismatch_without_ride_has_low_priority(operator, path):
    await decide_check_in(operator, path, matches=False)

    assert (await fetch_open_incident(operator))["priority"] == 2


async def test_mismatch_on_ride_is_urgent(operator, path, ride):
    await decide_check_in(operator, path, matches=False)

    assert (await fetch_open_incident(operator))["priority"] == 1


async def test_mismatch_does_not_end_ride(operator, path, ride):
    await decide_check_in(operator, path, matches=False)

    assert (await ride.fetch_view())["status"] == "in_trip"


async def test_repeated_mismatch_opens_one_incident(operator, path):
    await decide_check_in(operator, path, matches=False)
    await decide_check_in(operator, path, matches=False)

    assert await list_open_types(operator) == ["selfie_mismatch"]


async def test_match_cannot_overrule_mismatch(operator, path):
    await decide_check_in(operator, path, matches=False)

    assert (await operator.post(f"{path}/decision", {"matches": True})).status_code == 409


async def test_selfie_file_is_deleted_after_30_days(scenario, context, path):
    [photo_path] = await fetch_column(context, CheckIn.photo_path)

    await scenario.advance_clock(RETENTION_S)

    with pytest.raises(FileNotFoundError):
        await context.file_storage.read_image(photo_path)


async def test_mismatched_selfie_is_kept(scenario, operator, path):
    await decide_check_in(operator, path, matches=False)

    await scenario.advance_clock(RETENTION_S)

    assert (await operator.get(f"{path}/selfie")).status_code == 200


async def test_selfie_of_ride_with_incident_is_kept(scenario, operator, path, ride):
    await raise_sos(ride.passenger, ride)

    await scenario.advance_clock(RETENTION_S)

    assert (await operator.get(f"{path}/selfie")).status_code == 200


async def test_erasure_deletes_kept_selfie(scenario, context, operator, driver, path):
    await decide_check_in(operator, path, matches=False)
    incident_id = (await fetch_open_incident(operator))["id"]
    body = {"requestId": incident_id, "text": "Called the driver."}
    assert_success(await operator.post(f"/ops/incidents/{incident_id}/resolution", body))
    assert_success(await driver.delete("/me"))

    await scenario.advance_clock(RETENTION_S)

    assert await fetch_column(context, CheckIn.id) == []
