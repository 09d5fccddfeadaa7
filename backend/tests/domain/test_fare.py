from decimal import Decimal

import pytest

from vahini.domain.fare import Tariff, calculate_fare, calculate_maximum_fare, itemize_fare

MINI = Tariff(*map(Decimal, (50, 12, 1, 80, 30)))


@pytest.mark.parametrize(
    ("distance_m", "duration_s", "expected_fare"),
    [(5000, 900, 125), (500, 60, 80), (5000, 870, 125), (5000, 869, 124)],
    ids=["metered", "minimum", "half rounds up", "below half rounds down"],
)
def test_calculate_fare(distance_m, duration_s, expected_fare):
    assert calculate_fare(MINI, distance_m, duration_s) == expected_fare


@pytest.mark.parametrize(("estimate", "expected_cap"), [(125, 150), (124, 148)])
def test_maximum_fare_rounds_down(estimate, expected_cap):
    assert calculate_maximum_fare(Decimal(estimate)) == expected_cap


@pytest.mark.parametrize(
    ("distance_m", "duration_s", "expected_lines"),
    [
        (5000, 900, {"base": 50, "distance": 60, "time": 15}),
        (500, 60, {"base": 50, "distance": 6, "time": 1, "minimum_top_up": 23}),
        (5025, 900, {"base": 50, "distance": 60.3, "time": 15, "rounding": -0.3}),
        (9000, 900, {"base": 50, "distance": 108, "time": 15, "cap_reduction": -23}),
    ],
)
def test_itemize_fare_gives_each_adjustment_its_own_line(distance_m, duration_s, expected_lines):
    lines = itemize_fare(MINI, distance_m, duration_s, maximum_fare=Decimal(150))

    assert {line.kind: float(line.amount) for line in lines} == expected_lines
