from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.street_map import MapImport
from vahini.services.common.context import Context


async def is_map_imported(session: AsyncSession) -> bool:
    return bool(await session.scalar(select(exists(MapImport))))


async def load_current_map(context: Context) -> None:
    """Load the stored map into this worker's route planner, unless it is already loaded."""
    planner = context.adapters.route_planner
    async with context.begin_transaction() as session:
        if await session.scalar(select(MapImport.id)) == planner.map_import_id:
            return
        row = (await session.execute(select(MapImport.id, MapImport.street_graph))).one_or_none()
    if row is None:
        planner.unload_map()
    else:
        await planner.load_map(row.id, row.street_graph)
