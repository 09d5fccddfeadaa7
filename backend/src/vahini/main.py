"""The production entry point."""

from typing import Any

from fastapi import FastAPI

from vahini.adapters import Adapters
from vahini.adapters.clock import SystemClock
from vahini.adapters.payment_gateway import UpiPaymentGateway
from vahini.adapters.routing import RoutePlanner
from vahini.adapters.sms import SmtpSmsSender
from vahini.app import create_app
from vahini.settings import ProductionSettings

UVICORN_OPTIONS: dict[str, Any] = {
    # Compression and the older WebSocket implementation each multiply the memory per socket.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": 4096,
    # URLs hold positions and search text.
    "access_log": False,
    "server_header": False,
}


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    payment_gateway = None
    if settings.upi_merchant_address is not None:
        payment_gateway = UpiPaymentGateway(
            settings.upi_merchant_address, settings.upi_merchant_name
        )
    adapters = Adapters(
        clock=SystemClock(),
        sms_sender=SmtpSmsSender(settings),
        route_planner=RoutePlanner(),
        payment_gateway=payment_gateway,
    )
    return create_app(settings, adapters)
