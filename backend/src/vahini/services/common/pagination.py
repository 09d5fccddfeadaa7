"""Keyset pagination: a page costs the same however long the list is."""

import operator
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Select, asc, desc, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from vahini.domain.scheduled_ride import ScheduledRideStatus
from vahini.errors import InvalidInputError
from vahini.schemas.base import Page

PAGE_SIZE = 20
# In the SQL text: PostgreSQL would plan a statement with a bound limit anew on every run.
PAGE_LIMIT = literal_column(str(PAGE_SIZE + 1), Integer)

# A cursor is the last row's sort key, as a JSON array in URL-safe base64.
Rank = Annotated[int, Field(ge=0, lt=2**31)]
TimeCursor = tuple[AwareDatetime, UUID]
RankedCursor = tuple[Rank, AwareDatetime, UUID]
StatusCursor = tuple[ScheduledRideStatus, AwareDatetime, UUID]
NumberedCursor = tuple[AwareDatetime, Rank]
SortKey = TimeCursor | NumberedCursor | RankedCursor | StatusCursor
# By the Python types of the sort columns.
CURSOR_ADAPTERS: dict[tuple[type, ...], TypeAdapter[SortKey]] = {
    (datetime, UUID): TypeAdapter(TimeCursor),
    (datetime, int): TypeAdapter(NumberedCursor),
    (int, datetime, UUID): TypeAdapter(RankedCursor),
    (ScheduledRideStatus, datetime, UUID): TypeAdapter(StatusCursor),
}

Query = TypeVar("Query", bound=Select[*tuple[Any, ...]])
Row = TypeVar("Row")
View = TypeVar("View")
SortColumns = tuple[InstrumentedAttribute[Any] | KeyedColumnElement[Any], ...]


async def fetch_page(
    session: AsyncSession,
    query: Select[Row],
    sort_columns: SortColumns,
    cursor: str | None,
    build_view: Callable[[Row], View],
    *,
    oldest_first: bool = False,
) -> Page[View]:
    query = limit_to_page(query, sort_columns, cursor, oldest_first=oldest_first)
    return build_page((await session.scalars(query)).all(), sort_columns, build_view)


def limit_to_page(
    query: Query, sort_columns: SortColumns, cursor: str | None, *, oldest_first: bool
) -> Query:
    """`sort_columns` must end with a unique column. One extra row shows that a page follows."""
    direction, follows = (asc, operator.gt) if oldest_first else (desc, operator.lt)
    if cursor:
        query = query.where(follows(tuple_(*sort_columns), _decode_cursor(cursor, sort_columns)))
    return query.order_by(*map(direction, sort_columns)).limit(PAGE_LIMIT)


def build_page(
    rows: Sequence[Row], sort_columns: SortColumns, build_view: Callable[[Row], View]
) -> Page[View]:
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        sort_key = [getattr(rows[PAGE_SIZE - 1], column.key) for column in sort_columns]
        next_cursor = urlsafe_b64encode(to_json(sort_key)).decode()
    return Page(items=[build_view(row) for row in rows[:PAGE_SIZE]], next_cursor=next_cursor)


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> SortKey:
    adapter = CURSOR_ADAPTERS[tuple(column.type.python_type for column in sort_columns)]
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value from this API") from error
