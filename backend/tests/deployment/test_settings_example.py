import re
from pathlib import Path

import pytest
from click.testing import CliRunner

from vahini.cli import cli
from vahini.settings import ProductionSettings

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"
UVICORN_SETTINGS = {"host", "port", "forwarded_allow_ips"}


def test_example_file_lists_every_setting():
    names = re.findall(r"^(?:# )?(\w+)=", EXAMPLE_PATH.read_text().lower(), re.MULTILINE)

    assert set(names) == ProductionSettings.model_fields.keys() | UVICORN_SETTINGS


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "https://rides.example.com"),
        ("PUBLIC_URL", "https://Example.org:8443/rides"),
        ("SMTP_HOST", "smtp.example.com"),
        ("SMTP_SENDER", "Vahini <vahini@example.net>"),
        ("SMS_GATEWAY_DOMAIN", "sms.example"),
    ],
)
def test_serve_refuses_example_host(name, value):
    result = CliRunner().invoke(cli, ["serve"], env={name: value, "SECRET_KEY": None})

    assert f"{name}: Value error, names an example host" in result.output


@pytest.mark.parametrize("host", ["smtp.counterexample.com", "example.company.in"])
def test_host_that_only_contains_example_is_valid(host):
    result = CliRunner().invoke(cli, ["serve"], env={"SMTP_HOST": host, "SECRET_KEY": None})

    assert "SMTP_HOST" not in result.output
