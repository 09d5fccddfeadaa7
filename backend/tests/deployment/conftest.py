import io
import json
import logging

import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr

from vahini.logs import create_formatter

TOKEN = "fedcba9876543210" * 2


@pytest.fixture
def fetch_metric(client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "metrics_token", SecretStr(TOKEN))

    async def fetch_value(name):
        response = await client.get("/metrics", headers={"Authorization": f"Bearer {TOKEN}"})
        families = text_string_to_metric_families(response.text)
        return {family.name: family.samples[0].value for family in families}[name]

    return fetch_value


@pytest.fixture
def read_entries(caplog):
    caplog.set_level(logging.INFO, "vahini")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(create_formatter())
    logging.root.addHandler(handler)
    yield lambda: [json.loads(line) for line in handler.stream.getvalue().splitlines()]
    logging.root.removeHandler(handler)
