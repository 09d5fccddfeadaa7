from dataclasses import dataclass
from uuid import UUID

GUEST_MATCH_KEY = "guest_matched"
# To the booker, unless the text with GUEST_MATCH_KEY is sent.
GUEST_FALLBACK_KEY = "guest_not_texted"
NIGHT_KEY = "night_to_contact"
SOS_KEY = "sos_to_contact"
SOS_UPDATE_KEYS = ("sos_marked_safe", "sos_resolved")


@dataclass(frozen=True, slots=True)
class SmsSubject:
    """The subject of a queued SMS: its template `key`, and the `id` of a ride, incident or user."""

    key: str
    id: UUID
