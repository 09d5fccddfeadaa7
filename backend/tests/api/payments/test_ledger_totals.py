import asyncio
from datetime import timedelta

import pytest

from tests.support.actor import assert_success
from tests.support.balances import (
    create_upi_ride,
    fetch_balance,
    list_balances,
    list_statement,
    record_settlement,
)
from tests.support.database import fetch_column
from vahini.domain.enums import EarningKind
from vahini.models.payment import Earning, LedgerTotal
from vahini.services.payments import ledger_totals
from vahini.services.payments.ledger_totals import total_new_lines


@pytest.fixture
async def owed_driver(scenario):
    """The ledger has one new line of ₹80."""
    return (await create_upi_ride(scenario)).driver


def build_line(driver, amount, at):
    return Earning(driver_id=driver.id, kind=EarningKind.FEE_CREDITED, amount=amount, at=at)


async def test_second_run_adds_only_new_lines(context, operator, owed_driver):
    await total_new_lines(context)
    assert_success(await record_settlement(operator, owed_driver, 30))

    await total_new_lines(context)

    assert await fetch_column(context, LedgerTotal.balance) == [50]


async def test_total_omits_cash_fare(scenario, context):
    await scenario.create_paid_ride()

    await total_new_lines(context)

    assert await fetch_column(context, LedgerTotal.balance) == [0]


async def test_statement_spans_total_and_new_lines(context, operator, owed_driver):
    await total_new_lines(context)

    assert_success(await record_settlement(operator, owed_driver, 30))

    assert await list_statement(owed_driver) == [("settlement", -30, 50), ("digital_fare", 80, 80)]


async def test_list_omits_driver_whose_new_line_clears_total(context, operator, owed_driver):
    await total_new_lines(context)

    assert_success(await record_settlement(operator, owed_driver, 80))

    assert await list_balances(operator) == []


async def test_total_keeps_time_of_last_settlement(context, operator, owed_driver):
    settled_at = (await record_settlement(operator, owed_driver, 30)).json()["lastSettledAt"]
    await total_new_lines(context)
    async with context.begin_transaction() as session:
        session.add(build_line(owed_driver, 5, context.get_now() + timedelta(minutes=1)))

    await total_new_lines(context)

    assert (await owed_driver.fetch_json("/driver/balance"))["lastSettledAt"] == settled_at


async def test_concurrent_runs_add_each_line_once(context, owed_driver):
    await asyncio.gather(*(total_new_lines(context) for _ in range(5)))

    assert await fetch_column(context, LedgerTotal.balance) == [80]


async def test_older_line_that_commits_after_run_counts(context, owed_driver):
    async with context.begin_transaction() as session:
        session.add(build_line(owed_driver, 5, context.get_now() - timedelta(minutes=1)))
        await session.flush()
        await total_new_lines(context)

    assert await list_statement(owed_driver) == [("digital_fare", 80, 85), ("fee_credited", 5, 5)]


async def test_balance_includes_lines_beyond_batch(context, operator, owed_driver, monkeypatch):
    monkeypatch.setattr(ledger_totals, "BATCH_SIZE", 1)
    assert_success(await record_settlement(operator, owed_driver, 30))

    await total_new_lines(context)

    assert await fetch_balance(owed_driver) == 50
