import asyncio

import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.ext.asyncio import create_async_engine

from dev.database import create_throwaway_database
from tests.support.database import fetch_column
from tests.support.safety import CONTACT_PHONE
from vahini.database import create_migration_config, migrate_database
from vahini.models.account import User
from vahini.services.common.context import Context
from vahini.services.notifications.outbox import send_due_messages

RELEASED_ROWS = """
    WITH account AS (
        INSERT INTO users (id, phone, name, role, status, shares_night_trips, created_at)
        VALUES (gen_random_uuid(), '+919876500001', 'Asha', 'passenger', 'active', true, now())
        RETURNING id
    )
    INSERT INTO outbox_messages
        (id, user_id, phone, text, priority, created_at, expires_at, attempt_count, next_attempt_at)
    SELECT gen_random_uuid(), account.id, phone, text, 1,
        '2027-01-11', '2027-01-13', 1, '2027-01-10'
    FROM account, (VALUES
        ('+919876500001', 'Your driver has arrived.'),
        ('+919876501234', 'Follow live: https://vahini.test/trip/token')
    ) AS texts (phone, text)
"""


@pytest.fixture
async def upgraded_context(server_url, context):
    with create_throwaway_database(server_url) as database_url:
        await asyncio.to_thread(command.upgrade, create_migration_config(database_url), "0001")
        engine = create_async_engine(database_url)
        async with engine.begin() as connection:
            await connection.execute(text(RELEASED_ROWS))
        await asyncio.to_thread(migrate_database, database_url)
        yield Context(context.settings, context.adapters, engine)
        await engine.dispose()


async def test_released_texts_are_sent_with_moved_link(upgraded_context, sms):
    await send_due_messages(upgraded_context)

    assert sms.texts_by_phone == {
        "+919876500001": ["Your driver has arrived."],
        CONTACT_PHONE: ["Follow live: https://vahini.test/trip?t=token"],
    }


async def test_night_sharing_without_contact_is_turned_off(upgraded_context):
    assert await fetch_column(upgraded_context, User.emergency_contacts) == [()]
