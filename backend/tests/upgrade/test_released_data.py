import hashlib
from collections import Counter
from importlib.resources import files

import pytest
from psycopg import sql

from vahini.database import open_direct_connection
from vahini.services.system.database_setup import prepare_database

RELEASED_MIGRATION_SHA256 = "f466c41b9dd87727e1a378a8bbe94c9d25fb494b8ffa19663e46e7a6d52e23b5"
LIST_TABLES = """
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'alembic_version' AND tablename NOT LIKE 'map%'
"""


async def fetch_tables(database_url):
    """Return the rows as dicts, by table name. The dump has no map tables."""
    tables = {}
    async with await open_direct_connection(database_url) as connection:
        for (name,) in await (await connection.execute(LIST_TABLES)).fetchall():
            query = sql.SQL("SELECT to_jsonb(row) FROM {} AS row").format(sql.Identifier(name))
            tables[name] = [row for (row,) in await (await connection.execute(query)).fetchall()]
    return tables


def list_changed_columns(released_row, upgraded_rows):
    """Compare `released_row` with the most similar of `upgraded_rows`; not every table has `id`."""
    differences = (
        [column for column, value in released_row.items() if (column, value) not in row.items()]
        for row in upgraded_rows
    )
    return min(differences, key=len)


def count_changed_values(released_tables, upgraded_tables):
    """Return the number of changed values by "table.column", for the tables that still exist."""
    return Counter(
        f"{name}.{column}"
        for name in released_tables.keys() & upgraded_tables.keys()
        for row in released_tables[name]
        for column in list_changed_columns(row, upgraded_tables[name])
    )


def list_resized_tables(released_tables, upgraded_tables):
    return sorted(
        name
        for name, rows in released_tables.items()
        if len(rows) != len(upgraded_tables.get(name, []))
    )


@pytest.fixture
async def released_tables(released_database_url):
    return await fetch_tables(released_database_url)


@pytest.fixture
async def upgraded_tables(released_database_url, released_tables):
    await prepare_database(released_database_url)
    return await fetch_tables(released_database_url)


def test_released_migration_is_unchanged():
    source = (files("vahini") / "migrations/versions/0001_create_the_schema.py").read_bytes()

    assert hashlib.sha256(source).hexdigest() == RELEASED_MIGRATION_SHA256


async def test_dump_fills_every_table(released_tables):
    assert [name for name, rows in released_tables.items() if not rows] == []


async def test_row_counts_are_kept_except_notes_moved_to_timeline(released_tables, upgraded_tables):
    assert list_resized_tables(released_tables, upgraded_tables) == ["incident_notes"]


async def test_only_migrated_values_change(released_tables, upgraded_tables):
    assert count_changed_values(released_tables, upgraded_tables) == {
        # test_outbox.py and test_incidents.py check the new values.
        "outbox_messages.incident_id": 1,
        "outbox_messages.text": 1,
        # test_money.py checks the new values.
        "earnings.kind": 1,
        "notices.kind": 1,
        "refunds.payment_id": 1,
        "refunds.provider_ref": 1,
        # test_emergency_contacts.py checks the new values.
        "users.emergency_contact_name": 22,
        "users.emergency_contact_phone": 22,
        "users.shares_night_trips": 22,
    }
