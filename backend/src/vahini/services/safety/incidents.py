"""Opening, escalating and closing incidents. Nothing here updates the ride or its version, which
the other party would see."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.guest import Guest
from vahini.domain.incident import (
    ContactAlertStatus,
    IncidentEventKind,
    IncidentStatus,
    IncidentType,
    Priority,
    get_priority,
    should_replace_type,
)
from vahini.domain.sms import SmsSubject
from vahini.messages import render_message
from vahini.models.driver import DriverPosition
from vahini.models.ride import Ride
from vahini.models.safety import (
    INCIDENT_IS_OPEN_AUTOMATIC,
    INCIDENT_IS_OPEN_SOS,
    Incident,
    IncidentEvent,
)
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.common.context import Context
from vahini.services.maps.places import reverse_geocode
from vahini.services.notifications.notices import list_operators
from vahini.services.notifications.outbox import queue_sms
from vahini.services.rides.guests import get_booked_guest

ESCALATION_DELAY = timedelta(seconds=60)

HAS_AUTOMATIC_INCIDENT = select(
    exists().where(Incident.ride_id == bindparam("ride_id"), INCIDENT_IS_OPEN_AUTOMATIC)
)


def add_incident(
    session: AsyncSession, reporter_id: UUID, incident_type: IncidentType, now: datetime
) -> Incident:
    """The caller must record the first alarm before the session's next flush."""
    incident = Incident(
        id=uuid4(),
        version=0,
        reporter_id=reporter_id,
        incident_type=incident_type,
        priority=get_priority(incident_type),
        status=IncidentStatus.OPEN,
        contact_alert_status=ContactAlertStatus.NO_CONTACT,
        was_raised_in_trip=False,
        created_at=now,
    )
    session.add(incident)
    return incident


def record_event(session: AsyncSession, incident: Incident, event: IncidentEvent) -> None:
    """`incident` must be locked."""
    incident.version += 1
    event.incident, event.version = incident, incident.version
    session.add(event)
    _publish_incident_change(session, incident)


def record_alarm(session: AsyncSession, incident: Incident, alarm: IncidentEvent) -> None:
    """Alert operations, and reset the incident to unassigned and not marked safe."""
    assert alarm.incident_type is not None, "an alarm has an incident_type"
    record_event(session, incident, alarm)
    priority = get_priority(alarm.incident_type, has_ride=alarm.ride_id is not None)
    if should_replace_type(incident.status, incident.incident_type, alarm.incident_type):
        incident.incident_type = alarm.incident_type
        incident.priority = priority
    if priority is not Priority.LOW:
        # A further alarm must not postpone the escalation.
        incident.escalate_at = incident.escalate_at or alarm.at + ESCALATION_DELAY
    incident.status = IncidentStatus.OPEN
    incident.owner_id = incident.marked_safe_at = None
    incident.alarm_version = incident.version
    incident.raised_at = min(alarm.pressed_at or alarm.at, alarm.at)
    incident.received_at = alarm.at
    incident.place_label = alarm.place_label or ""


async def open_incident(
    session: AsyncSession, ride: Ride, incident_type: IncidentType, reporter_id: UUID, now: datetime
) -> Incident:
    """Open an incident for a participant's report. `ride` must be locked."""
    alarm = await _build_alarm(session, ride, IncidentEventKind.RAISED, incident_type, now)
    alarm.actor_id = reporter_id
    incident = add_incident(session, reporter_id, incident_type, now)
    incident.ride_id = ride.id
    record_alarm(session, incident, alarm)
    return incident


async def open_driver_incident(
    session: AsyncSession,
    driver_id: UUID,
    ride: Ride | None,
    incident_type: IncidentType,
    now: datetime,
) -> Incident:
    """Open an incident about a driver's identity. `ride` must be locked."""
    if ride is None:
        alarm = IncidentEvent(kind=IncidentEventKind.RAISED, at=now, incident_type=incident_type)
    else:
        alarm = await _build_alarm(session, ride, IncidentEventKind.RAISED, incident_type, now)
    incident = add_incident(session, driver_id, incident_type, now)
    incident.ride_id = alarm.ride_id
    record_alarm(session, incident, alarm)
    return incident


async def open_automatic_incident(
    session: AsyncSession, ride: Ride, incident_type: IncidentType, now: datetime
) -> None:
    is_signal_lost = incident_type is IncidentType.SIGNAL_LOST
    kind = IncidentEventKind.SIGNAL_LOST if is_signal_lost else IncidentEventKind.CHECK_UNANSWERED
    alarm = await _build_alarm(session, ride, kind, incident_type, now)
    await _record_ride_alarm(session, ride, incident_type, alarm)


async def report_incident(
    session: AsyncSession,
    ride: Ride,
    incident_type: IncidentType,
    actor_id: UUID | None,
    now: datetime,
) -> None:
    """Like open_automatic_incident, for a check that an answer confirms."""
    alarm = await _build_alarm(session, ride, IncidentEventKind.RAISED, incident_type, now)
    alarm.actor_id = actor_id
    await _record_ride_alarm(session, ride, incident_type, alarm)


async def _build_alarm(
    session: AsyncSession,
    ride: Ride,
    kind: IncidentEventKind,
    incident_type: IncidentType,
    now: datetime,
) -> IncidentEvent:
    position = await session.get(DriverPosition, ride.driver_id)
    place_label = await reverse_geocode(session, position.point if position else ride.pickup.point)
    return IncidentEvent(
        kind=kind, at=now, incident_type=incident_type, ride_id=ride.id, place_label=place_label
    )


