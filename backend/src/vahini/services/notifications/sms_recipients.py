"""Limits on SMS to emergency contacts and guests, whose numbers an account chooses freely."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.emergency_contact import MAX_CONTACT_COUNT
from vahini.domain.sms import NIGHT_KEY, SOS_KEY, SOS_UPDATE_KEYS
from vahini.domain.text import can_receive_sms
from vahini.models.account import User
from vahini.models.message import OutboxMessage, SmsRecipient
from vahini.models.safety import INCIDENT_IS_UNRESOLVED, Incident

MAX_RECIPIENT_COUNT = 10
MAX_GUEST_COUNT = MAX_RECIPIENT_COUNT - MAX_CONTACT_COUNT
RECIPIENT_WINDOW = timedelta(days=1)
SOS_INTERVAL = timedelta(minutes=2)
LEASE_POLL_INTERVAL = timedelta(seconds=1)


async def can_send_to_recipient(
    session: AsyncSession, sender_phone: str, phone: str, now: datetime
) -> bool:
    recent_phones = await _list_recent_phones(session, sender_phone, now)
    is_within_limit = phone in recent_phones or len(recent_phones) < MAX_RECIPIENT_COUNT
    return is_within_limit and can_receive_sms(phone)


async def can_send_to_guest(session: AsyncSession, booker: User, phone: str, now: datetime) -> bool:
    """Guests leave MAX_CONTACT_COUNT recipients free, so that an SOS can reach every contact."""
    recent_phones = await _list_recent_phones(session, booker.phone, now)
    contact_phones = {contact.phone for contact in booker.emergency_contacts}
    other_phones = {*recent_phones, phone} - contact_phones
    return phone in recent_phones or len(other_phones) <= MAX_GUEST_COUNT


async def list_reachable_contact_phones(
    session: AsyncSession, user: User, now: datetime
) -> list[str]:
    return [
        contact.phone
        for contact in user.emergency_contacts
        if await can_send_to_recipient(session, user.phone, contact.phone, now)
    ]


async def list_night_link_phones(session: AsyncSession, user: User, ride_id: UUID) -> list[str]:
    """Return the numbers that were sent the night link of `ride_id` and are still contacts."""
    result = await session.scalars(
        select(SmsRecipient.phone).where(
            SmsRecipient.sender_phone == user.phone,
            SmsRecipient.phone.in_([contact.phone for contact in user.emergency_contacts]),
            SmsRecipient.night_ride_id == ride_id,
        )
    )
    return list(result)


async def _list_recent_phones(session: AsyncSession, sender_phone: str, now: datetime) -> set[str]:
    result = await session.scalars(
        select(SmsRecipient.phone).where(
            SmsRecipient.sender_phone == sender_phone,
            SmsRecipient.last_attempt_at > now - RECIPIENT_WINDOW,
        )
    )
    return set(result)


async def lock_recipient(
    session: AsyncSession, sender_phone: str, phone: str
) -> SmsRecipient | None:
    """Lock all of the sender's recipients, including those that have no row yet."""
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(sender_phone, 0)))
    )
    return await session.get(SmsRecipient, (sender_phone, phone))


def get_earliest_send_time(
    recipient: SmsRecipient, message: OutboxMessage, now: datetime
) -> datetime:
    if (
        _is_sos_related(message)
        and recipient.leased_until is not None
        and recipient.leased_until > now
    ):
        return now + LEASE_POLL_INTERVAL
    if message.subject_key == SOS_KEY and recipient.sos_sent_at is not None:
        return recipient.sos_sent_at + SOS_INTERVAL
    return now


async def is_superseded(
    session: AsyncSession, recipient: SmsRecipient, message: OutboxMessage, now: datetime
) -> bool:
    """An update replaces a deferred SOS message if `recipient` already has that SOS's link."""
    is_deferred_repeat = (
        message.subject_key == SOS_KEY
        and recipient.sos_incident_id == message.subject_id
        and recipient.sos_sent_at is not None
        and recipient.sos_sent_at + SOS_INTERVAL > now
    )
    has_update = exists().where(
        OutboxMessage.subject_key.in_(SOS_UPDATE_KEYS),
        OutboxMessage.subject_id == message.subject_id,
        OutboxMessage.phone == message.phone,
    )
    return is_deferred_repeat and bool(await session.scalar(select(has_update)))


def is_update_expected(recipient: SmsRecipient | None, message: OutboxMessage) -> bool:
    """Each kind of update follows an SOS text once, so SOS_INTERVAL limits updates too."""
    return (
        recipient is not None
        and recipient.sos_incident_id == message.subject_id
        and recipient.sos_update_key != message.subject_key
    )


def _is_sos_related(message: OutboxMessage) -> bool:
    return message.subject_key in (SOS_KEY, *SOS_UPDATE_KEYS)


async def record_attempt(session: AsyncSession, message: OutboxMessage, now: datetime) -> None:
    recipient = await session.merge(
        SmsRecipient(sender_phone=message.sender_phone, phone=message.phone, last_attempt_at=now)
    )
    if _is_sos_related(message):
        # The end of the message's own lease.
        recipient.leased_until = message.next_attempt_at


async def renew_recipient_lease(
    session: AsyncSession, message: OutboxMessage, leased_until: datetime
) -> None:
    if _is_sos_related(message):
        recipient = await session.get_one(SmsRecipient, (message.sender_phone, message.phone))
        recipient.leased_until = leased_until


async def release_recipient(
    session: AsyncSession, message: OutboxMessage, sent_at: datetime | None
) -> None:
    """`sent_at` is None when the gateway did not accept `message`."""
    if not _is_sos_related(message) and message.subject_key != NIGHT_KEY:
        return
    recipient = await session.get_one(SmsRecipient, (message.sender_phone, message.phone))
    if _is_sos_related(message):
        recipient.leased_until = None
    if sent_at is None:
        return
    if message.subject_key == NIGHT_KEY:
        recipient.night_ride_id = message.subject_id
    elif message.subject_key == SOS_KEY:
        recipient.sos_incident_id = message.subject_id
        recipient.sos_sent_at = sent_at
        recipient.sos_update_key = None
    else:
        recipient.sos_update_key = message.subject_key


def build_expired_recipient_condition(now: datetime) -> ColumnElement[bool]:
    has_open_sos = exists().where(
        Incident.id == SmsRecipient.sos_incident_id, INCIDENT_IS_UNRESOLVED
    )
    has_queued_text = exists().where(OutboxMessage.subject_id == SmsRecipient.sos_incident_id)
    is_old = SmsRecipient.last_attempt_at <= now - RECIPIENT_WINDOW
    return is_old & ~has_open_sos & ~has_queued_text
