import pytest

from tests.support.actor import assert_success
from tests.support.balances import (
    create_upi_ride,
    fetch_balance,
    list_statement,
    reduce_fare,
    set_commission,
)
from tests.support.debts import create_unpaid_ride, record_payment, waive_fee


@pytest.fixture(autouse=True)
async def ten_percent_commission(operator):
    await set_commission(operator, 10)


async def test_driver_owes_commission_on_cash_fare(scenario):
    ride = await scenario.create_paid_ride()

    assert await list_statement(ride.driver) == [("commission", -8, -8), ("cash_fare", 80, 0)]


async def test_commission_is_withheld_from_upi_fare(scenario):
    ride = await create_upi_ride(scenario)

    assert await fetch_balance(ride.driver) == 72


async def test_commission_is_fixed_at_quote(scenario, operator):
    ride = await scenario.create_completed_ride()
    await set_commission(operator, 25)

    assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))

    assert await fetch_balance(ride.driver) == -8


async def test_unpaid_fare_has_no_commission(scenario, passenger):
    ride = await create_unpaid_ride(scenario, passenger)

    assert await list_statement(ride.driver) == []


async def test_commission_is_withheld_from_late_fare(scenario, operator, passenger):
    ride = await create_unpaid_ride(scenario, passenger)

    assert_success(await record_payment(operator, ride))

    assert await fetch_balance(ride.driver) == 72


async def test_waiving_late_fare_returns_commission(scenario, operator, passenger):
    ride = await create_unpaid_ride(scenario, passenger)
    assert_success(await record_payment(operator, ride))

    await waive_fee(operator, ride)

    assert (await list_statement(ride.driver))[:2] == [("commission", 8, 0), ("late_fare", -80, -8)]


async def test_cancellation_fee_has_no_commission(scenario, operator):
    ride = await scenario.create_ride_with_fee()

    assert_success(await record_payment(operator, ride))

    assert await fetch_balance(ride.driver) == 30


async def test_week_shows_what_driver_keeps(scenario, operator):
    ride = await create_upi_ride(scenario)
    assert_success(await reduce_fare(operator, ride, 50))

    week = await ride.driver.fetch_json("/driver/earnings")

    totals = [week[name] for name in ("amount", "fareReductions", "commission", "netAmount")]
    assert totals == [80, 30, 5, 45]
