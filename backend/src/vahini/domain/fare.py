import math
from dataclasses import dataclass
from datetime import time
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
    # Stored tariffs may lack these fields, so each default must leave the price unchanged.
    included_km: Decimal = Decimal(0)
    # 0 unless the quoted pickup time is within the rule's night hours.
    night_surcharge_percent: Decimal = Decimal(0)
    free_waiting_min: int = 0
    # Charged for each started waiting_interval_min.
    waiting_per_min: Decimal = Decimal(0)
    waiting_interval_min: int = 1
    commission_percent: Decimal = Decimal(0)


class FareLineKind(StrEnum):
    BASE = "base"
    DISTANCE = "distance"
    TIME = "time"
    MINIMUM_TOP_UP = "minimum_top_up"
    NIGHT_SURCHARGE = "night_surcharge"
    WAITING = "waiting"
    ROUNDING = "rounding"
    CAP_REDUCTION = "cap_reduction"
    OPERATOR_REDUCTION = "operator_reduction"


@dataclass(frozen=True, slots=True)
class FareLine:
    kind: FareLineKind
    amount: Decimal
    rate: Decimal | None = None
    quantity: Decimal | None = None


@dataclass(frozen=True, slots=True)
class Receipt:
    """The operator's tax details as they were when a trip ended."""

    number: int
    operator_name: str
    tax_number: str
    tax_rate_percent: Decimal


def is_night_time(local_time: time, night_start: time, night_end: time) -> bool:
    """`night_start` is inclusive and `night_end` exclusive. The range may span midnight."""
    if night_start <= night_end:
        return night_start <= local_time < night_end
    return local_time >= night_start or local_time < night_end


def calculate_fare(tariff: Tariff, distance_m: int, duration_s: int, waiting_s: int = 0) -> Decimal:
    fare = (
        _calculate_day_fare(tariff, distance_m, duration_s)
        + calculate_night_surcharge(tariff, distance_m, duration_s)
        + _build_waiting_line(tariff, waiting_s).amount
    )
    return fare.quantize(RUPEE, ROUND_HALF_UP)


def _calculate_day_fare(tariff: Tariff, distance_m: int, duration_s: int) -> Decimal:
    distance_charge = tariff.per_km * _calculate_charged_km(tariff, distance_m)
    return max(tariff.minimum, tariff.base + distance_charge + tariff.per_min * duration_s / 60)


def _calculate_charged_km(tariff: Tariff, distance_m: int) -> Decimal:
    return max(Decimal(distance_m) / 1000 - tariff.included_km, Decimal(0))


def calculate_night_surcharge(tariff: Tariff, distance_m: int, duration_s: int) -> Decimal:
    day_fare = _calculate_day_fare(tariff, distance_m, duration_s)
    return _round_to_paisa(day_fare * tariff.night_surcharge_percent / 100)


def calculate_maximum_fare(estimated_fare: Decimal) -> Decimal:
    return (estimated_fare * CAP_RATIO).quantize(RUPEE, ROUND_FLOOR)


def calculate_commission(tariff: Tariff, fare: Decimal) -> Decimal:
    return _round_to_paisa(fare * tariff.commission_percent / 100)


def calculate_driver_earning(tariff: Tariff, fare: Decimal) -> Decimal:
    return fare - calculate_commission(tariff, fare)


def calculate_included_tax(fare: Decimal, tax_rate_percent: Decimal) -> Decimal:
    return _round_to_paisa(fare * tax_rate_percent / (100 + tax_rate_percent))


def itemize_fare(
    tariff: Tariff, distance_m: int, duration_s: int, maximum_fare: Decimal, waiting_s: int = 0
) -> list[FareLine]:
    """Return lines that add up to the fare, capped at `maximum_fare`."""
    time_charge = _round_to_paisa(tariff.per_min * duration_s / 60)
    charges = [
        FareLine(FareLineKind.BASE, tariff.base),
        _build_distance_line(tariff, distance_m),
        FareLine(FareLineKind.TIME, time_charge, tariff.per_min),
    ]
    top_up = max(tariff.minimum - sum_fare_lines(charges), Decimal(0))
    night_surcharge = calculate_night_surcharge(tariff, distance_m, duration_s)
    extras = [
        FareLine(FareLineKind.MINIMUM_TOP_UP, top_up),
        FareLine(FareLineKind.NIGHT_SURCHARGE, night_surcharge, tariff.night_surcharge_percent),
        _build_waiting_line(tariff, waiting_s),
    ]
    uncapped_fare = calculate_fare(tariff, distance_m, duration_s, waiting_s)
    adjustments = [
        FareLine(FareLineKind.ROUNDING, uncapped_fare - sum_fare_lines(charges + extras)),
        FareLine(FareLineKind.CAP_REDUCTION, min(maximum_fare - uncapped_fare, Decimal(0))),
    ]
    return charges + [line for line in extras + adjustments if line.amount != 0]


def _build_distance_line(tariff: Tariff, distance_m: int) -> FareLine:
    charged_km = _calculate_charged_km(tariff, distance_m)
    amount = _round_to_paisa(tariff.per_km * charged_km)
    quantity = charged_km if tariff.included_km else None
    return FareLine(FareLineKind.DISTANCE, amount, tariff.per_km, quantity)


def _build_waiting_line(tariff: Tariff, waiting_s: int) -> FareLine:
    charged_min = max(math.ceil(waiting_s / 60) - tariff.free_waiting_min, 0)
    amount = tariff.waiting_per_min * math.ceil(charged_min / tariff.waiting_interval_min)
    return FareLine(FareLineKind.WAITING, amount, quantity=Decimal(charged_min))


def sum_fare_lines(lines: list[FareLine]) -> Decimal:
    return sum((line.amount for line in lines), Decimal(0))


def _round_to_paisa(amount: Decimal) -> Decimal:
    return amount.quantize(PAISA, ROUND_HALF_UP)
