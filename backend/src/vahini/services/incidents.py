"""Opening, escalating and closing incidents. None of it touches the ride or its version, which
the other party would see."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point
from vahini.domain.incident import (
    ContactAlertStatus,
    IncidentStatus,
    IncidentType,
    Priority,
    get_priority,
    should_replace_type,
)
from vahini.messages import render_message
from vahini.models.driver import DriverPosition
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_OPEN_AUTOMATIC, INCIDENT_IS_OPEN_SOS, Incident
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.context import Context
from vahini.services.notices import list_operators
from vahini.services.outbox import queue_sms
from vahini.services.places import name_point

ESCALATION_DELAY = timedelta(seconds=60)


async def open_incident(
    session: AsyncSession, ride: Ride, incident_type: IncidentType, reporter_id: UUID, now: datetime
) -> Incident:
    """`ride` must be locked."""
    incident = Incident(
        id=uuid4(),
        ride_id=ride.id,
        reporter_id=reporter_id,
        place_label=await name_point(session, await locate_vehicle(session, ride)),
        contact_alert_status=ContactAlertStatus.NO_CONTACT,
        created_at=now,
    )
    session.add(incident)
    raise_alarm(session, incident, incident_type, now)
    return incident


def raise_alarm(
    session: AsyncSession, incident: Incident, incident_type: IncidentType, now: datetime
) -> None:
    """Put the incident before operations as untaken, whether it is new or has become graver."""
    priority = get_priority(incident_type)
    incident.incident_type = incident_type
    incident.priority = priority
    incident.status = IncidentStatus.OPEN
    incident.owner_id = incident.marked_safe_at = None
    incident.escalate_at = None if priority is Priority.LOW else now + ESCALATION_DELAY
    publish_incident_change(session, incident)


async def open_automatic_incident(
    session: AsyncSession, ride: Ride, incident_type: IncidentType, now: datetime
) -> None:
    incident = await find_automatic_incident(session, ride.id)
    if incident is None:
        await open_incident(session, ride, incident_type, ride.passenger_id, now)
    elif should_replace_type(incident.incident_type, incident_type):
        raise_alarm(session, incident, incident_type, now)


async def close_signal_incident(session: AsyncSession, ride_id: UUID, now: datetime) -> None:
    incident = await find_automatic_incident(session, ride_id)
    if incident is not None and incident.incident_type is IncidentType.SIGNAL_LOST:
        close_incident(session, incident, now)


def close_incident(session: AsyncSession, incident: Incident, now: datetime) -> None:
    incident.status = IncidentStatus.RESOLVED
    incident.resolved_at = now
    incident.escalate_at = None
    publish_incident_change(session, incident)


async def find_automatic_incident(session: AsyncSession, ride_id: UUID) -> Incident | None:
    query = select(Incident).where(Incident.ride_id == ride_id, INCIDENT_IS_OPEN_AUTOMATIC)
    return (await session.scalars(query.with_for_update(key_share=True))).one_or_none()


async def find_open_sos(session: AsyncSession, ride_id: UUID, reporter_id: UUID) -> Incident | None:
    query = select(Incident).where(
        Incident.ride_id == ride_id, Incident.reporter_id == reporter_id, INCIDENT_IS_OPEN_SOS
    )
    return (await session.scalars(query.with_for_update(key_share=True))).one_or_none()


async def locate_vehicle(session: AsyncSession, ride: Ride) -> Point:
    position = await session.get(DriverPosition, ride.driver_id)
    return ride.pickup.point if position is None else position.point


def publish_incident_change(session: AsyncSession, incident: Incident) -> None:
    publish_change(session, OPERATORS, Topic.OPERATIONS)
    publish_change(session, incident.reporter_id, Topic.SAFETY)


async def escalate_untaken_incidents(context: Context) -> None:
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
                )
