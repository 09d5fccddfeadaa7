from typing import Annotated

from fastapi import APIRouter, Query

from vahini.routers.dependencies import AppContext, CurrentUser
from vahini.schemas.places import Coordinates, Place, PlaceResult, PlaceSearchRequest
from vahini.services.maps import place_search, places

router = APIRouter(tags=["places"])


@router.get("/places")
async def search_places(
    context: AppContext, _user: CurrentUser, search: Annotated[PlaceSearchRequest, Query()]
) -> list[PlaceResult]:
    return await place_search.search_places(context, search.q, search.near)


@router.get("/places/nearest")
async def find_nearest_place(
    context: AppContext, _user: CurrentUser, pin: Annotated[Coordinates, Query()]
) -> Place:
    return await places.find_nearest_place(context, pin.point)
