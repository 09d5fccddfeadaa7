from datetime import datetime
from typing import Literal
from uuid import UUID

from vahini.domain.enums import Role, UserStatus
from vahini.schemas.base import Schema
from vahini.schemas.fields import PersonName, Phone, SignInCode


class CodeRequest(Schema):
    phone: Phone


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


class UserView(Schema):
    id: UUID
    phone: str
    name: str
    role: Role
    status: UserStatus
    created_at: datetime


class SessionView(Schema):
    token: str
    user: UserView | None
