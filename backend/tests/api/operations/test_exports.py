import csv
import io
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from sqlalchemy import update

from tests.support.actor import assert_success, get_error
from tests.support.commands import run_command
from vahini.domain.fare import Receipt
from vahini.models.account import User
from vahini.models.payment import Earning
from vahini.models.ride import Ride
from vahini.services.operations import exports
from vahini.services.operations.export_format import format_text

TODAY = "from=2027-01-11&to=2027-01-11"
ALL_DAYS = "from=0001-01-01&to=9999-12-31"


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


async def fetch_content(operator, kind, query=TODAY):
    response = await operator.get(f"/ops/exports/{kind}.csv?{query}")
    assert_success(response)
    return response.content


async def fetch_rows(operator, kind, query=TODAY):
    return parse_csv(await fetch_content(operator, kind, query))


async def update_rows(context, model, **values):
    async with context.begin_transaction() as session:
        await session.execute(update(model).values(**values))


async def run_export(settings, phone, *options):
    dates = ["--from", "2027-01-11", "--to", "2027-01-11"]
    return await run_command(settings, "export", "rides", "--operator", phone, *dates, *options)


async def test_ride_row_has_fare_and_local_time(scenario, operator):
    ride = await scenario.create_paid_ride()
    expected = {
        "ride_id": ride.id,
        "status": "completed",
        "requested_at": "2027-01-11 10:00:00",
        "final_fare": "80.00",
        "payment_status": "paid",
    }

    [row] = await fetch_rows(operator, "rides")

    assert row.items() >= expected.items()


async def test_ride_row_has_receipt_number_and_included_tax(scenario, operator):
    await scenario.create_paid_ride()
    await update_rows(scenario.context, Ride, receipt=Receipt(7, "Vahini", "29ABC", Decimal(5)))

    [row] = await fetch_rows(operator, "rides")

    assert (row["receipt_number"], row["tax_amount"]) == ("7", "3.81")


async def test_negative_amount_stays_number(scenario, operator):
    await scenario.create_paid_ride()
    await update_rows(scenario.context, Earning, kind="settlement", amount=-95, ride_id=None)

    [row] = await fetch_rows(operator, "ledger")

    assert (row["amount"], row["balance_change"]) == ("-95.00", "-95.00")


async def test_cancelled_ride_is_included(scenario, operator):
    await scenario.create_ride_with_fee()

    [row] = await fetch_rows(operator, "rides")

    assert (row["status"], row["cancelled_by"]) == ("cancelled", "passenger")


@pytest.mark.parametrize(
    ("requested_at", "expected_row_count"),
    [
        (datetime(2027, 1, 10, 18, 29, 59, 999999, UTC), 0),
        (datetime(2027, 1, 10, 18, 30, tzinfo=UTC), 1),
        (datetime(2027, 1, 11, 18, 29, 59, 999999, UTC), 1),
        (datetime(2027, 1, 11, 18, 30, tzinfo=UTC), 0),
    ],
)
async def test_range_is_inclusive_local_dates(scenario, operator, requested_at, expected_row_count):
    await scenario.book_ride()
    await update_rows(scenario.context, Ride, requested_at=requested_at)

    assert len(await fetch_rows(operator, "rides")) == expected_row_count


async def test_rows_continue_across_batches(scenario, operator, monkeypatch):
    monkeypatch.setattr(exports, "BATCH_ROW_COUNT", 1)
    await scenario.book_ride()
    await scenario.book_ride()

    assert len(await fetch_rows(operator, "rides")) == 2


async def test_reversed_range_is_refused(operator):
    response = await operator.get("/ops/exports/rides.csv?from=2027-01-11&to=2027-01-10")

    assert get_error(response) == (422, "invalid_input")


async def test_empty_export_has_byte_order_mark_and_header(operator):
    assert (await fetch_content(operator, "rides")).startswith(b"\xef\xbb\xbfride_id,status,")


