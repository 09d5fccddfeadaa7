"""How operations lists, takes, annotates and resolves incidents."""

from typing import Literal
from uuid import UUID

from sqlalchemy import exists, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.incident import IncidentEventKind, IncidentStatus, IncidentType
from vahini.errors import IncidentChangedError, NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.safety import INCIDENT_IS_RANKED, Incident, IncidentEvent
from vahini.schemas.base import Page
from vahini.schemas.incidents import (
    IncidentDetailView,
    IncidentView,
    NoteRequest,
    ResolutionRequest,
)
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.safety.incident_views import (
    INCIDENT_QUERY,
    build_incident_view,
    load_detail_view,
)
from vahini.services.safety.incidents import close_incident, record_event
from vahini.services.safety.sos_texts import load_sos_sender, queue_sos_update


async def list_incidents(
    context: Context, status: Literal["unresolved"] | IncidentStatus | None, cursor: str | None
) -> Page[IncidentView]:
    query = INCIDENT_QUERY
    if status is IncidentStatus.RESOLVED:
        # With a bound 0, PostgreSQL would plan every run anew.
        query = query.where(Incident.rank == literal_column("0"))
    elif isinstance(status, IncidentStatus):
        query = query.where(INCIDENT_IS_RANKED, Incident.status == status)
    elif status == "unresolved":
        query = query.where(INCIDENT_IS_RANKED)
    sort_columns = (Incident.rank, Incident.created_at, Incident.id)
    async with context.open_autocommit_session() as session:
        page = await fetch_page(session, query, sort_columns, cursor, lambda incident: incident)
        views = [await build_incident_view(session, incident) for incident in page.items]
    return Page(items=views, next_cursor=page.next_cursor)


async def get_incident(context: Context, operator: User, incident_id: UUID) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        return await load_detail_view(context, session, operator, incident_id)


async def assign_incident(
    context: Context, operator: User, incident_id: UUID
) -> IncidentDetailView:
    """Assign the incident to `operator`, even if another operator owns it."""
    async with context.begin_transaction() as session:
        incident = await _lock_incident(session, incident_id)
        if incident.status is IncidentStatus.RESOLVED:
            raise WrongStateError(f"incident_id={incident_id} has status=resolved")
        if incident.owner_id != operator.id:
            incident.owner_id = operator.id
            incident.status = IncidentStatus.ACKNOWLEDGED
            incident.escalate_at = None
            event = IncidentEvent(
                kind=IncidentEventKind.TAKEN, at=context.get_now(), actor_id=operator.id
            )
            record_event(session, incident, event)
            _audit_incident(context, session, operator, incident, "take_incident")
        return await load_detail_view(context, session, operator, incident_id)


async def add_note(
    context: Context, operator: User, incident_id: UUID, request: NoteRequest
) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        incident = await _lock_incident(session, incident_id)
        await _store_note(context, session, operator, incident, request)
        return await load_detail_view(context, session, operator, incident_id)


async def resolve_incident(
    context: Context, operator: User, incident_id: UUID, request: ResolutionRequest
) -> IncidentDetailView:
    async with context.begin_transaction() as session:
        incident = await _lock_incident(session, incident_id)
        is_unresolved = incident.status is not IncidentStatus.RESOLVED
        if is_unresolved:
            await _check_alarms_read(session, operator, incident, request.version)
        if request.text is not None:
            note = NoteRequest(request_id=request.request_id, text=request.text)
            await _store_note(context, session, operator, incident, note)
        if is_unresolved:
            incident.owner_id = incident.owner_id or operator.id
            close_incident(session, incident, operator.id, context.get_now())
            _audit_incident(context, session, operator, incident, "resolve_incident")
            if incident.incident_type is IncidentType.SOS:
                sender = await load_sos_sender(session, incident)
                await queue_sos_update(context, session, incident, sender, "sos_resolved")
        return await load_detail_view(context, session, operator, incident_id)


async def _check_alarms_read(
    session: AsyncSession, operator: User, incident: Incident, read_version: int | None
) -> None:
    """Without `read_version`, the operator's own newest event shows what was read."""
    own_version_query = select(func.max(IncidentEvent.version)).where(
        IncidentEvent.incident_id == incident.id, IncidentEvent.actor_id == operator.id
    )
    read_version = read_version or await session.scalar(own_version_query) or 1
    if incident.alarm_version > read_version:
        raise IncidentChangedError(
            f"incident_id={incident.id} has an alarm at version={incident.alarm_version}, "
            f"after version={read_version}"
        )


async def _lock_incident(session: AsyncSession, incident_id: UUID) -> Incident:
    incident = await session.get(Incident, incident_id, with_for_update={"key_share": True})
    if incident is None:
        raise NotFoundError(f"incident_id={incident_id} was not found")
    return incident


async def _store_note(
    context: Context, session: AsyncSession, author: User, incident: Incident, request: NoteRequest
) -> None:
    is_stored = exists().where(
        IncidentEvent.incident_id == incident.id, IncidentEvent.request_id == request.request_id
    )
    if not await session.scalar(select(is_stored)):
        event = IncidentEvent(
            kind=IncidentEventKind.NOTE, at=context.get_now(), actor_id=author.id, **dict(request)
        )
        record_event(session, incident, event)
        _audit_incident(context, session, author, incident, "add_incident_note")


def _audit_incident(
    context: Context, session: AsyncSession, operator: User, incident: Incident, action: str
) -> None:
    detail = f"incident_id={incident.id}"
    record_audit_entry(context, session, operator, action, incident.reporter_id, detail)
