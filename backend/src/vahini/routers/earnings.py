from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vahini.routers.dependencies import AppContext, CurrentDriver, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.earnings import (
    BalanceView,
    EarningView,
    PeriodEarningsView,
    SettlementRequest,
    StatementLineView,
    TodayEarningsView,
)
from vahini.services.payments import balances, earnings, statements

WeeksAgo = Annotated[int, Query(alias="weeksAgo", ge=0, le=520)]
MonthsAgo = Annotated[int, Query(alias="monthsAgo", ge=0, le=120)]
Day = Annotated[date, Query(ge=date(2000, 1, 1), le=date(3000, 1, 1))]

router = APIRouter(tags=["earnings"])


@router.get("/driver/earnings/today")
async def get_today_earnings(context: AppContext, driver: CurrentDriver) -> TodayEarningsView:
    return await earnings.get_today_earnings(context, driver.id)


@router.get("/driver/earnings")
async def get_week_earnings(
    context: AppContext, driver: CurrentDriver, weeks_ago: WeeksAgo = 0
) -> PeriodEarningsView:
    return await earnings.get_week_earnings(context, driver.id, weeks_ago)


@router.get("/driver/earnings/month")
async def get_month_earnings(
    context: AppContext, driver: CurrentDriver, months_ago: MonthsAgo = 0
) -> PeriodEarningsView:
    return await earnings.get_month_earnings(context, driver.id, months_ago)


@router.get("/driver/earnings/entries")
async def list_earnings(
    context: AppContext, driver: CurrentDriver, day: Day, cursor: Cursor = None
) -> Page[EarningView]:
    return await earnings.list_earnings(context, driver.id, day, cursor)


@router.get("/ops/drivers/{driver_id}/earnings")
async def get_driver_week_earnings(
    context: AppContext, _operator: CurrentOperator, driver_id: UUID, weeks_ago: WeeksAgo = 0
) -> PeriodEarningsView:
    return await earnings.get_week_earnings(context, driver_id, weeks_ago)


@router.get("/driver/balance")
async def get_own_balance(context: AppContext, driver: CurrentDriver) -> BalanceView:
    return await balances.get_balance(context, driver.id)


@router.get("/driver/statement")
async def list_own_statement_lines(
    context: AppContext, driver: CurrentDriver, cursor: Cursor = None
) -> Page[StatementLineView]:
    return await statements.list_statement_lines(context, driver.id, cursor)


@router.get("/ops/balances")
async def list_balances(
    context: AppContext, _operator: CurrentOperator, cursor: Cursor = None
) -> Page[BalanceView]:
    """Every driver whose balance is not 0, including deleted accounts."""
    return await balances.list_balances(context, cursor)


@router.get("/ops/drivers/{driver_id}/balance")
async def get_driver_balance(
    context: AppContext, _operator: CurrentOperator, driver_id: UUID
) -> BalanceView:
    return await balances.get_balance(context, driver_id)


@router.get("/ops/drivers/{driver_id}/statement")
async def list_driver_statement_lines(
    context: AppContext, _operator: CurrentOperator, driver_id: UUID, cursor: Cursor = None
) -> Page[StatementLineView]:
    return await statements.list_statement_lines(context, driver_id, cursor)


@router.post("/ops/drivers/{driver_id}/settlements")
async def record_settlement(
    context: AppContext, operator: CurrentOperator, driver_id: UUID, body: SettlementRequest
) -> BalanceView:
    """Record a transfer made outside the app. Repeating a `requestId` changes nothing."""
    return await balances.record_settlement(context, operator, driver_id, body)
