"""Questions to the passenger that open an incident when she does not answer."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.incident import IncidentType, Priority
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.models.safety import SafetyCheck
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.context import Context
from vahini.services.incidents import (
    find_automatic_incident,
    open_automatic_incident,
    publish_incident_change,
)
from vahini.services.outbox import queue_contact_sms
from vahini.services.ride_announcements import text_absent_passenger, text_passenger
from vahini.services.ride_state import lock_own_ride, process_due_rides

REMINDER_DELAY = timedelta(seconds=60)
CHECK_TIMEOUT = timedelta(minutes=3)
REACHED_SAFELY_TIMEOUT = timedelta(minutes=10)
SILENCE_PERIOD = timedelta(minutes=10)
LATE_ANSWER_PERIOD = timedelta(hours=1)


def filter_silencing_checks(now: datetime) -> ColumnElement[bool]:
    """A check silences its trigger until SILENCE_PERIOD after it is answered or expires."""
    return func.coalesce(SafetyCheck.answered_at, SafetyCheck.expires_at) > now - SILENCE_PERIOD


async def ask_passenger(
    session: AsyncSession, ride: Ride, trigger: IncidentType, now: datetime
) -> None:
    """`ride` must be locked."""
    is_silenced = exists().where(
        SafetyCheck.ride_id == ride.id, SafetyCheck.trigger == trigger, filter_silencing_checks(now)
    )
    if await session.scalar(select(is_silenced)):
        return
    is_after_night_trip = trigger is IncidentType.REACHED_SAFELY
    expires_at = now + (REACHED_SAFELY_TIMEOUT if is_after_night_trip else CHECK_TIMEOUT)
    check = SafetyCheck(
        ride_id=ride.id,
        passenger_id=ride.passenger_id,
        trigger=trigger,
        created_at=now,
        expires_at=expires_at,
        next_step_at=now + REMINDER_DELAY,
    )
    session.add(check)
    publish_change(session, ride.passenger_id, Topic.SAFETY)
    await text_absent_passenger(session, ride, get_message_key(check), now)


def get_message_key(check: SafetyCheck) -> str:
    return "reached_safely" if check.trigger is IncidentType.REACHED_SAFELY else "safety_check"


async def advance_unanswered_checks(context: Context) -> None:
    now = context.get_now()
    is_due = SafetyCheck.next_step_at <= now

    async def advance_checks(session: AsyncSession, ride: Ride) -> None:
        checks = await session.scalars(
            select(SafetyCheck).where(SafetyCheck.ride_id == ride.id, is_due)
        )
        for check in checks.all():
            if check.next_step_at != check.expires_at:
                await text_passenger(session, ride, get_message_key(check), now)
                check.next_step_at = check.expires_at
            if check.expires_at <= now:
                await open_automatic_incident(session, ride, check.trigger, now)
                check.next_step_at = None

    due_ride_ids = select(SafetyCheck.ride_id).where(is_due)
    await process_due_rides(context, Ride.id.in_(due_ride_ids), advance_checks)


async def answer_checks(context: Context, passenger: User, ride_id: UUID) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        now = context.get_now()
        triggers = await close_unanswered_checks(session, ride, now)
        if IncidentType.REACHED_SAFELY in triggers:
            text = render_message(
                passenger.language, "reached_safely_to_contact", name=passenger.name
            )
            queue_contact_sms(session, passenger, text, now, Priority.LOW)
        if triggers and (incident := await find_automatic_incident(session, ride_id)):
            incident.marked_safe_at = now
            publish_incident_change(session, incident)


async def close_unanswered_checks(
    session: AsyncSession, ride: Ride, now: datetime
) -> Sequence[IncidentType]:
    triggers = await session.scalars(
        update(SafetyCheck)
        .where(SafetyCheck.ride_id == ride.id, SafetyCheck.answered_at.is_(None))
        .values(answered_at=now, next_step_at=None)
        .returning(SafetyCheck.trigger)
    )
    publish_change(session, ride.passenger_id, Topic.SAFETY)
    return triggers.all()


async def find_unanswered_check(
    session: AsyncSession, passenger_id: UUID, now: datetime
) -> SafetyCheck | None:
    """Return the one that expires next; among expired ones, the earliest."""
    checks = await session.scalars(
        select(SafetyCheck)
        .where(
            SafetyCheck.passenger_id == passenger_id,
            SafetyCheck.answered_at.is_(None),
            SafetyCheck.expires_at > now - LATE_ANSWER_PERIOD,
        )
        .order_by(SafetyCheck.expires_at <= now, SafetyCheck.expires_at)
    )
    return checks.first()
