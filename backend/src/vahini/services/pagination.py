"""Keyset pagination: a page costs the same however long the list is."""

import operator
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vahini.errors import InvalidInputError
from vahini.schemas.base import Page

PAGE_SIZE = 20
CURSOR_FIELD_TYPES: dict[type, object] = {
    datetime: AwareDatetime,
    UUID: UUID,
    int: Annotated[int, Field(ge=0, lt=2**31)],
}

Row = TypeVar("Row")
View = TypeVar("View")
SortColumns = tuple[InstrumentedAttribute[Any], ...]


async def fetch_page(
    session: AsyncSession,
    query: Select[Row],
    sort_columns: SortColumns,
    cursor: str | None,
    build_view: Callable[[Row], View],
    *,
    oldest_first: bool = False,
) -> Page[View]:
    """`sort_columns` must end with a unique column."""
    direction, follows = (asc, operator.gt) if oldest_first else (desc, operator.lt)
    if cursor:
        query = query.where(follows(tuple_(*sort_columns), decode_cursor(cursor, sort_columns)))
    query = query.order_by(*map(direction, sort_columns)).limit(PAGE_SIZE + 1)
    rows = (await session.scalars(query)).all()

    next_cursor = None
    if len(rows) > PAGE_SIZE:
        sort_key = [getattr(rows[PAGE_SIZE - 1], column.key) for column in sort_columns]
        next_cursor = urlsafe_b64encode(to_json(sort_key)).decode()
    return Page(items=[build_view(row) for row in rows[:PAGE_SIZE]], next_cursor=next_cursor)


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[object, ...]:
    adapter = build_key_adapter(*(column.type.python_type for column in sort_columns))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value from this API") from error


@cache
def build_key_adapter(*column_types: type) -> TypeAdapter[tuple[object, ...]]:
    field_types = tuple(CURSOR_FIELD_TYPES[column_type] for column_type in column_types)
    key_type: Any = GenericAlias(tuple, field_types)
    return TypeAdapter(key_type)
