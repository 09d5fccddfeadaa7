from datetime import datetime
from typing import Protocol

from vahini.domain.geo import Point
from vahini.domain.route_model import Route, estimate_route


class RoutePlanner(Protocol):
    async def plan_route(
        self, origin: Point, destination: Point, local_time: datetime
    ) -> Route: ...


class SimpleRoutePlanner:
    async def plan_route(self, origin: Point, destination: Point, local_time: datetime) -> Route:
        return estimate_route(origin, destination, local_time)
