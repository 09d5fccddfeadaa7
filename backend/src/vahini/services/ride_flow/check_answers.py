"""Answers to safety checks. Each is idempotent. `actor_id` is None for a guest's answer."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import true
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.incident import IncidentType, Priority
from vahini.domain.sms import SmsSubject
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.services.common.context import Context
from vahini.services.notifications.outbox import queue_contact_sms
from vahini.services.notifications.sms_recipients import list_night_link_phones
from vahini.services.ride_flow.cancellation import start_deferred_replacement
from vahini.services.rides.locking import lock_own_ride
from vahini.services.safety.checks import (
    IS_PICKUP_CHECK,
    close_unanswered_checks,
    find_unanswered_check,
)
from vahini.services.safety.incidents import mark_ride_incident_safe, report_incident
from vahini.services.safety.share_links import lock_guest_ride

IS_ARRIVAL_CHECK = SafetyCheck.trigger == IncidentType.REACHED_SAFELY


async def answer_okay(
    context: Context, passenger: User, ride_id: UUID, check_id: UUID | None
) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        await _record_okay(session, ride, passenger.id, check_id, context.get_now())


async def answer_okay_as_guest(context: Context, token: str, check_id: UUID | None) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_guest_ride(session, token, context.get_now())
        await _record_okay(session, ride, None, check_id, context.get_now())


async def answer_in_vehicle(
    context: Context, passenger: User, ride_id: UUID, *, is_in_vehicle: bool
) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        await _record_in_vehicle(context, session, ride, passenger.id, is_in_vehicle=is_in_vehicle)


async def answer_in_vehicle_as_guest(context: Context, token: str, *, is_in_vehicle: bool) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_guest_ride(session, token, context.get_now())
        await _record_in_vehicle(context, session, ride, None, is_in_vehicle=is_in_vehicle)


async def _record_okay(
    session: AsyncSession, ride: Ride, actor_id: UUID | None, check_id: UUID | None, now: datetime
) -> None:
    """Close the ride's checks that ask the same question as `check_id`, by default the next due."""
    passenger = await session.get_one(User, ride.passenger_id)
    is_answerable = (SafetyCheck.ride_id == ride.id) & ~IS_PICKUP_CHECK
    is_requested = true() if check_id is None else SafetyCheck.id == check_id
    check = await find_unanswered_check(session, passenger.id, now, is_answerable, is_requested)
    if check is None:
        return
    confirms_arrival = check.trigger is IncidentType.REACHED_SAFELY
    is_same_check_type = IS_ARRIVAL_CHECK if confirms_arrival else ~IS_ARRIVAL_CHECK
    await close_unanswered_checks(session, passenger.id, now, is_answerable, is_same_check_type)
    await mark_ride_incident_safe(session, ride, actor_id, now)
    if confirms_arrival:
        subject = SmsSubject("reached_safely_to_contact", ride.id)
        text = render_message(passenger.language, subject.key, name=passenger.name)
        phones = await list_night_link_phones(session, passenger, ride.id)
        queue_contact_sms(session, passenger, phones, text, now, Priority.LOW, subject=subject)


async def _record_in_vehicle(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    actor_id: UUID | None,
    *,
    is_in_vehicle: bool,
) -> None:
    now = context.get_now()
    is_answerable = (SafetyCheck.ride_id == ride.id) & IS_PICKUP_CHECK
    if await find_unanswered_check(session, ride.passenger_id, now, is_answerable) is None:
        return
    await close_unanswered_checks(session, ride.passenger_id, now, is_answerable)
    if is_in_vehicle:
        await report_incident(session, ride, IncidentType.LEFT_PICKUP, actor_id, now)
    else:
        ride.left_pickup_at = None
        await mark_ride_incident_safe(session, ride, actor_id, now)
        await start_deferred_replacement(context, session, ride)
