from decimal import Decimal
from typing import Protocol
from urllib.parse import quote, urlencode
from uuid import UUID


class PaymentGateway(Protocol):
    def start_checkout(self, payment_id: UUID, amount: Decimal) -> str:
        """Return the link at which the passenger pays. The result arrives at the callback."""


class UpiPaymentGateway:
    """Links to the passenger's own UPI app, which pays the operator's merchant address."""

    def __init__(
        self, merchant_address: str, merchant_name: str, merchant_code: str | None = None
    ) -> None:
        self._merchant_address = merchant_address
        self._merchant_name = merchant_name
        self._merchant_code = merchant_code

    def start_checkout(self, payment_id: UUID, amount: Decimal) -> str:
        parameters = {
            "pa": self._merchant_address,
            "pn": self._merchant_name,
            "am": f"{amount:.2f}",
            "cu": "INR",
            # UPI allows 35 characters, so the ID goes without its hyphens.
            "tr": payment_id.hex,
        }
        if self._merchant_code:
            parameters["mc"] = self._merchant_code
        return f"upi://pay?{urlencode(parameters, safe='@', quote_via=quote)}"
