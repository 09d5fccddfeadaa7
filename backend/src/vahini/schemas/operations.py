from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from vahini.domain.enums import RideType, Verification
from vahini.schemas.accounts import UserView
from vahini.schemas.base import Schema
from vahini.schemas.fields import Phone, Reason, Rupees

AccountFilter = Literal["all", "awaiting_review", "suspended"]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Percent = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2)]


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
    # An omitted field keeps its value.
    included_km: Annotated[Decimal, Field(ge=0, le=50, decimal_places=2)] | None = None
    night_surcharge_percent: Percent | None = None
    night_start: ClockTime | None = None
    night_end: ClockTime | None = None
    free_waiting_min: Annotated[int, Field(ge=0, le=60)] | None = None
    # Charged for each started waiting_interval_min.
    waiting_per_min: Rupees | None = None
    waiting_interval_min: Annotated[int, Field(ge=1, le=60)] | None = None
    commission_percent: Annotated[Decimal, Field(ge=0, le=50, decimal_places=2)] | None = None


class FareRuleView(Schema):
    ride_type: RideType
    base: float
    per_km: float
    per_min: float
    minimum: float
    cancel_fee: float
    currency: str
    included_km: float
    night_surcharge_percent: float
    night_start: str
    night_end: str
    free_waiting_min: int
    waiting_per_min: float
    waiting_interval_min: int
    commission_percent: float
