import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from psycopg.errors import InsufficientPrivilege
from sqlalchemy.exc import DBAPIError, OperationalError

from dev.app import create_dev_app
from dev.seed import TEST_ACCOUNTS
from dev.settings import DevSettings
from vahini.main import UVICORN_OPTIONS
from vahini.services.system.database_setup import prepare_database

DATABASE_URL_HINT = "set DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/vahini_dev"


def run_dev_server(settings: DevSettings) -> None:
    """Migrate the database, which must exist, and serve until interrupted."""
    asyncio.run(prepare_database(settings.database_url))
    print_test_logins(settings.port)
    # Every interface, so that a phone on the same network can connect.
    uvicorn.run(
        create_dev_app(settings),
        host="0.0.0.0",
        port=settings.port,
        log_level="warning",
        **UVICORN_OPTIONS,
    )


def print_test_logins(port: int) -> None:
    lines = [
        f"Vahini dev server: http://localhost:{port}",
        "Test logins (one tap in the preview; on a phone, the code is printed here):",
        *(f"  {account.role:<9}  {account.phone}  {account.name}" for account in TEST_ACCOUNTS),
    ]
    print("\n".join(lines), flush=True)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Replace the traceback of a database set-up problem with one line of advice."""
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, InsufficientPrivilege):
            sys.exit(
                f"PostgreSQL refused ({str(error.orig).splitlines()[0]}): "
                f"run `ALTER ROLE <user> CREATEDB` as its superuser, or {DATABASE_URL_HINT}"
            )
        if isinstance(error, OperationalError):
            sys.exit(describe_connection_failure(str(error.orig)))
        raise


def describe_connection_failure(message: str) -> str:
    # libpq gives no SQLSTATE for a failed connection. A server that answers and refuses does so
    # with FATAL, or by asking for a password that the URL lacks.
    if "FATAL" in message or "no password supplied" in message:
        reason = " ".join(message.splitlines()[0].rpartition("failed:")[2].split())
        return (
            f"PostgreSQL refused the login ({reason}): "
            f"run `sudo -u postgres createuser --createdb $USER`, or {DATABASE_URL_HINT}"
        )
    return f"PostgreSQL is unreachable: start it, or {DATABASE_URL_HINT}"
