from sqlalchemy import func, select

from vahini.domain.enums import PaymentStatus
from vahini.models.account import User
from vahini.models.payment import Payment
from vahini.models.ride import Ride
from vahini.schemas.drivers import TodayEarningsView
from vahini.services.context import Context


async def get_today_earnings(context: Context, driver: User) -> TodayEarningsView:
    midnight = context.get_local_now().replace(hour=0, minute=0, second=0, microsecond=0)
    async with context.begin_transaction() as session:
        result = await session.execute(
            select(func.coalesce(func.sum(Ride.final_fare), 0), func.count())
            .join(Payment)
            .where(
                Ride.driver_id == driver.id,
                Ride.completed_at >= midnight,
                Payment.status == PaymentStatus.PAID,
            )
        )
    amount, trip_count = result.one()
    return TodayEarningsView(amount=amount, trip_count=trip_count)
