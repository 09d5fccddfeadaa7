from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from vahini.domain.document_expiry import DocumentStatus, RenewalStatus
from vahini.domain.enums import ExpiringDocument
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import Reason

# The last local date on which a document is valid. The bounds catch a mistyped year.
ValidityDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]


class RenewalInput(Schema):
    document: ExpiringDocument


class RenewalApprovalRequest(Schema):
    valid_until: ValidityDate


class RenewalRejectionRequest(Schema):
    reason: Reason


class RenewalView(Schema):
    id: UUID
    status: Literal[RenewalStatus.PENDING, RenewalStatus.REJECTED]
    reason: str | None
    submitted_at: datetime


class DocumentView(Schema):
    document: ExpiringDocument
    valid_until: date | None
    status: DocumentStatus
    renewal: RenewalView | None


class PendingRenewalView(Schema):
    id: UUID
    # Each fetch is written to the audit log.
    photo_url: str
    submitted_at: datetime


class ExpiringDocumentView(Schema):
    driver: PersonView
    document: ExpiringDocument
    valid_until: date | None
    status: DocumentStatus
    renewal: PendingRenewalView | None
