from datetime import UTC, datetime

from vahini.database import open_direct_connection
from vahini.services.system.database_setup import prepare_database

INSERT_RESTORATIONS = """
    INSERT INTO audit_entries (id, operator_id, action, user_id, at)
    SELECT gen_random_uuid(), id, 'unsuspend', id,
        unnest('{2027-01-02Z, 2027-01-05Z}'::timestamptz[])
    FROM users WHERE name = 'Passenger Paid'"""


async def test_restored_at_comes_from_latest_audit_entry(released_database_url):
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute(INSERT_RESTORATIONS)

    await prepare_database(released_database_url)

    async with await open_direct_connection(released_database_url) as connection:
        cursor = await connection.execute(
            "SELECT name, restored_at FROM users WHERE restored_at IS NOT NULL"
        )
        assert await cursor.fetchall() == [("Passenger Paid", datetime(2027, 1, 5, tzinfo=UTC))]
