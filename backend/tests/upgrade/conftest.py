"""Each test gets an app on a migrated copy of the database that the first release wrote."""

import asyncio
from pathlib import Path

import httpx
import pytest
from alembic import command
from sqlalchemy import select

from dev.database import create_throwaway_database
from tests.support.actor import Actor
from tests.support.fakes import FrozenClock, SwitchableSmsSender
from tests.support.scenario import Scenario
from vahini.adapters import Adapters
from vahini.adapters.payment_gateway import UpiPaymentGateway
from vahini.adapters.routing import RoutePlanner
from vahini.app import close_database_pools, create_app
from vahini.database import create_migration_config, open_direct_connection
from vahini.models.account import User
from vahini.services.accounts.sessions import create_session
from vahini.services.system.database_setup import prepare_database

DUMP_PATH = Path(__file__).with_name("released_0001.sql")
DUMP_ELAPSED_S = 90


class UpgradedScenario(Scenario):
    async def sign_in(self, name):
        async with self.context.begin_transaction() as session:
            user = (await session.scalars(select(User).where(User.name == name))).one()
            return Actor(self.client, create_session(self.context, session, user.phone), user)


@pytest.fixture
async def released_database_url(server_url):
    """Still at schema 0001."""
    with create_throwaway_database(server_url) as database_url:
        await asyncio.to_thread(command.upgrade, create_migration_config(database_url), "0001")
        async with await open_direct_connection(database_url) as connection:
            await connection.execute("DELETE FROM fare_rules")
            await connection.execute(DUMP_PATH.read_bytes())
        yield database_url


@pytest.fixture
async def upgraded(released_database_url, settings):
    await prepare_database(released_database_url)
    clock = FrozenClock()
    clock.advance_time(DUMP_ELAPSED_S)
    adapters = Adapters(
        clock=clock,
        sms_sender=SwitchableSmsSender(),
        route_planner=RoutePlanner(),
        payment_gateway=UpiPaymentGateway("vahini@bank", "Vahini Rides"),
    )
    app = create_app(settings.model_copy(update={"database_url": released_database_url}), adapters)
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://vahini.test") as client:
        yield UpgradedScenario(app, client)
    await close_database_pools(app)
