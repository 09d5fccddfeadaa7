from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.payments import FeeDetailView, FeeView, RefundView
from vahini.schemas.rides import RideView
from vahini.services import fee_actions, refunds, ride_interventions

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


@router.post("/rides/{ride_id}/completion")
async def complete_at_last_ping(
    context: AppContext, operator: CurrentOperator, ride_id: UUID
) -> RideView:
    return await ride_interventions.complete_at_last_ping(context, operator, ride_id)


@router.get("/users/{user_id}/fees")
async def list_account_fees(
    context: AppContext, _operator: CurrentOperator, user_id: UUID, cursor: Cursor = None
) -> Page[FeeDetailView]:
    return await fee_actions.list_fees(context, user_id, cursor)


@router.post("/fees/{fee_id}/waiver")
async def waive_fee(context: AppContext, operator: CurrentOperator, fee_id: UUID) -> FeeView:
    """A fee that was already paid is listed for refund."""
    return await fee_actions.waive_fee_as_operator(context, operator, fee_id)


@router.get("/refunds")
async def list_refunds(
    context: AppContext,
    _operator: CurrentOperator,
    status: Literal["due", "refunded"] = "due",
    cursor: Cursor = None,
) -> Page[RefundView]:
    return await refunds.list_refunds(context, status, cursor)


@router.post("/refunds/{refund_id}/completion")
async def mark_refunded(
    context: AppContext, operator: CurrentOperator, refund_id: UUID
) -> RefundView:
    """Record that the money was returned through the bank."""
    return await refunds.mark_refunded(context, operator, refund_id)
