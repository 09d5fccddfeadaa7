from collections import defaultdict
from uuid import uuid4

import pytest

from tests.api.access_rules import EVERY_ROLE, PARTICIPANTS, RULES
from tests.support.actor import read_json
from tests.support.scenario import PICKUP
from tests.support.upcoming import book_ahead
from vahini.app import create_api

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]


def list_refused_callers(route):
    """Yield each caller who must be refused, with the status."""
    roles = RULES[route].roles
    if roles is None:
        return
    yield route, "anonymous", 401
    yield from ((route, role, 403 if roles else 401) for role in sorted(EVERY_ROLE - roles))
    if "{" in route and not RULES[route].is_unlink:
        yield from ((route, role, 404) for role in sorted(roles & PARTICIPANTS))


async def create_owned_resources(scenario):
    cancelled_ride = await scenario.create_ride_with_fee()
    owner = cancelled_ride.passenger
    ride = await scenario.create_arrived_ride(passenger=owner)
    ticket = await owner.post("/tickets", {"category": "other", "text": "Hello"})
    place = await owner.put(f"/me/saved-places/{uuid4()}", {"kind": "home", "place": PICKUP})
    # The calling driver has a Mini, so this ride is not in that driver's list.
    scheduled_ride = await book_ahead(scenario, owner, weekdays=[2], rideType="sedan")
    return {
        "scheduled_ride_id": scheduled_ride["id"],
        "series_id": scheduled_ride["series"]["id"],
        "ride_id": ride.id,
        "fee_id": (await cancelled_ride.fetch_fee())["id"],
        "ticket_id": read_json(ticket)["id"],
        "place_id": read_json(place)["id"],
    }


async def call_route(scenario, route, role, expected_status):
    """A 404 proves ownership checks only if the resource exists, so it is created for those."""
    ids = await create_owned_resources(scenario) if expected_status == 404 else None
    method, path = route.format_map(ids or defaultdict(uuid4)).split()
    if role == "anonymous":
        return await scenario.client.request(method, path)
    caller = await scenario.create_actor(role)
    return await caller.send_request(method, path, RULES[route].body)


def test_every_route_has_exactly_one_rule():
    assert sorted(RULES) == sorted(ROUTES)


@pytest.mark.parametrize(
    ("route", "role", "expected_status"),
    [error for route in RULES for error in list_refused_callers(route)],
)
async def test_route_refuses_anonymous_wrong_role_and_other_user(
    scenario, route, role, expected_status
):
    response = await call_route(scenario, route, role, expected_status)

    assert response.status_code == expected_status
