import pytest
from sqlalchemy import select, text

from tests.support.actor import get_error
from vahini.database import begin_standalone_transaction, create_database_engine
from vahini.models.account import User
from vahini.services.common.context import Context

SHOW_LOCK_TIMEOUT = text("SHOW lock_timeout")
# Excludes the LISTEN connection, which the session's other tests share. Waits for each exit.
TERMINATE_POOLED_BACKENDS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid() AND query NOT LIKE 'LISTEN%'"
)


@pytest.fixture
async def short_lock_timeout(app, context):
    engine = create_database_engine(context.settings.database_url, lock_timeout_s=0.05)
    app.state.context = Context(context.settings, context.adapters, engine)
    yield
    app.state.context = context
    await engine.dispose()


async def test_first_request_after_connections_are_closed_succeeds(settings, passenger):
    async with begin_standalone_transaction(settings.database_url) as session:
        await session.execute(TERMINATE_POOLED_BACKENDS)

    assert (await passenger.get("/me")).status_code == 200


async def test_open_connection_is_reused(context):
    async with context.begin_transaction() as session:
        first_pid = await session.scalar(text("SELECT pg_backend_pid()"))

    async with context.begin_transaction() as session:
        assert await session.scalar(text("SELECT pg_backend_pid()")) == first_pid


async def test_server_connection_has_lock_timeout(context):
    async with context.begin_transaction() as session:
        assert await session.scalar(SHOW_LOCK_TIMEOUT) == "5s"


async def test_command_connection_has_no_lock_timeout(settings):
    async with begin_standalone_transaction(settings.database_url) as session:
        assert await session.scalar(SHOW_LOCK_TIMEOUT) == "0"


@pytest.mark.usefixtures("short_lock_timeout")
async def test_lock_timeout_returns_service_unavailable(context, passenger):
    async with context.begin_transaction() as session:
        await session.execute(select(User).with_for_update())

        response = await passenger.patch("/me", {"language": "kn"})

    assert get_error(response) == (503, "service_unavailable")
    assert response.json()["message"] == "timed out waiting for a lock"
