"""User-facing text that the server renders or sends."""

import json
from collections import defaultdict
from datetime import date, datetime, tzinfo
from importlib.resources import files

from vahini.domain.enums import Language, VehicleColour
from vahini.domain.text import break_links

# Indian carriers deliver only texts that match a registered (DLT) template.
MAX_VARIABLE_LENGTH = 30
DLT_VARIABLE = "{#var#}"
# Shown in the app, or used as a variable. Every other key is an SMS.
NON_SMS_KEY_PREFIXES = ("deleted_", "suspended_", "source_", "colour_", "name_of_")

TEMPLATES: dict[Language, dict[str, str]] = {
    language: json.loads(files("vahini").joinpath(f"data/messages.{language}.json").read_bytes())
    for language in Language
}


def render_message(language: Language, key: str, *, url: str = "", **values: object) -> str:
    """`url` stays whole: its token is the variable, and the rest is part of the template."""
    variables = {name: _format_variable(value) for name, value in values.items()}
    return TEMPLATES[language][key].format(url=url, **variables)


def format_sms_time(at: datetime, time_zone: tzinfo) -> str:
    """Include the date, because an SMS can arrive late. Digits need no translation."""
    return f"{at.astimezone(time_zone):%d/%m/%Y %H:%M}"


def format_sms_date(local_date: date) -> str:
    return f"{local_date:%d/%m/%Y}"


def describe_vehicle(language: Language, model: str, colour: VehicleColour | None) -> str:
    """The colour comes first, so that truncating a long variable cannot remove it."""
    if colour in (None, VehicleColour.OTHER):
        return model
    return f"{render_message(language, f'colour_{colour}')} {model}"


def _format_variable(value: object) -> str:
    return break_links(str(value))[:MAX_VARIABLE_LENGTH].rstrip()


def list_sms_templates(public_url: str) -> dict[str, str]:
    """Return every SMS in the form that a DLT portal takes, by `language.key`."""
    variables = defaultdict(lambda: DLT_VARIABLE, url=f"{public_url}/trip?t={DLT_VARIABLE}")
    return {
        f"{language}.{key}": template.format_map(variables)
        for language, templates in TEMPLATES.items()
        for key, template in templates.items()
        if not key.startswith(NON_SMS_KEY_PREFIXES)
    }
