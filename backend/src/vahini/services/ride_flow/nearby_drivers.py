"""Finds free drivers. The statements are built once, and take their values as parameters."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    Double,
    Interval,
    Select,
    SQLColumnExpression,
    Uuid,
    all_,
    and_,
    bindparam,
    exists,
    func,
    literal,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.dispatch_timing import ARRIVAL_MARGIN, OPEN_SEARCH_LEAD
from vahini.domain.enums import OfferStatus, RideType, Verification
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
    stop_name: str, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """The equirectangular approximation, exact to a metre within the search radius.

    Measures from the parameters `<stop_name>_lat` and `<stop_name>_lng`.
    """
    stop_lat = bindparam(f"{stop_name}_lat", type_=Double[float]())
    stop_lng = bindparam(f"{stop_name}_lng", type_=Double[float]())
    north_degrees = lat - stop_lat
    east_degrees = (lng - stop_lng) * func.cos(func.radians(stop_lat))
    degrees = func.sqrt(north_degrees * north_degrees + east_degrees * east_degrees)
    return degrees * math.radians(EARTH_RADIUS_M)


NOW = bindparam("now", type_=DateTime(timezone=True))
PICKUP_DISTANCE_M = _build_distance_column("pickup", DriverPosition.lat, DriverPosition.lng)
# Nearest first, but a driver who missed the last offer after all others.
RANK_COLUMNS = (DriverProfile.missed_offer_count > 0, PICKUP_DISTANCE_M)


def build_availability_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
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


def _build_reservation_conflict() -> ColumnElement[bool]:
    """Over DriverPosition: after the ride, the driver would be too late for a reservation."""
    arrival_at = NOW + _build_travel_time(PICKUP_DISTANCE_M)
    departure_at = func.greatest(arrival_at, bindparam("pickup_at", type_=DateTime(timezone=True)))
    drop_at = departure_at + bindparam("duration", type_=Interval())
    pickup = type_coerce(ScheduledRide.pickup, JSONB)
    distance_m = _build_distance_column("drop", pickup["lat"].as_float(), pickup["lng"].as_float())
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


FREE_DRIVERS = (
    select(DriverPosition)
    .join(DriverProfile, DriverProfile.user_id == DriverPosition.driver_id)
    .join(Vehicle, Vehicle.driver_id == DriverPosition.driver_id)
    .where(
        DriverPosition.lat.between(bindparam("south"), bindparam("north")),
        DriverPosition.lng.between(bindparam("west"), bindparam("east")),
        bindparam("radius_m", type_=Double[float]()) >= PICKUP_DISTANCE_M,
        build_availability_condition(NOW),
    )
)
PASSENGER_CANDIDATES = FREE_DRIVERS.where(
    ~exists().where(
        BlockedPair.passenger_id == bindparam("passenger_id"),
        BlockedPair.driver_id == DriverPosition.driver_id,
    )
)
RIDE_CANDIDATES = PASSENGER_CANDIDATES.outerjoin(
    Offer, and_(Offer.ride_id == bindparam("ride_id"), Offer.driver_id == DriverPosition.driver_id)
).where(
    Vehicle.type == bindparam("ride_type"),
    DriverProfile.accepts_male_companion | ~bindparam("has_male_companion", type_=Boolean()),
    DriverPosition.driver_id != all_(bindparam("skipped_driver_ids", type_=ARRAY(Uuid()))),
    Offer.status.is_(None) | (Offer.status == OfferStatus.EXPIRED),
    ~_build_reservation_conflict(),
)
CANDIDATE_GROUP_COLUMNS = (Vehicle.type, DriverProfile.accepts_male_companion)
FIRST_CANDIDATE_PER_GROUP = (
    PASSENGER_CANDIDATES.add_columns(*CANDIDATE_GROUP_COLUMNS, *RANK_COLUMNS)
    .ext(distinct_on(*CANDIDATE_GROUP_COLUMNS))
    .order_by(*CANDIDATE_GROUP_COLUMNS, *RANK_COLUMNS)
)


def _build_area_parameters(
    pickup: Point, now: datetime, radius_m: int = SEARCH_RADIUS_M
) -> dict[str, object]:
    """Return the parameters of FREE_DRIVERS."""
    box = get_bounding_box(pickup, radius_m)
    return {
        "now": now,
        "pickup_lat": pickup.lat,
        "pickup_lng": pickup.lng,
        "radius_m": radius_m,
        "south": box.south,
        "north": box.north,
        "west": box.west,
        "east": box.east,
    }


def build_ride_parameters(ride: Ride, now: datetime) -> dict[str, object]:
    """Return the parameters of RIDE_CANDIDATES."""
    radius_m = SEARCH_RADIUS_M if ride.pickup_at is None else SCHEDULED_SEARCH_RADIUS_M
    return _build_area_parameters(ride.pickup.point, now, radius_m) | {
        "passenger_id": ride.passenger_id,
        "ride_id": ride.id,
        "ride_type": ride.ride_type,
        "has_male_companion": ride.has_male_companion,
        "skipped_driver_ids": ride.skipped_driver_ids,
        "pickup_at": ride.pickup_at or now,
        "duration": timedelta(seconds=ride.duration_s),
        "drop_lat": ride.drop.point.lat,
        "drop_lng": ride.drop.point.lng,
    }


def select_free_drivers(pickup: Point, now: datetime) -> Select[DriverPosition]:
    """Select the positions of the drivers who could take a ride from `pickup`."""
    return FREE_DRIVERS.params(_build_area_parameters(pickup, now))


def select_ride_candidates(ride: Ride, now: datetime) -> Select[DriverPosition]:
    """Select the drivers who may be offered `ride`, outer-joined to their earlier Offer of it."""
    return RIDE_CANDIDATES.params(build_ride_parameters(ride, now))


async def _locate_first_candidates(
    session: AsyncSession, passenger: User, pickup: Point, now: datetime
) -> tuple[dict[RideType, Point], dict[RideType, Point]]:
    """Return the rounded position of each ride type's highest-ranked candidate: among all
    candidates, and among those who accept a male companion."""
    parameters = _build_area_parameters(pickup, now) | {"passenger_id": passenger.id}
    rows = await session.execute(FIRST_CANDIDATE_PER_GROUP, parameters)
    ranked_rows = sorted(rows, key=lambda row: row[-len(RANK_COLUMNS) :])
    points: dict[RideType, Point] = {}
    companion_points: dict[RideType, Point] = {}
    for position, ride_type, accepts_male_companion, *_ in ranked_rows:
        point = Point(
            round(position.lat, ESTIMATE_POSITION_DECIMALS),
            round(position.lng, ESTIMATE_POSITION_DECIMALS),
        )
        points.setdefault(ride_type, point)
        if accepts_male_companion:
            companion_points[ride_type] = point
    return points, companion_points


async def estimate_pickup_times(
    context: Context, session: AsyncSession, passenger: User, pickup: Point
) -> PickupTimes:
    now = context.get_now()
    points, companion_points = await _locate_first_candidates(session, passenger, pickup, now)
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
    async with context.open_autocommit_session() as session:
        points, _ = await _locate_first_candidates(session, passenger, pickup, context.get_now())
    times_s = [await _estimate_pickup_time(context, point, pickup) for point in points.values()]
    return PickupEstimateView(pickup_eta_s=min(times_s, default=None))
