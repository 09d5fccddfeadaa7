"""Operations' view of incidents."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.incident import IncidentStatus
from vahini.errors import NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_RANKED, Incident, IncidentNote
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.base import Page
from vahini.schemas.events import Topic
from vahini.schemas.safety import IncidentDetailView, IncidentView, NoteRequest, SosView
from vahini.services.audit import record_audit_entry
from vahini.services.context import Context
from vahini.services.incidents import close_incident, publish_incident_change
from vahini.services.pagination import fetch_page
from vahini.services.ride_views import load_ride_view

INCIDENT_QUERY = select(Incident).options(
    joinedload(Incident.owner),
    joinedload(Incident.ride).options(
        joinedload(Ride.passenger),
        joinedload(Ride.driver).options(
            joinedload(DriverProfile.user), joinedload(DriverProfile.position)
        ),
    ),
)


async def list_incidents(
    context: Context, status: Literal["unresolved"] | IncidentStatus | None, cursor: str | None
) -> Page[IncidentView]:
    query = INCIDENT_QUERY
    if status is not None:
        is_resolved = status is IncidentStatus.RESOLVED
        query = query.where(Incident.rank == 0 if is_resolved else INCIDENT_IS_RANKED)
    if isinstance(status, IncidentStatus):
        query = query.where(Incident.status == status)
    sort_columns = (Incident.rank, Incident.created_at, Incident.id)
    async with context.open_autocommit_session() as session:
        return await fetch_page(session, query, sort_columns, cursor, build_incident_view)


async def get_incident(context: Context, operator: User, incident_id: UUID) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        return await load_detail_view(context, session, operator, incident_id)


async def take_incident(context: Context, operator: User, incident_id: UUID) -> IncidentDetailView:
    """A colleague's incident can be taken over, as at the end of a shift."""
    async with context.begin_transaction() as session:
        incident = await lock_incident(session, incident_id)
        if incident.status is IncidentStatus.RESOLVED:
            raise WrongStateError(f"incident_id={incident_id} has status=resolved")
        incident.owner_id = operator.id
        incident.status = IncidentStatus.ACKNOWLEDGED
        incident.escalate_at = None
        publish_incident_change(session, incident)
        audit_incident(context, session, operator, incident, "take_incident")
        return await load_detail_view(context, session, operator, incident_id)


async def add_note(
    context: Context, operator: User, incident_id: UUID, request: NoteRequest
) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        incident = await lock_incident(session, incident_id)
        await store_note(context, session, operator, incident, request)
        publish_change(session, OPERATORS, Topic.OPERATIONS)
        return await load_detail_view(context, session, operator, incident_id)


async def resolve_incident(
    context: Context, operator: User, incident_id: UUID, request: NoteRequest | None
) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        incident = await lock_incident(session, incident_id)
        if request is not None:
            await store_note(context, session, operator, incident, request)
        if incident.status is not IncidentStatus.RESOLVED:
            incident.owner_id = incident.owner_id or operator.id
            close_incident(session, incident, context.get_now())
            audit_incident(context, session, operator, incident, "resolve_incident")
        return await load_detail_view(context, session, operator, incident_id)


async def lock_incident(session: AsyncSession, incident_id: UUID) -> Incident:
    incident = await session.get(Incident, incident_id, with_for_update={"key_share": True})
    if incident is None:
        raise NotFoundError(f"incident_id={incident_id} was not found")
    return incident


async def store_note(
    context: Context, session: AsyncSession, author: User, incident: Incident, request: NoteRequest
) -> None:
    key = {"incident_id": incident.id, "request_id": request.request_id}
    if await session.scalar(select(IncidentNote).filter_by(**key)) is None:
        session.add(
            IncidentNote(**key, author_id=author.id, text=request.text, at=context.get_now())
        )
        audit_incident(context, session, author, incident, "add_incident_note")


def audit_incident(
    context: Context, session: AsyncSession, operator: User, incident: Incident, action: str
) -> None:
    detail = f"incident_id={incident.id}"
    record_audit_entry(context, session, operator, action, incident.reporter_id, detail)


async def load_detail_view(
    context: Context, session: AsyncSession, operator: User, incident_id: UUID
) -> IncidentDetailView:
    query = INCIDENT_QUERY.where(Incident.id == incident_id)
    incident = await session.scalar(query.execution_options(populate_existing=True))
    if incident is None:
        raise NotFoundError(f"incident_id={incident_id} was not found")
    view = build_incident_view(incident)
    notes = await session.scalars(
        select(IncidentNote)
        .options(joinedload(IncidentNote.author))
        .where(IncidentNote.incident_id == incident_id)
        .order_by(IncidentNote.at)
    )
    ride_view = await load_ride_view(context, session, incident.ride, operator)
    return IncidentDetailView(**dict(view), ride=ride_view, notes=notes.all())


def build_incident_view(incident: Incident) -> IncidentView:
    ride = incident.ride
    assert ride.driver is not None, "an incident needs a matched ride"
    people = [ride.passenger, ride.driver.user]
    reporter, other_party = people if incident.reporter_id == ride.passenger_id else people[::-1]
    return IncidentView(
        **dict(SosView.model_validate(incident)),
        priority=incident.priority,
        reporter=reporter,
        other_party=other_party,
        plate=ride.vehicle_plate,
        owner=incident.owner,
        resolved_at=incident.resolved_at,
        route_polyline=ride.route_polyline,
        position=ride.driver.position if incident.resolved_at is None else None,
        reporter_position=incident.reporter_position,
        place_label=incident.place_label,
    )
