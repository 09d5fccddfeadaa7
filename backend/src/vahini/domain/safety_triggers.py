"""Triggers for a passenger's safety check. A trip's state advances by one fix at a time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import polyline

from vahini.domain.driven_distance import STOP_RADIUS_M, Fix
from vahini.domain.fix_accuracy import (
    calculate_max_distance_m,
    calculate_min_distance_m,
    get_inaccuracy_m,
    is_reachable,
    is_usable,
)
from vahini.domain.geo import Point, calculate_distance_m, find_nearest_point_on_path
from vahini.domain.incident import IncidentType

STOP_TIMEOUT = timedelta(minutes=5)
MAX_ROUTE_OFFSET_M = 500
OFF_ROUTE_TIMEOUT = timedelta(seconds=60)
MAX_RETREAT_M = 1000
MAX_ENDING_DISTANCE_M = 500
SIGNAL_TIMEOUT = timedelta(seconds=90)
# An older fix is no evidence that a stop or a route deviation is still in progress.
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
    # The newest fix that was usable or proved a deviation.
    last_fix: Fix | None = None
    # The first fix of the current stop.
    stop_fix: Fix | None = None
    closest_to_drop_m: float | None = None
    # The route's point nearest to a recent fix. While fixes stay near it, the route is not read.
    route_point: Point | None = None
    off_route_since: datetime | None = None


def advance_trip_state(state: TripState, fix: Fix, plan: TripPlan) -> TripState:
    if state.last_fix is not None and not is_reachable(state.last_fix, fix):
        return state
    route_point = _find_route_point(state, fix, plan)
    is_far_from_route = route_point is not None and _is_beyond(fix, route_point, MAX_ROUTE_OFFSET_M)
    is_deviating = (
        is_far_from_route if plan.street_polyline else _exceeds_drop_distance(state, fix, plan)
    )
    if not (is_usable(fix) or is_deviating):
        return state
    to_drop_m = calculate_max_distance_m(fix, plan.drop)
    return TripState(
        last_fix=fix,
        stop_fix=state.stop_fix if _is_stationary(state, fix) else fix,
        closest_to_drop_m=min(to_drop_m, state.closest_to_drop_m or to_drop_m),
        route_point=route_point,
        off_route_since=(state.off_route_since or fix.at) if is_far_from_route else None,
    )


def _find_route_point(state: TripState, fix: Fix, plan: TripPlan) -> Point | None:
    if not plan.street_polyline:
        return None
    if state.route_point and not _is_beyond(fix, state.route_point, MAX_ROUTE_OFFSET_M):
        return state.route_point
    path = [Point(lat, lng) for lat, lng in polyline.decode(plan.street_polyline)]
    return find_nearest_point_on_path(fix.point, path)


def reset_route_state(state: TripState) -> TripState:
    return TripState(last_fix=state.last_fix, stop_fix=state.stop_fix)


def list_triggers(state: TripState, plan: TripPlan, now: datetime) -> list[IncidentType]:
    if state.last_fix is None or now - state.last_fix.at > MAX_EVIDENCE_AGE:
        return []
    has_deviated = (
        _is_off_route(state, now)
        if plan.street_polyline
        else _exceeds_drop_distance(state, state.last_fix, plan)
    )
    conditions = {
        IncidentType.ROUTE_DEVIATION: has_deviated,
        IncidentType.LONG_STOP: _exceeds_stop_timeout(state, now),
    }
    return [trigger for trigger, applies in conditions.items() if applies]


def _is_beyond(fix: Fix, point: Point, radius_m: float) -> bool:
    return calculate_min_distance_m(fix, point) > radius_m


def _is_stationary(state: TripState, fix: Fix) -> bool:
    if state.stop_fix is None:
        return False
    radius_m = max(STOP_RADIUS_M, get_inaccuracy_m(state.stop_fix) + get_inaccuracy_m(fix))
    return calculate_distance_m(fix.point, state.stop_fix.point) <= radius_m


def _exceeds_stop_timeout(state: TripState, now: datetime) -> bool:
    return state.stop_fix is not None and now - state.stop_fix.at >= STOP_TIMEOUT


def _is_off_route(state: TripState, now: datetime) -> bool:
    return state.off_route_since is not None and now - state.off_route_since >= OFF_ROUTE_TIMEOUT


def _exceeds_drop_distance(state: TripState, fix: Fix, plan: TripPlan) -> bool:
    closest_m = state.closest_to_drop_m
    return closest_m is not None and _is_beyond(fix, plan.drop, closest_m + MAX_RETREAT_M)


def has_lost_signal(last_fix_at: datetime, now: datetime) -> bool:
    return now - last_fix_at >= SIGNAL_TIMEOUT


def has_ended_early(start_fix: Fix, fixes: Sequence[Fix], drop: Point, ended_at: datetime) -> bool:
    """True unless `fixes` prove an ending at `drop`: a missing or impossible one is early too."""
    if fixes and _is_beyond(fixes[-1], drop, MAX_ENDING_DISTANCE_M):
        return True
    last_fix = start_fix
    for fix in fixes:
        if is_usable(fix) and is_reachable(last_fix, fix):
            last_fix = fix
    return (
        last_fix is start_fix
        or has_lost_signal(last_fix.at, ended_at)
        or _is_beyond(last_fix, drop, MAX_ENDING_DISTANCE_M)
    )


def is_night(local_time: datetime) -> bool:
    return not NIGHT_END_HOUR <= local_time.hour < NIGHT_START_HOUR
