from typing import Annotated

from fastapi import APIRouter, Query

from vahini.routers.dependencies import AppContext, CurrentPassenger, CurrentUser
from vahini.schemas.places import Coordinates
from vahini.schemas.quotes import (
    PickupEstimateView,
    QuoteRequest,
    QuoteView,
    RouteRequest,
    RouteView,
)
from vahini.services.ride_flow import nearby_drivers, quotes

router = APIRouter(tags=["quotes"])


@router.post("/route")
async def plan_route(context: AppContext, _user: CurrentUser, body: RouteRequest) -> RouteView:
    route = await quotes.plan_trip(context, body.pickup.point, body.drop.point)
    return RouteView.model_validate(route)


@router.post("/quotes")
async def create_quote(
    context: AppContext, passenger: CurrentPassenger, body: QuoteRequest
) -> QuoteView:
    return await quotes.create_quote(context, passenger, body)


@router.get("/pickup-estimate")
async def get_pickup_estimate(
    context: AppContext, passenger: CurrentPassenger, pickup: Annotated[Coordinates, Query()]
) -> PickupEstimateView:
    return await nearby_drivers.get_pickup_estimate(context, passenger, pickup.point)
