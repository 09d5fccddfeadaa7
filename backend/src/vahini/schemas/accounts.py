from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import StrictBool

from vahini.domain.enums import DeletionBlocker, Language, Role, UserStatus
from vahini.schemas.base import Schema
from vahini.schemas.fields import ContactName, MobilePhone, PersonName, Phone, SignInCode


class CodeRequest(Schema):
    phone: MobilePhone
    language: Language = Language.ENGLISH


class CodeSentView(Schema):
    phone: str
    resend_at: datetime
    expires_at: datetime


class CodeVerificationRequest(Schema):
    phone: Phone
    code: SignInCode


class RegistrationRequest(Schema):
    name: PersonName
    role: Literal[Role.PASSENGER, Role.DRIVER]
    language: Language = Language.ENGLISH


class ProfileUpdateRequest(Schema):
    """Fields that are absent stay as they are. The contact fields and `shares_night_trips` apply
    to the first emergency contact, and a null `emergency_contact_phone` removes it."""

    name: PersonName | None = None
    emergency_contact_name: ContactName | None = None
    emergency_contact_phone: MobilePhone | None = None
    language: Language | None = None
    shares_night_trips: StrictBool | None = None


class EmergencyContactRequest(Schema):
    name: ContactName | None
    # Must be able to receive SMS, unless it is already one of the account's contacts.
    phone: Phone
    shares_night_trips: StrictBool = False


class EmergencyContactView(Schema):
    name: str | None
    phone: str
    shares_night_trips: bool
    can_receive_sms: bool


class PersonView(Schema):
    id: UUID
    name: str
    role: Role
    status: UserStatus


class DeletionBlockersView(Schema):
    blockers: list[DeletionBlocker]


class UserView(Schema):
    id: UUID
    phone: str
    name: str
    role: Role
    status: UserStatus
    suspension_reason: str | None
    suspended_at: datetime | None
    emergency_contacts: list[EmergencyContactView]
    # These four describe the first contact.
    emergency_contact_name: str | None
    emergency_contact_phone: str | None
    can_text_emergency_contact: bool
    shares_night_trips: bool
    language: Language
    created_at: datetime


class SessionView(Schema):
    token: str
    user: UserView | None
