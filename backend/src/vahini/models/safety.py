from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import LinkPurpose
from vahini.domain.geo import Point
from vahini.domain.incident import AUTOMATIC_TYPES, ContactAlertStatus, IncidentStatus, IncidentType
from vahini.domain.safety_triggers import TripState
from vahini.models.account import User
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, inline_values
from vahini.models.ride import Ride


class IncidentNote(Base):
    __tablename__ = "incident_notes"

    id: Mapped[UuidPrimaryKey]
    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"), index=True)
    request_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    at: Mapped[datetime]

    author: Mapped[User] = relationship(lazy="raise")


class Incident(Base):
    __tablename__ = "incidents"
    __table_args__ = (Index(None, "rank", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    incident_type: Mapped[IncidentType]
    priority: Mapped[int] = mapped_column(SmallInteger)
    status: Mapped[IncidentStatus]
    # The dashboard's order, highest first.
    rank: Mapped[int] = mapped_column(
        Computed("CASE WHEN status = 'resolved' THEN 0 ELSE 3 - priority END", persisted=True)
    )
    # For an automatic incident, the passenger.
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A driver who cannot go online until the incident is resolved.
    held_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reporter_position: Mapped[Point | None] = mapped_column(TypedJson(Point))
    place_label: Mapped[str]
    contact_alert_status: Mapped[ContactAlertStatus] = mapped_column(
        default=ContactAlertStatus.NO_CONTACT
    )
    created_at: Mapped[datetime]
    # When to text operations, unless somebody has taken the incident by then.
    escalate_at: Mapped[datetime | None] = mapped_column(index=True)
    marked_safe_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]

    ride: Mapped[Ride] = relationship(lazy="raise", viewonly=True)
    owner: Mapped[User | None] = relationship(lazy="raise", viewonly=True, foreign_keys=owner_id)


INCIDENT_IS_UNRESOLVED = Incident.resolved_at.is_(None)
# The same incidents, in the form that the dashboard's index serves.
INCIDENT_IS_RANKED = Incident.rank > 0
INCIDENT_IS_UNTAKEN = INCIDENT_IS_RANKED & (Incident.status == IncidentStatus.OPEN)
INCIDENT_IS_OPEN_SOS = INCIDENT_IS_UNRESOLVED & Incident.incident_type.in_(
    inline_values([IncidentType.SOS])
)
INCIDENT_IS_OPEN_AUTOMATIC = INCIDENT_IS_UNRESOLVED & Incident.incident_type.in_(
    inline_values(AUTOMATIC_TYPES)
)

Index(
    "uq_incidents_open_sos",
    Incident.ride_id,
    Incident.reporter_id,
    unique=True,
    postgresql_where=INCIDENT_IS_OPEN_SOS,
)
Index(
    "uq_incidents_open_automatic",
    Incident.ride_id,
    unique=True,
    postgresql_where=INCIDENT_IS_OPEN_AUTOMATIC,
)


class SafetyCheck(Base):
    __tablename__ = "safety_checks"

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    trigger: Mapped[IncidentType]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The time of the next step, the reminder or the incident. Null once neither is left.
    next_step_at: Mapped[datetime | None] = mapped_column(index=True)
    answered_at: Mapped[datetime | None]


class TripMonitor(Base):
    """Exists while a trip is under way."""

    __tablename__ = "trip_monitors"

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    state: Mapped[TripState] = mapped_column(TypedJson(TripState))
    # The time of the newest ping that `state` reflects; at first, the trip's start.
    last_ping_at: Mapped[datetime]
    is_signal_lost: Mapped[bool] = mapped_column(default=False)
    next_check_at: Mapped[datetime]


class ShareLink(Base):
    __tablename__ = "share_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    sharer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[LinkPurpose]
