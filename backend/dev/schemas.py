from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dev.payments import Outcome
from vahini.domain.enums import RideType, Role, Verification
from vahini.schemas.base import Schema
from vahini.schemas.fields import PersonName, Phone
from vahini.schemas.quotes import RouteRequest

MAX_CLOCK_ADVANCE_S = 366 * 24 * 3600


class AccountRequest(Schema):
    role: Role
    name: PersonName | None = None
    ride_type: RideType = RideType.MINI
    verification: Verification = Verification.APPROVED


class SeedAccountView(Schema):
    role: Role
    name: str
    phone: str


class PhoneRequest(Schema):
    phone: Phone


class SmsView(Schema):
    text: str


class ClockAdvanceRequest(Schema):
    seconds: Annotated[float, Field(ge=0, le=MAX_CLOCK_ADVANCE_S)]


class ClockView(Schema):
    now: datetime


class ClockJumpView(Schema):
    is_available: bool


class FixedRouteRequest(RouteRequest):
    distance_m: Annotated[int, Field(gt=0, le=1_000_000)]
    duration_s: Annotated[int, Field(gt=0, le=100_000)]


class RideCodeView(Schema):
    ride_id: UUID
    code: str


class PaymentOutcomeRequest(Schema):
    outcome: Outcome
