"""Keyset pagination: a page costs the same however long the list is."""

import operator
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vahini.errors import InvalidInputError
from vahini.schemas.base import Page

PAGE_SIZE = 20
SORT_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

Row = TypeVar("Row")
View = TypeVar("View")
SortColumns = tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]]


async def fetch_page(
    session: AsyncSession,
    query: Select[Row],
    sort_columns: SortColumns,
    cursor: str | None,
    build_view: Callable[[Row], View],
    *,
    oldest_first: bool = False,
) -> Page[View]:
    time_column, id_column = sort_columns
    direction, follows = (asc, operator.gt) if oldest_first else (desc, operator.lt)
    if cursor:
        query = query.where(follows(tuple_(time_column, id_column), decode_cursor(cursor)))
    query = query.order_by(direction(time_column), direction(id_column)).limit(PAGE_SIZE + 1)
    rows = (await session.scalars(query)).all()

    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor(
            getattr(last_row, time_column.key), getattr(last_row, id_column.key)
        )
    return Page(items=[build_view(row) for row in rows[:PAGE_SIZE]], next_cursor=next_cursor)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(SORT_KEY_ADAPTER.dump_json((time, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value from this API") from error
