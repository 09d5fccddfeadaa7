"""FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run."""

import asyncio

import pytest
import requests

from tests.api.access_rules import RULES
from tests.support.bank import sign_body
from tests.support.fuzzing import build_request, create_resources, generate_cases
from tests.support.scenario import Scenario

# These end the ride, the account or the session, so they are called last, in this order.
FINAL_ROUTE_SUFFIXES = [
    "/complete",
    "/completion",
    "/cash-confirmation",
    "/non-payment",
    "/no-woman-traveller",
    "/cancel",
    "/suspension",
    "DELETE /me",
    "/sign-out",
]


def list_routes(role):
    """The routes that `role` may call. test_access.py covers the refusals."""
    routes = [route for route, rule in RULES.items() if role in (rule.roles or {"anonymous"})]
    return sorted(routes, key=get_call_order)


def get_call_order(route):
    return [route.endswith(suffix) for suffix in reversed(FINAL_ROUTE_SUFFIXES)]


def add_bank_signature(request):
    request.headers["X-Signature"] = sign_body(request.body or b"")
    return request


def send_cases(scenario, role, headers, resource_ids):
    base_url = str(scenario.client.base_url).rstrip("/")
    responses = []
    with requests.Session() as session:
        session.trust_env = False
        session.headers.update(headers)
        session.auth = add_bank_signature
        for route in list_routes(role):
            for case in generate_cases(route):
                request = build_request(case, base_url, resource_ids)
                # Keeps a long run under the request rate.
                scenario.context.adapters.clock.advance_time(0.01)
                responses.append(session.request(**request, timeout=30, allow_redirects=False))
    return responses


def describe_server_errors(responses):
    return [
        (response.request.method, response.url, response.request.body, response.text)
        for response in responses
        if response.status_code >= 500
    ]


@pytest.mark.parametrize("role", ["anonymous", "passenger", "driver", "ops"])
@pytest.mark.parametrize(
    "create_ride",
    [Scenario.create_started_ride, Scenario.create_completed_ride],
)
async def test_generated_requests_cause_no_server_error(scenario, operator, create_ride, role):
    ride, resource_ids = await create_resources(scenario, create_ride, operator)
    headers_by_role = {
        "anonymous": {},
        "passenger": ride.passenger.headers,
        "driver": ride.driver.headers,
        "ops": operator.headers,
    }

    responses = await asyncio.to_thread(
        send_cases, scenario, role, headers_by_role[role], resource_ids
    )

    assert describe_server_errors(responses) == []
    assert 200 in {response.status_code for response in responses}
