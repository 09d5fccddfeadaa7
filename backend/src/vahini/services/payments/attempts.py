"""A ride's Payment rows: at most one is current, and at most one is pending."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import PaymentMethod, PaymentStatus
from vahini.models.payment import PAYMENT_IS_PENDING, Payment
from vahini.models.ride import Ride


async def find_current_payment(session: AsyncSession, ride_id: UUID) -> Payment | None:
    query = select(Payment).where(Payment.ride_id == ride_id, Payment.is_current)
    return (await session.scalars(query.execution_options(populate_existing=True))).one_or_none()


async def fail_pending_payment(session: AsyncSession, ride: Ride) -> None:
    await session.execute(
        update(Payment)
        .where(Payment.ride_id == ride.id, PAYMENT_IS_PENDING)
        .values(status=PaymentStatus.FAILED)
    )


async def clear_current_payment(session: AsyncSession, ride: Ride) -> None:
    await fail_pending_payment(session, ride)
    await session.execute(
        update(Payment)
        .where(Payment.ride_id == ride.id, Payment.is_current)
        .values(is_current=False)
    )


async def open_payment(
    session: AsyncSession, ride: Ride, method: PaymentMethod, amount: Decimal, now: datetime
) -> Payment:
    await clear_current_payment(session, ride)
    return add_payment(session, ride, method, amount, now)


def add_payment(
    session: AsyncSession, ride: Ride, method: PaymentMethod, amount: Decimal, now: datetime
) -> Payment:
    """`ride` must have no current payment."""
    payment = Payment(
        id=uuid4(),
        ride_id=ride.id,
        amount=amount,
        method=method,
        status=PaymentStatus.PENDING,
        is_current=True,
        created_at=now,
    )
    session.add(payment)
    return payment
