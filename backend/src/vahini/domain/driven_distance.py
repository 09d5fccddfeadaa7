"""The distance that a trip is charged for, measured from the driver's GPS fixes."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from itertools import pairwise
from statistics import median

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.route_model import estimate_road_distance_m

MAX_ACCURACY_M = 50
MAX_SPEED_KMH = 160
MAX_GAP = timedelta(seconds=60)
JITTER_RADIUS_M = 25
STOP_RADIUS_M = 50
MIN_STOP_DURATION = timedelta(seconds=60)


@dataclass(frozen=True, slots=True)
class Fix:
    point: Point
    at: datetime
    accuracy_m: float | None


@dataclass(frozen=True, slots=True)
class DrivenPath:
    """The distance that fixes cover, and the start and end of each part that they do not."""

    tracked_distance_m: float
    gaps: list[tuple[Point, Point]]
    last_fix: Fix
    last_moved_at: datetime | None

    def estimate_distance_m(self) -> int:
        """Bridge the gaps by the simple route model."""
        gap_distance_m = sum(estimate_road_distance_m(start, end) for start, end in self.gaps)
        return round(self.tracked_distance_m + gap_distance_m)


def trace_driven_path(fixes: Iterable[Fix], start_fix: Fix) -> DrivenPath:
    """`fixes` are those from `start_fix.at` on, in any order."""
    track = _sample_each_second(fix for fix in fixes if not is_inaccurate(fix))
    if not track:
        return DrivenPath(0, gaps=[], last_fix=start_fix, last_moved_at=None)

    track = _drop_speed_outliers(track)
    # The pickup is a pin, not a measured fix, so it is used only if the trip begins with a gap.
    if is_gap(start_fix.at, track[0].at):
        track.insert(0, start_fix)
    return _trace_movement(_flatten_stops(track))


def is_inaccurate(fix: Fix) -> bool:
    return fix.accuracy_m is not None and fix.accuracy_m > MAX_ACCURACY_M


def is_too_fast(a: Fix, b: Fix) -> bool:
    elapsed_s = abs((b.at - a.at).total_seconds())
    return calculate_distance_m(a.point, b.point) > MAX_SPEED_KMH / 3.6 * elapsed_s


def is_jitter(a: Fix, b: Fix) -> bool:
    return calculate_distance_m(a.point, b.point) <= JITTER_RADIUS_M


def is_gap(earlier: datetime, later: datetime) -> bool:
    return later - earlier > MAX_GAP


def _sample_each_second(fixes: Iterable[Fix]) -> list[Fix]:
    """Keep each second's last fix. This bounds the cluster that _flatten_stops scans per fix."""
    ordered_fixes = sorted(fixes, key=lambda fix: fix.at)
    return list({int(fix.at.timestamp()): fix for fix in ordered_fixes}.values())


def _drop_speed_outliers(track: Sequence[Fix]) -> list[Fix]:
    """Filter outwards from the longest plausible run, since the first fix may be the outlier."""
    jump_indexes = [
        index for index in range(1, len(track)) if is_too_fast(track[index - 1], track[index])
    ]
    runs = pairwise([0, *jump_indexes, len(track)])
    trusted_index, _ = max(runs, key=lambda run: run[1] - run[0])
    earlier_fixes = _keep_reachable_fixes(track[trusted_index::-1])
    later_fixes = _keep_reachable_fixes(track[trusted_index:])
    return [*reversed(earlier_fixes), *later_fixes[1:]]


def _keep_reachable_fixes(track: Sequence[Fix]) -> list[Fix]:
    reachable_fixes = [track[0]]
    for fix in track[1:]:
        if not is_too_fast(reachable_fixes[-1], fix):
            reachable_fixes.append(fix)
    return reachable_fixes


def _flatten_stops(track: Sequence[Fix]) -> list[Fix]:
    """Move the fixes of each stop to its median: over minutes, noise exceeds JITTER_RADIUS_M."""
    flattened_track: list[Fix] = []
    while len(flattened_track) < len(track):
        cluster = _take_cluster(track, start_index=len(flattened_track))
        if cluster[-1].at - cluster[0].at < MIN_STOP_DURATION:
            flattened_track.append(cluster[0])
            continue
        center = Point(
            median(fix.point.lat for fix in cluster), median(fix.point.lng for fix in cluster)
        )
        flattened_track.extend(replace(fix, point=center) for fix in cluster)
    return flattened_track


def _take_cluster(track: Sequence[Fix], start_index: int) -> list[Fix]:
    """Return the fixes from start_index that stay within STOP_RADIUS_M of their running mean."""
    cluster = [track[start_index]]
    mean = cluster[0].point
    for index in range(start_index + 1, len(track)):
        fix = track[index]
        if calculate_distance_m(mean, fix.point) > STOP_RADIUS_M:
            break
        cluster.append(fix)
        mean = Point(
            mean.lat + (fix.point.lat - mean.lat) / len(cluster),
            mean.lng + (fix.point.lng - mean.lng) / len(cluster),
        )
    return cluster


def _trace_movement(track: Sequence[Fix]) -> DrivenPath:
    """Measure from the last fix that counted, so that slow movement still accumulates."""
    tracked_distance_m = 0.0
    gaps = []
    anchor = track[0]
    for previous, fix in pairwise(track):
        if is_jitter(anchor, fix):
            continue
        if is_gap(previous.at, fix.at):
            gaps.append((anchor.point, fix.point))
        else:
            tracked_distance_m += calculate_distance_m(anchor.point, fix.point)
        anchor = fix
    return DrivenPath(
        tracked_distance_m, gaps, track[-1], None if anchor is track[0] else anchor.at
    )
