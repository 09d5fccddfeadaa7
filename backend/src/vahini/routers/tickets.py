"""A passenger or driver has access to their own tickets; operations has access to all."""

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
from vahini.services.payments import fee_requests
from vahini.services.support import tickets

router = APIRouter(prefix="/tickets", tags=["tickets"])


@router.post("")
async def open_ticket(
    context: AppContext, user: CurrentParticipant, body: TicketRequest
) -> TicketView:
    """A repeated `requestId` updates that ticket's category and ride, and appends new text."""
    return await tickets.open_ticket(context, user, body)


@router.get("")
async def list_tickets(
    context: AppContext,
    user: CurrentUser,
    status: TicketStatus | None = None,
    cursor: Cursor = None,
) -> Page[TicketSummaryView]:
    """Latest update first. For operations, open tickets are in queue order instead: awaiting a
    reply first, then Safety, then oldest."""
    return await tickets.list_tickets(context, user, status, cursor)


@router.get("/{ticket_id}")
async def get_ticket(context: AppContext, user: CurrentUser, ticket_id: UUID) -> TicketView:
    return await tickets.get_ticket(context, user, ticket_id)


@router.post("/{ticket_id}/messages")
async def reply_to_ticket(
    context: AppContext, user: CurrentUser, ticket_id: UUID, body: TicketMessageRequest
) -> TicketView:
    """A reply from the ticket's owner reopens it. A deleted account's ticket gives 409."""
    return await tickets.reply_to_ticket(context, user, ticket_id, body)


@router.post("/{ticket_id}/closure")
async def close_ticket(
    context: AppContext, operator: CurrentOperator, ticket_id: UUID
) -> TicketView:
    return await fee_requests.close_ticket_and_uphold_fee(context, operator, ticket_id)
