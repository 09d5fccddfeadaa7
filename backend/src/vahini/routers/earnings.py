from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vahini.routers.dependencies import AppContext, CurrentDriver, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.earnings import EarningView, TodayEarningsView, WeekEarningsView
from vahini.services.payments import earnings

WeeksAgo = Annotated[int, Query(alias="weeksAgo", ge=0, le=520)]
Day = Annotated[date, Query(ge=date(2000, 1, 1), le=date(3000, 1, 1))]

router = APIRouter(tags=["earnings"])


@router.get("/driver/earnings/today")
async def get_today_earnings(context: AppContext, driver: CurrentDriver) -> TodayEarningsView:
    return await earnings.get_today_earnings(context, driver.id)


@router.get("/driver/earnings")
async def get_week_earnings(
    context: AppContext, driver: CurrentDriver, weeks_ago: WeeksAgo = 0
) -> WeekEarningsView:
    return await earnings.get_week_earnings(context, driver.id, weeks_ago)


@router.get("/driver/earnings/entries")
async def list_earnings(
    context: AppContext, driver: CurrentDriver, day: Day, cursor: Cursor = None
) -> Page[EarningView]:
    return await earnings.list_earnings(context, driver.id, day, cursor)


@router.get("/ops/drivers/{driver_id}/earnings")
async def get_driver_week_earnings(
    context: AppContext, _operator: CurrentOperator, driver_id: UUID, weeks_ago: WeeksAgo = 0
) -> WeekEarningsView:
    return await earnings.get_week_earnings(context, driver_id, weeks_ago)
