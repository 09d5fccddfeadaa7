"""Requests that schemathesis generates from the OpenAPI file, with real resource IDs."""

import os
import re
from contextlib import suppress
from functools import cache
from unittest import SkipTest
from uuid import uuid4

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.errors import Unsatisfiable
from pydantic.alias_generators import to_snake

from tests.support.actor import assert_success, read_json
from tests.support.bank import report_result
from tests.support.check_ins import upload_selfie
from tests.support.documents import upload_application, upload_renewal
from tests.support.scenario import PICKUP
from tests.support.upcoming import book_ahead
from vahini.app import create_api

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())


@cache
def generate_cases(route):
    """Return valid and invalid requests for a route such as `GET /rides`."""
    method, path = route.split()
    path_parameters = dict.fromkeys(re.findall(r"{(\w+)}", path), "placeholder")
    cases = []
    for mode in schemathesis.GenerationMode:

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            database=None,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(SCHEMA[path][method].as_strategy(mode, path_parameters=path_parameters))
        def collect_case(case):
            cases.append(case)

        # Raised for a route that has no input to make invalid.
        with suppress(SkipTest, Unsatisfiable):
            collect_case()
    return cases


def insert_resource_ids(values, resource_ids):
    """Replace values such as `rideId`, since a random ID would stop at the 404."""
    if not isinstance(values, dict):
        return values
    return {name: resource_ids.get(to_snake(name), value) for name, value in values.items()}


def build_request(case, base_url, resource_ids):
    """Return the arguments of `requests.Session.request`."""
    request = case.as_transport_kwargs(base_url)
    request["url"] = base_url + case.path.format_map(resource_ids)
    request["params"] = insert_resource_ids(request.get("params"), resource_ids)
    request["json"] = insert_resource_ids(request.get("json"), resource_ids)
    request["headers"].pop("Authorization", None)
    return request


async def create_refund(scenario):
    """The bank reports a payment after the passenger has paid in cash."""
    ride = await scenario.create_completed_ride(paymentMethod="digital")
    payment = read_json(await ride.passenger.post("/payments", {"rideId": ride.id}))
    assert_success(
        await ride.passenger.put(f"{ride.path}/payment-method", {"paymentMethod": "cash"})
    )
    assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))
    assert_success(await ride.driver.put("/driver/availability", {"online": False}))
    assert_success(await report_result(scenario.client, payment))


async def create_resources(scenario, create_ride, operator):
    """Return a ride, and a real value for each path parameter and each ID in a query or body."""
    await create_refund(scenario)
    passenger = (await scenario.create_ride_with_fee()).passenger
    quote = await scenario.create_quote(passenger)
    ride = await create_ride(scenario, passenger=passenger)
    applicant = await scenario.sign_up("driver", "+919876500001")
    assert_success(await upload_application(applicant))
    ticket = await passenger.post("/tickets", {"category": "other", "text": "Hello"})
    place = await passenger.put(f"/me/saved-places/{uuid4()}", {"kind": "home", "place": PICKUP})
    incident = await passenger.post(f"{ride.path}/sos")
    share_link = await passenger.post(f"{ride.path}/share-links")
    assert_success(
        await passenger.post(f"{ride.path}/reports", {"reason": "other", "text": "Late"})
    )
    scheduled_ride = await book_ahead(scenario, passenger, weekdays=[2])
    assert_success(await upload_selfie(ride.driver))
    assert_success(await upload_renewal(ride.driver))
    [expiring_document] = (await operator.fetch_json("/ops/expiring-documents"))["items"]
    return ride, {
        "check_in_id": await fetch_first_id(operator, "/ops/check-ins"),
        "renewal_id": expiring_document["renewal"]["id"],
        "scheduled_ride_id": scheduled_ride["id"],
        "series_id": scheduled_ride["series"]["id"],
        "ride_id": ride.id,
        "user_id": passenger.id,
        "driver_id": applicant.id,
        "quote_id": quote["id"],
        "ticket_id": read_json(ticket)["id"],
        "place_id": read_json(place)["id"],
        "incident_id": read_json(incident)["id"],
        "token": read_json(share_link)["url"].rpartition("=")[2],
        "fee_id": await fetch_first_id(passenger, "/fees"),
        "report_id": await fetch_first_id(operator, "/ops/reports"),
        "refund_id": await fetch_first_id(operator, "/ops/refunds"),
        "ride_type": "mini",
        "part": "selfie",
    }


async def fetch_first_id(actor, path):
    return (await actor.fetch_json(path))["items"][0]["id"]
