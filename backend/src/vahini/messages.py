"""The text that the server itself shows or sends to people."""

import json
from importlib.resources import files

TEMPLATES: dict[str, str] = json.loads(
    files("vahini").joinpath("data/messages.en.json").read_bytes()
)


def render_message(key: str, **values: object) -> str:
    return TEMPLATES[key].format(**values)
