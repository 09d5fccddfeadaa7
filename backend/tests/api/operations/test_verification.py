from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.actor import assert_success, get_error, read_json
from tests.support.database import fetch_column, list_stored_files
from tests.support.documents import CHECKLIST, build_image, upload_application, upload_photos
from vahini.models.audit import AuditEntry


@pytest.fixture
async def applicant(scenario):
    return await scenario.sign_up("driver", "+919876501234")


@pytest.fixture
async def pending_driver(scenario):
    return await scenario.create_driver(verification="pending", name="Kavya Shetty")


async def test_application_makes_driver_pending(applicant):
    assert read_json(await upload_application(applicant))["verification"] == "pending"


@pytest.mark.parametrize("typed_plate", ["ka 05 ak-7302", "KA०५AK७३०२"])
async def test_application_normalizes_plate(applicant, typed_plate):
    profile = read_json(await upload_application(applicant, typed_plate))

    assert profile["vehicle"]["plate"] == "KA05AK7302"


@pytest.mark.parametrize("plate", ["KA1", "KA05AK73021234", "KA05/7302", "KA05\x007302"])
async def test_application_rejects_invalid_plate(applicant, plate):
    response = await upload_application(applicant, plate)

    assert list(response.json()["details"]["fields"]) == ["plate"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"%PDF-1.7", (422, "invalid_image")),
        (build_image(image_format="GIF"), (422, "invalid_image")),
        (build_image((900, 900))[:4000], (422, "invalid_image")),
        (build_image((900, 900), "PNG")[:500], (422, "invalid_image")),
        (build_image((8000, 8000), "PNG", mode="1"), (422, "invalid_image")),
        (build_image() + bytes(10 * 1024 * 1024), (413, "too_large")),
    ],
    ids=["pdf", "gif", "truncated jpeg", "truncated png", "enormous bitmap", "over 10 MB"],
)
async def test_bad_photo_is_refused_and_nothing_is_stored(
    context, applicant, content, expected_error
):
    files_before = list_stored_files(context)

    response = await upload_application(applicant, selfie=content)

    assert get_error(response) == expected_error
    assert list_stored_files(context) == files_before


async def test_incomplete_application_names_missing_parts(context, applicant):
    files_before = list_stored_files(context)

    response = await upload_photos(applicant, {"licence": build_image(), "id": build_image()})

    assert response.json()["details"] == {"parts": ["registration", "selfie"]}
    assert list_stored_files(context) == files_before


@pytest.fixture
async def stored_photo(applicant):
    """Uploaded at 60x40 pixels, with a comment and an EXIF rotation of 90 degrees."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert_success(
        await upload_application(applicant, selfie=build_image((60, 40), exif=exif, comment="home"))
    )
    return Image.open(BytesIO((await applicant.get("/driver/selfie")).content))


async def test_stored_photo_is_upright(stored_photo):
    assert stored_photo.size == (40, 60)


async def test_stored_photo_has_no_metadata(stored_photo):
    assert (dict(stored_photo.getexif()), stored_photo.info.get("comment")) == ({}, None)


async def test_application_publishes_event_to_operations(scenario, operator, applicant):
    socket = await scenario.open_socket(operator)

    assert_success(await upload_application(applicant))

    assert (await socket.receive_event("data.changed"))["topic"] == "notices"


async def test_queue_lists_longest_waiting_first(scenario, operator, pending_driver, applicant):
    await scenario.advance_clock(1)
    assert_success(await upload_application(applicant))

    page = await operator.fetch_json("/ops/drivers")

    assert [item["id"] for item in page["items"]] == [pending_driver.id, applicant.id]


@pytest.mark.parametrize("unticked_item", CHECKLIST)
async def test_approval_requires_whole_checklist(operator, pending_driver, unticked_item):
    body = CHECKLIST | {unticked_item: False}

    response = await operator.post(f"/ops/drivers/{pending_driver.id}/approval", body)

    assert response.status_code == 422


async def test_approved_driver_can_go_online(operator, pending_driver):
    assert_success(await operator.post(f"/ops/drivers/{pending_driver.id}/approval", CHECKLIST))

    assert read_json(await pending_driver.put("/driver/availability", {"online": True}))["online"]


async def test_approval_of_outdated_submission_is_refused(scenario, operator, pending_driver):
    reviewed = await operator.fetch_json(f"/ops/drivers/{pending_driver.id}")
    await scenario.advance_clock(5)
    assert_success(await upload_photos(pending_driver, {"selfie": build_image()}))

    body = CHECKLIST | {"submittedAt": reviewed["submittedAt"]}
    response = await operator.post(f"/ops/drivers/{pending_driver.id}/approval", body)

    assert get_error(response) == (409, "application_changed")


async def test_rejected_driver_sees_reason_and_parts(operator, pending_driver):
    body = {"reason": "Too dark", "parts": ["selfie"]}
    assert_success(await operator.post(f"/ops/drivers/{pending_driver.id}/rejection", body))

    profile = await pending_driver.fetch_json("/driver/profile")

    assert (profile["rejectionReason"], profile["rejectedParts"]) == ("Too dark", ["selfie"])


async def test_rejection_replaces_approved_driver_before_trip(scenario, operator):
    ride = await scenario.create_arriving_ride()

    assert_success(
        await operator.post(
            f"/ops/drivers/{ride.driver.id}/rejection", {"reason": "Forged licence"}
        )
    )

    assert (await ride.passenger.fetch_json("/rides/current"))["previousRideId"] == ride.id


@pytest.mark.parametrize(("part", "expected_status"), [("licence", 200), ("selfie", 422)])
async def test_resubmission_needs_only_rejected_part(scenario, part, expected_status):
    driver = await scenario.create_driver(verification="rejected")

    assert (await upload_photos(driver, {part: build_image()})).status_code == expected_status


async def test_new_document_takes_approved_driver_offline(scenario):
    driver = await scenario.create_online_driver()

    profile = read_json(await upload_photos(driver, {"licence": build_image()}))

    assert (profile["verification"], profile["online"]) == ("pending", False)


async def test_documents_cannot_change_during_ride(scenario):
    ride = await scenario.create_arriving_ride()

    response = await upload_photos(ride.driver, {"selfie": build_image()})

    assert get_error(response) == (409, "active_ride_exists")


async def test_passenger_sees_name_from_approval(scenario):
    driver = await scenario.create_online_driver(name="Kavya Shetty")
    assert_success(await driver.patch("/me", {"name": "Someone Else"}))

    ride = await scenario.create_arriving_ride(driver=driver)

    assert (await ride.fetch_view())["driver"]["name"] == "Kavya Shetty"


async def test_document_view_is_audited(context, operator, pending_driver):
    assert_success(await operator.get(f"/ops/drivers/{pending_driver.id}/documents/licence"))

    assert await fetch_column(context, AuditEntry.action) == ["view_document"]
