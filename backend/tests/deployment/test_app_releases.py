import pytest

from tests.support.actor import assert_success, get_error, read_json

REPORT = {
    "appVersion": "1.2.0",
    "platform": "android",
    "errorName": "TypeError",
    "stack": "TypeError: no user +919876501234\n    at Plate (address at index.bundle:1:2345)",
}


@pytest.fixture
async def exhausted_address(client):
    for _ in range(10):
        assert_success(await client.post("/client-errors", json=REPORT))


async def test_config_allows_every_version_by_default(client):
    assert read_json(await client.get("/config"))["minAppVersion"] == "0.0.0"


async def test_config_has_min_app_version_setting(client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "min_app_version", "1.10.0")

    assert read_json(await client.get("/config"))["minAppVersion"] == "1.10.0"


@pytest.mark.parametrize(("header", "expected"), [("1.2.0", "1.2.0"), ("+919876501234", None)])
async def test_request_entry_has_only_valid_app_version(client, read_entries, header, expected):
    assert_success(await client.get("/config", headers={"X-App-Version": header}))

    assert read_entries()[0]["app_version"] == expected


async def test_client_error_is_logged_without_its_message(client, read_entries):
    assert_success(await client.post("/client-errors", json=REPORT))

    entry = read_entries()[0]

    assert (entry["app_version"], entry["platform"], entry["error_name"], entry["stack"]) == (
        "1.2.0",
        "android",
        "TypeError",
        ["Plate@1:2345"],
    )


async def test_logged_stack_has_at_most_thirty_frames(client, read_entries):
    assert_success(
        await client.post("/client-errors", json={**REPORT, "stack": "  at run (a.js:1:2)\n" * 31})
    )

    assert len(read_entries()[0]["stack"]) == 30


@pytest.mark.parametrize(
    "fields",
    [
        {"stack": "x" * 8001},
        {"errorName": "+919876501234"},
        {"appVersion": "latest"},
        {"platform": "Ananya"},
    ],
)
async def test_invalid_report_is_refused(client, fields):
    response = await client.post("/client-errors", json={**REPORT, **fields})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.usefixtures("exhausted_address")
async def test_eleventh_report_of_address_is_refused(client):
    assert get_error(await client.post("/client-errors", json=REPORT)) == (429, "rate_limited")


async def test_metric_counts_reports(client, fetch_metric):
    assert_success(await client.post("/client-errors", json=REPORT))

    assert await fetch_metric("vahini_client_errors") == 1


async def test_metric_omits_report_older_than_one_hour(client, context, fetch_metric):
    assert_success(await client.post("/client-errors", json=REPORT))

    context.adapters.clock.advance_time(3601)

    assert await fetch_metric("vahini_client_errors") == 0
