from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import SavedPlaceKind
from vahini.domain.stop import Stop
from vahini.errors import LimitReachedError, NotFoundError
from vahini.models.account import SavedPlace, User
from vahini.models.ride import Ride
from vahini.schemas.places import Place, SavedPlaceRequest, SavedPlaceView
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.context import Context
from vahini.services.maps.places import resolve_stop

MAX_SAVED_PLACE_COUNT = 20
MAX_RECENT_PLACE_COUNT = 5
RECENT_RIDE_COUNT = 30


async def list_saved_places(context: Context, passenger: User) -> list[SavedPlaceView]:
    """Home, then work, then the others in order of creation."""
    async with context.begin_transaction() as session:
        places = await _load_saved_places(session, passenger)
    kinds = list(SavedPlaceKind)
    places.sort(key=lambda place: (kinds.index(place.kind), place.created_at))
    return [SavedPlaceView.model_validate(place) for place in places]


async def save_place(
    context: Context, passenger: User, place_id: UUID, request: SavedPlaceRequest
) -> SavedPlaceView:
    async with context.begin_transaction() as session:
        await lock_user(session, passenger.id)
        saved_place = await session.get(SavedPlace, place_id)
        if saved_place is not None and saved_place.user_id != passenger.id:
            raise NotFoundError(f"place_id={place_id} was not found")
        if request.kind is not SavedPlaceKind.OTHER:
            await session.execute(
                delete(SavedPlace).where(
                    SavedPlace.user_id == passenger.id,
                    SavedPlace.kind == request.kind,
                    SavedPlace.id != place_id,
                )
            )
        place = await resolve_stop(session, request.place)
        if saved_place is None:
            if len(await _load_saved_places(session, passenger)) >= MAX_SAVED_PLACE_COUNT:
                raise LimitReachedError("too many saved places", limit=MAX_SAVED_PLACE_COUNT)
            saved_place = SavedPlace(
                id=place_id, user_id=passenger.id, created_at=context.get_now()
            )
            session.add(saved_place)
        saved_place.kind = request.kind
        saved_place.name = request.name
        saved_place.place = place
        return SavedPlaceView.model_validate(saved_place)


async def remove_saved_place(context: Context, passenger: User, place_id: UUID) -> None:
    async with context.begin_transaction() as session:
        saved_place = await session.get(SavedPlace, place_id, with_for_update=True)
        if saved_place is None:
            return
        if saved_place.user_id != passenger.id:
            raise NotFoundError(f"place_id={place_id} was not found")
        await session.delete(saved_place)


async def list_recent_places(context: Context, passenger: User) -> list[Place]:
    """Return the latest distinct destinations of `passenger`, excluding saved places."""
    async with context.begin_transaction() as session:
        saved_points = {saved.place.point for saved in await _load_saved_places(session, passenger)}
        drops = await session.scalars(
            select(Ride.drop)
            .where(Ride.passenger_id == passenger.id)
            .order_by(Ride.requested_at.desc())
            .limit(RECENT_RIDE_COUNT)
        )
    drops_by_label: dict[str, Stop] = {}
    for drop in drops:
        if drop.point not in saved_points:
            drops_by_label.setdefault(drop.label, drop)
    return [Place.model_validate(drop) for drop in drops_by_label.values()][:MAX_RECENT_PLACE_COUNT]


async def _load_saved_places(session: AsyncSession, passenger: User) -> list[SavedPlace]:
    return list(await session.scalars(select(SavedPlace).where(SavedPlace.user_id == passenger.id)))
