import asyncio
import json
from typing import TypeVar

import click
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError

from vahini.app import create_api
from vahini.main import UVICORN_OPTIONS
from vahini.services.database_setup import prepare_database
from vahini.settings import DatabaseSettings, ProductionSettings

SettingsType = TypeVar("SettingsType", bound=BaseSettings)

cli = click.Group(help="The Vahini server. Settings come from the environment.")


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(["Invalid settings:", *problems])) from error


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database up to this release's schema."""
    try:
        asyncio.run(prepare_database(load_settings(DatabaseSettings).database_url))
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Cannot use the database at DATABASE_URL: {reason}") from error
    click.echo("The database is up to date.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True, envvar="HOST")
@click.option("--port", default=8000, show_default=True, envvar="PORT")
@click.option("--workers", "worker_count", default=1, show_default=True, type=click.IntRange(1))
def serve_api(host: str, port: int, worker_count: int) -> None:
    """Serve the API."""
    load_settings(ProductionSettings)
    uvicorn.run(
        "vahini.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        **UVICORN_OPTIONS,
    )


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI file."""
    click.echo(json.dumps(create_api().openapi(), indent=2))
