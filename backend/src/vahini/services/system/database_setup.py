import asyncio

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from vahini.database import begin_standalone_transaction, create_migration_config, migrate_database
from vahini.services.maps.place_import import load_bundled_places


async def prepare_database(database_url: str) -> None:
    """Migrate the schema and load the bundled places. Safe to repeat."""
    await asyncio.to_thread(migrate_database, database_url)
    async with begin_standalone_transaction(database_url) as session:
        await load_bundled_places(session)


async def is_database_migrated(database_url: str) -> bool:
    async with begin_standalone_transaction(database_url) as session:
        revision = await session.run_sync(
            lambda sync: MigrationContext.configure(sync.connection()).get_current_revision()
        )
    migrations = ScriptDirectory.from_config(create_migration_config(database_url))
    return revision == migrations.get_current_head()
