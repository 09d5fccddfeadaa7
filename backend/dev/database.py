from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, text

from vahini.database import CONNECT_TIMEOUT_S, parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///vahini_dev"


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database of the server that `database_url` names."""
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )


@contextmanager
def create_throwaway_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"vahini_test_{uuid4().hex}"
    url = parse_database_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