@pytest.mark.parametrize(
    ("name", "expected"),
    [("ಲಕ್ಷ್ಮಿ ಗೌಡ", "ಲಕ್ಷ್ಮಿ ಗೌಡ"), ('Rao, "Asha"\nK', 'Rao, "Asha"\nK'), ("=1+1", "'=1+1")],
)
async def test_driver_name_stays_text(scenario, operator, name, expected):
    await scenario.create_paid_ride()
    await update_rows(scenario.context, User, name=name)

    [row] = await fetch_rows(operator, "rides")

    assert row["driver_name"] == expected


async def test_rides_hold_no_phone_or_exact_point(scenario, operator):
    ride = await scenario.create_paid_ride()

    text = (await fetch_content(operator, "rides")).decode()

    private_values = [ride.driver.phone[3:], ride.passenger.phone[3:], "12.97", "Jasmine"]
    assert [value for value in private_values if value in text] == []


async def test_ledger_row_has_kind_and_amount(scenario, operator):
    ride = await scenario.create_paid_ride()

    [row] = await fetch_rows(operator, "ledger")

    assert (row["ride_id"], row["kind"], row["amount"]) == (ride.id, "cash_fare", "80.00")


async def test_audit_detail_is_redacted(operator, passenger):
    body = {"reason": "Rang 98765 43210 from 12.9719, 77.6412"}
    assert_success(await operator.post(f"/ops/users/{passenger.id}/suspension", body))

    details = {row["action"]: row["detail"] for row in await fetch_rows(operator, "audit")}

    assert details["suspend"] == "Rang [removed] from [removed], [removed]"


@pytest.mark.parametrize("kind", ["rides", "ledger", "audit"])
async def test_export_is_audited(operator, kind):
    await fetch_content(operator, kind, "from=2026-12-01&to=2026-12-31")

    rows = await fetch_rows(operator, "audit")

    entries = [(row["operator_id"], row["action"], row["detail"]) for row in rows]
    assert (operator.id, f"export_{kind}", "from=2026-12-01 to=2026-12-31") in entries


async def test_command_writes_same_file_as_api(scenario, settings, operator, tmp_path):
    await scenario.create_paid_ride()

    await run_export(settings, operator.phone, "--output", str(tmp_path / "rides.csv"))

    assert (tmp_path / "rides.csv").read_bytes() == await fetch_content(operator, "rides")


async def test_command_is_audited(settings, operator):
    await run_export(settings, operator.phone)

    rows = await fetch_rows(operator, "audit", ALL_DAYS)

    assert (operator.id, "export_rides") in [(row["operator_id"], row["action"]) for row in rows]


async def test_command_requires_operations_account(settings, passenger):
    result = await run_export(settings, passenger.phone)

    assert (result.exit_code, result.stdout) == (1, "")


@pytest.mark.parametrize(
    "text", ["=A1", "+A1", "-A1", "@SUM(A1)", "\t=A1", "007", "1/2", "12E5", "412345678901", "TRUE"]
)
def test_convertible_text_gets_apostrophe(text):
    assert format_text(text) == f"'{text}"


@pytest.mark.parametrize(
    "text",
    [
        "9876543210",
        "+91 98765-43210",
        "919876543210",
        "080-2345 6789",
        "+1 (415) 555-0100",
        "೯೮೭೬೫೪೩೨೧೦",
        "12.9719",
        "12°58'18\"",
    ],
)
def test_phone_or_coordinate_is_removed(text):
    assert format_text(text) == "[removed]"


@pytest.mark.parametrize(
    "text",
    ["ride_id=12345678-1234-1234-1234-123456789012", "licence=2031-03-04", "5th Block", "Rs 12.50"],
)
def test_other_digits_are_kept(text):
    assert format_text(text) == text


async def test_export_without_database_connection_is_unavailable(context, operator, monkeypatch):
    missing_database_url = f"{context.settings.database_url}_missing"
    settings = context.settings.model_copy(update={"database_url": missing_database_url})
    monkeypatch.setattr(context, "settings", settings)

    response = await operator.get(f"/ops/exports/rides.csv?{TODAY}")

    assert get_error(response) == (503, "service_unavailable")
