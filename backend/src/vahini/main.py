"""The production entry point."""

import gc
import logging
from typing import Any

from fastapi import FastAPI

from vahini.adapters import Adapters
from vahini.adapters.clock import SystemClock
from vahini.adapters.payment_gateway import UpiPaymentGateway
from vahini.adapters.routing import RoutePlanner
from vahini.adapters.sms import SmtpSmsSender
from vahini.app import create_app
from vahini.routers.socket_protocol import AbortingWebSocketProtocol
from vahini.settings import ProductionSettings

GC_THRESHOLDS = (20_000, 20, 100)

UVICORN_OPTIONS: dict[str, Any] = {
    # Compression and the older WebSocket implementation each multiply the memory per socket.
    "ws": AbortingWebSocketProtocol,
    "ws_per_message_deflate": False,
    "ws_max_size": 4096,
    # URLs hold positions and search text.
    "access_log": False,
    "server_header": False,
    # Without a limit, one stalled client would block the shutdown and its last flush of pings.
    "timeout_graceful_shutdown": 10,
    # A worker that dies during a check is replaced only after this timeout. A starting worker must
    # answer within it, which can take longer than the default 5 s on a loaded machine.
    "timeout_worker_healthcheck": 15,
}


def create_production_app() -> FastAPI:
    logging.captureWarnings(True)
    settings = ProductionSettings()
    payment_gateway = None
    if settings.upi_merchant_address is not None:
        payment_gateway = UpiPaymentGateway(
            settings.upi_merchant_address, settings.upi_merchant_name, settings.upi_merchant_code
        )
    adapters = Adapters(
        clock=SystemClock(),
        sms_sender=SmtpSmsSender(settings),
        route_planner=RoutePlanner(),
        payment_gateway=payment_gateway,
    )
    app = create_app(settings, adapters)
    _tune_garbage_collector()
    return app


def _tune_garbage_collector() -> None:
    """A full collection traverses every socket's objects and blocks the worker, so run fewer."""
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
