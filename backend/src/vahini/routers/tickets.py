"""A passenger or driver reaches her own tickets; operations reaches all."""

from uuid import UUID

from fastapi import APIRouter

from vahini.domain.enums import TicketStatus
from vahini.routers.dependencies import (
    AppContext,
    CurrentOperator,
    CurrentParticipant,
    CurrentUser,
    Cursor,
)
from vahini.schemas.base import Page
from vahini.schemas.support import (
    TicketMessageRequest,
    TicketRequest,
    TicketSummaryView,
    TicketView,
)
from vahini.services import tickets

router = APIRouter(prefix="/tickets", tags=["tickets"])


@router.post("")
async def open_ticket(
    context: AppContext, user: CurrentParticipant, body: TicketRequest
) -> TicketView:
    return await tickets.open_ticket(context, user, body)


@router.get("")
async def list_tickets(
    context: AppContext,
    user: CurrentUser,
    status: TicketStatus | None = None,
    cursor: Cursor = None,
) -> Page[TicketSummaryView]:
    return await tickets.list_tickets(context, user, status, cursor)


@router.get("/{ticket_id}")
async def get_ticket(context: AppContext, user: CurrentUser, ticket_id: UUID) -> TicketView:
    return await tickets.get_ticket(context, user, ticket_id)


@router.post("/{ticket_id}/messages")
async def reply_to_ticket(
    context: AppContext, user: CurrentUser, ticket_id: UUID, body: TicketMessageRequest
) -> TicketView:
    """A reply from the ticket's owner reopens it."""
    return await tickets.reply_to_ticket(context, user, ticket_id, body)


@router.post("/{ticket_id}/closure")
async def close_ticket(
    context: AppContext, operator: CurrentOperator, ticket_id: UUID
) -> TicketView:
    return await tickets.close_ticket(context, operator, ticket_id)
