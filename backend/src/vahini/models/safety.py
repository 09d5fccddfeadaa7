from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.emergency_contact import ContactAlert, summarize_alerts
from vahini.domain.enums import LinkPurpose
from vahini.domain.geo import Point
from vahini.domain.incident import (
    AUTOMATIC_TYPES,
    ContactAlertStatus,
    IncidentEventKind,
    IncidentStatus,
    IncidentType,
)
from vahini.models.account import User
from vahini.models.base import Base, TypedJson, UuidPrimaryKey, inline_values
from vahini.models.ride import Ride


class IncidentEvent(Base):
    """One entry of an incident's timeline. Only erasure changes or deletes it."""

    __tablename__ = "incident_events"
    __table_args__ = (
        UniqueConstraint("incident_id", "version"),
        Index(None, "actor_id", "pressed_at"),
    )

    id: Mapped[UuidPrimaryKey]
    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    version: Mapped[int]
    kind: Mapped[IncidentEventKind]
    # When the server recorded the event.
    at: Mapped[datetime]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    # Set on an alarm.
    incident_type: Mapped[IncidentType | None]
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    place_label: Mapped[str | None]
    # Set on an SOS, as the phone sent them. `pressed_at` identifies a retry.
    pressed_at: Mapped[datetime | None]
    position: Mapped[Point | None] = mapped_column(TypedJson(Point))

    # Set on a note.
    request_id: Mapped[UUID | None]
    text: Mapped[str | None]

    incident: Mapped["Incident"] = relationship(lazy="raise")
    actor: Mapped[User | None] = relationship(lazy="raise", viewonly=True)
    ride: Mapped[Ride | None] = relationship(lazy="raise", viewonly=True)


class Incident(Base):
    """The state that results from the incident's events."""

    __tablename__ = "incidents"
    __table_args__ = (Index(None, "rank", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    # The version of the newest event, and of the newest alarm.
    version: Mapped[int]
    alarm_version: Mapped[int]
    # For an SOS, the ride on which it was last pressed. Null for a driver without a ride.
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    incident_type: Mapped[IncidentType]
    priority: Mapped[int] = mapped_column(SmallInteger)
    status: Mapped[IncidentStatus]
    # The dashboard's order, highest first.
    rank: Mapped[int] = mapped_column(
        Computed("CASE WHEN status = 'resolved' THEN 0 ELSE 3 - priority END", persisted=True)
    )
    # For an automatic incident, the passenger.
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # An SOS from the guest's page. `reporter_id` is then the booker.
    is_raised_by_guest: Mapped[bool] = mapped_column(default=False, server_default=false())
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A driver who cannot go online until the incident is resolved.
    held_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The newest position of the reporter's own phone.
    reporter_position: Mapped[Point | None] = mapped_column(TypedJson(Point))
    reporter_position_at: Mapped[datetime | None]
    was_raised_in_trip: Mapped[bool] = mapped_column(default=False)
    # The location of the newest alarm.
    place_label: Mapped[str]
    # One per contact at the newest press.
    contact_alerts: Mapped[tuple[ContactAlert, ...]] = mapped_column(
        TypedJson(tuple[ContactAlert, ...]), default=(), server_default="[]"
    )
    # Their summary. Stored, because erased and older incidents have no `contact_alerts`.
    contact_alert_status: Mapped[ContactAlertStatus] = mapped_column(
        default=ContactAlertStatus.NO_CONTACT
    )
    created_at: Mapped[datetime]
    # When the newest alarm was raised, and when the server received it.
    raised_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # When to send operations an SMS if the incident is still unacknowledged.
    escalate_at: Mapped[datetime | None] = mapped_column(index=True)
    marked_safe_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]

    ride: Mapped[Ride | None] = relationship(lazy="raise", viewonly=True)
    reporter: Mapped[User] = relationship(lazy="raise", viewonly=True, foreign_keys=reporter_id)
    owner: Mapped[User | None] = relationship(lazy="raise", viewonly=True, foreign_keys=owner_id)

    def set_contact_alerts(self, alerts: Iterable[ContactAlert]) -> None:
        self.contact_alerts = tuple(alerts)
        self.contact_alert_status = summarize_alerts(self.contact_alerts)


INCIDENT_IS_UNRESOLVED = Incident.resolved_at.is_(None)
# The same incidents, in the form that the dashboard's index serves.
INCIDENT_IS_RANKED = Incident.rank > 0
INCIDENT_IS_UNACKNOWLEDGED = INCIDENT_IS_RANKED & (Incident.status == IncidentStatus.OPEN)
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
    Incident.is_raised_by_guest,
    unique=True,
    postgresql_where=INCIDENT_IS_OPEN_SOS,
)
Index(
    "uq_incidents_open_automatic",
    Incident.ride_id,
    unique=True,
    postgresql_where=INCIDENT_IS_OPEN_AUTOMATIC,
)


class ShareLink(Base):
    __tablename__ = "share_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # Null for the SOS of a driver without a ride.
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    # The SOS whose SMS holds the link.
    incident_id: Mapped[UUID | None] = mapped_column(ForeignKey("incidents.id"))
    sharer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[LinkPurpose]

    incident: Mapped[Incident | None] = relationship(lazy="raise")
