"""Every SMS but the sign-in code is stored with the change that causes it, and sent by a job."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import UserStatus
from vahini.domain.incident import ContactAlertStatus, Priority
from vahini.errors import SmsUnavailableError
from vahini.models.account import User
from vahini.models.message import OutboxMessage
from vahini.models.safety import Incident
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.context import Context

MESSAGE_LIFETIMES = {
    Priority.SOS: timedelta(days=1),
    # These describe a ride under way, and would mislead later.
    Priority.URGENT: timedelta(hours=1),
    Priority.LOW: timedelta(days=1),
}
BATCH_SIZE = 8
# If a worker dies while sending, another takes the message over after this long.
SEND_LEASE = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def queue_sms(
    session: AsyncSession, user: User, text: str, now: datetime, priority: Priority = Priority.LOW
) -> None:
    if user.status is not UserStatus.DELETED:
        session.add(build_message(user, user.phone, text, now, priority))


def queue_contact_sms(
    session: AsyncSession,
    user: User,
    text: str,
    now: datetime,
    priority: Priority,
    incident_id: UUID | None = None,
) -> None:
    if user.emergency_contact_phone is not None:
        message = build_message(user, user.emergency_contact_phone, text, now, priority)
        message.incident_id = incident_id
        session.add(message)


def build_message(
    user: User, phone: str, text: str, now: datetime, priority: Priority
) -> OutboxMessage:
    return OutboxMessage(
        user_id=user.id,
        phone=phone,
        text=text,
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
            .where(OutboxMessage.next_attempt_at <= now)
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
    if message.expires_at <= context.get_now():
        logger.error("Dropping expired outbox message_id=%s", message.id)
        async with context.begin_transaction() as session:
            await delete_message(session, message)
        return
    try:
        await context.adapters.sms_sender.send_sms(message.phone, message.text)
    except SmsUnavailableError as error:
        logger.warning("Outbox message_id=%s was not sent: %s", message.id, error)
        await schedule_retry(context, message)
    else:
        await record_delivery(context, message)


async def schedule_retry(context: Context, message: OutboxMessage) -> None:
    delay = min(FIRST_RETRY_DELAY * message.attempt_count, MAX_RETRY_DELAY)
    async with context.begin_transaction() as session:
        await session.execute(
            update(OutboxMessage)
            .where(OutboxMessage.id == message.id)
            .values(next_attempt_at=context.get_now() + delay)
        )


async def record_delivery(context: Context, message: OutboxMessage) -> None:
    async with context.begin_transaction() as session:
        await delete_message(session, message)
        if message.incident_id is not None:
            await session.execute(
                update(Incident)
                .where(Incident.id == message.incident_id)
                .values(contact_alert_status=ContactAlertStatus.SENT)
            )
            publish_change(session, message.user_id, Topic.SAFETY)
            publish_change(session, OPERATORS, Topic.OPERATIONS)


async def delete_message(session: AsyncSession, message: OutboxMessage) -> None:
    await session.execute(delete(OutboxMessage).where(OutboxMessage.id == message.id))
