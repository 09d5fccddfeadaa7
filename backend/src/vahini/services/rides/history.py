"""Paginated lists of rides."""

from uuid import UUID

from vahini.domain.enums import CancelCause
from vahini.domain.ride_status import RideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.base import inline_values
from vahini.models.ride import RIDE_IS_CANCELLED, Ride
from vahini.schemas.base import Page
from vahini.schemas.rides import RideView
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.rides.access import build_participant_condition
from vahini.services.rides.rows import (
    RIDE_ROW_QUERY,
    RideRowQuery,
    fetch_ride_rows,
)
from vahini.services.rides.views import (
    add_live_fields,
    build_ride_view,
)

RIDE_SORT_COLUMNS = (Ride.requested_at, Ride.id)


async def list_rides(
    context: Context, user: User, status: RideStatus | None, cursor: str | None
) -> Page[RideView]:
    query = RIDE_ROW_QUERY.where(build_participant_condition(user))
    if status is not None:
        query = query.where(Ride.status.in_(inline_values([status])))
    return await fetch_ride_page(context, query, user, cursor)


async def list_account_rides(
    context: Context,
    operator: User,
    user_id: UUID,
    cancel_cause: CancelCause | None,
    cursor: str | None,
) -> Page[RideView]:
    async with context.open_autocommit_session() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} was not found")
    query = RIDE_ROW_QUERY.where(build_participant_condition(user))
    if cancel_cause is not None:
        query = query.where(RIDE_IS_CANCELLED, Ride.cancel_cause == cancel_cause)
    return await fetch_ride_page(context, query, operator, cursor)


async def fetch_ride_page(
    context: Context,
    query: RideRowQuery,
    viewer: User,
    cursor: str | None,
    *,
    oldest_first: bool = False,
) -> Page[RideView]:
    query = limit_to_page(query, RIDE_SORT_COLUMNS, cursor, oldest_first=oldest_first)
    async with context.open_autocommit_session() as session:
        rides = await fetch_ride_rows(session, query)
        page = build_page(rides, RIDE_SORT_COLUMNS, lambda ride: build_ride_view(ride, viewer))
        await add_live_fields(context, session, page.items, rides)
    return page
