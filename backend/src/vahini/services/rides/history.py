"""Paginated lists of rides."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select

from vahini.domain.enums import CancelCause, Role
from vahini.domain.ride_status import RideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.base import inline_values
from vahini.models.ride import RIDE_IS_CANCELLED, Ride
from vahini.schemas.base import Page
from vahini.schemas.history import HistoryPage, RideSummaryView
from vahini.schemas.rides import RideView
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.rides.access import PARTICIPANT_CONDITIONS, build_participant_condition
from vahini.services.rides.rows import RIDE_ROW_QUERY, RideRowQuery, fetch_ride_rows
from vahini.services.rides.views import add_live_fields, build_ride_view

RIDE_SORT_COLUMNS = (Ride.requested_at, Ride.id)


async def list_rides(
    context: Context, user: User, status: RideStatus | None, cursor: str | None
) -> Page[RideView]:
    query = _select_history_page(user.role, status, cursor)
    return await fetch_ride_page(context, query, user, user_id=user.id)


async def list_ride_summaries(
    context: Context, user: User, status: RideStatus | None, cursor: str | None
) -> HistoryPage:
    """A ride under collection stays a RideView, because the app opens Pay from its entry."""
    page = await list_rides(context, user, status, cursor)
    items = [ride if ride.collection_due_at else _build_summary_view(ride) for ride in page.items]
    # Validation would try each summary as a RideView first, which doubles the request's CPU time.
    return HistoryPage.model_construct(items=items, next_cursor=page.next_cursor)


def _build_summary_view(ride: RideView) -> RideSummaryView:
    # Looking each camelCase alias up first would raise and catch an AttributeError.
    return RideSummaryView.model_validate(ride, by_alias=False, by_name=True)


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
    condition = build_participant_condition(user)
    if cancel_cause is not None:
        condition &= RIDE_IS_CANCELLED & (Ride.cancel_cause == cancel_cause)
    return await fetch_ride_page(context, select_ride_page(condition, cursor), operator)


@lru_cache(maxsize=32)
def _select_history_page(role: Role, status: RideStatus | None, cursor: str | None) -> RideRowQuery:
    """Takes the parameter user_id, so that all users share the statement of a first page."""
    condition = PARTICIPANT_CONDITIONS[role]
    if status is not None:
        condition &= Ride.status.in_(inline_values([status]))
    return select_ride_page(condition, cursor)


def select_ride_page(
    condition: ColumnElement[bool], cursor: str | None, *, oldest_first: bool = False
) -> RideRowQuery:
    """Selects the page's IDs as an array first, so that PostgreSQL reuses the prepared plan.

    With `condition` on the joined query it plans every run anew, at ten times the cost of
    executing it. With IN instead of an array it joins every ride before it filters.
    """
    id_query = select(Ride.id).where(condition).correlate(None)
    id_query = limit_to_page(id_query, RIDE_SORT_COLUMNS, cursor, oldest_first=oldest_first)
    query = RIDE_ROW_QUERY.where(Ride.id == any_(func.array(id_query.scalar_subquery())))
    return limit_to_page(query, RIDE_SORT_COLUMNS, cursor=None, oldest_first=oldest_first)


async def fetch_ride_page(
    context: Context, query: RideRowQuery, viewer: User, **parameters: object
) -> Page[RideView]:
    """`query` must come from select_ride_page."""
    async with context.open_autocommit_session() as session:
        rides = await fetch_ride_rows(session, query, **parameters)
        page = build_page(rides, RIDE_SORT_COLUMNS, lambda ride: build_ride_view(ride, viewer))
        await add_live_fields(context, session, page.items, rides)
    return page
