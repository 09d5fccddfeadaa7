from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import Role, UserStatus
from vahini.models.base import Base, UuidPrimaryKey, inline_values


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    created_at: Mapped[datetime]


USER_IS_NOT_DELETED = User.status.in_(inline_values([UserStatus.ACTIVE, UserStatus.SUSPENDED]))

Index("uq_users_phone", User.phone, unique=True, postgresql_where=USER_IS_NOT_DELETED)


class AuthSession(Base):
    """A signed-in device. It names a phone number, since a new number has no user yet."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class SignInChallenge(Base):
    __tablename__ = "sign_in_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class SignInCodeSend(Base):
    __tablename__ = "sign_in_code_sends"
    __table_args__ = (Index(None, "phone", "sent_at"), Index(None, "client_address", "sent_at"))

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str]
    client_address: Mapped[str]
    sent_at: Mapped[datetime]
