from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose, Role
from vahini.domain.geo import Point
from vahini.domain.incident import ContactAlertStatus, IncidentType, Priority
from vahini.errors import SosUnavailableError
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_OPEN_SOS, Incident
from vahini.schemas.safety import SafetyStateView, SosRequest, SosView
from vahini.services.context import Context
from vahini.services.incidents import (
    find_open_sos,
    locate_vehicle,
    open_incident,
    publish_incident_change,
    raise_alarm,
)
from vahini.services.outbox import queue_contact_sms
from vahini.services.places import name_point
from vahini.services.ride_state import filter_rides_of, lock_own_ride
from vahini.services.safety_checks import close_unanswered_checks, find_unanswered_check
from vahini.services.share_links import can_contact_see_vehicle, create_link


async def raise_sos(context: Context, user: User, ride_id: UUID, request: SosRequest) -> SosView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, user, ride_id)
        now = context.get_now()
        raised_at = min(request.raised_at or now, now)
        incident = await find_open_sos(session, ride_id, user.id)
        if incident is None:
            if not ride.has_safety_features_at(raised_at):
                raise SosUnavailableError(
                    f"ride_id={ride_id} is not matched, or ended too long ago"
                )
            incident = await open_incident(session, ride, IncidentType.SOS, user.id, now)
        elif incident.marked_safe_at is not None:
            raise_alarm(session, incident, IncidentType.SOS, now)
        else:
            return SosView.model_validate(incident)

        incident.reporter_position = request.position.point if request.position else None
        incident.place_label = await name_point(session, await locate_sos(session, incident, ride))
        await alert_contact(context, session, incident, ride, user)
        if user.role is Role.PASSENGER:
            await close_unanswered_checks(session, ride, now)
        return SosView.model_validate(incident)


async def locate_sos(session: AsyncSession, incident: Incident, ride: Ride) -> Point:
    if incident.reporter_position is not None:
        return incident.reporter_position
    if can_contact_see_vehicle(ride, incident):
        return await locate_vehicle(session, ride)
    return ride.pickup.point if ride.in_trip_at is None else ride.drop.point


async def alert_contact(
    context: Context, session: AsyncSession, incident: Incident, ride: Ride, user: User
) -> None:
    if user.emergency_contact_phone is None:
        return
    point = await locate_sos(session, incident, ride)
    text = render_message(
        user.language,
        "sos_to_contact",
        name=user.name,
        plate=ride.vehicle_plate,
        place=incident.place_label,
        lat=point.lat,
        lng=point.lng,
        url=create_link(context, session, ride, user, LinkPurpose.SOS),
        emergency_number=context.settings.emergency_number,
    )
    queue_contact_sms(session, user, text, context.get_now(), Priority.SOS, incident.id)
    incident.contact_alert_status = ContactAlertStatus.QUEUED


async def mark_safe(context: Context, user: User, ride_id: UUID) -> None:
    """Recorded only: she may have been forced to press it, so operations still resolves the SOS."""
    async with context.begin_transaction() as session:
        await lock_own_ride(session, user, ride_id)
        incident = await find_open_sos(session, ride_id, user.id)
        if incident is not None and incident.marked_safe_at is None:
            incident.marked_safe_at = context.get_now()
            publish_incident_change(session, incident)


async def get_safety_state(context: Context, user: User) -> SafetyStateView:
    now = context.get_now()
    async with context.begin_transaction() as session:
        ride = await session.scalar(
            select(Ride)
            .where(filter_rides_of(user), Ride.matched_at.is_not(None))
            .order_by(Ride.requested_at.desc())
            .limit(1)
        )
        incident = await session.scalar(
            select(Incident)
            .where(Incident.reporter_id == user.id, INCIDENT_IS_OPEN_SOS)
            .order_by(Incident.created_at.desc())
            .limit(1)
        )
        check = await find_unanswered_check(session, user.id, now)
    sos_ride = ride if ride is not None and ride.has_safety_features_at(now) else None
    return SafetyStateView(
        sos_ride_id=sos_ride.id if sos_ride else None,
        sos_available_until=sos_ride.safety_ends_at if sos_ride else None,
        sos=incident,
        check=check,
    )
