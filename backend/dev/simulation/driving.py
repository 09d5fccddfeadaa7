"""A simulated driver's ride, from approach to cash payment, on a compressed timeline.

Progress is derived from the ride's status times, so it survives a server restart.
"""

from datetime import timedelta

import polyline
from sqlalchemy import update

from vahini.domain.driven_distance import MAX_ACCURACY_M
from vahini.domain.enums import PaymentMethod
from vahini.domain.geo import Point, calculate_bearing, calculate_distance_m, move_point
from vahini.domain.ride_status import RideStatus
from vahini.models.account import User
from vahini.models.ride import STATUS_TIME_COLUMNS, LocationPing, Ride
from vahini.schemas.pings import Ping
from vahini.schemas.rides import ArrivalRequest, TripCompletionRequest
from vahini.services.common.context import Context
from vahini.services.payments import collection
from vahini.services.ride_flow import trip_steps
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.pings import store_pings
from vahini.services.rides.state import check_status

STATUS_DURATIONS = {
    RideStatus.ARRIVING: timedelta(seconds=20),
    RideStatus.ARRIVED: timedelta(seconds=10),
    RideStatus.IN_TRIP: timedelta(seconds=40),
    RideStatus.COMPLETED: timedelta(seconds=15),
}
# The simulated speed is implausible. Pings with this accuracy move the map marker but are excluded
# from pricing, so the trip is charged at its quoted distance.
PING_ACCURACY_M = MAX_ACCURACY_M + 1


async def advance_ride(context: Context, driver: User, ride: Ride) -> None:
    """Send a ping, and advance the ride once the current status's duration has elapsed."""
    elapsed_time = context.get_now() - ride.status_times[ride.status]
    fraction = elapsed_time / STATUS_DURATIONS[ride.status]
    await send_position(context, driver, *_locate_driver(ride, fraction))
    if fraction < 1:
        return
    match ride.status:
        case RideStatus.ARRIVING:
            await trip_steps.mark_arrived(context, driver, ride.id, ArrivalRequest())
        case RideStatus.ARRIVED:
            await trip_steps.start_trip(context, driver, ride.id, ride.code)
        case RideStatus.IN_TRIP:
            await _backdate_ride(context, ride, timedelta(seconds=ride.duration_s) - elapsed_time)
            await send_position(context, driver, *_locate_driver(ride, fraction))
            await trip_steps.complete_trip(context, driver, ride.id, TripCompletionRequest())
        case RideStatus.COMPLETED if ride.payment_method is PaymentMethod.CASH:
            await collection.confirm_cash(context, driver, ride.id)


async def send_position(context: Context, driver: User, point: Point, heading: float) -> None:
    ping = Ping(
        lat=point.lat,
        lng=point.lng,
        heading=heading,
        accuracy_m=PING_ACCURACY_M,
        at=context.get_now(),
    )
    await store_pings(context, [(driver.id, ping)])


async def _backdate_ride(context: Context, ride: Ride, offset: timedelta) -> None:
    """Give the trip its quoted duration: the meter allows no distance above MAX_SPEED_KMH.

    The pings move too, so that a ping at the drop is reachable and the ending is not early.
    """
    offset = max(offset, timedelta(0))
    async with context.begin_transaction() as session:
        locked_ride = await lock_ride(session, ride.id)
        check_status(locked_ride, RideStatus.IN_TRIP)
        for status, at in ride.status_times.items():
            setattr(locked_ride, STATUS_TIME_COLUMNS[status], at - offset)
        await session.execute(
            update(LocationPing).filter_by(ride_id=ride.id).values(at=LocationPing.at - offset)
        )


def _locate_driver(ride: Ride, fraction: float) -> tuple[Point, float]:
    match ride.status:
        case RideStatus.ARRIVING:
            return _interpolate_path(ride.approach_polyline, fraction)
        case RideStatus.ARRIVED:
            return _interpolate_path(ride.approach_polyline, 1)
        case RideStatus.IN_TRIP:
            return _interpolate_path(ride.route_polyline, fraction)
        case _:
            return _interpolate_path(ride.route_polyline, 1)


def _interpolate_path(encoded_path: str, fraction: float) -> tuple[Point, float]:
    """Return the point and heading at `fraction` of the path. Each segment takes equal time."""
    points = [Point(lat, lng) for lat, lng in polyline.decode(encoded_path)]
    progress = min(max(fraction, 0), 1) * (len(points) - 1)
    index = min(int(progress), len(points) - 2)
    start, end = points[index], points[index + 1]
    heading = calculate_bearing(start, end)
    distance_m = calculate_distance_m(start, end) * (progress - index)
    return move_point(start, heading, distance_m), heading
