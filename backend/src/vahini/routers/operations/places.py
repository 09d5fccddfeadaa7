from uuid import UUID

from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentOperator, Cursor
from vahini.schemas.base import Page
from vahini.schemas.places import AddedPlaceRequest, AddedPlaceView
from vahini.services.maps import added_places

router = APIRouter(prefix="/ops/places", tags=["operations"])


@router.get("")
async def list_added_places(
    context: AppContext, _operator: CurrentOperator, cursor: Cursor = None
) -> Page[AddedPlaceView]:
    """The places that operations added, newest first."""
    return await added_places.list_added_places(context, cursor)


@router.post("")
async def add_place(
    context: AppContext, operator: CurrentOperator, body: AddedPlaceRequest
) -> AddedPlaceView:
    """Repeating a name within 50 m returns the earlier place."""
    return await added_places.add_place(context, operator, body)


@router.delete("/{place_id}", status_code=204)
async def remove_added_place(
    context: AppContext, operator: CurrentOperator, place_id: UUID
) -> None:
    await added_places.remove_place(context, operator, place_id)
