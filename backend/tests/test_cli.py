import sys
from pathlib import Path

import pytest
from alembic import command
from click.testing import CliRunner

from tests.support.commands import run_command
from vahini.cli import cli
from vahini.database import create_migration_config

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


async def delete_operator(settings, operator):
    result = await run_command(settings, "delete-ops-user", "--phone", operator.phone)
    assert result.exit_code == 0, result.output


@pytest.mark.parametrize("secret_key", [None, "short", "a" * 64, "change-me-0123456789" * 2])
def test_serve_refuses_missing_or_placeholder_secret(secret_key):
    result = CliRunner().invoke(cli, ["serve"], env={"SECRET_KEY": secret_key})

    assert result.exit_code == 1
    assert "SECRET_KEY:" in result.output


def test_openapi_file_is_current():
    result = CliRunner().invoke(cli, ["export-openapi"])

    assert result.output == OPENAPI_PATH.read_text(), "run `npm run generate:api`"


def test_migrations_match_models(settings, capsys):
    config = create_migration_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert capsys.readouterr().out == "No new upgrade operations detected.\n"


async def test_create_ops_user_creates_operator(settings, operator):
    result = await run_command(
        settings, "create-ops-user", "--phone", "098765 01234", "--name", "Night Desk"
    )
    assert result.exit_code == 0, result.output

    [account] = (await operator.fetch_json("/ops/users?q=Night"))["items"]

    assert (account["phone"], account["role"]) == ("+919876501234", "ops")


async def test_create_ops_user_refuses_registered_number(settings, passenger):
    result = await run_command(
        settings, "create-ops-user", "--phone", passenger.phone, "--name", "Desk"
    )

    assert "already has an account with role=passenger" in result.output


async def test_delete_ops_user_revokes_session(settings, operator):
    await delete_operator(settings, operator)

    assert (await operator.get("/ops/users")).status_code == 401


async def test_delete_ops_user_closes_socket(settings, scenario, operator):
    socket = await scenario.open_socket(operator)

    await delete_operator(settings, operator)

    assert await socket.wait_for_close_code() == 4401


async def test_delete_ops_user_refuses_passenger(settings, passenger):
    result = await run_command(settings, "delete-ops-user", "--phone", passenger.phone)

    assert "has no account with role=ops" in result.output
