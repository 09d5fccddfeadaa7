from decimal import Decimal
from uuid import UUID

from vahini.adapters.payment_gateway import UpiPaymentGateway


def test_checkout_link_includes_merchant_code() -> None:
    gateway = UpiPaymentGateway("vahini@bank", "Vahini Rides", "4121")

    assert gateway.start_checkout(UUID(int=1), Decimal(125)) == (
        "upi://pay?pa=vahini@bank&pn=Vahini%20Rides&am=125.00&cu=INR"
        "&tr=00000000000000000000000000000001&mc=4121"
    )
