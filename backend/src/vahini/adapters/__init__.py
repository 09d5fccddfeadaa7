from dataclasses import dataclass

from vahini.adapters.clock import Clock
from vahini.adapters.routing import RoutePlanner
from vahini.adapters.sms import SmsSender


@dataclass(frozen=True)
class Adapters:
    """What an entry point passes to `create_app`."""

    clock: Clock
    sms_sender: SmsSender
    route_planner: RoutePlanner
