from datetime import datetime
from uuid import UUID

from vahini.domain.incident import IncidentType
from vahini.schemas.base import Schema


class SafetyCheckView(Schema):
    id: UUID
    ride_id: UUID
    trigger: IncidentType
    plate: str
    # The first name of the guest whom the check is about.
    guest_name: str | None = None
    created_at: datetime
    # An incident opens at this time. The check can still be answered afterwards.
    expires_at: datetime


class OkayAnswer(Schema):
    # The check that was on screen. Default: the ride's check that expires next.
    check_id: UUID | None = None


class InVehicleAnswer(Schema):
    is_in_vehicle: bool
