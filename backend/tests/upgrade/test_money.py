import pytest

from tests.support.actor import assert_success
from tests.support.balances import fetch_balance, list_statement, record_settlement
from tests.support.bank import report_result
from tests.support.debts import list_due_refunds, list_notice_values, send_refund
from vahini.database import open_direct_connection
from vahini.services.payments.ledger_totals import total_new_lines

CHECKOUT_RIDE_ID = "2b66b21a-9839-4bbc-bd90-29d09513028d"
CHECKOUT = {"id": "ae28f1b5-ed3f-473b-9204-e4fab4d63656", "amount": 123}


@pytest.fixture
async def cash_collection(released_database_url):
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute(f"""
            UPDATE rides SET payment_method = 'cash' WHERE id = '{CHECKOUT_RIDE_ID}';
            UPDATE payments SET method = 'cash', expires_at = NULL WHERE id = '{CHECKOUT["id"]}'
        """)


@pytest.fixture
async def waived_fee_inside_total(released_database_url):
    """Make ₹30 of Passenger Unpaid's ₹123 a carried fee that was then waived."""
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute("""
            UPDATE rides SET final_fare = 93, carried_fee = 30
            WHERE id = '8e3a44f1-b156-4504-a4b1-d0735a6a3ccc';
            UPDATE pending_fees
            SET status = 'waived', settled_on_ride_id = '8e3a44f1-b156-4504-a4b1-d0735a6a3ccc'
            WHERE id = '91d7ce59-ef75-46db-a4da-7ca4d30299ad'
        """)


@pytest.fixture
async def released_ledger(released_database_url):
    """Add lines that raise Driver Late's ₹123 by 200 and lower it by 10."""
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute("""
            INSERT INTO earnings (id, driver_id, ride_id, kind, amount, at)
            SELECT gen_random_uuid(), driver_id, ride_id, lines.kind, lines.amount, at
            FROM earnings JOIN users ON users.id = driver_id,
                (VALUES ('cash_fare', 1000), ('digital_fare', 200), ('fee_collected', 10))
                    AS lines (kind, amount)
            WHERE name = 'Driver Late'
        """)


async def fetch_only_fee(upgraded, name):
    [fee] = (await (await upgraded.sign_in(name)).fetch_json("/fees"))["items"]
    return fee


async def test_late_fare_counts_as_trip(upgraded):
    week = await (await upgraded.sign_in("Driver Late")).fetch_json("/driver/earnings")

    assert (week["tripCount"], week["digitalAmount"], week["feesCredited"]) == (1, 123, 0)


async def test_late_fare_notice_names_fare(upgraded):
    assert await list_notice_values(await upgraded.sign_in("Driver Late"), "fare_credited") == [123]


async def test_open_dispute_holds_fee(upgraded):
    assert (await fetch_only_fee(upgraded, "Passenger Dispute"))["isHeld"] is True


async def test_due_refund_names_payment(upgraded):
    operator = await upgraded.sign_in("Night Desk")

    assert await list_due_refunds(operator) == [("waived_fee", 30, "BANK4711")]


async def test_sending_due_refund_marks_payment_refunded(upgraded):
    await send_refund(await upgraded.sign_in("Night Desk"))

    assert (await fetch_only_fee(upgraded, "Passenger Refund"))["payment"]["status"] == "refunded"


async def test_pending_checkout_can_be_paid(upgraded):
    assert_success(await report_result(upgraded.client, CHECKOUT))

    driver = await upgraded.sign_in("Driver Checkout")
    assert (await driver.fetch_json("/driver/earnings"))["digitalAmount"] == 123


async def test_cash_ride_under_collection_is_paid_by_timeout(cash_collection, upgraded):
    await upgraded.advance_clock(0)

    await upgraded.advance_clock(1800)

    driver = await upgraded.sign_in("Driver Checkout")
    assert (await driver.fetch_json("/driver/earnings"))["cashAmount"] == 123


async def test_waived_fee_leaves_unpaid_total(waived_fee_inside_total, upgraded):
    assert (await fetch_only_fee(upgraded, "Passenger Unpaid"))["amount"] == 93


async def test_earlier_settlement_clears_released_balance(upgraded):
    driver = await upgraded.sign_in("Driver Late")

    assert_success(await record_settlement(await upgraded.sign_in("Night Desk"), driver, 123))

    assert await list_statement(driver) == [("settlement", -123, 0), ("late_fare", 123, 123)]


async def test_total_follows_sign_of_each_released_kind(released_ledger, upgraded):
    assert await fetch_balance(await upgraded.sign_in("Driver Late")) == 313


async def test_released_lines_are_not_totalled_twice(upgraded):
    await total_new_lines(upgraded.context)

    assert await fetch_balance(await upgraded.sign_in("Driver Late")) == 123
