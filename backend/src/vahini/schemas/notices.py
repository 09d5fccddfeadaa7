from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from vahini.domain.enums import NoticeKind
from vahini.schemas.base import Schema


class NoticeRideView(Schema):
    pickup_area: str
    drop_area: str
    is_completed_by_operations: bool


class NoticeView(Schema):
    id: UUID
    kind: NoticeKind
    # Set where the kind has one: a rejection's or suspension's reason; a fare or a fee.
    reason: str | None
    amount: float | None
    ride_id: UUID | None
    ticket_id: UUID | None
    scheduled_ride_id: UUID | None
    pickup_at: datetime | None
    # The ride of the notice, or of its ticket.
    ride: NoticeRideView | None
    # For a participant, the other one in `ride`, or the driver who reserved the scheduled ride.
    # For operations, the user whom the notice is about.
    person_name: str | None
    created_at: datetime
    read_at: datetime | None


class UnreadCountView(Schema):
    unread_count: int


class NoticesReadRequest(Schema):
    # The newest notice that the user has seen: it and all older ones become read.
    until: AwareDatetime
