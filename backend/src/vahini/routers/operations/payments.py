from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.payments import (
    FareReductionRequest,
    FeeDetailView,
    FeePaymentRequest,
    FeeView,
    RefundCompletionRequest,
    RefundView,
)
from vahini.services.payments import fare_reductions, fee_requests, refunds

router = APIRouter(prefix="/ops", tags=["operations"])


@router.get("/users/{user_id}/fees")
async def list_account_fees(
    context: AppContext, _operator: CurrentOperator, user_id: UUID, cursor: Cursor = None
) -> Page[FeeDetailView]:
    return await fee_requests.list_fees(context, user_id, cursor)


@router.post("/fees/{fee_id}/waiver")
async def waive_fee(context: AppContext, operator: CurrentOperator, fee_id: UUID) -> FeeView:
    """A fee that was already paid is listed for refund."""
    return await fee_requests.waive_fee_as_operator(context, operator, fee_id)


@router.post("/fees/{fee_id}/upholding")
async def uphold_fee(context: AppContext, operator: CurrentOperator, fee_id: UUID) -> FeeView:
    """Reject the fee's dispute, which ends its hold."""
    return await fee_requests.uphold_fee_as_operator(context, operator, fee_id)


@router.post("/fees/{fee_id}/payment")
async def record_fee_payment(
    context: AppContext, operator: CurrentOperator, fee_id: UUID, body: FeePaymentRequest
) -> FeeView:
    """Record that an open fee was paid to the operator outside the app."""
    return await fee_requests.record_fee_payment(context, operator, fee_id, body.reference)


@router.post("/rides/{ride_id}/fare-reduction", status_code=204)
async def reduce_fare(
    context: AppContext, operator: CurrentOperator, ride_id: UUID, body: FareReductionRequest
) -> None:
    """Lower a completed ride's fare. If it was paid, the difference is listed for refund."""
    await fare_reductions.reduce_fare(context, operator, ride_id, body)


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
    context: AppContext,
    operator: CurrentOperator,
    refund_id: UUID,
    body: RefundCompletionRequest | None = None,
) -> RefundView:
    """Record that the money was returned through the bank."""
    bank_reference = None if body is None else body.bank_reference
    return await refunds.mark_refunded(context, operator, refund_id, bank_reference)
