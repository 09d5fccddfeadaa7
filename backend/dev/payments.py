"""A fake payment gateway that also sends the bank's callback, and its checkout page."""

import asyncio
from decimal import Decimal
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from vahini.domain.enums import PaymentStatus
from vahini.routers.dependencies import AppContext
from vahini.schemas.payments import PaymentResultRequest
from vahini.services.common.context import Context
from vahini.services.payments.checkouts import record_payment_result

# Delays an automatic result, so that the payer sees the pending state first.
RESULT_DELAY_S = 1
PAGE_TEMPLATE = """<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Test payment</title>
<style>body, button {{ font: 18px sans-serif; padding: 16px 24px }}</style>
<h1>Test payment</h1>
{content}
"""
CHECKOUT_FORM = """<p>No money moves. Choose what the bank reports.</p>
<form method="post">
<button formaction="{payment_id}/succeed">Succeed</button>
<button formaction="{payment_id}/fail">Fail</button>
</form>"""

Result = Literal["succeed", "fail"]
Outcome = Literal[Result, "stall"]

# Outside /dev, because a phone on the network opens it.
router = APIRouter(prefix="/dev-checkout", include_in_schema=False)


@router.get("/{payment_id}")
async def show_checkout(payment_id: UUID) -> HTMLResponse:
    return HTMLResponse(PAGE_TEMPLATE.format(content=CHECKOUT_FORM.format(payment_id=payment_id)))


@router.post("/{payment_id}/{result}")
async def submit_checkout(context: AppContext, payment_id: UUID, result: Result) -> HTMLResponse:
    await context.adapters.payment_gateway.end_checkout(payment_id, result)
    return HTMLResponse(PAGE_TEMPLATE.format(content="<p>Return to the app to see the result.</p>"))


class FakePaymentGateway:
    """A checkout stalls until the payer chooses its result, or `set_outcome` does for all."""

    # Set once the app exists, since the app is built from this gateway.
    context: Context

    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        self._outcome: Outcome = "stall"
        self._open_amounts: dict[UUID, Decimal] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def start_checkout(self, payment_id: UUID, amount: Decimal) -> str:
        self._open_amounts[payment_id] = amount
        if self._outcome != "stall":
            task = asyncio.create_task(self._end_checkout_after_delay(payment_id, self._outcome))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)
        return f"{self._base_url}/dev-checkout/{payment_id}"

    async def end_checkout(self, payment_id: UUID, result: Result) -> None:
        """Report `result` to the server, unless the checkout has already ended."""
        amount = self._open_amounts.pop(payment_id, None)
        if amount is None:
            return
        report = PaymentResultRequest(
            reference=payment_id,
            status=PaymentStatus.PAID if result == "succeed" else PaymentStatus.FAILED,
            amount=amount,
            provider_ref=f"TEST{payment_id.hex[:8].upper()}",
        )
        await record_payment_result(self.context, report)

    async def set_outcome(self, outcome: Outcome) -> None:
        """The outcome also ends the checkouts that have stalled, as a late result would."""
        self._outcome = outcome
        if outcome != "stall":
            for payment_id in list(self._open_amounts):
                await self.end_checkout(payment_id, outcome)

    async def _end_checkout_after_delay(self, payment_id: UUID, result: Result) -> None:
        await asyncio.sleep(RESULT_DELAY_S)
        await self.end_checkout(payment_id, result)
