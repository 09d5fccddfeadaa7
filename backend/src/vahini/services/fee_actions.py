from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.enums import Role, TicketCategory
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.payment import PendingFee
from vahini.schemas.base import Page
from vahini.schemas.payments import FeeDetailView, FeeView
from vahini.schemas.support import TicketRequest
from vahini.services.audit import record_operator_action
from vahini.services.context import Context
from vahini.services.fees import waive_fee
from vahini.services.pagination import fetch_page
from vahini.services.ride_state import lock_ride
from vahini.services.tickets import create_ticket


async def list_fees(
    context: Context, passenger_id: UUID, cursor: str | None
) -> Page[FeeDetailView]:
    query = (
        select(PendingFee)
        .options(joinedload(PendingFee.payment))
        .where(PendingFee.passenger_id == passenger_id)
    )
    sort_columns = (PendingFee.created_at, PendingFee.id)
    async with context.open_autocommit_session() as session:
        return await fetch_page(session, query, sort_columns, cursor, FeeDetailView.model_validate)


async def dispute_fee(context: Context, passenger: User, fee_id: UUID, text: str) -> FeeView:
    """Open a ticket about the fee. A fee has at most one dispute."""
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, passenger, fee_id)
        if fee.dispute_ticket_id is None:
            request = TicketRequest(category=TicketCategory.PAYMENT, ride_id=fee.ride_id, text=text)
            ticket = await create_ticket(context, session, passenger, request)
            fee.dispute_ticket_id = ticket.id
            if fee.rests_on_distant_arrival:
                await waive_fee(session, fee, context.get_now())
        return FeeView.model_validate(fee)


async def waive_fee_as_operator(context: Context, operator: User, fee_id: UUID) -> FeeView:
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, operator, fee_id)
        await waive_fee(session, fee, context.get_now())
        record_operator_action(
            context, session, operator, "waive_fee", fee.passenger_id, f"fee_id={fee_id}"
        )
        return FeeView.model_validate(fee)


async def lock_fee(session: AsyncSession, user: User, fee_id: UUID) -> PendingFee:
    fee = await session.get(PendingFee, fee_id)
    if fee is None or (user.role is not Role.OPS and fee.passenger_id != user.id):
        raise NotFoundError(f"fee_id={fee_id} was not found")
    await lock_ride(session, fee.ride_id)
    await session.refresh(fee)
    return fee
