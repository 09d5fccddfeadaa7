"""Input rules, each declared once."""

from collections.abc import Callable
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from vahini.domain.text import (
    can_receive_sms,
    clear_if_blank,
    contains_link,
    count_letters,
    normalize_code,
    normalize_line,
    normalize_phone,
    normalize_plate,
)

# PostgreSQL cannot store NUL in text.
WITHOUT_NUL = r"^[^\x00]*$"


def _normalize_first(normalize: Callable[[str], str]) -> BeforeValidator:
    """Apply `normalize` ahead of the constraints, and leave other types for them to reject."""
    return BeforeValidator(lambda value: normalize(value) if isinstance(value, str) else value)


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=WITHOUT_NUL
    )


def check_mobile_number(phone: str) -> str:
    if not can_receive_sms(phone):
        raise PydanticCustomError("not_mobile_number", "phone cannot receive SMS")
    return phone


def _check_no_link(name: str) -> str:
    if contains_link(name):
        raise PydanticCustomError("link_in_name", "name must not contain a link")
    return name


def _check_has_letter(name: str) -> str:
    if count_letters(name) == 0:
        raise ValueError("name must contain a letter")
    return name


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Phone = Annotated[str, constrain_text(1, 40), AfterValidator(normalize_phone)]
MobilePhone = Annotated[Phone, AfterValidator(check_mobile_number)]
PersonName = Annotated[
    str,
    constrain_text(2, 50),
    _normalize_first(normalize_line),
    AfterValidator(_check_no_link),
    AfterValidator(_check_has_letter),
]
PlaceLabel = Annotated[str, constrain_text(1, 200), _normalize_first(normalize_line)]
SearchQuery = Annotated[str, constrain_text(0, 100), _normalize_first(normalize_line)]
Comment = Annotated[str, constrain_text(0, 500), _normalize_first(clear_if_blank)]
SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), _normalize_first(normalize_code)]
RideCode = Annotated[str, Field(pattern=r"^[0-9]{4}$"), _normalize_first(normalize_code)]
Plate = Annotated[str, Field(pattern=r"^[A-Z0-9]{4,12}$"), _normalize_first(normalize_plate)]
ShortName = Annotated[str, constrain_text(1, 50), _normalize_first(normalize_line)]
ContactName = Annotated[ShortName, AfterValidator(_check_no_link)]
Reason = Annotated[str, constrain_text(1, 500), _normalize_first(clear_if_blank)]
ChatText = Annotated[str, constrain_text(1, 500), _normalize_first(clear_if_blank)]
MessageText = Annotated[str, constrain_text(1, 2000), _normalize_first(clear_if_blank)]
Rupees = Annotated[Decimal, Field(ge=0, le=5000, decimal_places=2)]
