import secrets
from datetime import datetime

from vahini.domain.fare import calculate_fare, calculate_maximum_fare
from vahini.domain.ride_status import RideStatus
from vahini.errors import (
    ActiveRideExistsError,
    NotFoundError,
    QuoteExpiredError,
    QuoteSpentError,
    WomanTravellerRequiredError,
)
from vahini.models.account import User
from vahini.models.fare import Quote
from vahini.models.ride import Ride
from vahini.schemas.rides import BookingRequest, RideView
from vahini.services.accounts import lock_active_user
from vahini.services.context import Context
from vahini.services.dispatch import SEARCH_TIMEOUT, offer_to_nearest_driver
from vahini.services.payments import check_payment_method
from vahini.services.ride_state import find_active_ride, publish_ride_update
from vahini.services.ride_views import load_ride_view


async def book_ride(context: Context, passenger: User, request: BookingRequest) -> RideView:
    """Book a quote. A retry, while that quote's ride is active, returns the same ride."""
    if not request.woman_traveller_confirmed:
        raise WomanTravellerRequiredError("womanTravellerConfirmed must be true")
    check_payment_method(request.payment_method)

    async with context.begin_transaction() as session:
        await lock_active_user(session, passenger.id)
        quote = await session.get(Quote, request.quote_id)
        if quote is None or quote.passenger_id != passenger.id:
            raise NotFoundError(f"quote_id={request.quote_id} was not found")

        ride = await find_active_ride(session, passenger)
        if ride is None:
            now = context.get_now()
            spend_quote(quote, now)
            ride = build_ride(quote, request, now)
            session.add(ride)
            await session.flush()
            await publish_ride_update(session, ride)
            await offer_to_nearest_driver(context, session, ride)
        elif ride.quote_id != quote.id:
            raise ActiveRideExistsError(f"ride_id={ride.id} is still active", ride_id=ride.id)
        return await load_ride_view(session, ride, passenger)


def spend_quote(quote: Quote, now: datetime) -> None:
    if quote.is_booked:
        raise QuoteSpentError(f"quote_id={quote.id} was already booked")
    if quote.expires_at <= now:
        raise QuoteExpiredError(f"quote_id={quote.id} expired at {quote.expires_at.isoformat()}")
    quote.is_booked = True


def build_ride(quote: Quote, request: BookingRequest, now: datetime) -> Ride:
    tariff = quote.tariffs[request.ride_type]
    estimated_fare = calculate_fare(tariff, quote.distance_m, quote.duration_s)
    return Ride(
        status=RideStatus.REQUESTED,
        requested_at=now,
        search_expires_at=now + SEARCH_TIMEOUT,
        passenger_id=quote.passenger_id,
        quote_id=quote.id,
        ride_type=request.ride_type,
        payment_method=request.payment_method,
        woman_traveller_confirmed=request.woman_traveller_confirmed,
        pickup=quote.pickup,
        drop=quote.drop,
        distance_m=quote.distance_m,
        duration_s=quote.duration_s,
        route_polyline=quote.polyline,
        tariff=tariff,
        estimated_fare=estimated_fare,
        maximum_fare=calculate_maximum_fare(estimated_fare),
        code=generate_ride_code(),
    )


def generate_ride_code() -> str:
    return f"{secrets.randbelow(10**4):04d}"
