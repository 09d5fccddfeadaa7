from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.incident import IncidentType
from vahini.domain.safety_triggers import TripState
from vahini.models.base import Base, TypedJson, UuidPrimaryKey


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


class Heartbeat(Base):
    """A single row, which every worker updates each second."""

    __tablename__ = "heartbeats"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    recorded_at: Mapped[datetime]
    outage_ended_at: Mapped[datetime | None]


class JobRun(Base):
    """The latest run of each job that one worker at a time claims."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]


class ClientError(Base):
    """One row per recent crash report, for the metrics. The report's content is in the log."""

    __tablename__ = "client_errors"

    id: Mapped[UuidPrimaryKey]
    reported_at: Mapped[datetime]
