from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from vahini.domain.enums import EarningKind
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import constrain_text
from vahini.schemas.payments import BankReference


class TodayEarningsView(Schema):
    amount: float
    # `amount` less commission and fare reductions.
    net_amount: float
    trip_count: int


class DayEarningsView(TodayEarningsView):
    day: date


class PeriodEarningsView(Schema):
    # Monday to Sunday, or a calendar month, in the service's time zone.
    days: list[DayEarningsView]
    today: date
    trip_count: int
    # cash_amount + digital_amount + fees_credited
    amount: float
    cash_amount: float
    digital_amount: float
    fees_credited: float
    fees_collected: float
    commission: float
    fare_reductions: float
    # amount - commission - fare_reductions
    net_amount: float
    # The period's balance before settlements. Positive when the operator owes the driver.
    balance: float


class EarningView(Schema):
    id: UUID
    kind: EarningKind
    amount: float
    at: datetime
    ride_id: UUID
    pickup_area: str
    drop_area: str


class BalanceView(Schema):
    driver: PersonView
    # Positive when the operator owes the driver.
    balance: float
    last_settled_at: datetime | None


class StatementLineView(Schema):
    id: UUID
    kind: EarningKind
    amount: float
    balance_change: float
    # After this line.
    balance: float
    at: datetime
    # The ride's fields are null on a settlement, and `reference` on every other line.
    ride_id: UUID | None
    pickup_area: str | None
    drop_area: str | None
    reference: str | None


def _check_not_zero(amount: Decimal) -> Decimal:
    if amount == 0:
        raise ValueError("amount must not be 0")
    return amount


class SettlementRequest(Schema):
    # Has the sign of the balance that it clears: positive when the operator paid the driver.
    amount: Annotated[
        Decimal,
        Field(gt=-10_000_000, lt=10_000_000, decimal_places=2),
        AfterValidator(_check_not_zero),
    ]
    reference: BankReference
    # An idempotency key, unique per driver.
    request_id: Annotated[str, constrain_text(1, 100)]
    # Accept an `amount` that exceeds the balance or has the opposite sign.
    allows_overpayment: bool = False
