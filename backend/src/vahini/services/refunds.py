from typing import Literal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.enums import PaymentStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.payment import Payment, Refund
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.base import Page
from vahini.schemas.events import Topic
from vahini.schemas.payments import RefundView
from vahini.services.audit import record_operator_action
from vahini.services.context import Context
from vahini.services.pagination import fetch_page


def add_refund(session: AsyncSession, refund: Refund) -> None:
    session.add(refund)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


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


async def mark_refunded(context: Context, operator: User, refund_id: UUID) -> RefundView:
    async with context.begin_transaction() as session:
        refund = await session.get(
            Refund,
            refund_id,
            options=[joinedload(Refund.passenger)],
            with_for_update={"of": Refund},
        )
        if refund is None:
            raise NotFoundError(f"refund_id={refund_id} was not found")
        if refund.refunded_at is None:
            refund.refunded_at = context.get_now()
            if refund.passenger.erased_at is not None:
                refund.provider_ref = None
            await session.execute(
                update(Payment)
                .where(Payment.id == refund.payment_id)
                .values(status=PaymentStatus.REFUNDED)
            )
            record_operator_action(
                context, session, operator, "refund", refund.passenger_id, f"refund_id={refund_id}"
            )
        return RefundView.model_validate(refund)
