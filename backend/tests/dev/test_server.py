import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from dev.database import connect_to_server, create_database_if_missing, create_throwaway_database
from dev.server import describe_connection_failure, exit_on_database_error
from vahini.database import parse_database_url

HINT = "or set DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/vahini_dev"


def count_databases(server_url, database_url):
    query = text("SELECT count(*) FROM pg_database WHERE datname = :name")
    with connect_to_server(server_url) as connection:
        return connection.scalar(query, {"name": parse_database_url(database_url).database})


def test_unreachable_database_exits_with_one_line(tmp_path):
    with pytest.raises(SystemExit) as exit_info, exit_on_database_error():
        create_database_if_missing(f"postgresql:///vahini_dev?host={tmp_path}")

    assert exit_info.value.code == f"PostgreSQL is unreachable: start it, {HINT}"


def test_refused_login_names_reason_and_remedy():
    message = 'connection to server on socket "/s" failed: FATAL:  role "asha" does not exist\n'

    assert describe_connection_failure(message) == (
        'PostgreSQL refused the login (FATAL: role "asha" does not exist): '
        f"run `sudo -u postgres createuser --createdb $USER`, {HINT}"
    )


def test_role_without_createdb_exits_with_remedy():
    cause = InsufficientPrivilege("permission denied to create database")

    with pytest.raises(SystemExit, match="ALTER ROLE <user> CREATEDB"), exit_on_database_error():
        raise ProgrammingError("CREATE DATABASE", None, cause)


def test_existing_database_is_not_created_again(server_url, settings):
    create_database_if_missing(settings.database_url)

    assert count_databases(server_url, settings.database_url) == 1


def test_throwaway_database_is_dropped_at_exit(server_url):
    with create_throwaway_database(server_url) as database_url:
        assert count_databases(server_url, database_url) == 1

    assert count_databases(server_url, database_url) == 0
