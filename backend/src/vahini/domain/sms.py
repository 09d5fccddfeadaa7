from dataclasses import dataclass
from uuid import UUID

SOS_KEY = "sos_to_contact"
SOS_UPDATE_KEYS = ("sos_marked_safe", "sos_resolved")


@dataclass(frozen=True, slots=True)
class SmsSubject:
    """What a queued text states: its template's `key`, about the ride, incident or user `id`."""

    key: str
    id: UUID
