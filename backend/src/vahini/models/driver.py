from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Double, ForeignKey, Index, SQLColumnExpression
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.document_expiry import RenewalStatus
from vahini.domain.enums import (
    DocumentPart,
    ExpiringDocument,
    RideType,
    Role,
    VehicleColour,
    Verification,
)
from vahini.domain.fare import SEAT_COUNTS
from vahini.domain.geo import Point
from vahini.models.account import User
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, build_substring_index, inline_values

MAX_MISSED_OFFER_COUNT = 3


def calculate_rating_avg(rating_sum: int, rating_count: int) -> float | None:
    return round(rating_sum / rating_count, 2) if rating_count else None


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (build_substring_index("plate"),)

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), unique=True)
    type: Mapped[RideType]
    model: Mapped[str]
    colour: Mapped[VehicleColour | None]
    plate: Mapped[str]

    @property
    def seats(self) -> int:
        return SEAT_COUNTS[self.type]


class DriverProfile(Base):
    """Created when a driver first submits documents."""

    __tablename__ = "driver_profiles"
    __table_args__ = (
        Index(None, "verification", "submitted_at", "user_id"),
        build_substring_index("verified_name"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    verification: Mapped[Verification]
    # The name that passengers see: `User.name` at the time of approval.
    verified_name: Mapped[str] = mapped_column(default="")
    # `User.name` when the documents were submitted or an operator last opened the application.
    last_read_name: Mapped[str | None]
    submitted_at: Mapped[datetime]
    rejection_reason: Mapped[str | None]
    rejected_parts: Mapped[list[DocumentPart]] = mapped_column(
        TypedJson(list[DocumentPart]), default=list
    )
    is_approval_withdrawn: Mapped[bool] = mapped_column(default=False, server_default="false")
    # These three describe a pending resubmission. The next decision clears them.
    resent_parts: Mapped[list[DocumentPart]] = mapped_column(
        TypedJson(list[DocumentPart]), default=list, server_default="[]"
    )
    previous_rejected_parts: Mapped[list[DocumentPart]] = mapped_column(
        TypedJson(list[DocumentPart]), default=list, server_default="[]"
    )
    previous_rejection_reason: Mapped[str | None]
    photo_paths: Mapped[dict[DocumentPart, str]] = mapped_column(TypedJson(dict[DocumentPart, str]))
    # Kept until erasure, so that a new upload cannot destroy evidence.
    replaced_photo_paths: Mapped[list[str]] = mapped_column(TypedJson(list[str]), default=list)
    # The newest approval.
    approved_at: Mapped[datetime | None]
    # The newest daily selfie, and whether operations has confirmed it.
    checked_in_at: Mapped[datetime | None]
    is_check_in_confirmed: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Null when a selfie is required.
    selfie_valid_until: Mapped[datetime | None]
    # Inclusive local dates. Null means not recorded.
    licence_valid_until: Mapped[date | None] = mapped_column(index=True)
    insurance_valid_until: Mapped[date | None] = mapped_column(index=True)
    police_check_valid_until: Mapped[date | None] = mapped_column(index=True)
    # The end of the earliest of those dates, so that queries need no time zone.
    documents_expire_at: Mapped[datetime | None]
    # Each document's next reminder, and the earliest of them.
    reminder_times: Mapped[dict[ExpiringDocument, datetime]] = mapped_column(
        TypedJson(dict[ExpiringDocument, datetime]), default=dict, server_default="{}"
    )
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    online: Mapped[bool] = mapped_column(default=False)
    went_offline_at: Mapped[datetime | None]
    # Consecutive expired offers. An answer, or going online, resets it.
    missed_offer_count: Mapped[int] = mapped_column(default=0, server_default="0")
    accepts_male_companion: Mapped[bool] = mapped_column(default=True)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(lazy="raise", viewonly=True)
    position: Mapped["DriverPosition | None"] = relationship(
        primaryjoin="foreign(DriverPosition.driver_id) == DriverProfile.user_id",
        lazy="raise",
        viewonly=True,
    )
    vehicle: Mapped[Vehicle] = relationship(lazy="raise")

    @property
    def has_reached_missed_offer_limit(self) -> bool:
        return self.missed_offer_count >= MAX_MISSED_OFFER_COUNT

    @property
    def photo_version(self) -> int:
        """Part of a photo's URL, so that a client's cache never shows a replaced photo."""
        return len(self.replaced_photo_paths)

    @property
    def rating_avg(self) -> float | None:
        return calculate_rating_avg(self.rating_sum, self.rating_count)

    @property
    def validity_dates(self) -> dict[ExpiringDocument, date | None]:
        return {
            document: getattr(self, column.key) for document, column in VALIDITY_COLUMNS.items()
        }

    def set_validity_date(self, document: ExpiringDocument, valid_until: date) -> None:
        setattr(self, VALIDITY_COLUMNS[document].key, valid_until)

    def set_reminder_time(self, document: ExpiringDocument, at: datetime | None) -> None:
        times = {**self.reminder_times, document: at}
        self.reminder_times = {key: value for key, value in times.items() if value is not None}
        self.next_reminder_at = min(self.reminder_times.values(), default=None)


USER_IS_DRIVER = User.role.in_(inline_values([Role.DRIVER]))

Index("ix_users_drivers", User.created_at, User.id, postgresql_where=USER_IS_DRIVER)
Index(
    "ix_driver_profiles_online_first",
    DriverProfile.online.desc(),
    DriverProfile.verified_name,
    DriverProfile.user_id,
)

VALIDITY_COLUMNS = {
    ExpiringDocument.LICENCE: DriverProfile.licence_valid_until,
    ExpiringDocument.INSURANCE: DriverProfile.insurance_valid_until,
    ExpiringDocument.POLICE_CHECK: DriverProfile.police_check_valid_until,
}


def build_valid_documents_condition(
    at: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Over DriverProfile: no document has expired by `at`."""
    return DriverProfile.documents_expire_at.is_(None) | (DriverProfile.documents_expire_at > at)


class DocumentRenewal(Base):
    """A photo of a renewed document. At most one per driver and document is open."""

    __tablename__ = "document_renewals"

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), index=True)
    document: Mapped[ExpiringDocument]
    photo_path: Mapped[str]
    submitted_at: Mapped[datetime]
    status: Mapped[RenewalStatus] = mapped_column(default=RenewalStatus.PENDING, index=True)
    # The reason for a rejection.
    reason: Mapped[str | None]


RENEWAL_IS_OPEN = DocumentRenewal.status.in_([RenewalStatus.PENDING, RenewalStatus.REJECTED])


class DriverPosition(Base):
    """A driver's newest ping. Separate from DriverProfile, so pings never wait for its lock."""

    __tablename__ = "driver_positions"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    heading: Mapped[float | None] = mapped_column(Double)
    at: Mapped[datetime]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
