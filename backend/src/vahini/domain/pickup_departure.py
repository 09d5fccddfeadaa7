"""Whether a vehicle has left the pickup, judged from its fixes in time order."""

from collections.abc import Sequence
from itertools import dropwhile, pairwise

from vahini.domain.driven_distance import Fix
from vahini.domain.fix_accuracy import (
    calculate_max_distance_m,
    calculate_min_distance_m,
    is_reachable,
)
from vahini.domain.geo import Point

MAX_ARRIVAL_DISTANCE_M = 300
MAX_DEPARTURE_DISTANCE_M = 500


def has_left_pickup(fixes: Sequence[Fix], pickup: Point, arrival_distance_m: float) -> bool:
    """After a distant arrival, the departure counts from the closest approach to `pickup`."""
    closest_m = arrival_distance_m
    for fix in _drop_position_jumps(fixes):
        closest_m = min(closest_m, calculate_max_distance_m(fix, pickup))
        baseline_m = closest_m if closest_m > MAX_ARRIVAL_DISTANCE_M else 0
        if calculate_min_distance_m(fix, pickup) > baseline_m + MAX_DEPARTURE_DISTANCE_M:
            return True
    return False


def _drop_position_jumps(fixes: Sequence[Fix]) -> list[Fix]:
    """A jump counts from the next fix that confirms it."""
    return [*fixes[:1], *(fix for previous, fix in pairwise(fixes) if is_reachable(previous, fix))]


def list_fixes_since_return(fixes: Sequence[Fix], pickup: Point) -> list[Fix]:
    return list(
        dropwhile(lambda fix: calculate_max_distance_m(fix, pickup) > MAX_ARRIVAL_DISTANCE_M, fixes)
    )
