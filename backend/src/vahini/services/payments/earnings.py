from calendar import monthrange
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, select
from sqlalchemy.orm import joinedload

from vahini.domain.enums import EarningKind
from vahini.models.payment import BALANCE_CHANGE, Earning
from vahini.models.ride import Ride
from vahini.schemas.base import Page
from vahini.schemas.earnings import (
    DayEarningsView,
    EarningView,
    PeriodEarningsView,
    TodayEarningsView,
)
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page

DIGITAL_FARE_KINDS = (EarningKind.DIGITAL_FARE, EarningKind.LATE_FARE)
FARE_KINDS = (EarningKind.CASH_FARE, *DIGITAL_FARE_KINDS)
INCOME_KINDS = (*FARE_KINDS, EarningKind.FEE_CREDITED)
NET_INCOME_KINDS = (*INCOME_KINDS, EarningKind.COMMISSION, EarningKind.FARE_REDUCTION)
DAYS_PER_WEEK = 7
MONTHS_PER_YEAR = 12

LedgerLine = Row[EarningKind, Decimal, datetime, Decimal]


async def get_today_earnings(context: Context, driver_id: UUID) -> TodayEarningsView:
    today = context.get_local_now().date()
    return _summarize_day(today, await _load_lines(context, driver_id, today, day_count=1))


async def get_week_earnings(
    context: Context, driver_id: UUID, weeks_ago: int
) -> PeriodEarningsView:
    today = context.get_local_now().date()
    monday = today - timedelta(days=today.weekday(), weeks=weeks_ago)
    return await _summarize_period(context, driver_id, monday, DAYS_PER_WEEK)


async def get_month_earnings(
    context: Context, driver_id: UUID, months_ago: int
) -> PeriodEarningsView:
    today = context.get_local_now().date()
    year_offset, month_index = divmod(today.month - 1 - months_ago, MONTHS_PER_YEAR)
    first_day = date(today.year + year_offset, month_index + 1, 1)
    _, day_count = monthrange(first_day.year, first_day.month)
    return await _summarize_period(context, driver_id, first_day, day_count)


async def _summarize_period(
    context: Context, driver_id: UUID, first_day: date, day_count: int
) -> PeriodEarningsView:
    lines = await _load_lines(context, driver_id, first_day, day_count)
    lines_by_day: dict[date, list[LedgerLine]] = {
        first_day + timedelta(days=offset): [] for offset in range(day_count)
    }
    for line in lines:
        lines_by_day[line.at.astimezone(context.settings.time_zone).date()].append(line)
    days = [_summarize_day(day, day_lines) for day, day_lines in lines_by_day.items()]
    return PeriodEarningsView(
        days=days,
        today=context.get_local_now().date(),
        trip_count=sum(day.trip_count for day in days),
        amount=_sum_lines(lines, *INCOME_KINDS),
        cash_amount=_sum_lines(lines, EarningKind.CASH_FARE),
        digital_amount=_sum_lines(lines, *DIGITAL_FARE_KINDS),
        fees_credited=_sum_lines(lines, EarningKind.FEE_CREDITED),
        fees_collected=_sum_lines(lines, EarningKind.FEE_COLLECTED),
        commission=-_sum_lines(lines, EarningKind.COMMISSION),
        fare_reductions=-_sum_lines(lines, EarningKind.FARE_REDUCTION),
        net_amount=_sum_lines(lines, *NET_INCOME_KINDS),
        balance=sum(line.balance_change for line in lines),
    )


async def list_earnings(
    context: Context, driver_id: UUID, day: date, cursor: str | None
) -> Page[EarningView]:
    query = (
        select(Earning)
        .options(joinedload(Earning.ride).load_only(Ride.pickup, Ride.drop))
        .where(_filter_lines(context, driver_id, day, day_count=1))
    )
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, (Earning.at, Earning.line_number), cursor, _build_earning_view
        )


def _filter_lines(
    context: Context, driver_id: UUID, first_day: date, day_count: int
) -> ColumnElement[bool]:
    start = datetime.combine(first_day, time.min, context.settings.time_zone)
    end = start + timedelta(days=day_count)
    return and_(
        Earning.driver_id == driver_id,
        Earning.at >= start,
        Earning.at < end,
        Earning.kind != EarningKind.SETTLEMENT,
    )


async def _load_lines(
    context: Context, driver_id: UUID, first_day: date, day_count: int
) -> Sequence[LedgerLine]:
    query = select(
        Earning.kind, Earning.amount, Earning.at, BALANCE_CHANGE.label("balance_change")
    ).where(_filter_lines(context, driver_id, first_day, day_count))
    async with context.open_autocommit_session() as session:
        return (await session.execute(query)).all()


def _sum_lines(lines: Sequence[LedgerLine], *kinds: EarningKind) -> Decimal:
    return sum((line.amount for line in lines if line.kind in kinds), Decimal(0))


def _summarize_day(day: date, day_lines: Sequence[LedgerLine]) -> DayEarningsView:
    return DayEarningsView(
        day=day,
        amount=_sum_lines(day_lines, *INCOME_KINDS),
        net_amount=_sum_lines(day_lines, *NET_INCOME_KINDS),
        # A negative line reverses a waived fare and does not count as a trip.
        trip_count=sum(line.kind in FARE_KINDS and line.amount > 0 for line in day_lines),
    )


def _build_earning_view(earning: Earning) -> EarningView:
    return EarningView(
        id=earning.id,
        kind=earning.kind,
        amount=earning.amount,
        at=earning.at,
        ride_id=earning.ride_id,
        pickup_area=earning.ride.pickup.area,
        drop_area=earning.ride.drop.area,
    )
