from datetime import datetime
from typing import Self
from uuid import UUID

from vahini.domain.incident import ContactAlertStatus, IncidentStatus, IncidentType
from vahini.domain.location import LocationSource
from vahini.schemas.base import Schema
from vahini.schemas.pings import DeviceTime
from vahini.schemas.places import Coordinates
from vahini.schemas.safety_checks import SafetyCheckView


class SosRequest(Schema):
    # When SOS was pressed. An alert that was queued offline is accepted however late it arrives.
    raised_at: DeviceTime | None = None
    # The position of the caller's own phone, and when it was measured (default: `raised_at`).
    position: Coordinates | None = None
    position_at: DeviceTime | None = None


class SafeAnswerRequest(Schema):
    # When "I'm safe now" was tapped. An answer that was queued offline covers no later press.
    marked_at: DeviceTime | None = None


class ContactAlertView(Schema):
    name: str | None
    phone: str
    status: ContactAlertStatus


class SosView(Schema):
    """`status=acknowledged` means that an operator has acknowledged the incident."""

    id: UUID
    # Null for a driver without a ride.
    ride_id: UUID | None
    incident_type: IncidentType
    status: IncidentStatus
    created_at: datetime
    # The newest press; for another type of incident, the newest alarm.
    raised_at: datetime
    contact_alerts: list[ContactAlertView]
    # `sent` if any of `contact_alerts` was sent, and `failed` only if all have failed.
    contact_alert_status: ContactAlertStatus
    marked_safe_at: datetime | None
    # The first name of the guest whom a booker's SOS is about.
    guest_name: str | None = None

    def omit_contact_alerts(self) -> Self:
        """For the guest's page: a share link never reveals a phone number."""
        return self.model_copy(update={"contact_alerts": []})


class SafetyStateView(Schema):
    # The ride for which SOS can be raised now. `sos_available_until` is null while it is active.
    sos_ride_id: UUID | None
    sos_available_until: datetime | None
    # Until when a driver who has gone offline can call POST /driver/sos.
    ride_free_sos_until: datetime | None
    # The caller's unresolved SOS, whatever its ride.
    sos: SosView | None
    check: SafetyCheckView | None


class LocationView(Coordinates):
    """A person's last known location. `at` is null for a booked stop."""

    label: str
    source: LocationSource
    at: datetime | None


class ShareLinkView(Schema):
    url: str


class ShareStateView(Schema):
    active_link_count: int


class BatteryHandoverView(Schema):
    # True if at least one contact is texted.
    was_contact_texted: bool
