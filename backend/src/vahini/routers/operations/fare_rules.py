from fastapi import APIRouter

from vahini.domain.enums import RideType
from vahini.routers.dependencies import AppContext, CurrentOperator
from vahini.schemas.fares import FarePreviewView
from vahini.schemas.operations import FareRuleRequest, FareRuleView
from vahini.services.payments import fare_rules

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/fare-rules")
async def list_fare_rules(context: AppContext, _operator: CurrentOperator) -> list[FareRuleView]:
    return await fare_rules.list_fare_rules(context)


@router.put("/fare-rules/{ride_type}")
async def update_fare_rule(
    context: AppContext, operator: CurrentOperator, ride_type: RideType, body: FareRuleRequest
) -> FareRuleView:
    return await fare_rules.update_fare_rule(context, operator, ride_type, body)


@router.post("/fare-rules/{ride_type}/preview")
async def preview_fare_rule(
    context: AppContext, _operator: CurrentOperator, ride_type: RideType, body: FareRuleRequest
) -> FarePreviewView:
    """Saves nothing."""
    return await fare_rules.preview_fare_rule(context, ride_type, body)
