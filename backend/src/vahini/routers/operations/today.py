from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator
from vahini.schemas.base import Page
from vahini.schemas.today import FleetDriverView, TodayView
from vahini.services.operations import fleet, today

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/fleet")
async def list_fleet(context: AppContext, operator: CurrentOperator) -> Page[FleetDriverView]:
    """Every online driver in one page, by name. Audited. This list sends no events: poll it."""
    return await fleet.list_fleet(context, operator)


@router.get("/today")
async def get_today(context: AppContext, _operator: CurrentOperator) -> TodayView:
    """The searches under way, and the figures of the requests since local midnight."""
    return await today.get_today(context)
