"""Incident views and requests for operations."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from vahini.domain.incident import IncidentEventKind, IncidentType, Priority
from vahini.domain.ride_status import RideStatus
from vahini.schemas.accounts import EmergencyContactView, PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import MessageText
from vahini.schemas.pings import PositionView
from vahini.schemas.places import Coordinates
from vahini.schemas.rides import GuestView, RideView
from vahini.schemas.safety import LocationView, SosView
from vahini.schemas.support import TicketMessageRequest


class IncidentPersonView(PersonView):
    phone: str
    emergency_contacts: list[EmergencyContactView]
    # These two describe the first contact.
    emergency_contact_name: str | None
    emergency_contact_phone: str | None


class IncidentNoteView(Schema):
    id: UUID
    author: PersonView
    text: str
    at: datetime


class IncidentEventView(Schema):
    version: int
    kind: IncidentEventKind
    # When the server recorded the event.
    at: datetime
    actor: PersonView | None
    incident_type: IncidentType | None
    pressed_at: datetime | None
    position: Coordinates | None
    place_label: str | None
    plate: str | None
    text: str | None


class CurrentVehicleView(Schema):
    ride_id: UUID
    plate: str
    vehicle_model: str
    driver: IncidentPersonView
    position: PositionView | None


class IncidentView(SosView):
    """Positions send no events: poll them. They are null once the incident is resolved."""

    version: int
    # 0 SOS, 1 urgent, 2 low.
    priority: Priority
    # When the server received the alarm of `raised_at`.
    received_at: datetime
    # The first person to call, unless this is the booker of `guest`.
    reporter: IncidentPersonView
    # The traveller of the incident's ride. If `reporter` is the booker, the guest is the first to
    # call, the reporter's locations are the guest's, and the guest's events have no actor.
    guest: GuestView | None
    # `contact_alert_status` is then that of the SMS to the booker.
    is_raised_by_guest: bool
    owner: PersonView | None
    resolved_at: datetime | None

    # These three are null for a driver without a ride.
    other_party: IncidentPersonView | None
    ride_status: RideStatus | None
    route_polyline: str | None

    # The vehicle of the incident's ride, also after that ride has ended.
    plate: str
    position: PositionView | None
    position_label: str | None
    # Set when the passenger who raised an SOS now has another active ride.
    current_vehicle: CurrentVehicleView | None

    # The newest position that the reporter's own phone has sent.
    reporter_position: Coordinates | None
    reporter_location: LocationView | None
    # The reporter's current location; once resolved, the location of the last alarm.
    place_label: str


class IncidentDetailView(IncidentView):
    ride: RideView | None
    # Oldest first.
    events: list[IncidentEventView]
    notes: list[IncidentNoteView]


class NoteRequest(TicketMessageRequest):
    pass


class ResolutionRequest(Schema):
    # The version that the operator has read. Default: that of the operator's own newest event,
    # or 1. A later alarm refuses the request with `incident_changed`.
    version: Annotated[int, Field(ge=1)] | None = None
    # An optional closing note.
    request_id: UUID = Field(default_factory=uuid4)
    text: MessageText | None = None
