import re
from pathlib import Path

from vahini.settings import ProductionSettings

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"
UVICORN_SETTINGS = {"host", "port", "forwarded_allow_ips"}


def test_example_file_lists_every_setting():
    names = re.findall(r"^(?:# )?(\w+)=", EXAMPLE_PATH.read_text().lower(), re.MULTILINE)

    assert set(names) == ProductionSettings.model_fields.keys() | UVICORN_SETTINGS
