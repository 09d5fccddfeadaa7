from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from vahini.domain.enums import ReportReason, ReportStatus, TicketCategory, TicketStatus
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import MessageText


class TicketMessageRequest(Schema):
    # Chosen by the client, so that a retry after a timeout stores nothing twice.
    request_id: UUID = Field(default_factory=uuid4)
    text: MessageText


class TicketRequest(TicketMessageRequest):
    category: TicketCategory
    ride_id: UUID | None = None


class TicketMessageView(Schema):
    id: UUID
    author_id: UUID
    is_from_support: bool
    text: str
    at: datetime


class TicketSummaryView(Schema):
    id: UUID
    user_id: UUID
    user: PersonView
    ride_id: UUID | None
    category: TicketCategory
    status: TicketStatus
    created_at: datetime
    updated_at: datetime
    last_message_preview: str
    is_awaiting_support: bool


class TicketView(TicketSummaryView):
    messages: list[TicketMessageView]


class ReportRequest(Schema):
    reason: ReportReason
    text: MessageText


class ReportView(Schema):
    id: UUID
    ride_id: UUID
    reporter_id: UUID
    reason: ReportReason
    text: str
    status: ReportStatus
    created_at: datetime


class ReportDetailView(ReportView):
    reporter: PersonView
    reported_user: PersonView


class ReportDecisionRequest(Schema):
    status: Literal[ReportStatus.ACTIONED, ReportStatus.DISMISSED]
    # The status that the operator read.
    expected_status: ReportStatus = ReportStatus.OPEN
