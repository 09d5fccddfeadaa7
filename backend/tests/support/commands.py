import asyncio

from click.testing import CliRunner

from vahini.cli import cli


async def run_command(settings, *arguments):
    environment = {"DATABASE_URL": settings.database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)
