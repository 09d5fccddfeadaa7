"""Normalization of typed and pasted input."""

import re
import unicodedata

import phonenumbers

DEFAULT_PHONE_REGION = "IN"
MIN_FIRST_NAME_LETTER_COUNT = 2
NAME_WORD = re.compile(r"[^\s.]+\.?")
TITLE = re.compile(
    r"(adv|dr|er|kum|kumari|miss|mrs?|ms|prof|sh?ri|sh?rimati|smt"
    r"|कुमारी|श्रीमती|सुश्री|ಕುಮಾರಿ|ಶ್ರೀಮತಿ)\.?",
    re.IGNORECASE,
)
# Two capitals, no vowel, or a final dot: "AK", "ksr", "ಎಸ್.".
INITIALS = re.compile(r"[A-Z]{2}|[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]+|.+\.")

# Control characters, direction marks, zero-width spaces and blank fillers, which arrive with
# pasted text. NUL stays, so that validation refuses it. The joiners U+200C and U+200D stay after a
# non-ASCII character, where they shape Indic letters and emoji.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x01-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff]"
    r"|(?<![^\x00-\x7f\s])[\u200c\u200d]+"
)
# Unicode's general categories of controls, formats, separators and marks that need a base.
BLANK_CATEGORIES = frozenset({"Cc", "Cf", "Zs", "Zl", "Zp", "Mn"})
FORMAT_CATEGORY = "Cf"
DASH_CATEGORY = "Pd"

# Many Indian mobile ranges, and all North American ones, have the ambiguous type.
SMS_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)
# Bengaluru's 080 66 and 080 67 have the ambiguous type too, but no mobile carrier.
LANDLINE_PREFIXES = ("+918066", "+918067")

# A dot alone does not indicate a link: initials are often typed as in "K.S.Lakshmi".
LINK = re.compile(
    r"://|\bwww\.|\d\.\d+\.\d|\w\.\w{2,}[/?]"
    r"|\w\.(?:com|net|org|edu|gov|info|biz|app|dev|xyz|top|site|online|shop|store|club|link|live"
    r"|click|in|co|io|me|ly|gl|cc|to|tv|us|uk|ru|cn)\b",
    re.IGNORECASE,
)
LINK_PUNCTUATION = re.compile(r"(?<=[.:])(?=[^\W\d]|//)")


def normalize_line(text: str) -> str:
    """Return one line in NFC, with single spaces and without invisible characters."""
    line = " ".join(INVISIBLE_CHARACTERS.sub("", clear_if_blank(text)).split())
    return unicodedata.normalize("NFC", line)


def clear_if_blank(text: str) -> str:
    """Return `text` unchanged, or an empty string when none of it would be visible."""
    categories = map(unicodedata.category, INVISIBLE_CHARACTERS.sub("", text))
    return "" if BLANK_CATEGORIES.issuperset(categories) and "\x00" not in text else text


def normalize_code(text: str) -> str:
    """Return a code, plate or number in upper case and ASCII digits, without spaces and dashes."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).upper()
        if not character.isspace()
        and unicodedata.category(character) not in (FORMAT_CATEGORY, DASH_CATEGORY)
    )


def normalize_plate(text: str) -> str:
    return normalize_code(text).replace(".", "")


def normalize_phone(text: str) -> str:
    """Return the number in E.164, or raise ValueError."""
    # The parser would read letters as keypad digits or as an extension.
    if any(character.isalpha() for character in text):
        raise ValueError("phone must not contain letters")
    # A number pasted after a typed calling code can include a second calling code.
    _, plus_sign, digits = normalize_code(text).rpartition("+")
    try:
        number = phonenumbers.parse(plus_sign + digits, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("phone is not a valid number in its country")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def can_receive_sms(phone: str) -> bool:
    """`phone` must be in E.164."""
    number_type = phonenumbers.number_type(phonenumbers.parse(phone))
    return number_type in SMS_NUMBER_TYPES and not phone.startswith(LANDLINE_PREFIXES)


def contains_link(text: str) -> bool:
    return LINK.search(unicodedata.normalize("NFKC", text)) is not None


def break_links(text: str) -> str:
    """Insert a space into anything that a phone could show as a link, whatever its domain."""
    return LINK_PUNCTUATION.sub(" ", text)


def count_letters(text: str) -> int:
    return sum(character.isalpha() for character in text)


def get_first_name(full_name: str) -> str:
    """Return the first word that is not a title or initials: "Dr K. S. Lakshmi" gives "Lakshmi".

    The app's getFirstName has the same rule. Both are tested against first_names.json.
    """
    words: list[str] = [word for word in NAME_WORD.findall(full_name) if not TITLE.fullmatch(word)]
    if not words:
        return full_name
    return next(filter(_is_name_word, words), words[0].removesuffix("."))


def _is_name_word(word: str) -> bool:
    return count_letters(word) >= MIN_FIRST_NAME_LETTER_COUNT and not INITIALS.fullmatch(word)
