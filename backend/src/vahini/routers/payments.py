from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request

from vahini.routers.dependencies import AppContext, CurrentDriver, CurrentPassenger, Cursor
from vahini.schemas.base import Page
from vahini.schemas.payments import (
    CheckoutView,
    DisputeRequest,
    FeeDetailView,
    FeeView,
    PaymentMethodRequest,
    PaymentRequest,
    PaymentResultRequest,
)
from vahini.schemas.rides import RideView
from vahini.services.payments import checkouts, collection, fee_requests

router = APIRouter(tags=["payments"])


@router.post("/payments")
async def pay_ride(
    context: AppContext, passenger: CurrentPassenger, body: PaymentRequest
) -> CheckoutView:
    """Start or resume a digital payment. Its result arrives as a `ride.update`."""
    return await checkouts.start_ride_checkout(context, passenger, body.ride_id)


async def _verify_signature(
    context: AppContext, request: Request, x_signature: Annotated[str, Header()] = ""
) -> None:
    checkouts.verify_signature(context, await request.body(), x_signature)


@router.post("/payments/callback", status_code=204, dependencies=[Depends(_verify_signature)])
async def record_payment_result(context: AppContext, body: PaymentResultRequest) -> None:
    """Called by the operator's bank. `X-Signature` is the body's HMAC-SHA256, in hexadecimal."""
    await checkouts.record_payment_result(context, body)


@router.put("/rides/{ride_id}/payment-method")
async def change_payment_method(
    context: AppContext, passenger: CurrentPassenger, ride_id: UUID, body: PaymentMethodRequest
) -> RideView:
    return await collection.change_payment_method(context, passenger, ride_id, body.payment_method)


@router.post("/rides/{ride_id}/cash-confirmation")
async def confirm_cash(context: AppContext, driver: CurrentDriver, ride_id: UUID) -> RideView:
    """Record cash for a ride that is being collected, whatever its payment method."""
    return await collection.confirm_cash(context, driver, ride_id)


@router.post("/rides/{ride_id}/non-payment")
async def report_non_payment(context: AppContext, driver: CurrentDriver, ride_id: UUID) -> RideView:
    """Free the driver and make the total the passenger's open fee."""
    return await collection.report_non_payment(context, driver, ride_id)


@router.get("/fees")
async def list_fees(
    context: AppContext, passenger: CurrentPassenger, cursor: Cursor = None
) -> Page[FeeDetailView]:
    return await fee_requests.list_fees(context, passenger.id, cursor)


@router.post("/fees/{fee_id}/payment")
async def pay_fee(context: AppContext, passenger: CurrentPassenger, fee_id: UUID) -> CheckoutView:
    """The result arrives as `data.changed` with the topic `fees`."""
    return await checkouts.start_fee_checkout(context, passenger, fee_id)


@router.post("/fees/{fee_id}/dispute")
async def dispute_fee(
    context: AppContext, passenger: CurrentPassenger, fee_id: UUID, body: DisputeRequest
) -> FeeView:
    return await fee_requests.dispute_fee(context, passenger, fee_id, body.text)
