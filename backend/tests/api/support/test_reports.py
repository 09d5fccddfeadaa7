import pytest

from tests.support.actor import assert_success, read_json

REPORT = {"reason": "harassment", "text": "Rude remarks"}


@pytest.fixture
async def ride(scenario):
    return await scenario.create_paid_ride()


@pytest.mark.parametrize(("role", "other_role"), [("driver", "passenger"), ("passenger", "driver")])
async def test_report_names_other_participant(operator, ride, role, other_role):
    assert_success(await getattr(ride, role).post(f"{ride.path}/reports", REPORT))

    [report] = (await operator.fetch_json("/ops/reports?status=open"))["items"]

    assert report["reportedUser"]["id"] == getattr(ride, other_role).id


async def test_report_retry_stores_one_report(operator, ride):
    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))

    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))

    assert (await operator.fetch_json("/ops/workload"))["openReportCount"] == 1


async def test_report_blocks_pair(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))

    await scenario.book_ride(ride.passenger)

    assert await ride.driver.fetch_json("/driver/offer") is None


@pytest.mark.parametrize(("stars", "is_blocked"), [(1, True), (2, False)])
async def test_one_star_blocks_pair(scenario, ride, stars, is_blocked):
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": stars}))

    await scenario.book_ride(ride.passenger)

    assert (await ride.driver.fetch_json("/driver/offer") is None) is is_blocked


async def test_decision_notifies_reporter(operator, ride):
    report = read_json(await ride.driver.post(f"{ride.path}/reports", REPORT))

    assert_success(
        await operator.put(f"/ops/reports/{report['id']}/status", {"status": "actioned"})
    )

    [notice] = (await ride.driver.fetch_json("/notices"))["items"]
    assert notice["kind"] == "report_reviewed"


async def test_block_follows_number_to_new_account(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))
    assert_success(await ride.passenger.delete("/me"))

    await scenario.book_ride(await scenario.sign_up("passenger", ride.passenger.phone))

    assert await ride.driver.fetch_json("/driver/offer") is None


async def test_late_report_blocks_new_account_of_number(scenario, ride):
    assert_success(await ride.passenger.delete("/me"))
    new_account = await scenario.sign_up("passenger", ride.passenger.phone)
    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))

    await scenario.book_ride(new_account)

    assert await ride.driver.fetch_json("/driver/offer") is None


@pytest.fixture
async def actioned_status_path(operator, ride):
    report = read_json(await ride.driver.post(f"{ride.path}/reports", REPORT))
    path = f"/ops/reports/{report['id']}/status"
    assert_success(await operator.put(path, {"status": "actioned"}))
    return path


@pytest.mark.parametrize(
    ("decision", "expected_status_code", "expected_status"),
    [
        ({"status": "dismissed"}, 409, "actioned"),
        ({"status": "dismissed", "expectedStatus": "open"}, 409, "actioned"),
        ({"status": "dismissed", "expectedStatus": "actioned"}, 200, "dismissed"),
        ({"status": "actioned", "expectedStatus": "open"}, 200, "actioned"),
    ],
)
async def test_decision_is_overturned_only_if_it_was_read(
    operator, actioned_status_path, decision, expected_status_code, expected_status
):
    response = await operator.put(actioned_status_path, decision)

    [report] = (await operator.fetch_json("/ops/reports"))["items"]
    assert (response.status_code, report["status"]) == (expected_status_code, expected_status)
