import asyncio
import json
from collections.abc import Coroutine
from datetime import datetime
from pathlib import Path
from typing import BinaryIO, TypeVar
from zoneinfo import ZoneInfo

import click
import uvicorn
from pydantic import TypeAdapter, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError

from vahini.adapters.clock import SystemClock
from vahini.app import create_api
from vahini.domain.text import normalize_phone
from vahini.errors import VahiniError
from vahini.logs import LOG_CONFIG
from vahini.main import UVICORN_OPTIONS
from vahini.messages import list_sms_templates
from vahini.schemas.fields import PersonName, check_mobile_number
from vahini.services.maps.map_import import import_map
from vahini.services.operations.exports import Export, ExportKind, write_export
from vahini.services.operations.staff import create_operator, delete_operator
from vahini.services.system.database_setup import is_database_migrated, prepare_database
from vahini.settings import DatabaseSettings, ProductionSettings, Settings

SettingsType = TypeVar("SettingsType", bound=BaseSettings)
Result = TypeVar("Result")

cli = click.Group(help="The Vahini server. Settings come from the environment.")
DAY = click.DateTime(["%Y-%m-%d"])


class ExportSettings(DatabaseSettings):
    time_zone: ZoneInfo = Settings.model_fields["time_zone"].default


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("\n".join(["Invalid settings:", *problems])) from error


def _parse_name(text: str) -> str:
    try:
        return TypeAdapter(PersonName).validate_python(text)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from error


def _parse_mobile_phone(text: str) -> str:
    return check_mobile_number(normalize_phone(text))


def _run_on_database(task: Coroutine[None, None, Result]) -> Result:
    try:
        return asyncio.run(task)
    except VahiniError as error:
        raise click.ClickException(error.message) from error
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Cannot use the database at DATABASE_URL: {reason}") from error


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database up to this release's schema."""
    _run_on_database(prepare_database(load_settings(DatabaseSettings).database_url))
    click.echo("The database is up to date.")


@cli.command("create-ops-user")
@click.option("--phone", prompt=True, type=_parse_mobile_phone, metavar="NUMBER")
@click.option("--name", prompt=True, type=_parse_name, metavar="NAME")
def create_ops_user(phone: str, name: str) -> None:
    """Create an operations account, which signs in like any other."""
    database_url = load_settings(DatabaseSettings).database_url
    _run_on_database(create_operator(database_url, phone, name, SystemClock().get_now()))
    click.echo(f"Created the operations account of {name}, {phone}.")


@cli.command("delete-ops-user")
@click.option("--phone", prompt=True, type=normalize_phone, metavar="NUMBER")
def delete_ops_user(phone: str) -> None:
    """Delete an operations account and sign it out on every phone."""
    database_url = load_settings(DatabaseSettings).database_url
    _run_on_database(delete_operator(database_url, phone, SystemClock().get_now()))
    click.echo(f"Deleted the operations account of {phone}.")


@cli.command("import-map")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_map_file(path: Path) -> None:
    """Replace the map with the OpenStreetMap extract at PATH (.osm.pbf, .osm or .osm.gz)."""
    database_url = load_settings(DatabaseSettings).database_url

    def report_progress(step: str) -> None:
        click.echo(f"{step}...", err=True)

    now = SystemClock().get_now()
    counts = _run_on_database(import_map(database_url, path, now, report_progress))
    click.echo(f"Streets: {counts.street_count:,}")
    click.echo(f"Turn restrictions: {counts.turn_restriction_count:,}")
    click.echo(f"Street names: {counts.places.street_name_count:,}")
    click.echo(f"Places: {counts.places.place_count:,}")
    click.echo("The map is imported. Running servers load it within seconds.")


@cli.command("export")
@click.argument("kind", type=click.Choice(ExportKind, case_sensitive=False))
@click.option("--from", "first_day", required=True, type=DAY, help="Inclusive, in TIME_ZONE.")
@click.option("--to", "last_day", required=True, type=DAY, help="Inclusive, in TIME_ZONE.")
@click.option(
    "--operator",
    "operator_phone",
    required=True,
    type=normalize_phone,
    metavar="NUMBER",
    help="The operations account that the audit log names.",
)
@click.option("--output", default="-", type=click.File("wb"), help="Default: standard output.")
def export_csv(
    kind: ExportKind, first_day: datetime, last_day: datetime, operator_phone: str, output: BinaryIO
) -> None:
    """Write the rides, ledger lines or audit log of a range of dates as CSV."""
    settings = load_settings(ExportSettings)
    try:
        export = Export(kind, first_day.date(), last_day.date(), settings.time_zone)
    except VahiniError as error:
        raise click.UsageError(error.message) from error
    now = SystemClock().get_now()
    _run_on_database(write_export(settings.database_url, operator_phone, export, output, now))


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True, envvar="HOST")
@click.option("--port", default=8000, show_default=True, envvar="PORT")
@click.option("--workers", "worker_count", default=1, show_default=True, type=click.IntRange(1))
def serve_api(host: str, port: int, worker_count: int) -> None:
    """Serve the API."""
    database_url = load_settings(ProductionSettings).database_url
    if not _run_on_database(is_database_migrated(database_url)):
        raise click.ClickException(
            "The database does not have this release's schema. Run `vahini migrate`."
        )
    uvicorn.run(
        "vahini.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        **UVICORN_OPTIONS,
    )


@cli.command("list-sms-templates")
@click.option("--public-url", required=True, envvar="PUBLIC_URL", metavar="URL")
def print_sms_templates(public_url: str) -> None:
    """Print the templates to register with the carriers (DLT)."""
    for name, template in list_sms_templates(public_url.rstrip("/")).items():
        click.echo(f"{name}\t{template}")


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI file."""
    click.echo(json.dumps(create_api().openapi(), indent=2))
