from dataclasses import replace
from datetime import time
from decimal import Decimal

import pytest

from vahini.domain.fare import (
    Tariff,
    calculate_commission,
    calculate_fare,
    calculate_maximum_fare,
    is_night_time,
    itemize_fare,
)

MINI = Tariff(*map(Decimal, (50, 12, 1, 80, 30)))
AUTO = Tariff(
    *map(Decimal, (36, 18, 0, 36, 20)),
    included_km=Decimal(2),
    free_waiting_min=5,
    waiting_per_min=Decimal(10),
    waiting_interval_min=15,
)
NIGHT_AUTO = replace(AUTO, night_surcharge_percent=Decimal(50))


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


@pytest.mark.parametrize(("distance_m", "expected_fare"), [(1000, 36), (2000, 36), (5000, 90)])
def test_included_kilometres_are_not_charged(distance_m, expected_fare):
    assert calculate_fare(AUTO, distance_m, 900) == expected_fare


@pytest.mark.parametrize(
    ("waiting_s", "expected_fare"), [(300, 90), (301, 100), (1200, 100), (1201, 110)]
)
def test_waiting_is_charged_per_started_interval(waiting_s, expected_fare):
    assert calculate_fare(AUTO, 5000, 900, waiting_s) == expected_fare


def test_waiting_is_free_by_default():
    assert calculate_fare(MINI, 5000, 900, waiting_s=3600) == 125


def test_night_surcharge_applies_to_minimum_fare():
    assert calculate_fare(replace(MINI, night_surcharge_percent=Decimal(10)), 500, 60) == 88


def test_night_surcharge_and_waiting_have_own_lines_inside_cap():
    lines = itemize_fare(NIGHT_AUTO, 5000, 900, maximum_fare=Decimal(162), waiting_s=2400)

    assert [(line.kind, line.amount, line.quantity) for line in lines] == [
        ("base", 36, None),
        ("distance", 54, 3),
        ("time", 0, None),
        ("night_surcharge", 45, None),
        ("waiting", 30, 35),
        ("cap_reduction", -3, None),
    ]


@pytest.mark.parametrize(
    ("local_time", "night_start", "night_end", "expected"),
    [
        (time(21, 59), time(22), time(5), False),
        (time(22), time(22), time(5), True),
        (time(4, 59), time(22), time(5), True),
        (time(5), time(22), time(5), False),
        (time(23, 59), time(0), time(6), False),
        (time(0), time(0), time(6), True),
        (time(6), time(0), time(6), False),
    ],
)
def test_night_includes_start_and_excludes_end(local_time, night_start, night_end, expected):
    assert is_night_time(local_time, night_start, night_end) is expected


def test_commission_rounds_half_up_to_paisa():
    tariff = replace(MINI, commission_percent=Decimal("12.5"))

    assert calculate_commission(tariff, Decimal(125)) == Decimal("15.63")
