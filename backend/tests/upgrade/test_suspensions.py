import pytest

from tests.support.actor import read_json
from vahini.database import open_direct_connection

# 'Passenger Deleted' has an operator's suspension in the audit log; 'Passenger Paid' has none.
SUSPEND_PASSENGERS = """
    UPDATE users SET status = 'suspended', suspension_reason = 'Abuse', deleted_at = NULL
    WHERE name IN ('Passenger Paid', 'Passenger Deleted')"""


@pytest.fixture
async def released_database_url(released_database_url):
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute(SUSPEND_PASSENGERS)
    return released_database_url


async def test_only_automatic_suspension_is_queued(upgraded):
    operator = await upgraded.sign_in("Night Desk")

    page = read_json(await operator.get("/ops/users", params={"filter": "awaiting_review"}))

    assert [account["name"] for account in page["items"]] == ["Passenger Paid"]
