from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from vahini.domain.enums import FeeStatus, NoticeKind, PaymentMethod, TicketCategory
from vahini.errors import WrongStateError
from vahini.models.account import User
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.schemas.base import Page
from vahini.schemas.payments import FeeDetailView, FeeView
from vahini.schemas.support import TicketRequest, TicketView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.payments.attempts import find_current_payment, open_payment
from vahini.services.payments.fee_transitions import (
    announce_fee,
    hold_fee,
    list_fees_where,
    lock_fee,
    settle_fee_directly,
    uphold_fee,
    waive_fee,
)
from vahini.services.support.tickets import close_ticket, create_ticket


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
    """Open a ticket about the fee and hold it. A fee has at most one dispute."""
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, passenger, fee_id)
        if fee.dispute_ticket_id is None:
            request = TicketRequest(category=TicketCategory.PAYMENT, ride_id=fee.ride_id, text=text)
            ticket = await create_ticket(context, session, passenger, request)
            fee.dispute_ticket_id = ticket.id
            if fee.rests_on_distant_arrival:
                await waive_fee(session, fee, context.get_now())
            else:
                await hold_fee(session, fee, context.get_now())
        return FeeView.model_validate(fee)


async def waive_fee_as_operator(context: Context, operator: User, fee_id: UUID) -> FeeView:
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, operator, fee_id)
        await waive_fee(session, fee, context.get_now())
        record_operator_action(
            context, session, operator, "waive_fee", fee.passenger_id, f"fee_id={fee_id}"
        )
        return FeeView.model_validate(fee)


async def uphold_fee_as_operator(context: Context, operator: User, fee_id: UUID) -> FeeView:
    """A fee that is not held is returned unchanged."""
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, operator, fee_id)
        await uphold_fee(session, fee, context.get_now())
        record_operator_action(
            context, session, operator, "uphold_fee", fee.passenger_id, f"fee_id={fee_id}"
        )
        return FeeView.model_validate(fee)


async def close_ticket_and_uphold_fee(
    context: Context, operator: User, ticket_id: UUID
) -> TicketView:
    """Close any ticket. A fee that it disputes is upheld if it is still held."""
    async with context.begin_transaction() as session:
        for fee in await list_fees_where(session, PendingFee.dispute_ticket_id == ticket_id):
            await uphold_fee(session, await lock_fee(session, operator, fee.id), context.get_now())
        return TicketView.model_validate(await close_ticket(context, session, operator, ticket_id))


async def record_fee_payment(
    context: Context, operator: User, fee_id: UUID, reference: str
) -> FeeView:
    """The payment is stored as digital: the operator holds the money, not a driver."""
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, operator, fee_id)
        if fee.status is FeeStatus.OPEN:
            now = context.get_now()
            ride = await session.get_one(Ride, fee.ride_id)
            ride.payment_method = PaymentMethod.DIGITAL
            payment = await open_payment(session, ride, PaymentMethod.DIGITAL, fee.amount, now)
            payment.mark_paid(reference, now)
            await settle_fee_directly(session, fee, now)
            announce_fee(session, fee, NoticeKind.PAYMENT_RECORDED, now)
            record_operator_action(
                context, session, operator, "record_payment", fee.passenger_id, f"fee_id={fee_id}"
            )
        else:
            last_payment = await find_current_payment(session, fee.ride_id)
            is_retry = last_payment is not None and last_payment.provider_ref == reference
            if not is_retry:
                raise WrongStateError(f"fee_id={fee_id} has status={fee.status}")
        return FeeView.model_validate(fee)
