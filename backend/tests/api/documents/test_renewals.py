"""The clock starts on 2027-01-11."""

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.database import fetch_column, list_stored_files
from tests.support.documents import (
    build_image,
    fetch_licence,
    list_notices,
    record_dates,
    upload_renewal,
)
from vahini.models.audit import AuditEntry
from vahini.models.driver import DocumentRenewal
from vahini.services.common import pagination

LIST_PATH = "/ops/expiring-documents"
APPROVAL = {"validUntil": "2032-01-10"}
REJECTION = {"reason": "Too dark"}


async def create_renewal_path(driver, **options):
    profile = read_json(await upload_renewal(driver, **options))
    return f"/ops/renewals/{profile['documents'][0]['renewal']['id']}"


@pytest.fixture
async def renewal_path(driver):
    return await create_renewal_path(driver)


async def test_driver_stays_approved_and_online(driver):
    profile = read_json(await upload_renewal(driver))

    assert (profile["verification"], profile["online"]) == ("approved", True)


async def test_pending_renewal_does_not_lift_expiry(operator, driver, renewal_path):
    await record_dates(operator, driver, licenceValidUntil="2027-01-10")

    response = await driver.put("/driver/availability", {"online": True})

    assert get_error(response) == (403, "document_expired")


async def test_approval_lets_expired_driver_go_online(scenario, operator, driver, renewal_path):
    await record_dates(operator, driver, licenceValidUntil="2027-01-10")
    await scenario.advance_clock(0)

    assert_success(await operator.post(f"{renewal_path}/approval", APPROVAL))

    assert_success(await driver.put("/driver/availability", {"online": True}))


async def test_approval_records_date_and_closes_renewal(operator, driver, renewal_path):
    assert_success(await operator.post(f"{renewal_path}/approval", APPROVAL))

    assert await fetch_licence(driver) == {
        "document": "licence",
        "validUntil": "2032-01-10",
        "status": "valid",
        "renewal": None,
    }


async def test_repeated_approval_notifies_once(operator, driver, renewal_path):
    assert_success(await operator.post(f"{renewal_path}/approval", APPROVAL))
    assert_success(await operator.post(f"{renewal_path}/approval", APPROVAL))

    assert await list_notices(driver) == [("renewal_approved", "licence")]


async def test_approval_with_past_date_is_refused(operator, renewal_path):
    response = await operator.post(f"{renewal_path}/approval", {"validUntil": "2027-01-10"})

    assert get_error(response) == (422, "invalid_input")


async def test_driver_reads_rejection_reason(operator, driver, renewal_path):
    assert_success(await operator.post(f"{renewal_path}/rejection", REJECTION))

    renewal = (await fetch_licence(driver))["renewal"]
    assert (renewal["status"], renewal["reason"]) == ("rejected", "Too dark")


async def test_rejected_renewal_cannot_be_approved(operator, renewal_path):
    assert_success(await operator.post(f"{renewal_path}/rejection", REJECTION))

    response = await operator.post(f"{renewal_path}/approval", APPROVAL)

    assert get_error(response) == (409, "wrong_state")


async def test_replaced_renewal_cannot_be_approved(operator, driver, renewal_path):
    assert_success(await upload_renewal(driver))

    response = await operator.post(f"{renewal_path}/approval", APPROVAL)

    assert get_error(response) == (409, "application_changed")


async def test_unapproved_driver_stores_no_photo(scenario, context):
    driver = await scenario.create_driver(verification="pending")
    stored_files = list_stored_files(context)

    response = await upload_renewal(driver)

    assert get_error(response) == (403, "driver_not_approved")
    assert list_stored_files(context) == stored_files


async def test_file_that_is_no_image_is_refused(driver):
    assert get_error(await upload_renewal(driver, photo=b"text")) == (422, "invalid_image")


async def test_unknown_document_is_refused(driver):
    assert get_error(await upload_renewal(driver, "passport")) == (422, "invalid_input")


async def test_large_photo_is_reencoded_as_jpeg(operator, driver):
    photo = build_image((1500, 1500), "PNG", compress_level=0)
    renewal_path = await create_renewal_path(driver, photo=photo)

    assert (await operator.get(f"{renewal_path}/photo")).content[:2] == b"\xff\xd8"


async def test_photo_view_is_audited(context, operator, renewal_path):
    assert_success(await operator.get(f"{renewal_path}/photo"))

    assert await fetch_column(context, AuditEntry.action) == ["view_renewal"]


async def test_erasure_deletes_renewal_and_photo(scenario, context, driver):
    earlier_files = set(list_stored_files(context))
    assert_success(await upload_renewal(driver))
    assert_success(await driver.delete("/me"))

    await scenario.advance_clock(30 * 24 * 3600)

    assert await fetch_column(context, DocumentRenewal.id) == []
    assert set(list_stored_files(context)) - earlier_files == set()


async def test_workload_counts_pending_renewal(operator, renewal_path):
    assert (await operator.fetch_json("/ops/workload"))["pendingRenewalCount"] == 1


async def test_list_has_renewals_first_then_earliest_date(operator, driver, renewal_path):
    await record_dates(
        operator, driver, insuranceValidUntil="2027-02-10", policeCheckValidUntil="2027-01-01"
    )

    items = (await operator.fetch_json(LIST_PATH))["items"]

    assert [(item["document"], item["status"]) for item in items] == [
        ("licence", "not_recorded"),
        ("police_check", "expired"),
        ("insurance", "expiring"),
    ]


async def test_list_omits_date_beyond_30_days(operator, driver):
    await record_dates(operator, driver, licenceValidUntil="2027-02-11")

    assert (await operator.fetch_json(LIST_PATH))["items"] == []


async def test_pages_split_documents_with_equal_dates(monkeypatch, operator, driver):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 1)
    await record_dates(
        operator, driver, licenceValidUntil="2027-02-01", insuranceValidUntil="2027-02-01"
    )

    first_page = await operator.fetch_json(LIST_PATH)
    second_page = await operator.fetch_json(f"{LIST_PATH}?cursor={first_page['nextCursor']}")

    items = first_page["items"] + second_page["items"]
    assert sorted(item["document"] for item in items) == ["insurance", "licence"]


async def test_list_has_expiring_document_with_renewal_once(operator, driver):
    await record_dates(operator, driver, licenceValidUntil="2027-02-01")
    assert_success(await upload_renewal(driver))

    [item] = (await operator.fetch_json(LIST_PATH))["items"]

    assert (item["status"], item["renewal"] is not None) == ("expiring", True)


async def test_list_omits_deleted_driver(operator, driver):
    await record_dates(operator, driver, licenceValidUntil="2027-02-01")

    assert_success(await driver.delete("/me"))

    assert (await operator.fetch_json(LIST_PATH))["items"] == []
