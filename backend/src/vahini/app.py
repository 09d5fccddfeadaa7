import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from vahini.adapters import Adapters
from vahini.database import BACKGROUND_POOL_SIZE, SOS_POOL_SIZE, create_database_engine
from vahini.jobs.runner import JobRunner
from vahini.middleware.body_limit import BodyLimitMiddleware
from vahini.middleware.rate_limit import RateLimitMiddleware
from vahini.middleware.request_log import RequestLogMiddleware
from vahini.middleware.server_time import ServerTimeMiddleware
from vahini.realtime.hub import SocketHub
from vahini.realtime.listener import EventListener
from vahini.routers import (
    auth,
    chat,
    documents,
    driver,
    earnings,
    me,
    metrics,
    notices,
    operations,
    payments,
    places,
    quotes,
    relay,
    reservations,
    rides,
    safety,
    safety_checks,
    scheduled_rides,
    shared_trip,
    socket,
    sos,
    system,
    tickets,
)
from vahini.routers.error_handlers import add_error_handlers
from vahini.schemas.base import ErrorView
from vahini.services.common.context import Context
from vahini.services.common.rate_limits import RateLimits
from vahini.services.maps.map_loading import load_current_map
from vahini.services.rides.ping_buffer import PingBuffer
from vahini.settings import Settings

# Above the size of one ride, so that only lists and exports pay for compression.
MIN_COMPRESSED_BYTES = 8192
GZIP_LEVEL = 3

ROUTER_MODULES = [
    system,
    metrics,
    auth,
    me,
    notices,
    places,
    quotes,
    rides,
    scheduled_rides,
    reservations,
    driver,
    documents,
    safety,
    sos,
    safety_checks,
    chat,
    relay,
    payments,
    earnings,
    tickets,
    operations,
    shared_trip,
]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    url = settings.database_url
    sos_engine = create_database_engine(url, SOS_POOL_SIZE, pre_ping=True)
    background_engine = create_database_engine(url, BACKGROUND_POOL_SIZE)
    app.state.context = Context(settings, adapters, create_database_engine(url))
    app.state.sos_context = Context(settings, adapters, sos_engine)
    app.state.background_context = Context(settings, adapters, background_engine)
    app.state.hub = SocketHub()
    app.state.event_listener = EventListener(url, app.state.hub)
    app.state.ping_buffer = PingBuffer(app.state.background_context)
    app.state.rate_limits = RateLimits()
    app.state.job_runner = JobRunner(app.state.background_context)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RateLimitMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=adapters.clock)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_api() -> FastAPI:
    """Create the app without state or middleware, which suffices to export the OpenAPI file."""
    app = FastAPI(
        title="Vahini",
        version=version("vahini"),
        lifespan=lifespan,
        webhooks=socket.event_declarations,
        responses={"4XX": {"model": ErrorView}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load their scripts from another host.
        docs=None,
    )
    # A plain Starlette route: dependency injection would hold memory for the life of each socket.
    app.router.add_websocket_route("/ws", socket.serve_socket)
    for module in ROUTER_MODULES:
        app.include_router(module.router)
    add_error_handlers(app)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_realtime(app):
        await load_current_map(app.state.context)
        app.state.job_runner.start_schedule()
        yield
        await app.state.job_runner.stop_schedule()
    await close_database_pools(app)


async def close_database_pools(app: FastAPI) -> None:
    await app.state.context.engine.dispose()
    await app.state.sos_context.engine.dispose()
    await app.state.background_context.engine.dispose()


@asynccontextmanager
async def run_realtime(app: FastAPI) -> AsyncIterator[None]:
    """Forward events to sockets and store buffered pings, with a final flush on exit."""
    ping_buffer: PingBuffer = app.state.ping_buffer
    listener: EventListener = app.state.event_listener
    tasks = [
        asyncio.create_task(listener.forward_events()),
        asyncio.create_task(ping_buffer.flush_periodically()),
    ]
    await listener.is_listening.wait()
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await ping_buffer.flush_pings()
