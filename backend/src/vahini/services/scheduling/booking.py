from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.errors import LimitReachedError, NotFoundError
from vahini.models.account import User
from vahini.models.fare import Quote
from vahini.models.scheduling import ScheduledRide
from vahini.schemas.scheduling import ScheduledRideRequest, ScheduledRideView
from vahini.services.accounts.profiles import lock_active_user
from vahini.services.common.context import Context
from vahini.services.ride_flow.booking import (
    check_booking_request,
    check_may_book,
    mark_quote_booked,
)
from vahini.services.ride_flow.quotes import list_unassigned_fees
from vahini.services.rides.guests import validate_guest
from vahini.services.scheduling.creation import (
    MAX_UPCOMING_RIDE_COUNT,
    count_upcoming_rides,
    insert_scheduled_ride,
)
from vahini.services.scheduling.series import start_series
from vahini.services.scheduling.views import load_scheduled_ride_view


async def schedule_ride(
    context: Context, passenger: User, request: ScheduledRideRequest
) -> ScheduledRideView:
    """Book a quote that has a pickup time. A retry returns the same scheduled ride."""
    check_booking_request(context, request)
    async with context.begin_transaction() as session:
        passenger = await lock_active_user(session, passenger.id)
        scheduled_ride = await session.scalar(
            select(ScheduledRide).where(
                ScheduledRide.quote_id == request.quote_id,
                ScheduledRide.passenger_id == passenger.id,
            )
        )
        if scheduled_ride is None:
            scheduled_ride = await _book_quote(context, session, passenger, request)
        return await load_scheduled_ride_view(session, passenger, scheduled_ride.id)


async def _book_quote(
    context: Context, session: AsyncSession, passenger: User, request: ScheduledRideRequest
) -> ScheduledRide:
    now = context.get_now()
    quote = await session.get(Quote, request.quote_id)
    if quote is None or quote.passenger_id != passenger.id or quote.pickup_at is None:
        raise NotFoundError(f"quote_id={request.quote_id} with a pickupAt was not found")
    await check_may_book(session, passenger, now)
    mark_quote_booked(quote, now)
    fees = await list_unassigned_fees(session, passenger.id)
    scheduled_ride = ScheduledRide(
        passenger_id=passenger.id,
        quote_id=quote.id,
        ride_type=request.ride_type,
        payment_method=request.payment_method,
        has_male_companion=request.has_male_companion,
        guest=await validate_guest(session, passenger, request.guest, now),
        pickup=quote.pickup,
        drop=quote.drop,
        pickup_at=quote.pickup_at,
        tariff=quote.tariffs[request.ride_type],
        fee_ids=[fee.id for fee in fees if fee.id in quote.fee_ids],
    )
    if request.weekdays:
        await start_series(context, session, scheduled_ride, request.weekdays)
    await insert_scheduled_ride(session, scheduled_ride, quote, now)
    await _check_upcoming_limit(session, passenger, now)
    return scheduled_ride


async def _check_upcoming_limit(session: AsyncSession, passenger: User, now: datetime) -> None:
    """Runs after the inserts, so that every occurrence counts. The error rolls them back."""
    upcoming_count = await count_upcoming_rides(session, passenger.id, now)
    if upcoming_count > MAX_UPCOMING_RIDE_COUNT:
        raise LimitReachedError(
            f"upcoming_count={upcoming_count} would exceed {MAX_UPCOMING_RIDE_COUNT}",
            limit=MAX_UPCOMING_RIDE_COUNT,
        )
