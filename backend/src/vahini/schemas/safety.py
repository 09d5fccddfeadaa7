from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from vahini.domain.incident import ContactAlertStatus, IncidentStatus, IncidentType, Priority
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.pings import PositionView
from vahini.schemas.places import Coordinates
from vahini.schemas.rides import RideView
from vahini.schemas.support import TicketMessageRequest


class SosRequest(Schema):
    # When she pressed SOS. An alert that was queued offline is accepted however late it arrives.
    raised_at: AwareDatetime | None = None
    # Her own phone's position.
    position: Coordinates | None = None


class SosView(Schema):
    """`status=acknowledged` means that the safety team has seen it."""

    id: UUID
    ride_id: UUID
    incident_type: IncidentType
    status: IncidentStatus
    created_at: datetime
    contact_alert_status: ContactAlertStatus
    marked_safe_at: datetime | None


class SafetyCheckView(Schema):
    id: UUID
    ride_id: UUID
    trigger: IncidentType
    created_at: datetime
    # An incident opens at this time. The check can still be answered afterwards.
    expires_at: datetime


class SafetyStateView(Schema):
    # The ride for which she can raise SOS now. `sos_available_until` is null while it is active.
    sos_ride_id: UUID | None
    sos_available_until: datetime | None
    # Her unresolved SOS.
    sos: SosView | None
    check: SafetyCheckView | None


class ShareLinkView(Schema):
    url: str


class ShareStateView(Schema):
    active_link_count: int


class BatteryHandoverView(Schema):
    was_contact_texted: bool


class IncidentPersonView(PersonView):
    phone: str
    emergency_contact_name: str | None
    emergency_contact_phone: str | None


class IncidentNoteView(Schema):
    id: UUID
    author: PersonView
    text: str
    at: datetime


class IncidentView(SosView):
    # 0 SOS, 1 urgent, 2 low.
    priority: Priority
    # The first person to call.
    reporter: IncidentPersonView
    other_party: IncidentPersonView
    plate: str
    owner: PersonView | None
    resolved_at: datetime | None
    route_polyline: str | None
    # The vehicle's position, while the incident is unresolved. It sends no events: poll it.
    position: PositionView | None
    # Where her own phone was when she raised SOS.
    reporter_position: Coordinates | None
    # The name of the place nearest to where the incident began.
    place_label: str


class IncidentDetailView(IncidentView):
    ride: RideView
    notes: list[IncidentNoteView]


class NoteRequest(TicketMessageRequest):
    pass
