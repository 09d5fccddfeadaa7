import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Interval,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    literal,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.dispatch_timing import ARRIVAL_MARGIN, OPEN_SEARCH_LEAD
from vahini.domain.enums import RideType, Verification
from vahini.domain.geo import EARTH_RADIUS_M, Point, get_bounding_box
from vahini.models.account import User
from vahini.models.driver import (
    DriverPosition,
    DriverProfile,
    Vehicle,
    build_valid_documents_condition,
)
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.models.scheduling import SCHEDULED_RIDE_IS_RESERVED, ScheduledRide
from vahini.models.support import BlockedPair
from vahini.schemas.quotes import PickupEstimateView
from vahini.services.common.context import Context

SEARCH_RADIUS_M = 5000
SCHEDULED_SEARCH_RADIUS_M = 10_000
# Driving time per metre of straight line, at a detour factor of 1.4 and the rush hour's 17 km/h.
RUSH_HOUR_PACE = timedelta(seconds=0.3)
MAX_POSITION_AGE = timedelta(seconds=60)
# About 1 km. Estimates use the rounded position, so that probing them cannot locate a driver.
ESTIMATE_POSITION_DECIMALS = 2
MIN_PICKUP_ESTIMATE_MINUTES = 2


@dataclass(frozen=True)
class PickupTimes:
    """Seconds to the pickup, for each ride type that has a candidate."""

    without_companion_s: dict[RideType, int]
    with_companion_s: dict[RideType, int]


def _build_distance_column(
    origin: Point,
    lat: SQLColumnExpression[float] = DriverPosition.lat,
    lng: SQLColumnExpression[float] = DriverPosition.lng,
) -> ColumnElement[float]:
    """The equirectangular approximation, exact to a metre within the search radius."""
    north_degrees = lat - origin.lat
    east_degrees = (lng - origin.lng) * math.cos(math.radians(origin.lat))
    degrees = func.sqrt(north_degrees * north_degrees + east_degrees * east_degrees)
    return degrees * math.radians(EARTH_RADIUS_M)


def build_availability_condition(now: datetime) -> ColumnElement[bool]:
    """Over DriverPosition and DriverProfile: the driver can be sent an offer at `now`."""
    is_occupied = exists().where(Offer.driver_id == DriverPosition.driver_id, OFFER_OCCUPIES_DRIVER)
    return and_(
        DriverPosition.at > now - MAX_POSITION_AGE,
        DriverProfile.online,
        DriverProfile.verification == Verification.APPROVED,
        DriverProfile.selfie_valid_until > now,
        build_valid_documents_condition(now),
        ~is_occupied.correlate(DriverPosition),
    )


def build_reservation_conflict(ride: Ride, now: datetime) -> ColumnElement[bool]:
    """Over DriverPosition: after `ride`, the driver would be too late for a reservation."""
    arrival_at = literal(now) + _build_travel_time(_build_distance_column(ride.pickup.point))
    drop_at = func.greatest(arrival_at, ride.pickup_at or now) + timedelta(seconds=ride.duration_s)
    pickup = type_coerce(ScheduledRide.pickup, JSONB)
    distance_m = _build_distance_column(
        ride.drop.point, pickup["lat"].as_float(), pickup["lng"].as_float()
    )
    # A driver who is busy at OPEN_SEARCH_LEAD loses the reservation, however near its pickup is.
    lead = func.greatest(_build_travel_time(distance_m) + ARRIVAL_MARGIN, OPEN_SEARCH_LEAD)
    return (
        exists()
        .where(
            ScheduledRide.driver_id == DriverPosition.driver_id,
            SCHEDULED_RIDE_IS_RESERVED,
            ScheduledRide.pickup_at < drop_at + lead,
        )
        .correlate(DriverPosition)
    )


def _build_travel_time(distance_m: ColumnElement[float]) -> ColumnElement[timedelta]:
    return type_coerce(distance_m * literal(RUSH_HOUR_PACE), Interval)


def select_free_drivers(
    pickup: Point, now: datetime, radius_m: int = SEARCH_RADIUS_M
) -> Select[DriverPosition]:
    """Select the positions of the drivers who could take a ride from `pickup`."""
    box = get_bounding_box(pickup, radius_m)
    return (
        select(DriverPosition)
        .join(DriverProfile, DriverProfile.user_id == DriverPosition.driver_id)
        .join(Vehicle, Vehicle.driver_id == DriverPosition.driver_id)
        .where(
            DriverPosition.lat.between(box.south, box.north),
            DriverPosition.lng.between(box.west, box.east),
            _build_distance_column(pickup) <= radius_m,
            build_availability_condition(now),
        )
    )


def select_candidates(
    passenger_id: UUID,
    pickup: Point,
    now: datetime,
    *,
    has_male_companion: bool,
    radius_m: int = SEARCH_RADIUS_M,
) -> Select[DriverPosition]:
    """Select the free drivers who may serve this passenger, for dispatch and for availability."""
    is_blocked = exists().where(
        BlockedPair.passenger_id == passenger_id, BlockedPair.driver_id == DriverPosition.driver_id
    )
    return select_free_drivers(pickup, now, radius_m).where(
        DriverProfile.accepts_male_companion if has_male_companion else true(), ~is_blocked
    )


def build_rank_columns(pickup: Point) -> tuple[ColumnElement[bool], ColumnElement[float]]:
    """Nearest first, but a driver who missed the last offer after all others."""
    return DriverProfile.missed_offer_count > 0, _build_distance_column(pickup)


async def _locate_first_candidates(
    session: AsyncSession, candidates: Select[DriverPosition], pickup: Point
) -> dict[RideType, Point]:
    """Return the rounded position of each ride type's highest-ranked candidate."""
    rows = await session.execute(
        candidates.add_columns(Vehicle.type)
        .ext(distinct_on(Vehicle.type))
        .order_by(Vehicle.type, *build_rank_columns(pickup))
    )
    return {
        ride_type: Point(
            round(position.lat, ESTIMATE_POSITION_DECIMALS),
            round(position.lng, ESTIMATE_POSITION_DECIMALS),
        )
        for position, ride_type in rows
    }


async def estimate_pickup_times(
    context: Context, session: AsyncSession, passenger: User, pickup: Point
) -> PickupTimes:
    select_nearby = partial(select_candidates, passenger.id, pickup, context.get_now())
    points = await _locate_first_candidates(
        session, select_nearby(has_male_companion=False), pickup
    )
    companion_points = await _locate_first_candidates(
        session, select_nearby(has_male_companion=True), pickup
    )
    times_s = {
        point: await _estimate_pickup_time(context, point, pickup)
        for point in {*points.values(), *companion_points.values()}
    }
    return PickupTimes(
        {ride_type: times_s[point] for ride_type, point in points.items()},
        {ride_type: times_s[point] for ride_type, point in companion_points.items()},
    )


async def _estimate_pickup_time(context: Context, driver_point: Point, pickup: Point) -> int:
    route = await context.plan_route(driver_point, pickup)
    return max(MIN_PICKUP_ESTIMATE_MINUTES, round(route.duration_s / 60)) * 60


async def get_pickup_estimate(
    context: Context, passenger: User, pickup: Point
) -> PickupEstimateView:
    now = context.get_now()
    candidates = select_candidates(passenger.id, pickup, now, has_male_companion=False)
    async with context.begin_transaction() as session:
        points = await _locate_first_candidates(session, candidates, pickup)
    times_s = [await _estimate_pickup_time(context, point, pickup) for point in points.values()]
    return PickupEstimateView(pickup_eta_s=min(times_s, default=None))
