"""The production app, with fake adapters, seeded accounts, simulated drivers and /dev routes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import payments, routes
from dev.clock_jump import resume_clock
from dev.fakes import FakeClock, FakeRoutePlanner, FakeSmsSender
from dev.seed import seed_test_accounts
from dev.settings import DevSettings
from dev.simulation.fleet import Fleet
from dev.simulation.middleware import move_fleet_to_pickup
from vahini.adapters import Adapters
from vahini.app import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: DevSettings) -> FastAPI:
    payment_gateway = payments.FakePaymentGateway(settings.public_url)
    adapters = Adapters(
        clock=FakeClock(),
        sms_sender=FakeSmsSender(),
        route_planner=FakeRoutePlanner(),
        payment_gateway=payment_gateway,
    )
    app = create_app(settings, adapters)
    payment_gateway.context = app.state.context
    app.state.fleet = Fleet(app.state.context)
    app.middleware("http")(move_fleet_to_pickup)
    app.include_router(routes.router)
    app.include_router(payments.router)
    # Including a router is how FastAPI nests a second lifespan inside the app's own.
    app.include_router(APIRouter(lifespan=run_simulation))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Server-Time"],
    )
    return app


@asynccontextmanager
async def run_simulation(app: FastAPI) -> AsyncIterator[None]:
    context, fleet = app.state.context, app.state.fleet
    await resume_clock(context)
    await seed_test_accounts(context)
    await fleet.seed_drivers(context.settings.simulated_driver_count)
    task = asyncio.create_task(fleet.run_steps())
    yield
    task.cancel()
    await asyncio.wait([task])
