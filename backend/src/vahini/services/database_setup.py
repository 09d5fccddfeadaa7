import asyncio

from vahini.database import begin_standalone_transaction, migrate_database
from vahini.services.place_import import load_bundled_places


async def prepare_database(database_url: str) -> None:
    """Migrate the schema and load the bundled places. Safe to repeat."""
    await asyncio.to_thread(migrate_database, database_url)
    async with begin_standalone_transaction(database_url) as session:
        await load_bundled_places(session)
