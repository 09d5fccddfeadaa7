"""`python -m dev`: the dev server, on a database that is created if it is missing."""

import click

from dev.database import create_database_if_missing
from dev.server import exit_on_database_error, run_dev_server
from dev.settings import DevSettings
from vahini.cli import load_settings


@click.command()
def serve_dev_database() -> None:
    """Run the dev server. Reads PORT, DATABASE_URL and SIMULATED_DRIVER_COUNT."""
    settings = load_settings(DevSettings)
    with exit_on_database_error():
        create_database_if_missing(settings.database_url)
        run_dev_server(settings)


if __name__ == "__main__":
    serve_dev_database()
