"""Normalization of typed input. Each function raises ValueError for input it cannot accept."""

import unicodedata

import phonenumbers

DEFAULT_PHONE_REGION = "IN"


def normalize_phone(text: str) -> str:
    """Return the number in E.164."""
    # The parser would read letters as keypad digits or as an extension.
    if any(character.isalpha() for character in text):
        raise ValueError("phone must not contain letters")
    try:
        number = phonenumbers.parse(normalize_spacing(text), DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("phone is not a valid number in its country")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_digits(text: str) -> str:
    """Drop spaces and hyphens, and convert the digits of any script to ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if not character.isspace() and character != "-"
    )


def normalize_spacing(text: str) -> str:
    return " ".join(text.split())


def get_first_name(full_name: str) -> str:
    return full_name.partition(" ")[0]


def normalize_plate(text: str) -> str:
    return normalize_digits(text).upper()
