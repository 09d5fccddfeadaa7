from datetime import datetime
from uuid import UUID

from sqlalchemy import Exists, ForeignKey, Index, case, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from vahini.models.base import Base, UuidPrimaryKey
from vahini.models.driver import DriverProfile
from vahini.models.ride import RIDE_IS_ACTIVE, Ride


def _build_ride_condition(driver_id: Mapped[UUID]) -> Exists:
    return exists().where(Ride.driver_id == driver_id, RIDE_IS_ACTIVE).correlate_except(Ride)


def _build_online_condition(driver_id: Mapped[UUID]) -> Exists:
    is_online = exists().where(DriverProfile.user_id == driver_id, DriverProfile.online)
    return is_online.correlate_except(DriverProfile)


class CheckIn(Base):
    """A driver's daily selfie."""

    __tablename__ = "check_ins"

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), index=True)
    photo_path: Mapped[str]
    taken_at: Mapped[datetime] = mapped_column(index=True)
    # Null until an operator decides.
    is_match: Mapped[bool | None]
    # The incident that a mismatch opened.
    incident_id: Mapped[UUID | None] = mapped_column(ForeignKey("incidents.id"))

    is_on_ride: Mapped[bool] = column_property(_build_ride_condition(driver_id))
    # The review queue's order, lowest first.
    rank: Mapped[int] = column_property(
        case((_build_online_condition(driver_id) | _build_ride_condition(driver_id), 0), else_=1)
    )

    profile: Mapped[DriverProfile] = relationship(lazy="raise", viewonly=True)


CHECK_IN_IS_PENDING = CheckIn.is_match.is_(None)

Index("ix_check_ins_pending", CheckIn.taken_at, postgresql_where=CHECK_IN_IS_PENDING)


class ReplacedSession(Base):
    """A driver's AuthSession that a newer sign-in ended. It keeps the session's ID."""

    __tablename__ = "replaced_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    replaced_at: Mapped[datetime]
