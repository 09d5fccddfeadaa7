"""A payment gateway that plays the bank's part too, and its checkout page."""

import asyncio
from decimal import Decimal
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from vahini.domain.enums import PaymentStatus
from vahini.schemas.payments import PaymentResultRequest
from vahini.services.context import Context
from vahini.services.digital_payments import record_payment_result

RESULT_DELAY_S = 1
CHECKOUT_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Test payment</title>
<body style="font: 18px sans-serif; margin: 48px 24px">
<h1>Test payment</h1>
<p>No money moves. Return to the app to see the result.</p>
"""

Outcome = Literal["succeed", "fail", "stall"]

# Outside /dev, because a phone on the network opens it.
router = APIRouter(include_in_schema=False)


@router.get("/dev-checkout/{payment_id}")
async def show_checkout(payment_id: UUID) -> HTMLResponse:
    return HTMLResponse(CHECKOUT_PAGE)


class FakePaymentGateway:
    # Set once the app exists, since the app is built from this gateway.
    context: Context

    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        self._outcome: Outcome = "succeed"
        self._stalled_amounts: dict[UUID, Decimal] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def start_checkout(self, payment_id: UUID, amount: Decimal) -> str:
        if self._outcome == "stall":
            self._stalled_amounts[payment_id] = amount
        else:
            self._schedule_result(payment_id, amount)
        return f"{self._base_url}/dev-checkout/{payment_id}"

    def set_outcome(self, outcome: Outcome) -> None:
        """The outcome also ends the checkouts that have stalled, as a late result would."""
        self._outcome = outcome
        while outcome != "stall" and self._stalled_amounts:
            self._schedule_result(*self._stalled_amounts.popitem())

    def _schedule_result(self, payment_id: UUID, amount: Decimal) -> None:
        result = PaymentResultRequest(
            reference=payment_id,
            status=PaymentStatus.PAID if self._outcome == "succeed" else PaymentStatus.FAILED,
            amount=amount,
            provider_ref=f"TEST{payment_id.hex[:8].upper()}",
        )
        task = asyncio.create_task(self._report_result(result))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _report_result(self, result: PaymentResultRequest) -> None:
        await asyncio.sleep(RESULT_DELAY_S)
        await record_payment_result(self.context, result)
