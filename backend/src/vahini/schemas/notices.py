from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from vahini.domain.enums import NoticeKind
from vahini.schemas.base import Schema


class NoticeView(Schema):
    id: UUID
    kind: NoticeKind
    # Set where the kind has one: a rejection's or suspension's reason; a fare or a fee.
    reason: str | None
    amount: float | None
    ride_id: UUID | None
    ticket_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class UnreadCountView(Schema):
    unread_count: int


class NoticesReadRequest(Schema):
    # The newest notice that she has seen: it and all older ones become read.
    until: AwareDatetime
