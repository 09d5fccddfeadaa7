import pytest

from tests.support.actor import assert_success, get_error, send_concurrently
from tests.support.balances import (
    create_upi_ride,
    fetch_balance,
    list_balances,
    list_statement,
    record_settlement,
    set_commission,
)
from tests.support.debts import list_notice_values

DAY_S = 86_400


@pytest.fixture
async def owed_driver(scenario):
    """The operator owes this driver ₹80."""
    return (await create_upi_ride(scenario)).driver


async def erase_account(scenario, driver):
    assert_success(await driver.delete("/me"))
    await scenario.advance_clock(31 * DAY_S)


async def fetch_newest_line(operator, driver):
    return (await operator.fetch_json(f"/ops/drivers/{driver.id}/statement"))["items"][0]


async def test_balance_outlasts_week(scenario, owed_driver):
    await scenario.advance_clock(8 * DAY_S)

    assert await fetch_balance(owed_driver) == 80


async def test_list_omits_driver_without_balance(scenario, operator, owed_driver):
    await scenario.create_driver()

    assert await list_balances(operator) == [("active", 80)]


async def test_settlement_removes_driver_from_list(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 80))

    assert await list_balances(operator) == []


async def test_statement_shows_running_balance(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 50))

    assert await list_statement(owed_driver) == [("settlement", -50, 30), ("digital_fare", 80, 80)]


async def test_running_balance_continues_on_second_page(operator, owed_driver):
    await send_concurrently(
        record_settlement(operator, owed_driver, 1, requestId=str(index)) for index in range(21)
    )
    cursor = (await owed_driver.fetch_json("/driver/statement"))["nextCursor"]

    page = await owed_driver.fetch_json(f"/driver/statement?cursor={cursor}")

    assert [line["balance"] for line in page["items"]] == [79, 80]


async def test_statement_line_names_areas_of_ride(operator, owed_driver):
    line = await fetch_newest_line(operator, owed_driver)

    assert (line["pickupArea"], line["dropArea"]) == ("Indiranagar", "Koramangala")


async def test_negative_settlement_clears_debt_of_driver(scenario, operator):
    await set_commission(operator, 10)
    ride = await scenario.create_paid_ride()

    assert_success(await record_settlement(operator, ride.driver, -8))

    assert await fetch_balance(ride.driver) == 0


async def test_concurrent_retries_record_one_settlement(operator, owed_driver):
    await send_concurrently(record_settlement(operator, owed_driver, 30) for _ in range(3))

    assert await fetch_balance(owed_driver) == 50


async def test_request_id_with_other_amount_is_rejected(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 30))

    assert get_error(await record_settlement(operator, owed_driver, 40)) == (422, "invalid_input")


@pytest.mark.parametrize("amount", [80.01, -1])
async def test_amount_outside_balance_is_rejected(operator, owed_driver, amount):
    response = await record_settlement(operator, owed_driver, amount)

    assert (response.status_code, response.json()["details"]) == (409, {"balance": 80})


async def test_zero_amount_is_rejected(operator, owed_driver):
    assert get_error(await record_settlement(operator, owed_driver, 0)) == (422, "invalid_input")


async def test_allowed_overpayment_makes_balance_negative(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 95, allowsOverpayment=True))

    assert await fetch_balance(owed_driver) == -15


async def test_passenger_cannot_be_settled(operator, passenger):
    assert get_error(await record_settlement(operator, passenger, 10)) == (404, "not_found")


async def test_driver_is_notified_of_settlement(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 80))

    assert await list_notice_values(owed_driver, "settlement_recorded") == [80]


async def test_settlement_is_not_earnings(operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 80))

    week = await owed_driver.fetch_json("/driver/earnings")

    assert (week["netAmount"], week["balance"]) == (80, 80)


async def test_deleted_driver_stays_listed(operator, owed_driver):
    assert_success(await owed_driver.delete("/me"))

    assert await list_balances(operator) == [("deleted", 80)]


async def test_erased_driver_stays_listed(scenario, owed_driver):
    await erase_account(scenario, owed_driver)

    assert await list_balances(await scenario.create_operator()) == [("deleted", 80)]


async def test_erased_driver_is_settled_without_reference(scenario, owed_driver):
    await erase_account(scenario, owed_driver)
    operator = await scenario.create_operator()

    assert_success(await record_settlement(operator, owed_driver, 80))

    line = await fetch_newest_line(operator, owed_driver)
    assert (line["balance"], line["reference"]) == (0, None)


async def test_erasure_clears_settlement_reference(scenario, operator, owed_driver):
    assert_success(await record_settlement(operator, owed_driver, 80))

    await erase_account(scenario, owed_driver)

    line = await fetch_newest_line(await scenario.create_operator(), owed_driver)
    assert (line["kind"], line["reference"]) == ("settlement", None)
