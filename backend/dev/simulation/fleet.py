"""Simulated drivers wait near the latest pickup and accept rides without a real candidate."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.accounts import SELFIE_PATH
from dev.seed import SeedAccount, find_or_create_user
from dev.simulation import SIMULATED_PHONE_PREFIX, USER_IS_SIMULATED
from dev.simulation.driving import advance_ride, send_position
from dev.simulation.reserving import list_reservable_rides, reserve_for_first_driver
from vahini.domain.enums import OfferStatus, RideType, Role
from vahini.domain.geo import Point, move_point
from vahini.errors import WrongStateError
from vahini.models.account import User
from vahini.models.driver import DriverPosition, Vehicle
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import RIDE_IS_SEARCHING, Ride
from vahini.schemas.drivers import OfferAnswer
from vahini.services.common.context import Context
from vahini.services.ride_flow.drivers import go_offline, go_online
from vahini.services.ride_flow.nearby_drivers import select_free_drivers, select_ride_candidates
from vahini.services.ride_flow.offers import answer_offer

STEP_INTERVAL_S = 1
ACCEPT_DELAY = timedelta(seconds=3)
# Indiranagar, where the preview's fake location starts.
INITIAL_PICKUP = Point(12.9719, 77.6412)
WAITING_DISTANCES_M = [700, 600, 1_100, 1_300, 900]
# The golden angle spreads any number of drivers evenly around the pickup.
WAITING_BEARING_STEP = 137.5

DRIVER_NAMES = [
    "Lakshmi Gowda",
    "Meena Kumari",
    "Shabana Begum",
    "Roopa Shetty",
    "Geetha Murthy",
    "Mary Joseph",
]
RIDE_TYPES = [RideType.MINI, RideType.AUTO, RideType.SEDAN]
SELFIE_PATHS = sorted(SELFIE_PATH.parent.glob("*.jpg"))
SIMULATED_USER_IDS = select(User.id).where(USER_IS_SIMULATED)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SimulatedDriver:
    user: User
    ride_type: RideType
    waiting_bearing: float
    waiting_distance_m: int


@dataclass(frozen=True)
class Demand:
    pickup: Point
    # None before the booking.
    ride: Ride | None = None


class Fleet:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._drivers: list[SimulatedDriver] = []
        self._latest_pickup = INITIAL_PICKUP
        self._step_lock = asyncio.Lock()

    async def seed_drivers(self, driver_count: int) -> None:
        """Set all drivers offline first: an earlier run may have had a higher driver_count."""
        async with self._context.begin_transaction() as session:
            users = await session.scalars(
                select(User).where(USER_IS_SIMULATED, User.role == Role.DRIVER)
            )
        for user in users:
            await go_offline(self._context, user)
        self._drivers = [await self._seed_driver(index) for index in range(driver_count)]

    async def run_steps(self) -> None:
        while self._drivers:
            try:
                await self.run_step()
            except Exception:
                logger.exception("Simulation step failed")
            await asyncio.sleep(STEP_INTERVAL_S)

    async def run_step(self) -> None:
        async with self._step_lock:
            demand = await self._find_latest_demand()
            for driver in self._drivers:
                try:
                    await self._advance_driver(driver, demand)
                except WrongStateError as error:
                    logger.info("Ride changed during the step, as on a cancellation: %s", error)
            await self._reserve_open_rides()

    async def move_to_pickup(self, pickup: Point) -> None:
        if self._drivers and pickup != self._latest_pickup:
            self._latest_pickup = pickup
            await self.run_step()

    async def _seed_driver(self, index: int) -> SimulatedDriver:
        account = SeedAccount(
            role=Role.DRIVER,
            name=DRIVER_NAMES[index % len(DRIVER_NAMES)],
            phone=f"{SIMULATED_PHONE_PREFIX}{4821 + 37 * index}",
            ride_type=RIDE_TYPES[index % len(RIDE_TYPES)],
            selfie_path=SELFIE_PATHS[index % len(SELFIE_PATHS)],
        )
        return SimulatedDriver(
            user=await find_or_create_user(self._context, account),
            ride_type=account.ride_type,
            waiting_bearing=index * WAITING_BEARING_STEP % 360,
            waiting_distance_m=WAITING_DISTANCES_M[index % len(WAITING_DISTANCES_M)],
        )

    async def _advance_driver(self, driver: SimulatedDriver, demand: Demand) -> None:
        async with self._context.begin_transaction() as session:
            offer = await session.scalar(
                select(Offer)
                .options(joinedload(Offer.ride).joinedload(Ride.passenger))
                .where(Offer.driver_id == driver.user.id, OFFER_OCCUPIES_DRIVER)
            )
        if offer is None:
            await self._wait_near_pickup(driver, demand)
        elif offer.status is OfferStatus.OPEN:
            await self._answer_offer(driver, offer)
        else:
            await advance_ride(self._context, driver.user, offer.ride)

    async def _reserve_open_rides(self) -> None:
        for scheduled_ride in await list_reservable_rides(self._context):
            ride_type = scheduled_ride.ride_type
            if not await self._has_real_candidate(Demand(scheduled_ride.pickup.point), ride_type):
                users = [driver.user for driver in self._drivers if driver.ride_type is ride_type]
                await reserve_for_first_driver(self._context, users, scheduled_ride)

    async def _wait_near_pickup(self, driver: SimulatedDriver, demand: Demand) -> None:
        """Go offline instead of declining: a driver who declines is not offered the ride again."""
        if await self._has_real_candidate(demand, driver.ride_type):
            await go_offline(self._context, driver.user)
            return
        point = move_point(demand.pickup, driver.waiting_bearing, driver.waiting_distance_m)
        await send_position(self._context, driver.user, point, driver.waiting_bearing)
        await go_online(self._context, driver.user)

    async def _answer_offer(self, driver: SimulatedDriver, offer: Offer) -> None:
        ride = offer.ride
        has_simulated_passenger = ride.passenger.phone.startswith(SIMULATED_PHONE_PREFIX)
        demand = Demand(ride.pickup.point, ride)
        if has_simulated_passenger or await self._has_real_candidate(demand, ride.ride_type):
            answer = OfferAnswer(ride_id=ride.id, accepted=False)
        elif self._context.get_now() >= offer.offered_at + ACCEPT_DELAY:
            answer = OfferAnswer(ride_id=ride.id, accepted=True)
        else:
            return
        await answer_offer(self._context, driver.user, answer)

    async def _find_latest_demand(self) -> Demand:
        """Return a real passenger's newest search, or else the most recently requested pickup."""
        async with self._context.begin_transaction() as session:
            ride = await session.scalar(
                select(Ride)
                .where(RIDE_IS_SEARCHING, Ride.passenger_id.not_in(SIMULATED_USER_IDS))
                .order_by(Ride.requested_at.desc())
                .limit(1)
            )
        return Demand(ride.pickup.point, ride) if ride else Demand(self._latest_pickup)

    async def _has_real_candidate(self, demand: Demand, ride_type: RideType) -> bool:
        now = self._context.get_now()
        if demand.ride is None:
            drivers = select_free_drivers(demand.pickup, now)
        else:
            # A real driver who let the offer expire no longer has precedence.
            drivers = select_ride_candidates(demand.ride, now).where(Offer.status.is_(None))
        real_drivers = drivers.where(
            Vehicle.type == ride_type, DriverPosition.driver_id.not_in(SIMULATED_USER_IDS)
        )
        async with self._context.begin_transaction() as session:
            return await session.scalar(real_drivers.limit(1)) is not None
