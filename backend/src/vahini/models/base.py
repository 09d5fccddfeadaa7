from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import (
    DateTime,
    Dialect,
    Enum,
    Index,
    MetaData,
    Numeric,
    Text,
    TypeDecorator,
    literal_column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.sql.elements import ColumnClause

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(10, 2),
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class TypedJson(TypeDecorator[Any]):
    """A JSONB column that holds an immutable value of `value_type`."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:  # noqa: ANN401
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)


def build_substring_index(column_name: str) -> Index:
    """Serves `LIKE '%text%'` and `ILIKE` for texts of three or more characters."""
    return Index(
        None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"}
    )


def inline_values(members: Iterable[StrEnum]) -> list[ColumnClause[str]]:
    """Render `members` into the SQL text: a prepared statement with bound values for them
    cannot use a partial index."""
    return [literal_column(f"'{member.value}'") for member in members]
