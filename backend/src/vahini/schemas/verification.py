from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from vahini.domain.enums import DocumentPart, RideType, Verification
from vahini.schemas.base import Schema
from vahini.schemas.drivers import VehicleView
from vahini.schemas.fields import Plate, Reason, ShortName


class VehicleInput(Schema):
    vehicle_type: RideType
    vehicle_model: ShortName
    plate: Plate


class ReviewRequest(Schema):
    # The submission that was reviewed. If she has submitted again since, the decision is refused.
    submitted_at: AwareDatetime | None = None


class ApprovalRequest(ReviewRequest):
    documents_readable: Literal[True]
    selfie_matches: Literal[True]
    woman_confirmed: Literal[True]
    plate_matches: Literal[True]


class RejectionRequest(ReviewRequest):
    reason: Reason
    # What she must submit again. `registration` covers the vehicle's details.
    parts: Annotated[
        set[DocumentPart], Field(min_length=1, default_factory=lambda: {*DocumentPart})
    ]


class DriverApplicationView(Schema):
    id: UUID
    name: str
    phone: str
    verification: Verification
    submitted_at: datetime
    rejection_reason: str | None
    rejected_parts: list[DocumentPart]
    vehicle: VehicleView
    # Each fetch of a document is written to the audit log.
    document_urls: dict[DocumentPart, str]
