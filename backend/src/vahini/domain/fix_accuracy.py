"""Distance bounds for a fix, given that the vehicle is anywhere within `accuracy_m` of it.

Pricing discards inaccurate fixes. Safety checks use them, since they may be the only fixes.
"""

from vahini.domain.driven_distance import MAX_SPEED_KMH, Fix
from vahini.domain.geo import Point, calculate_distance_m

MAX_USABLE_INACCURACY_M = 500


def get_inaccuracy_m(fix: Fix) -> float:
    return fix.accuracy_m or 0


def is_usable(fix: Fix) -> bool:
    return get_inaccuracy_m(fix) <= MAX_USABLE_INACCURACY_M


def calculate_min_distance_m(fix: Fix, point: Point) -> float:
    return calculate_distance_m(fix.point, point) - get_inaccuracy_m(fix)


def calculate_max_distance_m(fix: Fix, point: Point) -> float:
    return calculate_distance_m(fix.point, point) + get_inaccuracy_m(fix)


def is_reachable(earlier: Fix, later: Fix) -> bool:
    distance_m = calculate_min_distance_m(later, earlier.point) - get_inaccuracy_m(earlier)
    return distance_m <= MAX_SPEED_KMH / 3.6 * (later.at - earlier.at).total_seconds()
