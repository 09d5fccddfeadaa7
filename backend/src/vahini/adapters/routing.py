import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

from vahini.domain.geo import Point
from vahini.domain.route_model import Route, estimate_route
from vahini.domain.streets.graph import deserialize_street_graph
from vahini.domain.streets.router import StreetRouter


class RoutePlanner:
    """Routes on the loaded street graph, and falls back to the simple model without a route."""

    def __init__(self) -> None:
        self.map_import_id: UUID | None = None
        self._router: StreetRouter | None = None
        # Not the default executor, which a slow SMS gateway can saturate. Queries hold the GIL, so
        # more threads would only starve the event loop.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="routing")

    async def load_map(self, map_import_id: UUID, street_graph: bytes) -> None:
        """The previous map serves queries until the new one is loaded."""
        graph = await asyncio.to_thread(deserialize_street_graph, street_graph)
        self._router = await asyncio.to_thread(StreetRouter, graph)
        self.map_import_id = map_import_id

    def unload_map(self) -> None:
        self._router = None
        self.map_import_id = None

    async def plan_route(self, origin: Point, destination: Point, local_time: datetime) -> Route:
        street_route = None
        if self._router is not None:
            street_route = await asyncio.get_running_loop().run_in_executor(
                self._executor, self._router.find_route, origin, destination, local_time
            )
        return street_route or estimate_route(origin, destination, local_time)
