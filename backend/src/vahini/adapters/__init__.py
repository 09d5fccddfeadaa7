from dataclasses import dataclass

from vahini.adapters.clock import Clock
from vahini.adapters.payment_gateway import PaymentGateway
from vahini.adapters.routing import RoutePlanner
from vahini.adapters.sms import SmsSender


@dataclass(frozen=True)
class Adapters:
    """What an entry point passes to `create_app`."""

    clock: Clock
    sms_sender: SmsSender
    route_planner: RoutePlanner
    # Without one, the service takes cash only.
    payment_gateway: PaymentGateway | None
