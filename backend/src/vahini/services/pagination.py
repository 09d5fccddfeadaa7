"""Keyset pagination, newest first: a page costs the same however long the list is."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, tuple_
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
) -> Page[View]:
    time_column, id_column = sort_columns
    if cursor:
        query = query.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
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
