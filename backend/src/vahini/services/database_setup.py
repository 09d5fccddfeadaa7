import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.database import create_database_engine, migrate_database
from vahini.services.places import load_bundled_places


async def prepare_database(database_url: str) -> None:
    """Migrate the schema and load the bundled places. Safe to repeat."""
    await asyncio.to_thread(migrate_database, database_url)
    engine = create_database_engine(database_url)
    async with AsyncSession(engine) as session, session.begin():
        await load_bundled_places(session)
    await engine.dispose()
