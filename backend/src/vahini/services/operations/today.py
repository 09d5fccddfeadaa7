"""Today's figures. A request is a ride together with its replacement searches."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, time
from statistics import median
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from vahini.domain.enums import CancelReason
from vahini.models.ride import RIDE_IS_SEARCHING, Ride
from vahini.schemas.today import HourView, SearchView, TodayView, UnservedView
from vahini.services.common.context import Context

HOURS_PER_DAY = 24


@dataclass(frozen=True, slots=True)
class RideRequest:
    # The local time of the first search.
    requested_at: datetime
    last_ride: Ride

    @property
    def is_served(self) -> bool:
        return self.last_ride.in_trip_at is not None

    @property
    def is_unserved(self) -> bool:
        return self.last_ride.cancel_reason is CancelReason.NO_DRIVER

    @property
    def wait_s(self) -> float | None:
        """Until the driver's arrival. A scheduled ride's wait starts at its booked time."""
        ride = self.last_ride
        if ride.arrived_at is None:
            return None
        return max(0, (ride.arrived_at - (ride.pickup_at or self.requested_at)).total_seconds())


async def get_today(context: Context) -> TodayView:
    midnight = datetime.combine(context.get_local_now(), time.min, context.settings.time_zone)
    async with context.open_autocommit_session() as session:
        searches = await _list_searches(session)
        requests = await _list_requests(session, midnight)
    served = [request for request in requests if request.is_served]
    unserved = [request for request in requests if request.is_unserved]
    decided_count = len(served) + len(unserved)
    waits_s = [request.wait_s for request in served if request.wait_s is not None]
    rides = [request.last_ride for request in served if request.last_ride.completed_at]
    return TodayView(
        search_count=len(searches),
        searches=searches,
        ride_count=len(rides),
        served_share=len(served) / decided_count if decided_count else None,
        median_wait_s=round(median(waits_s)) if waits_s else None,
        takings=float(sum(ride.final_fare for ride in rides if ride.final_fare)),
        hours=_count_by_hour(served, unserved),
        unserved=_count_by_area_and_hour(unserved),
    )


async def _list_searches(session: AsyncSession) -> list[SearchView]:
    rows = await session.execute(
        select(Ride.id, Ride.pickup, Ride.ride_type, Ride.requested_at)
        .where(RIDE_IS_SEARCHING)
        .order_by(Ride.requested_at)
    )
    return [
        SearchView(ride_id=ride_id, area=pickup.area, ride_type=ride_type, requested_at=at)
        for ride_id, pickup, ride_type, at in rows
    ]


async def _list_requests(session: AsyncSession, midnight: datetime) -> list[RideRequest]:
    """A request whose first search began before `midnight` starts at its first search after it."""
    columns = load_only(
        Ride.previous_ride_id,
        Ride.pickup,
        Ride.pickup_at,
        Ride.requested_at,
        Ride.arrived_at,
        Ride.in_trip_at,
        Ride.completed_at,
        Ride.cancel_reason,
        Ride.final_fare,
    )
    rides = await session.scalars(
        select(Ride).options(columns).where(Ride.requested_at >= midnight)
    )
    rides_by_id = {ride.id: ride for ride in rides}
    replaced_ids = {ride.previous_ride_id for ride in rides_by_id.values()}
    return [
        RideRequest(
            _find_first_ride(ride, rides_by_id).requested_at.astimezone(midnight.tzinfo), ride
        )
        for ride in rides_by_id.values()
        if ride.id not in replaced_ids
    ]


def _find_first_ride(ride: Ride, rides_by_id: dict[UUID, Ride]) -> Ride:
    while ride.previous_ride_id in rides_by_id:
        ride = rides_by_id[ride.previous_ride_id]
    return ride


def _count_by_hour(served: list[RideRequest], unserved: list[RideRequest]) -> list[HourView]:
    served_counts = Counter(request.requested_at.hour for request in served)
    unserved_counts = Counter(request.requested_at.hour for request in unserved)
    return [
        HourView(hour=hour, served_count=served_counts[hour], unserved_count=unserved_counts[hour])
        for hour in range(HOURS_PER_DAY)
    ]


def _count_by_area_and_hour(unserved: list[RideRequest]) -> list[UnservedView]:
    """The highest count first, then by area and hour."""
    keys = sorted(
        (request.last_ride.pickup.area, request.requested_at.hour) for request in unserved
    )
    return [
        UnservedView(area=area, hour=hour, count=count)
        for (area, hour), count in Counter(keys).most_common()
    ]
