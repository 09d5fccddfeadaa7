import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import RideType, Verification
from vahini.domain.geo import EARTH_RADIUS_M, Point, get_bounding_box
from vahini.models.driver import DriverPosition, DriverProfile, Vehicle
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.schemas.quotes import PickupEstimateView
from vahini.services.context import Context

SEARCH_RADIUS_M = 5000
MAX_POSITION_AGE = timedelta(seconds=60)
# About 1 km. Estimates use the rounded position, so that probing them cannot locate a driver.
ESTIMATE_POSITION_DECIMALS = 2
MIN_PICKUP_ESTIMATE_MINUTES = 2


def express_distance_m(origin: Point) -> ColumnElement[float]:
    """The equirectangular approximation, exact to a metre within the search radius."""
    north_degrees = DriverPosition.lat - origin.lat
    east_degrees = (DriverPosition.lng - origin.lng) * math.cos(math.radians(origin.lat))
    degrees = func.sqrt(north_degrees * north_degrees + east_degrees * east_degrees)
    return degrees * math.radians(EARTH_RADIUS_M)


def select_free_drivers(pickup: Point, now: datetime) -> Select[DriverPosition]:
    """Select the positions of the drivers who could take a ride from `pickup`."""
    box = get_bounding_box(pickup, SEARCH_RADIUS_M)
    return (
        select(DriverPosition)
        .join(DriverProfile, DriverProfile.user_id == DriverPosition.driver_id)
        .join(Vehicle, Vehicle.driver_id == DriverPosition.driver_id)
        .where(
            DriverPosition.lat.between(box.south, box.north),
            DriverPosition.lng.between(box.west, box.east),
            express_distance_m(pickup) <= SEARCH_RADIUS_M,
            DriverPosition.at > now - MAX_POSITION_AGE,
            DriverProfile.online,
            DriverProfile.verification == Verification.APPROVED,
            ~exists().where(Offer.driver_id == DriverPosition.driver_id, OFFER_OCCUPIES_DRIVER),
        )
    )


async def estimate_pickup_times(
    context: Context, session: AsyncSession, pickup: Point
) -> dict[RideType, int]:
    """Return the seconds to `pickup` for each ride type that has a free driver nearby."""
    rows = await session.execute(
        select_free_drivers(pickup, context.get_now())
        .add_columns(Vehicle.type)
        .ext(distinct_on(Vehicle.type))
        .order_by(Vehicle.type, express_distance_m(pickup))
    )
    return {
        ride_type: await estimate_pickup_time(context, position.point, pickup)
        for position, ride_type in rows
    }


async def estimate_pickup_time(context: Context, driver_point: Point, pickup: Point) -> int:
    rounded_point = Point(
        round(driver_point.lat, ESTIMATE_POSITION_DECIMALS),
        round(driver_point.lng, ESTIMATE_POSITION_DECIMALS),
    )
    route = await context.plan_route(rounded_point, pickup)
    return max(MIN_PICKUP_ESTIMATE_MINUTES, round(route.duration_s / 60)) * 60


async def get_pickup_estimate(context: Context, pickup: Point) -> PickupEstimateView:
    async with context.begin_transaction() as session:
        pickup_times = await estimate_pickup_times(context, session, pickup)
    return PickupEstimateView(pickup_eta_s=min(pickup_times.values(), default=None))
