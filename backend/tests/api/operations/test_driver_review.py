import asyncio

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.documents import CHECKLIST, build_image, upload_application, upload_photos

# A test driver's plate ends with the last four digits of the phone.
PHONE = "+919876500042"
SAME_PLATE_PHONE = "+919876510042"
REJECTION = {"reason": "Too dark", "parts": ["selfie"]}


@pytest.fixture
async def applicant(scenario):
    driver = await scenario.sign_up("driver", PHONE, "Kavya Shetty")
    assert_success(await upload_application(driver))
    return driver


async def fetch_application(operator, driver):
    return await operator.fetch_json(f"/ops/drivers/{driver.id}")


async def approve_driver(operator, driver, **fields):
    return await operator.post(f"/ops/drivers/{driver.id}/approval", CHECKLIST | fields)


async def reject_driver(operator, driver, **fields):
    return await operator.post(f"/ops/drivers/{driver.id}/rejection", REJECTION | fields)


async def set_online(driver, online=True):
    return await driver.put("/driver/availability", {"online": online})


async def fetch_notice_kinds(driver):
    return [notice["kind"] for notice in (await driver.fetch_json("/notices"))["items"]]


@pytest.mark.parametrize("fields", [{"name": "Kavya Shetty"}, {}])
async def test_rename_during_review_refuses_approval(operator, applicant, fields):
    assert_success(await applicant.patch("/me", {"name": "Someone Else"}))

    response = await approve_driver(operator, applicant, **fields)

    assert get_error(response) == (409, "application_changed")


async def test_new_name_is_approved_once_read(operator, applicant):
    assert_success(await applicant.patch("/me", {"name": "Kavya Rao"}))
    await fetch_application(operator, applicant)

    assert read_json(await approve_driver(operator, applicant))["verifiedName"] == "Kavya Rao"


async def test_application_has_both_names_after_rename(operator, applicant):
    assert_success(await approve_driver(operator, applicant))
    assert_success(await applicant.patch("/me", {"name": "Kavya Rao"}))

    application = await fetch_application(operator, applicant)

    assert (application["name"], application["verifiedName"]) == ("Kavya Rao", "Kavya Shetty")


async def test_application_has_suspension_reason(operator, applicant):
    assert_success(
        await operator.post(f"/ops/users/{applicant.id}/suspension", {"reason": "Abuse"})
    )

    assert (await fetch_application(operator, applicant))["suspensionReason"] == "Abuse"


async def test_resubmissions_keep_resent_parts_and_rejection(operator, applicant):
    assert_success(await reject_driver(operator, applicant))
    assert_success(await upload_photos(applicant, {"selfie": build_image()}))
    assert_success(await upload_photos(applicant, {"id": build_image()}))

    application = await fetch_application(operator, applicant)

    assert application["resentParts"] == ["id", "selfie"]
    assert application["previousRejectedParts"] == ["selfie"]
    assert application["previousRejectionReason"] == "Too dark"


async def test_decision_clears_resubmission(operator, applicant):
    assert_success(await reject_driver(operator, applicant))
    assert_success(await upload_photos(applicant, {"selfie": build_image()}))

    application = read_json(await approve_driver(operator, applicant))

    assert (application["resentParts"], application["previousRejectionReason"]) == ([], None)


@pytest.mark.parametrize(("parts", "expected_count"), [(["id"], 2), (["selfie"], 1)])
async def test_second_rejection_notifies_only_if_amended(
    operator, applicant, parts, expected_count
):
    assert_success(await reject_driver(operator, applicant))

    assert_success(await reject_driver(operator, applicant, parts=parts))

    assert await fetch_notice_kinds(applicant) == ["verification_rejected"] * expected_count


async def test_approval_reverses_rejection_that_reviewer_saw(operator, applicant):
    assert_success(await reject_driver(operator, applicant))

    application = read_json(await approve_driver(operator, applicant, verification="rejected"))

    assert (application["verification"], application["rejectedParts"]) == ("approved", [])


@pytest.mark.parametrize("fields", [{"verification": "pending"}, {}])
async def test_approval_does_not_reverse_unseen_rejection(operator, applicant, fields):
    assert_success(await reject_driver(operator, applicant))

    assert get_error(await approve_driver(operator, applicant, **fields)) == (409, "wrong_state")


async def test_rejection_does_not_withdraw_unseen_approval(operator, applicant):
    assert_success(await approve_driver(operator, applicant))

    response = await reject_driver(operator, applicant, verification="pending")

    assert get_error(response) == (409, "wrong_state")


async def test_withdrawal_has_own_notice_and_flag(scenario, operator):
    driver = await scenario.create_driver()

    assert_success(await reject_driver(operator, driver))

    assert await fetch_notice_kinds(driver) == ["approval_withdrawn"]
    assert (await driver.fetch_json("/driver/profile"))["isApprovalWithdrawn"] is True


async def test_trip_continues_after_withdrawal(scenario, operator):
    ride = await scenario.create_started_ride()

    assert read_json(await reject_driver(operator, ride.driver))["activeRideStatus"] == "in_trip"


async def test_application_lists_other_driver_with_same_plate(scenario, operator):
    other = await scenario.create_driver(phone=PHONE, name="Farah Khan")
    driver = await scenario.create_driver(phone=SAME_PLATE_PHONE, verification="pending")
    await scenario.create_driver()

    assert (await fetch_application(operator, driver))["samePlateDrivers"] == [
        {"id": other.id, "name": "Farah Khan", "verification": "approved"}
    ]


async def test_concurrent_requests_put_plate_online_once(scenario):
    first = await scenario.create_driver(phone=PHONE)
    second = await scenario.create_driver(phone=SAME_PLATE_PHONE)

    responses = await asyncio.gather(set_online(first), set_online(second))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_plate_is_in_use_while_offline_driver_has_ride(scenario):
    first = await scenario.create_online_driver(phone=PHONE)
    second = await scenario.create_driver(phone=SAME_PLATE_PHONE)
    await scenario.create_arriving_ride(driver=first)
    assert_success(await set_online(first, False))

    assert get_error(await set_online(second)) == (409, "plate_in_use")


async def test_going_offline_releases_plate(scenario):
    first = await scenario.create_online_driver(phone=PHONE)
    second = await scenario.create_driver(phone=SAME_PLATE_PHONE)
    assert_success(await set_online(first, False))

    assert read_json(await set_online(second))["online"] is True
