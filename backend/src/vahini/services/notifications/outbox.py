"""Every SMS but the sign-in code is stored with the change that causes it, and sent by a job."""

import asyncio
import logging
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vahini.adapters.sms import OUTBOX_THREAD_COUNT, SmsRefusedError
from vahini.domain.enums import UserStatus
from vahini.domain.incident import ContactAlertStatus, Priority
from vahini.domain.sms import (
    GUEST_FALLBACK_KEY,
    GUEST_MATCH_KEY,
    SOS_KEY,
    SOS_UPDATE_KEYS,
    SmsSubject,
)
from vahini.errors import SmsUnavailableError
from vahini.models.account import User
from vahini.models.message import OutboxMessage
from vahini.models.safety import Incident
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.common.context import Context
from vahini.services.notifications.sms_recipients import (
    can_send_to_recipient,
    get_earliest_send_time,
    is_superseded,
    is_update_expected,
    lock_recipient,
    record_attempt,
    release_recipient,
    renew_recipient_lease,
)
from vahini.services.notifications.stale_sms import is_stale

MESSAGE_LIFETIMES = {
    Priority.SOS: timedelta(days=1),
    # These describe a ride under way, and would mislead later.
    Priority.URGENT: timedelta(hours=1),
    Priority.LOW: timedelta(days=1),
}
BATCH_SIZE = OUTBOX_THREAD_COUNT
# A worker renews the lease while it sends. If it exits, another claims the message after this.
SEND_LEASE = timedelta(seconds=15)
LEASE_RENEWAL_INTERVAL_S = 3
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(seconds=30)

OTHER_MESSAGE = aliased(OutboxMessage)
UPDATE_AWAITS_SOS_TEXT = exists().where(
    OutboxMessage.subject_key.in_(SOS_UPDATE_KEYS),
    OTHER_MESSAGE.subject_key == SOS_KEY,
    OTHER_MESSAGE.subject_id == OutboxMessage.subject_id,
    OTHER_MESSAGE.phone == OutboxMessage.phone,
)
FALLBACK_AWAITS_GUEST_TEXT = exists().where(
    OutboxMessage.subject_key == GUEST_FALLBACK_KEY,
    OTHER_MESSAGE.subject_key == GUEST_MATCH_KEY,
    OTHER_MESSAGE.subject_id == OutboxMessage.subject_id,
)

logger = logging.getLogger(__name__)

# The time of a message's next attempt, instead of a final outcome.
RetryAt = datetime


class Outcome(Enum):
    SENT = auto()
    FAILED = auto()
    STALE = auto()


def queue_sms(
    session: AsyncSession,
    user: User,
    text: str,
    now: datetime,
    priority: Priority = Priority.LOW,
    *,
    subject: SmsSubject | None = None,
) -> None:
    if user.status is not UserStatus.DELETED:
        session.add(build_message(user, user.phone, text, now, priority, subject))


def queue_contact_sms(
    session: AsyncSession,
    user: User,
    phones: Iterable[str],
    text: str,
    now: datetime,
    priority: Priority,
    *,
    subject: SmsSubject,
) -> None:
    session.add_all(build_message(user, phone, text, now, priority, subject) for phone in phones)


def build_message(
    user: User, phone: str, text: str, now: datetime, priority: Priority, subject: SmsSubject | None
) -> OutboxMessage:
    return OutboxMessage(
        user_id=user.id,
        phone=phone,
        text=text,
        sender_phone=None if phone == user.phone else user.phone,
        subject_key=subject.key if subject else None,
        subject_id=subject.id if subject else None,
        priority=priority,
        created_at=now,
        expires_at=now + MESSAGE_LIFETIMES[priority],
        next_attempt_at=now,
    )


async def send_due_messages(context: Context) -> None:
    while messages := await claim_due_messages(context):
        await asyncio.gather(*(send_message(context, message) for message in messages))


