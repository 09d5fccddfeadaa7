from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema


class CheckInView(Schema):
    id: UUID
    driver: PersonView
    online: bool
    is_on_ride: bool
    taken_at: datetime
    # Each fetch of either photo is written to the audit log.
    selfie_url: str
    approved_selfie_url: str


class CheckInDecisionRequest(Schema):
    matches: StrictBool
