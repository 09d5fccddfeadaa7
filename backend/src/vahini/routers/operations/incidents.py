from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from vahini.domain.incident import IncidentStatus
from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.incidents import (
    IncidentDetailView,
    IncidentView,
    NoteRequest,
    ResolutionRequest,
)
from vahini.services.safety import incident_management

router = APIRouter(prefix="/ops/incidents", tags=["operations"])


@router.get("")
async def list_incidents(
    context: AppContext,
    _operator: CurrentOperator,
    status: Literal["unresolved"] | IncidentStatus | None = None,
    cursor: Cursor = None,
) -> Page[IncidentView]:
    """Unresolved incidents by priority, then resolved ones; the newest first among equals."""
    return await incident_management.list_incidents(context, status, cursor)


@router.get("/{incident_id}")
async def get_incident(
    context: AppContext, operator: CurrentOperator, incident_id: UUID
) -> IncidentDetailView:
    return await incident_management.get_incident(context, operator, incident_id)


@router.post("/{incident_id}/ownership")
async def take_incident(
    context: AppContext, operator: CurrentOperator, incident_id: UUID
) -> IncidentDetailView:
    return await incident_management.assign_incident(context, operator, incident_id)


@router.post("/{incident_id}/notes")
async def add_incident_note(
    context: AppContext, operator: CurrentOperator, incident_id: UUID, body: NoteRequest
) -> IncidentDetailView:
    return await incident_management.add_note(context, operator, incident_id, body)


@router.post("/{incident_id}/resolution")
async def resolve_incident(
    context: AppContext,
    operator: CurrentOperator,
    incident_id: UUID,
    body: ResolutionRequest | None = None,
) -> IncidentDetailView:
    """Resolving a `different_driver` incident lets that driver go online again."""
    return await incident_management.resolve_incident(
        context, operator, incident_id, body or ResolutionRequest()
    )
