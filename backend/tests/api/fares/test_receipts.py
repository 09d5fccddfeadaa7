import asyncio
from decimal import Decimal

import pytest
from pydantic import ValidationError

from tests.support.actor import read_json
from vahini.models.fare import ReceiptCounter
from vahini.models.ride import Ride
from vahini.services.rides.receipts import issue_receipt
from vahini.settings import Settings


@pytest.fixture
def tax_details(context, monkeypatch):
    monkeypatch.setattr(context.settings, "operator_name", "Vahini Rides")
    monkeypatch.setattr(context.settings, "tax_number", "29ABCDE1234F1Z5")
    monkeypatch.setattr(context.settings, "tax_rate_percent", Decimal(5))


async def complete_with_number(ride):
    return read_json(await ride.driver.post(f"{ride.path}/complete"))["receipt"]["number"]


async def test_receipt_shows_operator_and_included_tax(scenario, tax_details):
    ride = await scenario.create_completed_ride()

    assert (await ride.fetch_view())["receipt"] == {
        "number": 1,
        "operatorName": "Vahini Rides",
        "taxNumber": "29ABCDE1234F1Z5",
        "taxRatePercent": 5,
        "taxAmount": 3.81,
    }


async def test_receipt_keeps_rate_of_its_trip(scenario, context, tax_details, monkeypatch):
    ride = await scenario.create_completed_ride()

    monkeypatch.setattr(context.settings, "tax_rate_percent", Decimal(18))

    assert (await ride.fetch_view())["receipt"]["taxAmount"] == 3.81


async def test_trip_without_tax_details_has_no_receipt(scenario):
    ride = await scenario.create_completed_ride()

    assert (await ride.fetch_view())["receipt"] is None


async def test_trip_without_tax_details_does_not_touch_counter(scenario, context):
    await scenario.create_completed_ride()

    async with context.begin_transaction() as session:
        assert await session.get(ReceiptCounter, 1) is None


async def test_concurrent_completions_get_consecutive_numbers(scenario, tax_details):
    rides = [await scenario.create_started_ride() for _ in range(4)]

    numbers = await asyncio.gather(*map(complete_with_number, rides))

    assert sorted(numbers) == [1, 2, 3, 4]


async def test_repeated_completion_keeps_number(scenario, tax_details):
    ride = await scenario.create_completed_ride()

    assert await complete_with_number(ride) == 1


async def test_rollback_skips_no_number(scenario, context, tax_details):
    async with context.begin_transaction() as session:
        await issue_receipt(context, session, Ride())
        await session.rollback()

    assert await complete_with_number(await scenario.create_started_ride()) == 1


async def test_completion_by_operations_gets_receipt(scenario, operator, tax_details):
    ride = await scenario.create_started_ride()

    view = read_json(await operator.post(f"/ops{ride.path}/completion", {"fare": 42}))

    assert view["receipt"]["taxAmount"] == 2


@pytest.mark.parametrize("details", [{"operator_name": "Vahini Rides"}, {"tax_rate_percent": 5}])
def test_partial_tax_details_are_refused(settings, details):
    with pytest.raises(ValidationError, match="must be set together"):
        Settings(**settings.model_dump(exclude_none=True), **details)
