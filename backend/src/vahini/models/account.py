from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.emergency_contact import EmergencyContact
from vahini.domain.enums import Language, Role, SavedPlaceKind, UserStatus
from vahini.domain.stop import Stop
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, build_substring_index, inline_values

if TYPE_CHECKING:
    from vahini.models.driver import DriverProfile


class User(Base):
    __tablename__ = "users"
    __table_args__ = (build_substring_index("name"), build_substring_index("phone"))

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    # The language of SMS to the user and the emergency contacts, and of shared trip pages.
    language: Mapped[Language] = mapped_column(
        default=Language.ENGLISH, server_default=Language.ENGLISH.value
    )
    suspension_reason: Mapped[str | None]
    suspended_at: Mapped[datetime | None]
    # True from an automatic suspension until an operator upholds it or unsuspends the account.
    awaits_suspension_review: Mapped[bool] = mapped_column(default=False, server_default="false")
    # When the account was last unsuspended.
    restored_at: Mapped[datetime | None]
    booking_paused_until: Mapped[datetime | None]
    emergency_contacts: Mapped[tuple[EmergencyContact, ...]] = mapped_column(
        TypedJson(tuple[EmergencyContact, ...]), default=(), server_default="[]"
    )
    # An `emergencyContactName` that PATCH /me has stored while there is no contact's number.
    pending_contact_name: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    driver_profile: Mapped["DriverProfile | None"] = relationship(lazy="raise", viewonly=True)

    # The API's single-contact fields describe the first contact.
    @property
    def emergency_contact_name(self) -> str | None:
        contacts = self.emergency_contacts
        return contacts[0].name if contacts else self.pending_contact_name

    @property
    def emergency_contact_phone(self) -> str | None:
        return self.emergency_contacts[0].phone if self.emergency_contacts else None

    @property
    def shares_night_trips(self) -> bool:
        return bool(self.emergency_contacts) and self.emergency_contacts[0].shares_night_trips

    @property
    def can_text_emergency_contact(self) -> bool:
        return not self.emergency_contacts or self.emergency_contacts[0].can_receive_sms


USER_IS_NOT_DELETED = User.status.in_(inline_values([UserStatus.ACTIVE, UserStatus.SUSPENDED]))
USER_IS_SUSPENDED = User.status.in_(inline_values([UserStatus.SUSPENDED]))
USER_AWAITS_SUSPENSION_REVIEW = USER_IS_SUSPENDED & User.awaits_suspension_review
USER_IS_OPERATOR = User.role.in_(inline_values([Role.OPS]))
USER_AWAITS_ERASURE = User.deleted_at.is_not(None) & User.erased_at.is_(None)

Index("uq_users_phone", User.phone, unique=True, postgresql_where=USER_IS_NOT_DELETED)
Index("ix_users_created_at_id", User.created_at, User.id)
Index("ix_users_suspended", User.created_at, User.id, postgresql_where=USER_IS_SUSPENDED)
Index("ix_users_operators", User.id, postgresql_where=USER_IS_OPERATOR)
Index("ix_users_awaiting_erasure", User.deleted_at, postgresql_where=USER_AWAITS_ERASURE)


class SuspendedPhone(Base):
    """The keyed hash of a number whose account was deleted while suspended."""

    __tablename__ = "suspended_phones"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)


class SavedPlace(Base):
    __tablename__ = "saved_places"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[SavedPlaceKind]
    name: Mapped[str | None]
    place: Mapped[Stop] = mapped_column(TypedJson(Stop))
    created_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. It references a phone number, since a new number has no user yet."""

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
