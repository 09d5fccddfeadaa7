from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.rides import CompletionQuoteView, OperatorCompletionRequest, RideView
from vahini.services.operations import ride_interventions

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/rides")
async def list_active_rides(
    context: AppContext, operator: CurrentOperator, cursor: Cursor = None
) -> Page[RideView]:
    """Oldest first, so that a stuck ride is at the top. This list sends no events: poll it."""
    return await ride_interventions.list_active_rides(context, operator, cursor)


@router.post("/rides/{ride_id}/no-woman-traveller")
async def record_no_woman_traveller(
    context: AppContext, operator: CurrentOperator, ride_id: UUID
) -> RideView:
    return await ride_interventions.record_no_woman_traveller(context, operator, ride_id)


@router.get("/rides/{ride_id}/completion-quote")
async def quote_completion(
    context: AppContext, _operator: CurrentOperator, ride_id: UUID
) -> CompletionQuoteView:
    return await ride_interventions.quote_completion(context, ride_id)


@router.post("/rides/{ride_id}/completion")
async def complete_as_operator(
    context: AppContext,
    operator: CurrentOperator,
    ride_id: UUID,
    body: OperatorCompletionRequest | None = None,
) -> RideView:
    fare = body.fare if body else None
    return await ride_interventions.complete_as_operator(context, operator, ride_id, fare)
