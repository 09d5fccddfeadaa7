import random
from datetime import datetime, timedelta

from dev.seed import SeedAccount, find_or_create_user
from dev.simulation import SIMULATED_PHONE_PREFIX
from vahini.domain.enums import PaymentMethod, Role
from vahini.domain.geo import Point, move_point
from vahini.errors import WrongStateError
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.schemas.places import PlaceInput
from vahini.schemas.quotes import QuoteRequest
from vahini.schemas.rides import BookingRequest, RideView
from vahini.schemas.scheduling import ScheduledRideRequest
from vahini.services.common.context import Context
from vahini.services.maps.places import find_nearest_place
from vahini.services.ride_flow.booking import book_ride
from vahini.services.ride_flow.drivers import get_driver_profile
from vahini.services.ride_flow.quotes import create_quote
from vahini.services.scheduling.booking import schedule_ride

PASSENGER_NAMES = ["Divya Nair", "Farah Khan", "Nisha Thomas", "Shreya Hegde"]
# Short enough to drive in under a minute at a speed that still counts towards the fare.
PICKUP_DISTANCE_M = 400
TRIP_DISTANCE_M = 1_300
SCHEDULE_LEAD = timedelta(days=1)


async def book_ride_near_driver(context: Context, driver: User) -> RideView:
    """Book a short ride of the driver's vehicle type, as a new simulated passenger."""
    passenger, booking = await _prepare_booking(context, driver, pickup_at=None)
    return await book_ride(context, passenger, booking)


async def schedule_ride_near_driver(context: Context, driver: User) -> None:
    """Book the same kind of ride for tomorrow, at the start of the current hour."""
    pickup_at = (context.get_local_now() + SCHEDULE_LEAD).replace(minute=0, second=0, microsecond=0)
    passenger, booking = await _prepare_booking(context, driver, pickup_at)
    await schedule_ride(context, passenger, ScheduledRideRequest(**booking.model_dump()))


async def _prepare_booking(
    context: Context, driver: User, pickup_at: datetime | None
) -> tuple[User, BookingRequest]:
    profile = await get_driver_profile(context, driver)
    async with context.begin_transaction() as session:
        position = await session.get(DriverPosition, driver.id)
    if not profile.online or profile.vehicle is None or position is None:
        raise WrongStateError(f"driver_id={driver.id} must be online and have sent a ping")

    pickup = move_point(position.point, random.uniform(0, 360), PICKUP_DISTANCE_M)
    drop = move_point(pickup, random.uniform(0, 360), TRIP_DISTANCE_M)
    passenger = await _create_passenger(context)
    quote_request = QuoteRequest(
        pickup=await _label_point(context, pickup),
        drop=await _label_point(context, drop),
        pickup_at=pickup_at,
    )
    quote = await create_quote(context, passenger, quote_request)
    return passenger, BookingRequest(
        quote_id=quote.id,
        ride_type=profile.vehicle.type,
        payment_method=PaymentMethod.CASH,
        woman_traveller_confirmed=True,
    )


async def _create_passenger(context: Context) -> User:
    phone = f"{SIMULATED_PHONE_PREFIX}{random.randrange(10**10):010d}"
    account = SeedAccount(Role.PASSENGER, random.choice(PASSENGER_NAMES), phone)
    return await find_or_create_user(context, account)


async def _label_point(context: Context, point: Point) -> PlaceInput:
    return PlaceInput.model_validate(await find_nearest_place(context, point))
