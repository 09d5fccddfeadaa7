"""CSV that Excel opens correctly, without phone numbers or exact points."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime, tzinfo

# Without it, Excel reads the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
REDACTED = "[removed]"

PERSONAL_DATA = re.compile(
    r"""
    (?P<kept> [0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12} | \b\d{4}-\d\d-\d\d\b )  # UUID, date
    | \d+\.\d{3,}                                    # A coordinate, to about 100 m or better
    | \d+\s*°[\d\s.'"\u2032\u2033]*                  # A coordinate in degrees and minutes
    | \+\d(?:[\s().-]{0,2}\d){7,14}                  # An international phone number
    | (?<!\d)(?:0091|91|0)?(?:\d[\s().-]{0,2}){9}\d(?!\d)  # An Indian phone number
    """,
    re.VERBOSE,
)
# Text that Excel would evaluate as a formula, or convert to a number, date or boolean.
CONVERTIBLE_TEXT = re.compile(
    r"\s*(?:[=+\-@\uff1d\uff0b\uff0d\uff20]|[\d(.][\d\s.,:/%e+()-]*$|(?:true|false)$)",
    re.IGNORECASE,
)


def format_text(text: str) -> str:
    redacted = PERSONAL_DATA.sub(lambda match: match["kept"] or REDACTED, text)
    return f"'{redacted}" if CONVERTIBLE_TEXT.match(redacted) else redacted


def _format_cell(value: object, time_zone: tzinfo) -> object:
    if isinstance(value, str):
        return format_text(value)
    if isinstance(value, datetime):
        # Excel does not recognize a time that has an offset.
        return value.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
    return value


def format_rows(rows: Iterable[Sequence[object]], time_zone: tzinfo) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([_format_cell(value, time_zone) for value in row] for row in rows)
    return buffer.getvalue()