async def _record_ride_alarm(
    session: AsyncSession, ride: Ride, incident_type: IncidentType, alarm: IncidentEvent
) -> None:
    incident = await _lock_automatic_incident(session, ride.id)
    if incident is None:
        incident = add_incident(session, ride.passenger_id, incident_type, alarm.at)
        incident.ride_id = ride.id
    record_alarm(session, incident, alarm)


async def mark_ride_incident_safe(
    session: AsyncSession, ride: Ride, actor_id: UUID | None, now: datetime
) -> None:
    incident = await _lock_automatic_incident(session, ride.id)
    if incident is not None and incident.marked_safe_at is None:
        mark_incident_safe(session, incident, actor_id, now)


def mark_incident_safe(
    session: AsyncSession, incident: Incident, actor_id: UUID | None, now: datetime
) -> None:
    incident.marked_safe_at = now
    event = IncidentEvent(kind=IncidentEventKind.MARKED_SAFE, at=now, actor_id=actor_id)
    record_event(session, incident, event)


async def close_signal_incident(session: AsyncSession, ride_id: UUID, now: datetime) -> None:
    """Record that pings have resumed. This resolves only an incident that has no other alarm."""
    incident = await _lock_automatic_incident(session, ride_id)
    if incident is None or not await _is_signal_lost(session, incident):
        return
    other_type = await session.scalar(
        select(IncidentEvent.incident_type)
        .where(
            IncidentEvent.incident_id == incident.id,
            IncidentEvent.incident_type != IncidentType.SIGNAL_LOST,
        )
        .order_by(IncidentEvent.version.desc())
        .limit(1)
    )
    record_event(session, incident, IncidentEvent(kind=IncidentEventKind.SIGNAL_RESTORED, at=now))
    if other_type is None:
        close_incident(session, incident, None, now)
    elif incident.incident_type is IncidentType.SIGNAL_LOST:
        incident.incident_type = other_type


async def _is_signal_lost(session: AsyncSession, incident: Incident) -> bool:
    kinds = (IncidentEventKind.SIGNAL_LOST, IncidentEventKind.SIGNAL_RESTORED)
    newest_kind = await session.scalar(
        select(IncidentEvent.kind)
        .where(IncidentEvent.incident_id == incident.id, IncidentEvent.kind.in_(kinds))
        .order_by(IncidentEvent.version.desc())
        .limit(1)
    )
    return newest_kind is IncidentEventKind.SIGNAL_LOST


def close_incident(
    session: AsyncSession, incident: Incident, operator_id: UUID | None, now: datetime
) -> None:
    incident.status = IncidentStatus.RESOLVED
    incident.resolved_at = now
    incident.escalate_at = None
    event = IncidentEvent(kind=IncidentEventKind.RESOLVED, at=now, actor_id=operator_id)
    record_event(session, incident, event)


async def has_automatic_incident(session: AsyncSession, ride_id: UUID) -> bool:
    return bool(await session.scalar(HAS_AUTOMATIC_INCIDENT, {"ride_id": ride_id}))


async def _lock_automatic_incident(session: AsyncSession, ride_id: UUID) -> Incident | None:
    query = select(Incident).where(Incident.ride_id == ride_id, INCIDENT_IS_OPEN_AUTOMATIC)
    return (await session.scalars(query.with_for_update(key_share=True))).one_or_none()


def select_open_sos(reporter_id: UUID, *, is_raised_by_guest: bool = False) -> Select[Incident]:
    """Newest first. Schema 0001 allowed a reporter one for each ride."""
    return (
        select(Incident)
        .where(build_open_sos_condition(reporter_id, is_raised_by_guest=is_raised_by_guest))
        .order_by(Incident.received_at.desc())
    )


def build_open_sos_condition(reporter_id: UUID, *, is_raised_by_guest: bool) -> ColumnElement[bool]:
    return and_(
        Incident.reporter_id == reporter_id,
        Incident.is_raised_by_guest == is_raised_by_guest,
        INCIDENT_IS_OPEN_SOS,
    )


def build_sos_traveller_condition(guest: Guest | None) -> ColumnElement[bool]:
    """Match the incidents that are about `guest`; for None, about the reporter."""
    is_booked_ride = (Ride.id == Incident.ride_id) & (Ride.passenger_id == Incident.reporter_id)
    if guest is None:
        return ~exists().where(is_booked_ride, Ride.guest.is_not(None))
    return exists().where(is_booked_ride, Ride.guest == guest)


async def find_incident_guest(session: AsyncSession, incident: Incident) -> Guest | None:
    """Return the guest whom `incident` is about."""
    ride = await session.get(Ride, incident.ride_id) if incident.ride_id else None
    return get_booked_guest(ride, incident.reporter_id)


def _publish_incident_change(session: AsyncSession, incident: Incident) -> None:
    publish_change(session, OPERATORS, Topic.OPERATIONS)
    publish_change(session, incident.reporter_id, Topic.SAFETY)


async def escalate_unacknowledged_incidents(context: Context) -> None:
    now = context.get_now()
    async with context.begin_transaction() as session:
        incidents = await session.scalars(
            select(Incident)
            .where(Incident.escalate_at <= now)
            .with_for_update(key_share=True, skip_locked=True)
        )
        for incident in incidents.all():
            incident.escalate_at = None
            key = (
                "sos_untaken" if incident.incident_type is IncidentType.SOS else "incident_untaken"
            )
            for operator in await list_operators(session):
                queue_sms(
                    session,
                    operator,
                    render_message(operator.language, key),
                    now,
                    Priority(incident.priority),
                    subject=SmsSubject(key, incident.id),
                )
