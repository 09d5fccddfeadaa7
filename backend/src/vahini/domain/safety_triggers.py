"""When to ask a passenger "Are you okay?". A trip's state advances by one fix at a time."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import polyline

from vahini.domain.driven_distance import STOP_RADIUS_M, Fix, is_inaccurate, is_too_fast
from vahini.domain.geo import Point, calculate_distance_m, find_nearest_point_on_path
from vahini.domain.incident import IncidentType

STOP_TIMEOUT = timedelta(minutes=5)
MAX_ROUTE_OFFSET_M = 500
OFF_ROUTE_TIMEOUT = timedelta(seconds=60)
MAX_RETREAT_M = 1000
MAX_ENDING_DISTANCE_M = 500
SIGNAL_TIMEOUT = timedelta(seconds=90)
# With an older fix, nobody knows whether the vehicle still stands or strays.
MAX_EVIDENCE_AGE = timedelta(seconds=30)
NIGHT_START_HOUR = 21
NIGHT_END_HOUR = 6


@dataclass(frozen=True, slots=True)
class TripPlan:
    drop: Point
    # None on the simple route model, whose line ignores the streets.
    street_polyline: str | None


@dataclass(frozen=True, slots=True)
class TripState:
    last_fix: Fix | None = None
    # The first fix of the current standstill.
    stop_fix: Fix | None = None
    closest_to_drop_m: float | None = None
    # The route's point nearest to a recent fix. While fixes stay near it, the route is not read.
    route_point: Point | None = None
    off_route_since: datetime | None = None


def advance_trip_state(state: TripState, fix: Fix, plan: TripPlan) -> TripState:
    if is_inaccurate(fix) or (state.last_fix is not None and is_too_fast(state.last_fix, fix)):
        return state
    is_standing = state.stop_fix is not None and is_within(fix, state.stop_fix.point, STOP_RADIUS_M)
    to_drop_m = calculate_distance_m(fix.point, plan.drop)
    route_point = state.route_point
    if plan.street_polyline and not (
        route_point and is_within(fix, route_point, MAX_ROUTE_OFFSET_M)
    ):
        path = [Point(lat, lng) for lat, lng in polyline.decode(plan.street_polyline)]
        route_point = find_nearest_point_on_path(fix.point, path)
    is_far_from_route = route_point is not None and not is_within(
        fix, route_point, MAX_ROUTE_OFFSET_M
    )
    return TripState(
        last_fix=fix,
        stop_fix=state.stop_fix if is_standing else fix,
        closest_to_drop_m=min(to_drop_m, state.closest_to_drop_m or to_drop_m),
        route_point=route_point,
        off_route_since=(state.off_route_since or fix.at) if is_far_from_route else None,
    )


def forget_route(state: TripState) -> TripState:
    return TripState(last_fix=state.last_fix, stop_fix=state.stop_fix)


def list_triggers(state: TripState, plan: TripPlan, now: datetime) -> list[IncidentType]:
    if state.last_fix is None or now - state.last_fix.at > MAX_EVIDENCE_AGE:
        return []
    has_deviated = is_off_route(state, now) if plan.street_polyline else has_retreated(state, plan)
    conditions = {
        IncidentType.ROUTE_DEVIATION: has_deviated,
        IncidentType.LONG_STOP: has_stood_too_long(state, now),
    }
    return [trigger for trigger, applies in conditions.items() if applies]


def is_within(fix: Fix, point: Point, radius_m: float) -> bool:
    return calculate_distance_m(fix.point, point) <= radius_m


def has_stood_too_long(state: TripState, now: datetime) -> bool:
    return state.stop_fix is not None and now - state.stop_fix.at >= STOP_TIMEOUT


def is_off_route(state: TripState, now: datetime) -> bool:
    return state.off_route_since is not None and now - state.off_route_since >= OFF_ROUTE_TIMEOUT


def has_retreated(state: TripState, plan: TripPlan) -> bool:
    if state.last_fix is None or state.closest_to_drop_m is None:
        return False
    return not is_within(state.last_fix, plan.drop, state.closest_to_drop_m + MAX_RETREAT_M)


def has_lost_signal(last_ping_at: datetime, now: datetime) -> bool:
    return now - last_ping_at >= SIGNAL_TIMEOUT


def has_ended_early(final_point: Point, drop: Point) -> bool:
    return calculate_distance_m(final_point, drop) > MAX_ENDING_DISTANCE_M


def is_night(local_time: datetime) -> bool:
    return not NIGHT_END_HOUR <= local_time.hour < NIGHT_START_HOUR
