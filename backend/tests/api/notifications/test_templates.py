import pytest
from click.testing import CliRunner

from vahini.cli import cli
from vahini.domain.enums import Language
from vahini.messages import render_message

# The longest PUBLIC_URL that docs/deployment.md allows for: 30 characters.
URL = f"https://rides.long-example.com/trip?t={'t' * 24}"
LONGEST_VALUES = {
    "name": "N" * 50,
    "driver": "D" * 50,
    "guest": "G" * 50,
    "code": "1234",
    "vehicle": "V" * 50,
    "plate": "P" * 12,
    "place": "L" * 200,
    "source": "S" * 30,
    "coordinates": "12.97190, 77.64120",
    "pressed_at": "11/01/2027 10:00",
    "position_at": "11/01/2027 09:40",
    "emergency_number": "112",
}


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize(
    "key",
    [
        "sos_to_contact",
        "sos_with_position_time",
        "sos_without_position",
        "night_to_contact",
        "low_battery_to_contact",
        "guest_matched",
        "guest_safety_check",
        "guest_left_pickup",
        "sos_for_guest",
    ],
)
def test_link_is_within_first_160_characters(language, key):
    assert URL in render_message(language, key, url=URL, **LONGEST_VALUES)[:160]


def test_variable_is_truncated_to_30_characters():
    text = render_message(Language.ENGLISH, "reached_safely_to_contact", name="N" * 50)

    assert text == f"Vahini: {'N' * 30} has reached safely."


def test_link_in_variable_is_broken():
    text = render_message(
        Language.ENGLISH, "reached_safely_to_contact", name="http://prize.example"
    )

    assert text == "Vahini: http: //prize. example has reached safely."


def test_command_lists_template_with_token_as_variable():
    result = CliRunner().invoke(cli, ["list-sms-templates", "--public-url", "https://vahini.test"])

    assert (
        "en.night_to_contact\tVahini: {#var#} has started a night ride."
        " Follow live: https://vahini.test/trip?t={#var#} Vehicle: {#var#}."
    ) in result.output.splitlines()
