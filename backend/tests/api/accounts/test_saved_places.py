from uuid import uuid4

from tests.support.actor import assert_success, get_error, send_concurrently
from tests.support.scenario import DROP, PICKUP


async def save_place(passenger, kind, place):
    return await passenger.put(f"/me/saved-places/{uuid4()}", {"kind": kind, "place": place})


async def test_new_home_replaces_earlier_home(passenger):
    assert_success(await save_place(passenger, "home", PICKUP))

    assert_success(await save_place(passenger, "home", DROP))

    [home] = await passenger.fetch_json("/me/saved-places")
    assert home["place"]["label"] == "7 Tamarind Court"


async def test_saved_places_are_limited_to_twenty(passenger):
    await send_concurrently(save_place(passenger, "other", DROP) for _ in range(20))

    assert get_error(await save_place(passenger, "other", DROP)) == (409, "limit_reached")


async def test_recent_places_list_each_destination_once(scenario, passenger):
    await scenario.create_paid_ride(passenger=passenger)
    await scenario.book_ride(passenger)

    places = await passenger.fetch_json("/me/recent-places")

    assert [place["label"] for place in places] == ["7 Tamarind Court"]
