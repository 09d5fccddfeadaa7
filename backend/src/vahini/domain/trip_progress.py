"""The one estimate of a trip's progress, from which every price is calculated."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime

from vahini.domain.driven_distance import (
    MAX_SPEED_KMH,
    Fix,
    is_gap,
    is_jitter,
    is_too_fast,
    trace_driven_path,
)
from vahini.domain.fix_accuracy import is_reachable, is_usable
from vahini.domain.geo import Point, calculate_bearing, calculate_distance_m, move_point

MeasureRoute = Callable[[Point, Point], Awaitable[int]]


@dataclass(frozen=True, slots=True)
class QuotedTrip:
    started_at: datetime
    drop: Point
    distance_m: int
    duration_s: int
    destination_changed_at: datetime | None

    @property
    def speed_mps(self) -> float:
        return self.distance_m / max(self.duration_s, 1)


@dataclass(frozen=True, slots=True)
class Track:
    """State accumulated from the driver's fixes. It can be stored, and extended later."""

    # The newest fix that counted for distance_m; at first, the pickup.
    last_fix: Fix
    # The newest fix of any accuracy.
    newest_fix: Fix
    last_moved_at: datetime
    distance_m: float = 0
    has_gaps: bool = False


@dataclass(frozen=True, slots=True)
class TripProgress:
    distance_m: int
    duration_s: int
    # duration_s without the time after the vehicle is estimated to have stopped.
    travel_duration_s: int
    position: Point
    is_estimated: bool


def start_track(pickup: Point, started_at: datetime) -> Track:
    start_fix = Fix(pickup, started_at, accuracy_m=None)
    return Track(last_fix=start_fix, newest_fix=start_fix, last_moved_at=started_at)


async def extend_track(track: Track, fixes: Sequence[Fix], measure_route_m: MeasureRoute) -> Track:
    """`fixes` are in time order, and none is older than `track.newest_fix`."""
    if not fixes:
        return track
    candidate_fixes = fixes
    # Until the vehicle has moved, last_fix may be the pickup pin, which is not an observation.
    if track.distance_m:
        reachable_fixes = [fix for fix in fixes if not is_too_fast(track.last_fix, fix)]
        candidate_fixes = [track.last_fix, *reachable_fixes]
    path = trace_driven_path(candidate_fixes, track.last_fix)
    gap_distances_m = [await measure_route_m(start, end) for start, end in path.gaps]
    return Track(
        last_fix=path.last_fix,
        newest_fix=fixes[-1],
        last_moved_at=path.last_moved_at or track.last_moved_at,
        distance_m=track.distance_m + path.tracked_distance_m + sum(gap_distances_m),
        has_gaps=track.has_gaps or bool(path.gaps),
    )


async def estimate_progress(
    trip: QuotedTrip,
    track: Track,
    passenger_fixes: Sequence[Fix],
    until: datetime,
    measure_route_m: MeasureRoute,
) -> TripProgress:
    """Add the unobserved end of the trip to `track`.

    It consists of the route to the driver's newest fix, then to `passenger_fixes`, then the
    remaining time without fixes at the quoted speed.
    """
    last_fix, unobserved_m = track.last_fix, 0.0
    for fix in (track.newest_fix, *passenger_fixes):
        if fix.at <= until and _is_valid_gap_end(last_fix, fix):
            if not is_jitter(last_fix, fix):
                unobserved_m += await measure_route_m(last_fix.point, fix.point)
            last_fix = fix

    position = last_fix.point
    if is_gap(last_fix.at, until):
        remaining_m = await _measure_remaining_m(
            trip, last_fix, track.distance_m + unobserved_m, measure_route_m
        )
        extrapolated_m = min(remaining_m, trip.speed_mps * (until - last_fix.at).total_seconds())
        if extrapolated_m > 0:
            position = _interpolate_point(position, trip.drop, extrapolated_m / remaining_m)
            unobserved_m += extrapolated_m

    duration_s = (until - trip.started_at).total_seconds()
    distance_m = min(track.distance_m + unobserved_m, MAX_SPEED_KMH / 3.6 * duration_s)
    tracked_s = (track.last_moved_at - trip.started_at).total_seconds()
    # A gap can contain a stop of any duration, so the quoted speed bounds the tracked time too.
    travel_s = min(tracked_s + unobserved_m / trip.speed_mps, distance_m / trip.speed_mps)
    return TripProgress(
        distance_m=round(distance_m),
        duration_s=round(duration_s),
        travel_duration_s=round(min(travel_s, duration_s)),
        position=position,
        is_estimated=track.has_gaps or unobserved_m > 0,
    )


def _is_valid_gap_end(last_fix: Fix, fix: Fix) -> bool:
    return is_gap(last_fix.at, fix.at) and is_usable(fix) and is_reachable(last_fix, fix)


async def _measure_remaining_m(
    trip: QuotedTrip, last_fix: Fix, driven_m: float, measure_route_m: MeasureRoute
) -> float:
    # Only the quote includes the distance driven towards the previous drop after last_fix.
    if trip.destination_changed_at and is_gap(last_fix.at, trip.destination_changed_at):
        return max(0, trip.distance_m - driven_m)
    return await measure_route_m(last_fix.point, trip.drop)


def _interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    distance_m = calculate_distance_m(start, end) * fraction
    return move_point(start, calculate_bearing(start, end), distance_m)
