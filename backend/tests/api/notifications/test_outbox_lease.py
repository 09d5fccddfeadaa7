import asyncio
from datetime import timedelta

import pytest

from tests.support.actor import EVENT_TIMEOUT_S, assert_success
from tests.support.database import fetch_column
from tests.support.safety import CONTACT_PHONE, add_contact
from vahini.models.message import SmsRecipient
from vahini.services.notifications import outbox
from vahini.services.notifications.outbox import send_due_messages


async def press_sos(context, ride):
    press = {"raisedAt": context.get_now().isoformat()}
    assert_success(await ride.passenger.post(f"{ride.path}/sos", press))


async def wait_for_recipient_lease(context, expected_end):
    async with asyncio.timeout(EVENT_TIMEOUT_S):
        while await fetch_column(context, SmsRecipient.leased_until) != [expected_end]:
            pass


@pytest.fixture
async def ride(scenario, context):
    """The outbox holds one message: the SOS text to the passenger's contact."""
    ride = await scenario.create_started_ride()
    await add_contact(ride.passenger)
    await send_due_messages(context)
    await press_sos(context, ride)
    return ride


@pytest.fixture
async def interrupted_delivery(context, sms, ride, monkeypatch):
    """A worker has claimed the text and recorded no outcome, as after SIGKILL."""

    async def exit_worker(_phone, _text):
        raise RuntimeError("the worker has exited")

    with monkeypatch.context() as patch:
        patch.setattr(sms, "send_sms", exit_worker)
        with pytest.raises(RuntimeError):
            await send_due_messages(context)


@pytest.fixture
async def slow_delivery(context, sms, ride, monkeypatch):
    """A worker has waited 20 s for the gateway, and last renewed its lease after 10 s."""
    is_sending, may_finish = asyncio.Event(), asyncio.Event()

    async def wait_for_gateway(_phone, _text):
        is_sending.set()
        await may_finish.wait()

    monkeypatch.setattr(outbox, "LEASE_RENEWAL_INTERVAL_S", 0.01)
    with monkeypatch.context() as patch:
        patch.setattr(sms, "send_sms", wait_for_gateway)
        worker = asyncio.create_task(send_due_messages(context))
        await asyncio.wait_for(is_sending.wait(), EVENT_TIMEOUT_S)
    context.adapters.clock.advance_time(10)
    await wait_for_recipient_lease(context, context.get_now() + timedelta(seconds=15))
    context.adapters.clock.advance_time(10)
    yield
    may_finish.set()
    await worker


@pytest.mark.usefixtures("interrupted_delivery")
@pytest.mark.parametrize(("delay_s", "expected_text_count"), [(14, 0), (15, 1)])
async def test_text_of_exited_worker_is_sent_when_lease_ends(
    scenario, sms, delay_s, expected_text_count
):
    await scenario.advance_clock(delay_s)

    assert len(sms.texts_by_phone[CONTACT_PHONE]) == expected_text_count


@pytest.mark.usefixtures("slow_delivery")
async def test_second_worker_does_not_claim_text_during_slow_delivery(context):
    assert await outbox.claim_due_messages(context) == []


@pytest.mark.usefixtures("slow_delivery")
async def test_second_press_is_not_sent_during_slow_delivery(context, sms, ride):
    await press_sos(context, ride)

    await send_due_messages(context)

    assert sms.texts_by_phone[CONTACT_PHONE] == []
