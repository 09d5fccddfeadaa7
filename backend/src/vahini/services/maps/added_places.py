"""Places that operations adds because the map lacks them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import calculate_distance_m
from vahini.domain.search.matching import join_words
from vahini.models.account import User
from vahini.models.place import AddedPlace
from vahini.schemas.base import Page
from vahini.schemas.places import AddedPlaceRequest, AddedPlaceView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.maps.place_import import index_added_place, lock_added_places
from vahini.services.maps.places import find_mapped_area_name

# Small, because two gates of one campus can share a name.
DUPLICATE_RADIUS_M = 50


async def list_added_places(context: Context, cursor: str | None) -> Page[AddedPlaceView]:
    sort_columns = (AddedPlace.added_at, AddedPlace.id)
    async with context.begin_transaction() as session:
        return await fetch_page(
            session, select(AddedPlace), sort_columns, cursor, AddedPlaceView.model_validate
        )


async def add_place(context: Context, operator: User, request: AddedPlaceRequest) -> AddedPlaceView:
    async with context.begin_transaction() as session:
        await lock_added_places(session)
        if duplicate := await _find_duplicate(session, request):
            return AddedPlaceView.model_validate(duplicate)
        place = AddedPlace(
            name=request.name,
            area=await find_mapped_area_name(session, request.point),
            lat=request.lat,
            lng=request.lng,
            added_at=context.get_now(),
        )
        session.add(place)
        await session.flush()
        await index_added_place(session, place)
        record_operator_action(context, session, operator, "add_place", detail=place.name)
        return AddedPlaceView.model_validate(place)


async def remove_place(context: Context, operator: User, place_id: UUID) -> None:
    """Does nothing for an unknown `place_id`, so that a retry succeeds."""
    async with context.begin_transaction() as session:
        await lock_added_places(session)
        if place := await session.get(AddedPlace, place_id):
            await session.delete(place)
            record_operator_action(context, session, operator, "remove_place", detail=place.name)


async def _find_duplicate(session: AsyncSession, request: AddedPlaceRequest) -> AddedPlace | None:
    for place in await session.scalars(select(AddedPlace)):
        is_nearby = calculate_distance_m(place.point, request.point) <= DUPLICATE_RADIUS_M
        if is_nearby and join_words(place.name) == join_words(request.name):
            return place
    return None
