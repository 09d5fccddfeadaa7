import pytest
from sqlalchemy import func, select

from tests.support.database import fetch_column
from vahini.models.account import AuthSession
from vahini.services.system import retention

TEN_YEARS_S = 10 * 365 * 24 * 3600


@pytest.fixture(autouse=True)
async def three_expired_sessions(scenario, context, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    await scenario.create_passenger()
    await scenario.create_passenger()
    await scenario.create_passenger()
    context.adapters.clock.advance_time(TEN_YEARS_S)


async def count_sessions(context):
    return len(await fetch_column(context, AuthSession.id))


async def test_run_deletes_more_than_one_batch(context):
    await retention.delete_expired_rows(context)

    assert await count_sessions(context) == 0


async def test_run_stops_at_max_batch_count(context, monkeypatch):
    monkeypatch.setattr(retention, "MAX_BATCH_COUNT", 1)

    await retention.delete_expired_rows(context)

    assert await count_sessions(context) == 1


async def test_run_deletes_nothing_while_another_worker_deletes(context):
    async with context.begin_transaction() as other_worker:
        await other_worker.execute(select(func.pg_advisory_xact_lock(retention.LOCK_KEY)))

        await retention.delete_expired_rows(context)

    assert await count_sessions(context) == 3


async def test_run_skips_locked_row(context):
    async with context.begin_transaction() as session:
        await session.execute(select(AuthSession).limit(1).with_for_update())

        await retention.delete_expired_rows(context)

    assert await count_sessions(context) == 1