async def claim_due_messages(context: Context) -> Sequence[OutboxMessage]:
    now = context.get_now()
    async with context.begin_transaction() as session:
        result = await session.scalars(
            select(OutboxMessage)
            .where(
                OutboxMessage.next_attempt_at <= now,
                ~UPDATE_AWAITS_SOS_TEXT,
                ~FALLBACK_AWAITS_GUEST_TEXT,
            )
            .order_by(OutboxMessage.priority, OutboxMessage.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        messages = result.all()
        for message in messages:
            message.attempt_count += 1
            message.next_attempt_at = now + SEND_LEASE
    return messages


async def send_message(context: Context, message: OutboxMessage) -> None:
    async with context.begin_transaction() as session:
        outcome = await _check_message(session, message, context.get_now())
        if outcome is not None:
            await _record_outcome(session, message, outcome)
            return
    outcome = await _deliver_under_lease(context, message)
    async with context.begin_transaction() as session:
        await _record_outcome(session, message, outcome)
        sent_at = context.get_now() if outcome is Outcome.SENT else None
        await release_recipient(session, message, sent_at)


async def _check_message(
    session: AsyncSession, message: OutboxMessage, now: datetime
) -> Outcome | RetryAt | None:
    """Return None if `message` may be sent now."""
    if await is_stale(session, message):
        return Outcome.STALE
    if message.expires_at <= now:
        logger.error("Outbox message_id=%s has expired", message.id)
        return Outcome.FAILED
    if message.sender_phone is None:
        return None
    recipient = await lock_recipient(session, message.sender_phone, message.phone)
    if recipient is not None and (send_at := get_earliest_send_time(recipient, message, now)) > now:
        return Outcome.STALE if await is_superseded(session, recipient, message, now) else send_at
    if message.subject_key in SOS_UPDATE_KEYS:
        if not is_update_expected(recipient, message):
            return Outcome.STALE
    elif not await can_send_to_recipient(session, message.sender_phone, message.phone, now):
        logger.warning(
            "Outbox message_id=%s is to a landline or exceeds the daily limit", message.id
        )
        return Outcome.FAILED
    await record_attempt(session, message, now)
    return None


async def _deliver_under_lease(context: Context, message: OutboxMessage) -> Outcome | RetryAt:
    """A slow gateway can take longer than SEND_LEASE, because its timeout applies per reply."""
    delivery = asyncio.create_task(_attempt_delivery(context, message))
    while True:
        await asyncio.wait([delivery], timeout=LEASE_RENEWAL_INTERVAL_S)
        if delivery.done():
            return delivery.result()
        try:
            await _renew_lease(context, message)
        except (OperationalError, PoolTimeoutError) as error:
            logger.warning("Lease of outbox message_id=%s was not renewed: %s", message.id, error)


async def _renew_lease(context: Context, message: OutboxMessage) -> None:
    leased_until = context.get_now() + SEND_LEASE
    async with context.begin_transaction() as session:
        await _postpone_message(session, message, leased_until)
        await renew_recipient_lease(session, message, leased_until)


async def _attempt_delivery(context: Context, message: OutboxMessage) -> Outcome | RetryAt:
    try:
        await context.adapters.sms_sender.send_sms(message.phone, message.text)
    except SmsRefusedError as error:
        logger.error("Outbox message_id=%s was refused: %s", message.id, error)
        return Outcome.FAILED
    except SmsUnavailableError as error:
        logger.warning("Outbox message_id=%s was not sent: %s", message.id, error)
        return context.get_now() + min(FIRST_RETRY_DELAY * message.attempt_count, MAX_RETRY_DELAY)
    return Outcome.SENT


async def _record_outcome(
    session: AsyncSession, message: OutboxMessage, outcome: Outcome | RetryAt
) -> None:
    if isinstance(outcome, datetime):
        await _postpone_message(session, message, outcome)
        return
    # Before the message's row, in the order in which an SOS request locks them.
    if message.subject_key == SOS_KEY:
        await _update_contact_alert_status(session, message, outcome)
    await session.execute(delete(OutboxMessage).where(OutboxMessage.id == message.id))
    if message.subject_key == GUEST_MATCH_KEY and outcome is Outcome.SENT:
        await session.execute(
            delete(OutboxMessage).where(
                OutboxMessage.subject_key == GUEST_FALLBACK_KEY,
                OutboxMessage.subject_id == message.subject_id,
            )
        )


async def _postpone_message(session: AsyncSession, message: OutboxMessage, until: datetime) -> None:
    await session.execute(
        update(OutboxMessage).where(OutboxMessage.id == message.id).values(next_attempt_at=until)
    )


async def _update_contact_alert_status(
    session: AsyncSession, message: OutboxMessage, outcome: Outcome
) -> None:
    incident = await session.get(Incident, message.subject_id, with_for_update={"key_share": True})
    message_ids = await session.scalars(
        select(OutboxMessage.id).where(
            build_sos_text_condition(message.subject_id), OutboxMessage.phone == message.phone
        )
    )
    # A number's last queued SOS message sets its status. A stale one duplicates one that was sent.
    if incident is None or message_ids.all() != [message.id]:
        return
    status = ContactAlertStatus.FAILED if outcome is Outcome.FAILED else ContactAlertStatus.SENT
    alerts = incident.contact_alerts
    if any(alert.phone == message.phone for alert in alerts):
        incident.set_contact_alerts(
            replace(alert, status=status) if alert.phone == message.phone else alert
            for alert in alerts
        )
    publish_change(session, message.user_id, Topic.SAFETY)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


def build_sos_text_condition(incident_id: UUID | None) -> ColumnElement[bool]:
    return (OutboxMessage.subject_key == SOS_KEY) & (OutboxMessage.subject_id == incident_id)
