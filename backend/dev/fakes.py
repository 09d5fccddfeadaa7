from collections import defaultdict
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from vahini.adapters.routing import RoutePlanner
from vahini.domain.geo import Point
from vahini.domain.route_model import Route


class FakeClock:
    """System time plus a monotonically increasing offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_time(self, seconds: float) -> None:
        self._offset += timedelta(seconds=seconds)


class FakeSmsSender:
    """Prints each message and keeps it."""

    def __init__(self) -> None:
        self.texts_by_phone: defaultdict[str, list[str]] = defaultdict(list)

    async def send_sms(self, phone: str, text: str) -> None:
        self.texts_by_phone[phone].append(text)
        print(f"SMS to {phone}: {text}", flush=True)

    async def send_sign_in_code(self, phone: str, text: str) -> None:
        await self.send_sms(phone, text)


class FakeRoutePlanner(RoutePlanner):
    """The real planner, except for the pairs of points whose route was fixed."""

    def __init__(self) -> None:
        super().__init__()
        self._fixed_figures: dict[tuple[Point, Point], tuple[int, int]] = {}

    def fix_route(
        self, origin: Point, destination: Point, distance_m: int, duration_s: int
    ) -> None:
        self._fixed_figures[origin, destination] = (distance_m, duration_s)

    async def plan_route(self, origin: Point, destination: Point, local_time: datetime) -> Route:
        route = await super().plan_route(origin, destination, local_time)
        if (origin, destination) not in self._fixed_figures:
            return route
        distance_m, duration_s = self._fixed_figures[origin, destination]
        return replace(route, distance_m=distance_m, duration_s=duration_s)
