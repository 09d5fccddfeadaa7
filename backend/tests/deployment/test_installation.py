"""Run with `pytest -m installation`. The git install takes the last commit, not the work tree."""

import subprocess
import sys
from pathlib import Path

import pytest

from benchmarks.harness import create_deployment
from tests.support.production import run_production_server

BACKEND_DIRECTORY = Path(__file__).parents[2]

pytestmark = pytest.mark.installation


def build_wheel(output_directory):
    command = [sys.executable, "-m", "pip", "wheel", "--no-deps", "-w", output_directory]
    subprocess.run([*command, BACKEND_DIRECTORY], check=True)
    return next(output_directory.glob("*.whl"))


def get_git_url(_output_directory):
    return f"git+{BACKEND_DIRECTORY.parent.as_uri()}#subdirectory=backend"


@pytest.fixture(params=[build_wheel, get_git_url], ids=["wheel", "git"])
def executable(request, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    subprocess.run([sys.executable, "-m", "venv", "venv"], check=True)
    subprocess.run(["venv/bin/pip", "install", request.param(tmp_path)], check=True)
    return tmp_path / "venv/bin/vahini"


async def test_installed_server_completes_ride(executable):
    with create_deployment(executable=executable) as deployment:
        async with run_production_server(deployment) as server:
            ride = await server.create_paid_ride()

            assert (await ride.fetch_view())["status"] == "completed"
