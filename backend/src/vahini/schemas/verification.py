from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from vahini.domain.enums import DocumentPart, RideType, VehicleColour, Verification
from vahini.domain.ride_status import RideStatus
from vahini.schemas.base import Schema
from vahini.schemas.documents import DocumentView, ValidityDate
from vahini.schemas.drivers import VehicleView
from vahini.schemas.fields import Plate, Reason, ShortName


class VehicleInput(Schema):
    vehicle_type: RideType
    vehicle_model: ShortName
    vehicle_colour: VehicleColour | None = None
    plate: Plate


class ReviewRequest(Schema):
    # The reviewed submission. The decision is rejected if a newer submission exists.
    submitted_at: AwareDatetime | None = None
    # The status that the reviewer saw. Only `rejected` lets an approval reverse a rejection.
    verification: Verification | None = None


class ApprovalRequest(ReviewRequest):
    # The name that the reviewer read. Defaults to the name when the application was last opened.
    name: str | None = None
    documents_readable: Literal[True]
    selfie_matches: Literal[True]
    woman_confirmed: Literal[True]
    plate_matches: Literal[True]
    # An omitted date keeps the recorded one. An approved driver's dates can be recorded too.
    licence_valid_until: ValidityDate | None = None
    insurance_valid_until: ValidityDate | None = None
    police_check_valid_until: ValidityDate | None = None


class RejectionRequest(ReviewRequest):
    reason: Reason
    # The parts that the driver must resubmit. `registration` covers the vehicle's details.
    parts: Annotated[
        set[DocumentPart], Field(min_length=1, default_factory=lambda: {*DocumentPart})
    ]


class SamePlateDriverView(Schema):
    id: UUID
    name: str
    verification: Verification


class DriverApplicationView(Schema):
    id: UUID
    name: str
    # The name at the latest approval, which passengers see. Null before the first approval.
    verified_name: str | None
    phone: str
    verification: Verification
    submitted_at: datetime
    rejection_reason: str | None
    rejected_parts: list[DocumentPart]
    is_approval_withdrawn: bool
    # While a resubmission is pending: its parts, and the rejection that it answers.
    resent_parts: list[DocumentPart]
    previous_rejected_parts: list[DocumentPart]
    previous_rejection_reason: str | None
    # Null unless the account is suspended.
    suspension_reason: str | None
    active_ride_status: RideStatus | None
    same_plate_drivers: list[SamePlateDriverView]
    vehicle: VehicleView
    documents: list[DocumentView]
    # Each fetch of a document is written to the audit log.
    document_urls: dict[DocumentPart, str]
