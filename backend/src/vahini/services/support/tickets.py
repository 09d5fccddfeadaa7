from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from vahini.domain.enums import NoticeKind, Role, TicketStatus, UserStatus
from vahini.errors import LimitReachedError, NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.support import Ticket, TicketMessage
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.base import Page
from vahini.schemas.events import Topic
from vahini.schemas.support import (
    TicketMessageRequest,
    TicketRequest,
    TicketSummaryView,
    TicketView,
)
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.notifications.notices import add_notice, notify_operators
from vahini.services.rides.access import get_visible_ride

PREVIEW_LENGTH = 120
MAX_MESSAGE_COUNT = 500
# `created_at`, so that a follow-up message does not move a ticket down the queue.
QUEUE_SORT_COLUMNS = (Ticket.queue_rank, Ticket.created_at, Ticket.id)
HISTORY_SORT_COLUMNS = (Ticket.updated_at, Ticket.id)


async def open_ticket(context: Context, user: User, request: TicketRequest) -> TicketView:
    async with context.begin_transaction() as session:
        user = await lock_user(session, user.id)
        if request.ride_id is not None:
            await get_visible_ride(session, user, request.ride_id)
        if await session.get(Ticket, request.request_id) is None:
            await create_ticket(context, session, user, request)
        else:
            await _amend_ticket(context, session, user, request)
        return TicketView.model_validate(await _load_ticket(session, user, request.request_id))


async def create_ticket(
    context: Context, session: AsyncSession, user: User, request: TicketRequest
) -> Ticket:
    now = context.get_now()
    ticket = Ticket(
        id=request.request_id,
        user_id=user.id,
        ride_id=request.ride_id,
        category=request.category,
        status=TicketStatus.OPEN,
        created_at=now,
        messages=[],
    )
    _append_message(ticket, user, request, now)
    session.add(ticket)
    _publish_ticket_change(session, ticket)
    await notify_operators(session, NoticeKind.TICKET_OPENED, now, ticket.id)
    return ticket


async def _amend_ticket(
    context: Context, session: AsyncSession, user: User, request: TicketRequest
) -> None:
    """Apply an edited retry. New text is appended, since support may have read the original."""
    ticket = await _lock_ticket(session, user, request.request_id)
    ticket.category = request.category
    ticket.ride_id = request.ride_id
    if all(message.text != request.text for message in ticket.messages):
        _append_message(ticket, user, request, context.get_now())
    _publish_ticket_change(session, ticket)


async def list_tickets(
    context: Context, user: User, status: TicketStatus | None, cursor: str | None
) -> Page[TicketSummaryView]:
    query = _select_tickets(user)
    if status is not None:
        query = query.where(Ticket.status == status)
    is_queue = user.role is Role.OPS and status is TicketStatus.OPEN
    sort_columns = QUEUE_SORT_COLUMNS if is_queue else HISTORY_SORT_COLUMNS
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session,
            query,
            sort_columns,
            cursor,
            TicketSummaryView.model_validate,
            oldest_first=is_queue,
        )


async def get_ticket(context: Context, user: User, ticket_id: UUID) -> TicketView:
    async with context.begin_transaction() as session:
        return TicketView.model_validate(await _load_ticket(session, user, ticket_id))


async def reply_to_ticket(
    context: Context, user: User, ticket_id: UUID, request: TicketMessageRequest
) -> TicketView:
    async with context.begin_transaction() as session:
        ticket = await _lock_ticket(session, user, ticket_id)
        if all(message.request_id != request.request_id for message in ticket.messages):
            if ticket.user.status is UserStatus.DELETED:
                raise WrongStateError(f"ticket_id={ticket_id} belongs to a deleted account")
            _append_message(ticket, user, request, context.get_now())
            _publish_ticket_change(session, ticket)
            if user.role is Role.OPS:
                _notify_owner(context, session, user, ticket, NoticeKind.TICKET_REPLIED)
        return TicketView.model_validate(ticket)


async def close_ticket(
    context: Context, session: AsyncSession, operator: User, ticket_id: UUID
) -> Ticket:
    ticket = await _lock_ticket(session, operator, ticket_id)
    if ticket.status is TicketStatus.OPEN:
        ticket.status = TicketStatus.CLOSED
        ticket.is_awaiting_support = False
        ticket.updated_at = context.get_now()
        _publish_ticket_change(session, ticket)
        _notify_owner(context, session, operator, ticket, NoticeKind.TICKET_CLOSED)
    return ticket


def _select_tickets(user: User) -> Select[Ticket]:
    query = select(Ticket).options(joinedload(Ticket.user, innerjoin=True))
    return query if user.role is Role.OPS else query.where(Ticket.user_id == user.id)


async def _lock_ticket(session: AsyncSession, user: User, ticket_id: UUID) -> Ticket:
    await session.execute(select(Ticket.id).where(Ticket.id == ticket_id).with_for_update())
    return await _load_ticket(session, user, ticket_id)


async def _load_ticket(session: AsyncSession, user: User, ticket_id: UUID) -> Ticket:
    ticket = await session.scalar(
        _select_tickets(user)
        .where(Ticket.id == ticket_id)
        .options(selectinload(Ticket.messages))
        .execution_options(populate_existing=True)
    )
    if ticket is None:
        raise NotFoundError(f"ticket_id={ticket_id} was not found")
    return ticket


def _append_message(
    ticket: Ticket, author: User, request: TicketMessageRequest, now: datetime
) -> None:
    if len(ticket.messages) >= MAX_MESSAGE_COUNT:
        raise LimitReachedError("ticket has too many messages", limit=MAX_MESSAGE_COUNT)
    is_from_support = author.role is Role.OPS
    ticket.messages.append(
        TicketMessage(
            id=uuid4(),
            request_id=request.request_id,
            sequence_number=len(ticket.messages),
            author_id=author.id,
            is_from_support=is_from_support,
            text=request.text,
            at=now,
        )
    )
    ticket.updated_at = now
    ticket.last_message_preview = request.text[:PREVIEW_LENGTH]
    ticket.is_awaiting_support = not is_from_support
    if not is_from_support:
        ticket.status = TicketStatus.OPEN


def _publish_ticket_change(session: AsyncSession, ticket: Ticket) -> None:
    publish_change(session, ticket.user_id, Topic.TICKETS)
    publish_change(session, OPERATORS, Topic.TICKETS, Topic.OPERATIONS)


def _notify_owner(
    context: Context, session: AsyncSession, operator: User, ticket: Ticket, kind: NoticeKind
) -> None:
    add_notice(
        session,
        Notice(
            user_id=ticket.user_id, kind=kind, ticket_id=ticket.id, created_at=ticket.updated_at
        ),
    )
    record_audit_entry(context, session, operator, kind, ticket.user_id, f"ticket_id={ticket.id}")
