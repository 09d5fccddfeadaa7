"""The module of the `vahini` script.

Each worker process imports it again before it can answer its supervisor, so it imports nothing.
"""


def run_cli() -> None:
    from vahini.cli import cli

    cli()
