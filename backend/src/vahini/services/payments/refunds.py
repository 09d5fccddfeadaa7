from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.enums import NoticeKind, PaymentStatus, RefundReason
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.payment import Payment, Refund
from vahini.models.ride import Ride
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.base import Page
from vahini.schemas.events import Topic
from vahini.schemas.payments import RefundView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.notifications.notices import add_notice
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.state import publish_ride_update


def build_refund(payment: Payment, reason: RefundReason, amount: Decimal, now: datetime) -> Refund:
    return Refund(
        payment_id=payment.id,
        provider_ref=payment.provider_ref,
        reason=reason,
        amount=amount,
        created_at=now,
    )


def add_refund(session: AsyncSession, ride: Ride, refund: Refund) -> None:
    """`ride` is the ride whose receipt shows the refund."""
    refund.ride_id = ride.id
    refund.passenger_id = ride.passenger_id
    session.add(refund)
    _announce_refund(session, ride, refund)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


def _announce_refund(session: AsyncSession, ride: Ride, refund: Refund) -> None:
    notice = Notice(
        user_id=ride.passenger_id,
        kind=NoticeKind.REFUND_DUE if refund.refunded_at is None else NoticeKind.REFUND_SENT,
        amount=refund.amount,
        ride_id=ride.id,
        reason=refund.bank_reference,
        created_at=refund.refunded_at or refund.created_at,
    )
    add_notice(session, notice)
    publish_ride_update(session, ride)


async def list_refunds(
    context: Context, status: Literal["due", "refunded"], cursor: str | None
) -> Page[RefundView]:
    is_due = Refund.refunded_at.is_(None)
    query = (
        select(Refund)
        .options(joinedload(Refund.passenger))
        .where(is_due if status == "due" else ~is_due)
    )
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, (Refund.created_at, Refund.id), cursor, RefundView.model_validate
        )


async def mark_refunded(
    context: Context, operator: User, refund_id: UUID, bank_reference: str | None
) -> RefundView:
    async with context.begin_transaction() as session:
        ride_id = await session.scalar(select(Refund.ride_id).where(Refund.id == refund_id))
        if ride_id is None:
            raise NotFoundError(f"refund_id={refund_id} was not found")
        ride = await lock_ride(session, ride_id)
        refund = await session.get_one(Refund, refund_id, options=[joinedload(Refund.passenger)])
        if refund.refunded_at is None:
            refund.refunded_at = context.get_now()
            if refund.passenger.erased_at is None:
                refund.bank_reference = bank_reference
                _announce_refund(session, ride, refund)
            else:
                refund.provider_ref = None
            if refund.payment_id is not None:
                await _update_refunded_status(session, refund.payment_id)
            record_operator_action(
                context, session, operator, "refund", refund.passenger_id, f"refund_id={refund_id}"
            )
        return RefundView.model_validate(refund)


async def _update_refunded_status(session: AsyncSession, payment_id: UUID) -> None:
    """A payment stays paid until all of its amount has been returned."""
    payment = await session.get_one(Payment, payment_id)
    returned_amount = await session.scalar(
        select(func.sum(Refund.amount)).where(
            Refund.payment_id == payment_id, Refund.refunded_at.is_not(None)
        )
    )
    if returned_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED
        publish_ride_update(session, await lock_ride(session, payment.ride_id))
