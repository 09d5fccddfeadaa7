from dataclasses import dataclass
from decimal import ROUND_FLOOR, ROUND_HALF_UP, Decimal
from enum import StrEnum

from vahini.domain.enums import RideType

CAP_RATIO = Decimal("1.2")
RUPEE = Decimal(1)
PAISA = Decimal("0.01")
SEAT_COUNTS = {RideType.AUTO: 3, RideType.MINI: 4, RideType.SEDAN: 4}


@dataclass(frozen=True, slots=True)
class Tariff:
    """A fare rule's amounts as they were when a ride was quoted."""

    base: Decimal
    per_km: Decimal
    per_min: Decimal
    minimum: Decimal
    cancel_fee: Decimal


class FareLineKind(StrEnum):
    BASE = "base"
    DISTANCE = "distance"
    TIME = "time"
    MINIMUM_TOP_UP = "minimum_top_up"
    ROUNDING = "rounding"
    CAP_REDUCTION = "cap_reduction"
    OPERATOR_REDUCTION = "operator_reduction"


@dataclass(frozen=True, slots=True)
class FareLine:
    kind: FareLineKind
    amount: Decimal
    rate: Decimal | None = None


def calculate_fare(tariff: Tariff, distance_m: int, duration_s: int) -> Decimal:
    metered_fare = (
        tariff.base + tariff.per_km * distance_m / 1000 + tariff.per_min * duration_s / 60
    )
    return max(tariff.minimum, metered_fare).quantize(RUPEE, ROUND_HALF_UP)


def calculate_maximum_fare(estimated_fare: Decimal) -> Decimal:
    return (estimated_fare * CAP_RATIO).quantize(RUPEE, ROUND_FLOOR)


def itemize_fare(
    tariff: Tariff, distance_m: int, duration_s: int, maximum_fare: Decimal
) -> list[FareLine]:
    """Return lines that add up to the fare, capped at `maximum_fare`."""
    distance_charge = (tariff.per_km * distance_m / 1000).quantize(PAISA, ROUND_HALF_UP)
    time_charge = (tariff.per_min * duration_s / 60).quantize(PAISA, ROUND_HALF_UP)
    charges = [
        FareLine(FareLineKind.BASE, tariff.base),
        FareLine(FareLineKind.DISTANCE, distance_charge, tariff.per_km),
        FareLine(FareLineKind.TIME, time_charge, tariff.per_min),
    ]
    subtotal = sum_fare_lines(charges)
    top_up = max(tariff.minimum - subtotal, Decimal(0))
    uncapped_fare = calculate_fare(tariff, distance_m, duration_s)
    adjustments = [
        FareLine(FareLineKind.MINIMUM_TOP_UP, top_up),
        FareLine(FareLineKind.ROUNDING, uncapped_fare - subtotal - top_up),
        FareLine(FareLineKind.CAP_REDUCTION, min(maximum_fare - uncapped_fare, Decimal(0))),
    ]
    return charges + [line for line in adjustments if line.amount != 0]


def sum_fare_lines(lines: list[FareLine]) -> Decimal:
    return sum((line.amount for line in lines), Decimal(0))
