import httpx
import pytest

from dev.app import create_dev_app
from dev.settings import DevSettings
from tests.support.scenario import Scenario
from vahini.app import close_database_pools


@pytest.fixture
async def dev_app(app, settings):
    """The dev app without its lifespan, on the database that the `app` fixture has just reset."""
    dev_app = create_dev_app(DevSettings(**settings.model_dump(exclude_none=True)))
    yield dev_app
    await close_database_pools(dev_app)


@pytest.fixture
async def dev_client(dev_app):
    transport = httpx.ASGITransport(dev_app, client=("127.0.0.1", 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def dev_scenario(dev_app, dev_client):
    return Scenario(dev_app, dev_client)
