from datetime import date, datetime
from uuid import UUID

from vahini.domain.enums import EarningKind
from vahini.schemas.base import Schema


class TodayEarningsView(Schema):
    amount: float
    trip_count: int


class DayEarningsView(TodayEarningsView):
    day: date


class WeekEarningsView(Schema):
    # Monday to Sunday, in the service's time zone.
    days: list[DayEarningsView]
    today: date
    trip_count: int
    # cash_amount + digital_amount + fees_credited
    amount: float
    cash_amount: float
    digital_amount: float
    fees_credited: float
    fees_collected: float
    # digital_amount + fees_credited - fees_collected. Positive when the operator owes the driver.
    balance: float


class EarningView(Schema):
    id: UUID
    kind: EarningKind
    amount: float
    at: datetime
    ride_id: UUID
    pickup_area: str
    drop_area: str
