"""A document is valid through the whole of its `valid_until` date, in local time."""

from datetime import date, datetime, time, timedelta, tzinfo
from enum import StrEnum

FIRST_REMINDER_LEAD = timedelta(days=30)
SECOND_REMINDER_LEAD = timedelta(days=7)


class DocumentStatus(StrEnum):
    NOT_RECORDED = "not_recorded"
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


class RenewalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Superseded by a newer photo or a newly recorded date.
    REPLACED = "replaced"


def get_document_status(valid_until: date | None, today: date) -> DocumentStatus:
    if valid_until is None:
        return DocumentStatus.NOT_RECORDED
    if valid_until < today:
        return DocumentStatus.EXPIRED
    if valid_until <= today + FIRST_REMINDER_LEAD:
        return DocumentStatus.EXPIRING
    return DocumentStatus.VALID


def calculate_expiry_time(valid_until: date, time_zone: tzinfo) -> datetime:
    return datetime.combine(valid_until + timedelta(days=1), time.min, time_zone)


def list_reminder_times(valid_until: date, time_zone: tzinfo) -> list[datetime]:
    """In ascending order. The last one announces the expiry itself."""
    return [
        datetime.combine(valid_until - FIRST_REMINDER_LEAD, time.min, time_zone),
        datetime.combine(valid_until - SECOND_REMINDER_LEAD, time.min, time_zone),
        calculate_expiry_time(valid_until, time_zone),
    ]
