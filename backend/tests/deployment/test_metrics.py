from uuid import UUID

import pytest

from tests.support.actor import assert_success
from vahini.models.account import User
from vahini.models.message import OpenSocket
from vahini.services.notifications.outbox import queue_sms


async def test_metrics_are_off_without_token_setting(client):
    assert (await client.get("/metrics")).status_code == 404


@pytest.mark.usefixtures("fetch_metric")
async def test_metrics_refuse_other_token(operator):
    assert (await operator.get("/metrics")).status_code == 404


async def test_search_time_runs_from_booking_to_match(scenario, fetch_metric):
    driver = await scenario.create_online_driver()
    ride = await scenario.book_ride()
    await scenario.advance_clock(7)

    assert_success(await scenario.answer_offer(driver, ride))

    assert await fetch_metric("vahini_search_median_seconds") == 7


async def test_open_incidents_counts_sos(scenario, fetch_metric):
    ride = await scenario.create_started_ride()

    assert_success(await ride.passenger.post(f"{ride.path}/sos", {}))

    assert await fetch_metric("vahini_open_incidents") == 1


async def test_outbox_age_is_age_of_unsent_message(context, passenger, fetch_metric):
    async with context.begin_transaction() as session:
        user = await session.get_one(User, UUID(passenger.id))
        queue_sms(session, user, "Your driver has arrived.", context.get_now())

    context.adapters.clock.advance_time(45)

    assert await fetch_metric("vahini_outbox_age_seconds") == 45


async def test_open_sockets_counts_every_role(scenario, passenger, operator, fetch_metric):
    await scenario.open_socket(passenger)
    await scenario.open_socket(operator)
    await scenario.open_socket(await scenario.create_driver())

    assert await fetch_metric("vahini_open_sockets") == 3


async def test_open_sockets_omits_killed_worker(context, passenger, fetch_metric):
    async with context.begin_transaction() as session:
        session.add(OpenSocket(user_id=UUID(passenger.id), worker_key=1))

    assert await fetch_metric("vahini_open_sockets") == 0
