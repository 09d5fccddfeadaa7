"""Safety checks: each opens an incident unless the passenger answers before `expires_at`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.incident import IncidentType
from vahini.domain.text import get_first_name
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.schemas.safety_checks import SafetyCheckView
from vahini.services.common.context import Context
from vahini.services.rides.announcements import queue_passenger_sms, queue_sms_if_disconnected
from vahini.services.rides.locking import process_due_rides
from vahini.services.safety.guest_texts import queue_guest_check_sms
from vahini.services.safety.incidents import open_automatic_incident

REMINDER_DELAY = timedelta(seconds=60)
CHECK_TIMEOUT = timedelta(minutes=3)
REACHED_SAFELY_TIMEOUT = timedelta(minutes=10)
SUPPRESSION_PERIOD = timedelta(minutes=10)
LATE_ANSWER_PERIOD = timedelta(hours=1)

# Every other trigger asks "Are you okay?".
MESSAGE_KEYS = {
    IncidentType.REACHED_SAFELY: "reached_safely",
    IncidentType.LEFT_PICKUP: "left_pickup",
}

TRIP_END_TRIGGERS = (
    IncidentType.EARLY_ENDING,
    IncidentType.TRIP_CANCELLED,
    IncidentType.REACHED_SAFELY,
)

IS_PICKUP_CHECK = SafetyCheck.trigger == IncidentType.LEFT_PICKUP


def build_suppressing_check_condition(now: datetime) -> ColumnElement[bool]:
    """A check suppresses its trigger until SUPPRESSION_PERIOD after it is answered or expires."""
    return func.coalesce(SafetyCheck.answered_at, SafetyCheck.expires_at) > now - SUPPRESSION_PERIOD


async def create_check_unless_suppressed(
    session: AsyncSession, ride: Ride, trigger: IncidentType, now: datetime
) -> None:
    """`ride` must be locked."""
    is_suppressed = exists().where(
        SafetyCheck.ride_id == ride.id,
        SafetyCheck.trigger == trigger,
        build_suppressing_check_condition(now),
    )
    if not await session.scalar(select(is_suppressed)):
        await create_check(session, ride, trigger, now)


async def create_check(
    session: AsyncSession, ride: Ride, trigger: IncidentType, now: datetime
) -> None:
    """`ride` must be locked."""
    is_after_night_trip = trigger is IncidentType.REACHED_SAFELY
    expires_at = now + (REACHED_SAFELY_TIMEOUT if is_after_night_trip else CHECK_TIMEOUT)
    check = SafetyCheck(
        ride_id=ride.id,
        passenger_id=ride.passenger_id,
        trigger=trigger,
        created_at=now,
        expires_at=expires_at,
        # The guest's SMS needs a link, which the job creates.
        next_step_at=now if ride.guest else now + REMINDER_DELAY,
    )
    session.add(check)
    publish_change(session, ride.passenger_id, Topic.SAFETY)
    await queue_sms_if_disconnected(session, ride, _get_message_key(check), now)


def _get_message_key(check: SafetyCheck) -> str:
    return MESSAGE_KEYS.get(check.trigger, "safety_check")


async def advance_unanswered_checks(context: Context) -> None:
    now = context.get_now()
    is_due = SafetyCheck.next_step_at <= now

    async def advance_checks(session: AsyncSession, ride: Ride) -> None:
        checks = await session.scalars(
            select(SafetyCheck).where(SafetyCheck.ride_id == ride.id, is_due)
        )
        for check in checks.all():
            reminder_at = check.created_at + REMINDER_DELAY
            if check.next_step_at != check.expires_at:
                await queue_guest_check_sms(context, session, ride, _get_message_key(check))
                if now < reminder_at:
                    check.next_step_at = reminder_at
                    continue
                await queue_passenger_sms(session, ride, _get_message_key(check), now)
                check.next_step_at = check.expires_at
            if check.expires_at <= now:
                await open_automatic_incident(session, ride, check.trigger, now)
                check.next_step_at = None

    due_ride_ids = select(SafetyCheck.ride_id).where(is_due)
    await process_due_rides(context, Ride.id.in_(due_ride_ids), advance_checks)


async def close_unanswered_checks(
    session: AsyncSession, passenger_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> None:
    await session.execute(
        update(SafetyCheck)
        .where(
            SafetyCheck.passenger_id == passenger_id, SafetyCheck.answered_at.is_(None), *conditions
        )
        .values(answered_at=now, next_step_at=None)
    )
    publish_change(session, passenger_id, Topic.SAFETY)


async def find_unanswered_check(
    session: AsyncSession, passenger_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> SafetyCheck | None:
    """Return the check that expires next; among expired checks, the earliest.

    At equal deadlines, a check that was raised during the trip precedes one raised by its end.
    """
    checks = await session.scalars(
        select(SafetyCheck)
        .where(
            SafetyCheck.passenger_id == passenger_id,
            SafetyCheck.answered_at.is_(None),
            SafetyCheck.expires_at > now - LATE_ANSWER_PERIOD,
            *conditions,
        )
        .order_by(
            SafetyCheck.expires_at <= now,
            SafetyCheck.expires_at,
            SafetyCheck.trigger.in_(TRIP_END_TRIGGERS),
            SafetyCheck.trigger,
        )
    )
    return checks.first()


async def find_check_view(
    session: AsyncSession, passenger_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> SafetyCheckView | None:
    check = await find_unanswered_check(session, passenger_id, now, *conditions)
    if check is None:
        return None
    ride = await session.get_one(Ride, check.ride_id)
    return SafetyCheckView(
        id=check.id,
        ride_id=check.ride_id,
        trigger=check.trigger,
        plate=ride.vehicle_plate,
        guest_name=get_first_name(ride.guest.name) if ride.guest else None,
        created_at=check.created_at,
        expires_at=check.expires_at,
    )
