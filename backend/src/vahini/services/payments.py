from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import PaymentMethod, PaymentStatus
from vahini.domain.ride_status import RideStatus
from vahini.errors import PaymentMethodUnavailableError
from vahini.models.account import User
from vahini.models.payment import Payment
from vahini.models.ride import Ride
from vahini.schemas.rides import RideView
from vahini.services.context import Context
from vahini.services.dispatch import release_driver
from vahini.services.ride_state import check_status, lock_own_ride, publish_ride_update
from vahini.services.ride_views import load_ride_view

PAYMENT_METHODS = [PaymentMethod.CASH]


def check_payment_method(method: PaymentMethod) -> None:
    if method not in PAYMENT_METHODS:
        raise PaymentMethodUnavailableError(f"paymentMethod={method} is not offered")


def open_payment(session: AsyncSession, ride: Ride, now: datetime) -> None:
    session.add(
        Payment(
            ride_id=ride.id,
            amount=ride.total_amount,
            method=ride.payment_method,
            status=PaymentStatus.PENDING,
            created_at=now,
        )
    )


async def confirm_cash(context: Context, driver: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        payment = (await session.scalars(select(Payment).where(Payment.ride_id == ride.id))).one()
        if payment.status is PaymentStatus.PENDING:
            payment.status = PaymentStatus.PAID
            payment.paid_at = context.get_now()
            await release_driver(session, ride)
            await publish_ride_update(session, ride)
        return await load_ride_view(session, ride, driver)
