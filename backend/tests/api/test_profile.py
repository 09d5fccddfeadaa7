import asyncio
from uuid import uuid4

from tests.support.actor import get_error, read_json
from tests.support.scenario import DROP, PICKUP


async def save_place(passenger, kind, place):
    return await passenger.put(f"/me/saved-places/{uuid4()}", {"kind": kind, "place": place})


async def test_update_normalizes_contact_phone(passenger):
    user = read_json(await passenger.patch("/me", {"emergencyContactPhone": "098765 01234"}))

    assert user["emergencyContactPhone"] == "+919876501234"


async def test_update_keeps_absent_fields(passenger):
    await passenger.patch("/me", {"emergencyContactName": "Amma"})

    user = read_json(await passenger.patch("/me", {"name": "Asha Rao"}))

    assert (user["name"], user["emergencyContactName"]) == ("Asha Rao", "Amma")


async def test_update_refuses_own_phone_as_contact(passenger):
    response = await passenger.patch("/me", {"emergencyContactPhone": passenger.phone})

    assert get_error(response) == (422, "own_phone_as_contact")


async def test_update_ignores_role(passenger):
    assert read_json(await passenger.patch("/me", {"role": "ops"}))["role"] == "passenger"


async def test_new_home_replaces_earlier_home(passenger):
    await save_place(passenger, "home", PICKUP)

    await save_place(passenger, "home", DROP)

    [home] = await passenger.fetch_json("/me/saved-places")
    assert home["place"]["label"] == "7 Tamarind Court"


async def test_saved_places_are_limited_to_twenty(passenger):
    await asyncio.gather(*(save_place(passenger, "other", DROP) for _ in range(20)))

    assert get_error(await save_place(passenger, "other", DROP)) == (409, "limit_reached")


async def test_recent_places_list_each_destination_once(scenario, passenger):
    await scenario.create_paid_ride(passenger=passenger)
    await scenario.book_ride(passenger)

    places = await passenger.fetch_json("/me/recent-places")

    assert [place["label"] for place in places] == ["7 Tamarind Court"]


async def test_ride_adds_unread_notices(scenario):
    ride = await scenario.create_paid_ride()

    assert await ride.passenger.fetch_json("/notices/unread-count") == {"unreadCount": 3}


async def test_marking_read_spares_newer_notice(scenario):
    ride = await scenario.create_arriving_ride()
    [seen_notice] = (await ride.passenger.fetch_json("/notices"))["items"]
    await scenario.advance_clock(5)
    await ride.driver.post(f"{ride.path}/arrive")

    await ride.passenger.post("/notices/read", {"until": seen_notice["createdAt"]})

    assert await ride.passenger.fetch_json("/notices/unread-count") == {"unreadCount": 1}
