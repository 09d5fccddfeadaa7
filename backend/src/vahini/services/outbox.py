"""Every SMS but the sign-in code is stored with the change that causes it, and sent by a job."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import UserStatus
from vahini.errors import SmsUnavailableError
from vahini.models.account import User
from vahini.models.message import OutboxMessage
from vahini.services.context import Context

DEFAULT_LIFETIME = timedelta(days=1)
BATCH_SIZE = 8
# If a worker dies while sending, another takes the message over after this long.
SEND_LEASE = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def queue_sms(session: AsyncSession, user: User, text: str, now: datetime) -> None:
    if user.status is UserStatus.DELETED:
        return
    session.add(
        OutboxMessage(
            user_id=user.id,
            phone=user.phone,
            text=text,
            created_at=now,
            expires_at=now + DEFAULT_LIFETIME,
            next_attempt_at=now,
        )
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
            .order_by(OutboxMessage.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        messages = result.all()
        for message in messages:
            message.attempt_count += 1
            message.next_attempt_at = now + SEND_LEASE
    return messages


async def send_message(context: Context, message: OutboxMessage) -> None:
    is_same_message = OutboxMessage.id == message.id
    try:
        if message.expires_at > context.get_now():
            await context.adapters.sms_sender.send_sms(message.phone, message.text)
        else:
            logger.error("Dropping expired outbox message_id=%s", message.id)
    except SmsUnavailableError as error:
        logger.warning("Outbox message_id=%s was not sent: %s", message.id, error)
        delay = min(FIRST_RETRY_DELAY * message.attempt_count, MAX_RETRY_DELAY)
        async with context.begin_transaction() as session:
            await session.execute(
                update(OutboxMessage)
                .where(is_same_message)
                .values(next_attempt_at=context.get_now() + delay)
            )
    else:
        async with context.begin_transaction() as session:
            await session.execute(delete(OutboxMessage).where(is_same_message))
