from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from vahini.domain.enums import RideType, Verification
from vahini.schemas.accounts import UserView
from vahini.schemas.base import Schema
from vahini.schemas.fields import Phone, Reason, Rupees

AccountFilter = Literal["all", "awaiting_review", "suspended"]


class WorkloadView(Schema):
    pending_driver_count: int
    pending_check_in_count: int
    pending_renewal_count: int
    suspension_review_count: int
    open_ticket_count: int
    open_report_count: int
    due_refund_count: int
    # Scheduled rides without a driver whose pickup is within 2 hours.
    unreserved_soon_count: int
    unresolved_incident_count: int
    # Unacknowledged SOS and urgent incidents: the alarm sounds while this is above 0.
    untaken_urgent_incident_count: int


class SuspensionRequest(Schema):
    reason: Reason


class AccountSummaryView(UserView):
    plate: str | None
    verification: Verification | None
    # The name that passengers see; null until a driver is approved.
    verified_name: str | None
    awaits_suspension_review: bool


class AccountView(AccountSummaryView):
    deleted_at: datetime | None
    # The other accounts with the same phone number that are not erased, newest first.
    linked_accounts: list[AccountSummaryView]
    sign_in_locked_until: datetime | None
    # The matching rides are at /ops/users/{id}/rides?cancelCause=no_woman_traveller.
    no_woman_traveller_count: int


class SignInUnlockRequest(Schema):
    phone: Phone


class FareRuleRequest(Schema):
    base: Rupees
    per_km: Rupees
    per_min: Rupees
    minimum: Annotated[Rupees, Field(ge=1)]
    cancel_fee: Rupees


class FareRuleView(Schema):
    ride_type: RideType
    base: float
    per_km: float
    per_min: float
    minimum: float
    cancel_fee: float
    currency: str
