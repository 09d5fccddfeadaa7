"""`python -m dev.throwaway`: the dev server, on a new database that is dropped at exit."""

import signal
from pathlib import Path
from tempfile import TemporaryDirectory

import click

from dev.database import create_throwaway_database
from dev.server import exit_on_database_error, run_dev_server
from dev.settings import DevSettings
from vahini.cli import load_settings


@click.command()
def serve_throwaway_database() -> None:
    """Run the dev server on a new database of the PostgreSQL server that DATABASE_URL names."""
    settings = load_settings(DevSettings)
    # uvicorn raises SIGTERM again after its shutdown; the default action would skip the cleanup.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        exit_on_database_error(),
        create_throwaway_database(settings.database_url) as database_url,
        TemporaryDirectory(prefix="vahini-uploads-") as upload_directory,
    ):
        overrides = {"database_url": database_url, "upload_directory": Path(upload_directory)}
        run_dev_server(settings.model_copy(update=overrides))


if __name__ == "__main__":
    serve_throwaway_database()
