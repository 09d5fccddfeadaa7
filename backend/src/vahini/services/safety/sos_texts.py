"""Renders and queues the SOS SMS for the emergency contacts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.emergency_contact import ContactAlert, EmergencyContact
from vahini.domain.incident import ContactAlertStatus, Priority
from vahini.domain.location import Location
from vahini.domain.sms import SOS_KEY, SmsSubject
from vahini.messages import format_sms_time, render_message
from vahini.models.account import User
from vahini.models.message import OutboxMessage, SmsRecipient
from vahini.models.safety import Incident
from vahini.services.common.context import Context
from vahini.services.notifications.outbox import (
    build_message,
    build_sos_text_condition,
    queue_contact_sms,
)
from vahini.services.notifications.sms_recipients import list_reachable_contact_phones
from vahini.services.safety.incidents import find_incident_guest


@dataclass(frozen=True)
class SosText:
    pressed_at: datetime
    # None for a driver who has never sent a position.
    location: Location | None
    place_label: str
    plate: str
    url: str
    # Set when a booker presses SOS on the ride of a guest.
    guest_name: str | None = None


async def load_sos_sender(session: AsyncSession, incident: Incident) -> User:
    reporter = await session.get_one(User, incident.reporter_id)
    return await resolve_sos_sender(session, incident, reporter)


async def resolve_sos_sender(session: AsyncSession, incident: Incident, reporter: User) -> User:
    """Return the person who pressed SOS. A guest has no account, and is represented by a
    transient User whose emergency contact is the booker."""
    guest = await find_incident_guest(session, incident) if incident.is_raised_by_guest else None
    if guest is None:
        return reporter
    return User(
        id=reporter.id,
        name=guest.name,
        phone=guest.phone,
        language=reporter.language,
        emergency_contacts=(EmergencyContact(reporter.name, reporter.phone),),
    )


async def queue_sos_text(
    context: Context, session: AsyncSession, incident: Incident, user: User, sos: SosText
) -> None:
    """Called on every press while `user` has a contact. `incident` must be locked."""
    now = context.get_now()
    phones = await list_reachable_contact_phones(session, user, now)
    # The new SMS supersedes this incident's pending SMS to the same number.
    await session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.subject_id == incident.id, OutboxMessage.phone.in_(phones)
        )
    )
    text = render_sos_text(context, user, sos)
    queue_contact_sms(
        session, user, phones, text, now, Priority.SOS, subject=SmsSubject(SOS_KEY, incident.id)
    )
    incident.set_contact_alerts(
        ContactAlert(
            contact.name,
            contact.phone,
            ContactAlertStatus.QUEUED if contact.phone in phones else ContactAlertStatus.FAILED,
        )
        for contact in user.emergency_contacts
    )


def render_sos_text(context: Context, user: User, sos: SosText) -> str:
    values = {
        "name": user.name,
        "pressed_at": format_sms_time(sos.pressed_at, context.settings.time_zone),
        "plate": sos.plate,
        "emergency_number": context.settings.emergency_number,
    }
    if sos.guest_name is not None:
        values["guest"] = sos.guest_name
        return render_message(user.language, "sos_for_guest", url=sos.url, **values)
    key = "sos_without_position"
    if location := sos.location:
        values |= {
            "source": render_message(user.language, f"source_{location.source}"),
            "place": sos.place_label,
            "coordinates": f"{location.point.lat:.5f}, {location.point.lng:.5f}",
            "position_at": format_sms_time(
                location.at or sos.pressed_at, context.settings.time_zone
            ),
        }
        key = SOS_KEY if values["position_at"] == values["pressed_at"] else "sos_with_position_time"
    return render_message(user.language, key, url=sos.url, **values)


async def queue_sos_update(
    context: Context,
    session: AsyncSession,
    incident: Incident,
    user: User,
    key: Literal["sos_marked_safe", "sos_resolved"],
) -> None:
    """Queue an SMS to every recipient of the SOS SMS, including a former contact."""
    now = context.get_now()
    # An unsent SOS SMS blocks the update, so it must be sent or superseded now.
    pending_phones = await session.scalars(
        update(OutboxMessage)
        .where(build_sos_text_condition(incident.id))
        .values(next_attempt_at=now)
        .returning(OutboxMessage.phone)
    )
    recipient_phones = await session.scalars(
        select(SmsRecipient.phone).where(
            SmsRecipient.sender_phone == user.phone, SmsRecipient.sos_incident_id == incident.id
        )
    )
    text = render_message(
        user.language, key, name=user.name, at=format_sms_time(now, context.settings.time_zone)
    )
    for phone in {*pending_phones, *recipient_phones}:
        session.add(
            build_message(user, phone, text, now, Priority.SOS, SmsSubject(key, incident.id))
        )
