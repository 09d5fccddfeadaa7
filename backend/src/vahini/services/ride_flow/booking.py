from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.fare import calculate_fare, calculate_maximum_fare
from vahini.errors import (
    ActiveRideExistsError,
    BookingPausedError,
    NotFoundError,
    QuoteExpiredError,
    QuoteSpentError,
    SafetyCheckUnansweredError,
    WomanTravellerRequiredError,
)
from vahini.models.account import User
from vahini.models.fare import Quote
from vahini.models.monitoring import SafetyCheck
from vahini.models.payment import PendingFee
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.schemas.rides import BookingRequest, RideView
from vahini.services.accounts.profiles import lock_active_user
from vahini.services.common.context import Context
from vahini.services.payments.collection import check_payment_method
from vahini.services.payments.fee_transitions import list_open_fees
from vahini.services.payments.unpaid_trips import REACHES_UNPAID_TRIP_LIMIT, check_unpaid_trips
from vahini.services.ride_flow.dispatch import start_search
from vahini.services.rides.access import find_active_ride_row
from vahini.services.rides.guests import validate_guest
from vahini.services.rides.rows import RideRow
from vahini.services.rides.views import build_live_ride_view, load_ride_view
from vahini.services.safety.checks import IS_PICKUP_CHECK, find_unanswered_check

# These take the parameters user_id and quote_id.
IS_ON_DEMAND_QUOTE = (
    (Quote.id == bindparam("quote_id"))
    & (Quote.passenger_id == bindparam("user_id"))
    & Quote.ride_id.is_(None)
    & Quote.pickup_at.is_(None)
)
# False for most passengers, which saves the statements of the exact checks.
MAY_BE_REFUSED = (
    exists().where(Ride.passenger_id == bindparam("user_id"), RIDE_IS_ACTIVE)
    | exists().where(
        SafetyCheck.passenger_id == bindparam("user_id"),
        SafetyCheck.answered_at.is_(None),
        IS_PICKUP_CHECK,
    )
    | REACHES_UNPAID_TRIP_LIMIT
)
# A refusal rolls the update back.
BOOK_QUOTE = (
    update(Quote)
    .where(IS_ON_DEMAND_QUOTE, ~Quote.is_booked)
    .values(is_booked=True)
    .returning(Quote, MAY_BE_REFUSED)
    .execution_options(synchronize_session=False)
)


async def book_ride(context: Context, passenger: User, request: BookingRequest) -> RideView:
    """Book a quote. A retry, while that quote's ride is active, returns the same ride."""
    check_booking_request(context, request)

    async with context.begin_transaction() as session:
        passenger = await lock_active_user(session, passenger.id)
        parameters = {"user_id": passenger.id, "quote_id": request.quote_id}
        booking = (await session.execute(BOOK_QUOTE, parameters)).first()
        if booking is None:
            return await _load_booked_ride(context, session, passenger, request.quote_id)

        quote, may_be_refused = booking
        now = context.get_now()
        if may_be_refused:
            _check_no_other_ride(await find_active_ride_row(session, passenger), quote.id)
            await check_may_book(session, passenger, now)
        check_booking_not_paused(passenger, now)
        _check_quote_unexpired(quote, now)
        ride = _build_ride(quote, request)
        ride.guest = await validate_guest(session, passenger, request.guest, now)
        await start_search(context, session, ride, await _list_quoted_fees(session, quote))
        return await load_ride_view(context, session, ride, passenger)


async def _load_booked_ride(
    context: Context, session: AsyncSession, passenger: User, quote_id: UUID
) -> RideView:
    """For a `quote_id` that cannot be booked: return its active ride, or raise the reason."""
    parameters = {"user_id": passenger.id, "quote_id": quote_id}
    if await session.scalar(select(Quote.id).where(IS_ON_DEMAND_QUOTE), parameters) is None:
        raise NotFoundError(f"quote_id={quote_id} was not found")
    active_ride = await find_active_ride_row(session, passenger)
    _check_no_other_ride(active_ride, quote_id)
    if active_ride is None:
        raise QuoteSpentError(f"quote_id={quote_id} was already booked")
    return await build_live_ride_view(context, session, active_ride, passenger)


def _check_no_other_ride(active_ride: RideRow | None, quote_id: UUID) -> None:
    if active_ride is not None and active_ride.quote_id != quote_id:
        raise ActiveRideExistsError(
            f"ride_id={active_ride.id} is still active", ride_id=active_ride.id
        )


def check_booking_request(context: Context, request: BookingRequest) -> None:
    if not request.woman_traveller_confirmed:
        raise WomanTravellerRequiredError("womanTravellerConfirmed must be true")
    check_payment_method(context, request.payment_method)


async def check_may_book(session: AsyncSession, passenger: User, now: datetime) -> None:
    check_booking_not_paused(passenger, now)
    await _require_pickup_answer(session, passenger, now)
    await check_unpaid_trips(session, passenger.id)


def check_booking_not_paused(passenger: User, now: datetime) -> None:
    if passenger.booking_paused_until is not None and passenger.booking_paused_until > now:
        raise BookingPausedError(
            "booking is paused after repeated cancellations",
            retry_at=passenger.booking_paused_until,
        )


async def _require_pickup_answer(session: AsyncSession, passenger: User, now: datetime) -> None:
    if check := await find_unanswered_check(session, passenger.id, now, IS_PICKUP_CHECK):
        raise SafetyCheckUnansweredError(
            f"ride_id={check.ride_id} has an unanswered check with trigger={check.trigger}"
        )


def mark_quote_booked(quote: Quote, now: datetime) -> None:
    if quote.is_booked:
        raise QuoteSpentError(f"quote_id={quote.id} was already booked")
    _check_quote_unexpired(quote, now)
    quote.is_booked = True


def _check_quote_unexpired(quote: Quote, now: datetime) -> None:
    if quote.expires_at <= now:
        raise QuoteExpiredError(f"quote_id={quote.id} expired at {quote.expires_at.isoformat()}")


async def _list_quoted_fees(session: AsyncSession, quote: Quote) -> list[PendingFee]:
    """Exclude fees charged after `quote`: the passenger has not seen them."""
    if not quote.fee_ids:
        return []
    open_fees = await list_open_fees(session, quote.passenger_id)
    return [fee for fee in open_fees if fee.id in quote.fee_ids]


def _build_ride(quote: Quote, request: BookingRequest) -> Ride:
    ride = Ride(
        passenger_id=quote.passenger_id,
        quote_id=quote.id,
        ride_type=request.ride_type,
        payment_method=request.payment_method,
        woman_traveller_confirmed=request.woman_traveller_confirmed,
        has_male_companion=request.has_male_companion,
        pickup=quote.pickup,
        tariff=quote.tariffs[request.ride_type],
    )
    apply_quote(ride, quote)
    return ride


def apply_quote(ride: Ride, quote: Quote) -> None:
    ride.drop = quote.drop
    ride.distance_m = quote.distance_m
    ride.duration_s = quote.duration_s
    ride.route_polyline = quote.polyline
    ride.follows_streets = quote.follows_streets
    ride.estimated_fare = calculate_fare(ride.tariff, quote.distance_m, quote.duration_s)
    ride.maximum_fare = calculate_maximum_fare(ride.estimated_fare)
