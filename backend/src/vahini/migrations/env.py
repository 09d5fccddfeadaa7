import os
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from vahini.database import parse_database_url
from vahini.models.base import Base, TypedJson


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep application types out of migrations, which must outlive them."""
    return "postgresql.JSONB()" if kind == "type" and isinstance(item, TypedJson) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
