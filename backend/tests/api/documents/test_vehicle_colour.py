import pytest

from tests.support.actor import assert_success, read_json
from tests.support.documents import PARTS, VEHICLE, build_image, upload_application, upload_photos
from tests.support.guests import GUEST, list_texts
from tests.support.reservations import schedule_reserved_ride
from tests.support.sharing import create_link_path, fetch_trip
from vahini.domain.enums import Language, VehicleColour
from vahini.messages import describe_vehicle


@pytest.fixture
async def driver(driver):
    preferences = {"acceptsMaleCompanion": True, "vehicleColour": "red"}
    assert_success(await driver.put("/driver/preferences", preferences))
    return driver


@pytest.mark.parametrize(
    ("plate", "expected_colour"), [(VEHICLE["plate"], "green"), ("KA05AK9999", None)]
)
async def test_omitted_colour_is_kept_only_for_same_plate(scenario, plate, expected_colour):
    driver = await scenario.sign_up("driver", "+919876501234")
    photos = dict.fromkeys(PARTS, build_image())
    assert_success(await upload_photos(driver, photos, VEHICLE | {"vehicleColour": "green"}))

    profile = read_json(await upload_application(driver, plate))

    assert profile["vehicle"]["colour"] == expected_colour


async def test_passenger_sms_has_colour(scenario, driver):
    ride = await scenario.create_arriving_ride(driver=driver)

    assert "in a red Maruti Swift," in (await list_texts(scenario, ride.passenger.phone))[0]


async def test_guest_sms_has_colour(scenario, driver):
    await scenario.create_arriving_ride(driver=driver, guest=GUEST)

    assert "in a red Maruti Swift," in (await list_texts(scenario))[0]


async def test_shared_trip_has_colour(scenario, client, driver):
    ride = await scenario.create_arriving_ride(driver=driver)

    trip = await fetch_trip(client, await create_link_path(ride, ride.passenger))

    assert trip["vehicleColour"] == "red"


async def test_scheduled_ride_has_colour(scenario, driver):
    booking = await schedule_reserved_ride(scenario, driver=driver)

    assert (await booking.fetch_view())["driver"]["vehicleColour"] == "red"


@pytest.mark.parametrize(
    ("language", "colour", "expected_text"),
    [
        (Language.HINDI, VehicleColour.RED, "लाल Swift"),
        (Language.KANNADA, VehicleColour.RED, "ಕೆಂಪು Swift"),
        (Language.ENGLISH, VehicleColour.OTHER, "Swift"),
        (Language.ENGLISH, None, "Swift"),
    ],
)
def test_vehicle_description(language, colour, expected_text):
    assert describe_vehicle(language, "Swift", colour) == expected_text
