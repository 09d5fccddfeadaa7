"""One app, on a throwaway database, serves all tests. Its state is reset before each test."""

import os

import httpx
import pytest
from sqlalchemy import delete, insert, select

from dev.database import DEFAULT_DATABASE_URL, create_throwaway_database
from tests.support.bank import CALLBACK_SECRET
from tests.support.fakes import FrozenClock, SwitchableSmsSender
from tests.support.scenario import Scenario
from tests.support.server import serve_on_loopback
from vahini.adapters import Adapters
from vahini.adapters.payment_gateway import UpiPaymentGateway
from vahini.adapters.routing import RoutePlanner
from vahini.app import close_database_pools, create_app, run_realtime
from vahini.models.base import Base
from vahini.models.street_line import StreetLine
from vahini.models.street_map import MapImport
from vahini.services.common.rate_limits import RateLimits
from vahini.services.maps.map_import import import_map
from vahini.services.maps.map_loading import load_current_map
from vahini.services.maps.place_import import load_bundled_places
from vahini.services.system.database_setup import prepare_database
from vahini.settings import Settings

FARE_RULES = Base.metadata.tables["fare_rules"]
MAP_TABLE_PREFIX = "map_"


@pytest.fixture(scope="session")
def server_url():
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


@pytest.fixture(scope="session")
async def settings(server_url, tmp_path_factory):
    with create_throwaway_database(server_url) as database_url:
        await prepare_database(database_url)
        yield Settings(
            database_url=database_url,
            secret_key="0123456789abcdef" * 4,
            public_url="https://vahini.test",
            payment_callback_secret=CALLBACK_SECRET,
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )


@pytest.fixture(scope="session")
async def shared_app(settings):
    """The app without its schedule: jobs run when a test advances the clock."""
    adapters = Adapters(
        clock=FrozenClock(),
        sms_sender=SwitchableSmsSender(),
        route_planner=RoutePlanner(),
        payment_gateway=UpiPaymentGateway("vahini@bank", "Vahini Rides"),
    )
    app = create_app(settings, adapters)
    async with run_realtime(app):
        yield app
    await close_database_pools(app)


@pytest.fixture(scope="session")
async def shared_client(shared_app):
    async with (
        serve_on_loopback(shared_app) as base_url,
        httpx.AsyncClient(base_url=base_url, trust_env=False, timeout=30) as client,
    ):
        yield client


@pytest.fixture(scope="session")
async def initial_fare_rules(shared_app):
    async with shared_app.state.context.begin_transaction() as session:
        return [dict(row) for row in (await session.execute(select(FARE_RULES))).mappings()]


@pytest.fixture(scope="session")
def reset_app(shared_app, initial_fare_rules):
    async def reset_state():
        context = shared_app.state.context
        await shared_app.state.ping_buffer.flush_pings()
        context.adapters.clock.reset_time()
        # Token buckets do not refill under FrozenClock.
        shared_app.state.rate_limits = RateLimits()
        context.adapters.sms_sender.reset_state()
        async with context.begin_transaction() as session:
            for table in reversed(Base.metadata.sorted_tables):
                if not table.name.startswith(MAP_TABLE_PREFIX):
                    await session.execute(delete(table))
            await session.execute(insert(FARE_RULES), initial_fare_rules)

    return reset_state


@pytest.fixture
async def app(shared_app, reset_app):
    await reset_app()
    return shared_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def import_city(context, settings, tmp_path):
    """Imports an OsmBuilder's map. The worker loads it when the clock next advances."""

    async def import_file(osm):
        path = osm.write_file(tmp_path / "city.osm")
        return await import_map(settings.database_url, path, context.get_now(), print)

    yield import_file
    async with context.begin_transaction() as session:
        await session.execute(delete(MapImport))
        await session.execute(delete(StreetLine))
        await load_bundled_places(session)
    await load_current_map(context)


@pytest.fixture
def client(app, shared_client):
    """An HTTP client with no session."""
    return shared_client


@pytest.fixture
def sms(context):
    return context.adapters.sms_sender


@pytest.fixture
async def scenario(app, client):
    scenario = Scenario(app, client)
    yield scenario
    await scenario.close_sockets()


@pytest.fixture
async def passenger(scenario):
    return await scenario.create_passenger()


@pytest.fixture
async def operator(scenario):
    return await scenario.create_operator()
