import logging

import pytest
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from vahini.services.system import status

DUPLICATE_PHONE_ERROR = IntegrityError("INSERT", None, UniqueViolation("(phone)=(+919876501234)"))


@pytest.fixture
def failing_config_route(monkeypatch):
    async def raise_error(_context):
        raise DUPLICATE_PHONE_ERROR

    monkeypatch.setattr(status, "get_config", raise_error)


async def fetch_config(client):
    # uvicorn closes the connection after an unhandled exception, so it must not be reused.
    return await client.get("/config", headers={"Connection": "close"})


async def test_request_entry_has_request_id_of_response(client, read_entries):
    response = await client.get("/config")

    [entry] = read_entries()

    assert (entry["request_id"], entry["route"], entry["status"]) == (
        response.headers["X-Request-ID"],
        "/config",
        200,
    )


@pytest.mark.usefixtures("failing_config_route")
async def test_exception_entry_has_request_id_of_response(client, read_entries):
    response = await fetch_config(client)

    entry = read_entries()[-1]

    assert (entry["request_id"], entry["exception"]) == (
        response.headers["X-Request-ID"],
        "psycopg.errors.UniqueViolation",
    )


@pytest.mark.usefixtures("failing_config_route")
async def test_exception_entry_has_stack_without_exception_text(client, read_entries):
    assert (await fetch_config(client)).status_code == 500

    entry = read_entries()[-1]

    assert entry["stack"][-1].endswith(" raise_error")
    assert "9876501234" not in str(entry)


def test_exception_argument_is_logged_as_its_type(read_entries):
    logging.getLogger("vahini").warning("Keeping %d pings: %s", 3, DUPLICATE_PHONE_ERROR)

    assert read_entries()[0]["event"] == "Keeping 3 pings: psycopg.errors.UniqueViolation"


def test_asyncio_message_is_truncated_before_values(read_entries):
    logging.getLogger("asyncio").error("Exception in callback send_sms('+919876501234')")

    assert read_entries()[0]["event"] == "Exception in callback send_sms"
