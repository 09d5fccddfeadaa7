from collections.abc import Iterable
from dataclasses import dataclass

from vahini.domain.incident import ContactAlertStatus
from vahini.domain.text import can_receive_sms

MAX_CONTACT_COUNT = 3
SUMMARY_PRECEDENCE = (ContactAlertStatus.SENT, ContactAlertStatus.QUEUED, ContactAlertStatus.FAILED)


@dataclass(frozen=True, slots=True)
class EmergencyContact:
    name: str | None
    phone: str
    shares_night_trips: bool = False

    @property
    def can_receive_sms(self) -> bool:
        """False only for a number that an earlier release accepted."""
        return can_receive_sms(self.phone)


@dataclass(frozen=True, slots=True)
class ContactAlert:
    """The delivery status of one contact's SOS SMS."""

    name: str | None
    phone: str
    status: ContactAlertStatus


def summarize_alerts(alerts: Iterable[ContactAlert]) -> ContactAlertStatus:
    """Return SENT if any SMS was sent, and FAILED only if all have failed."""
    statuses = (alert.status for alert in alerts)
    return min(statuses, key=SUMMARY_PRECEDENCE.index, default=ContactAlertStatus.NO_CONTACT)
