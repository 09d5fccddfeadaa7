"""The text that the server itself shows or sends to people."""

import json
from importlib.resources import files

from vahini.domain.enums import Language

TEMPLATES: dict[Language, dict[str, str]] = {
    language: json.loads(files("vahini").joinpath(f"data/messages.{language}.json").read_bytes())
    for language in Language
}


def render_message(language: Language, key: str, **values: object) -> str:
    return TEMPLATES[language][key].format(**values)
