"""A request's CPU time follows its number of SQL statements, including authentication."""

import pytest
from sqlalchemy import Engine, event

from tests.support.actor import assert_success
from tests.support.scenario import build_booking, move_north


@pytest.fixture
def record_statements():
    """Await a request, and return the statements that every pool ran meanwhile."""

    async def record_request(request):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement, named=True)
        try:
            assert_success(await request)
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return statements

    return record_request


async def test_booking_runs_at_most_8_statements(scenario, passenger, record_statements):
    await scenario.create_online_driver()
    booking = build_booking(await scenario.create_quote(passenger))

    statements = await record_statements(passenger.post("/rides", booking))

    assert 0 < len(statements) <= 8


async def test_accepting_runs_at_most_10_statements(scenario, record_statements):
    driver = await scenario.create_online_driver()
    ride = await scenario.book_ride()

    statements = await record_statements(scenario.answer_offer(driver, ride))

    assert 0 < len(statements) <= 10


async def test_sos_without_contacts_runs_at_most_9_statements(scenario, record_statements):
    ride = await scenario.create_started_ride()
    body = {"raisedAt": scenario.format_now(), "position": move_north(0)}

    statements = await record_statements(ride.passenger.post(f"{ride.path}/sos", body))

    assert 0 < len(statements) <= 9


async def test_current_ride_before_the_trip_runs_at_most_2_statements(scenario, record_statements):
    ride = await scenario.create_arrived_ride()

    statements = await record_statements(ride.passenger.get("/rides/current"))

    assert 0 < len(statements) <= 2


async def test_current_ride_during_the_trip_runs_at_most_2_statements(scenario, record_statements):
    ride = await scenario.create_started_ride()
    await scenario.wait_with_pings(ride.driver, 30)

    statements = await record_statements(ride.passenger.get("/rides/current"))

    assert 0 < len(statements) <= 2
