import json
from pathlib import Path

import pytest

from vahini.domain.text import (
    can_receive_sms,
    contains_link,
    get_first_name,
    normalize_code,
    normalize_line,
    normalize_phone,
    normalize_plate,
)


@pytest.mark.parametrize(
    ("typed_text", "expected_line"),
    [
        ("Asha\u00a0\n Rao", "Asha Rao"),
        ("\ufeffAsha\u200b \u200dRao\u200c", "Asha Rao"),
        ("\u202eAsha\x1b", "Asha"),
        ("Zoe\u0308", "Zo\u00eb"),
        ("\u0c95\u0cc6\u0cc2\u0cd5", "\u0c95\u0ccb"),
        ("\u3164\u200d\ufe0f", ""),
    ],
    ids=["spacing", "zero width", "controls", "Latin NFD", "Kannada NFD", "blank"],
)
def test_line_is_normalized(typed_text, expected_line):
    assert normalize_line(typed_text) == expected_line


@pytest.mark.parametrize("text", ["ಪಿಕಪ್\u200cಗೆ", "👩\u200d👧"])
def test_line_keeps_joiner_that_shapes_text(text):
    assert normalize_line(text) == text


@pytest.mark.parametrize(
    "typed_code", ["ka–05–ak", "KA05\u200bAK", "\u200eKA 05 AK", "ＫＡ０５ＡＫ", "ka೦೫ak"]
)
def test_code_is_normalized(typed_code):
    assert normalize_code(typed_code) == "KA05AK"


@pytest.mark.parametrize(
    "typed_phone",
    [
        "\u202a+91 98765\u201101234\u202c",
        "+91\u200e 98765\u200e 01234",
        "(+91) 98765.01234",
        "+91 098765 01234",
        "0091 9876501234",
        "+91 +91 98765 01234",
        "📞 9876501234",
    ],
)
def test_pasted_phone_is_normalized(typed_phone):
    assert normalize_phone(typed_phone) == "+919876501234"


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    json.loads(Path(__file__).with_name("first_names.json").read_text(encoding="utf-8")),
)
def test_first_name_skips_initials_and_titles(full_name, expected_name):
    assert get_first_name(full_name) == expected_name


@pytest.mark.parametrize(
    "phone", ["+919876501234", "+918073123456", "+917760123456", "+12025550123"]
)
def test_mobile_number_can_receive_sms(phone):
    assert can_receive_sms(phone)


@pytest.mark.parametrize(
    "phone", ["+918022221111", "+918067123456", "+9118004251111", "+9118602001234", "+442079460000"]
)
def test_landline_and_service_number_cannot_receive_sms(phone):
    assert not can_receive_sms(phone)


@pytest.mark.parametrize(
    "name",
    [
        "https://prize",
        "www.prize.example",
        "Asha PRIZE.COM",
        "t.me/prize",
        "prize.example/a",
        "10.0.0.1",
        "prize\uff0ecom",
    ],
)
def test_link_is_found_in_name(name):
    assert contains_link(name)


@pytest.mark.parametrize(
    "name", ["K.S.Lakshmi", "Dr.Indira", "S.Meena", "Asha D/o K.Rao", "ಕೆ.ಲಕ್ಷ್ಮಿ"]
)
def test_initials_are_not_a_link(name):
    assert not contains_link(name)


def test_normalize_plate_removes_dots():
    assert normalize_plate("ka.01.AB.1234") == "KA01AB1234"
