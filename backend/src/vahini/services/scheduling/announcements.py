"""Notifies the passenger and the driver of a scheduled ride, by notice and by SMS."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind
from vahini.domain.sms import SmsSubject
from vahini.domain.text import get_first_name
from vahini.messages import format_sms_time, render_message
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.message import Notice, OutboxMessage
from vahini.models.scheduling import ScheduledRide
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.common.context import Context
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import queue_sms

KINDS_NAMING_DRIVER = (NoticeKind.SCHEDULE_RESERVED, NoticeKind.SCHEDULE_REMINDER)
# Per recipient, ride and kind. Prevents flooding a passenger by repeated reservations.
MAX_SMS_COUNT = 3


def publish_schedule_change(session: AsyncSession, scheduled_ride: ScheduledRide) -> None:
    publish_change(session, scheduled_ride.passenger_id, Topic.SCHEDULING)
    if scheduled_ride.driver_id is not None:
        publish_change(session, scheduled_ride.driver_id, Topic.SCHEDULING)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


async def announce_to_passenger(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide, kind: NoticeKind
) -> None:
    notice = Notice(user_id=scheduled_ride.passenger_id, kind=kind)
    driver_name = ""
    if kind in KINDS_NAMING_DRIVER:
        driver = await session.get_one(DriverProfile, scheduled_ride.driver_id)
        notice.subject_user_id = driver.user_id
        driver_name = get_first_name(driver.verified_name)
    await _send_notice(context, session, scheduled_ride, notice, driver_name=driver_name)
    publish_schedule_change(session, scheduled_ride)


async def announce_to_driver(
    context: Context,
    session: AsyncSession,
    scheduled_ride: ScheduledRide,
    driver_id: UUID,
    kind: NoticeKind,
) -> None:
    notice = Notice(user_id=driver_id, kind=kind)
    await _send_notice(context, session, scheduled_ride, notice, area=scheduled_ride.pickup.area)
    publish_change(session, driver_id, Topic.SCHEDULING, Topic.DRIVER)


def announce_missed_occurrence(
    context: Context, session: AsyncSession, passenger: User, pickup_at: datetime
) -> None:
    """For an occurrence that could not be created in time, and so has no ScheduledRide."""
    now, kind = context.get_now(), NoticeKind.SCHEDULE_EXPIRED
    add_notice(
        session, Notice(user_id=passenger.id, kind=kind, pickup_at=pickup_at, created_at=now)
    )
    pickup_time = format_sms_time(pickup_at, context.settings.time_zone)
    queue_sms(
        session, passenger, render_message(passenger.language, kind, pickup_at=pickup_time), now
    )


async def _send_notice(
    context: Context,
    session: AsyncSession,
    scheduled_ride: ScheduledRide,
    notice: Notice,
    **sms_variables: str,
) -> None:
    """The SMS supersedes those about `scheduled_ride` that are still queued for the recipient."""
    now = context.get_now()
    await session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.user_id == notice.user_id, OutboxMessage.subject_id == scheduled_ride.id
        )
    )
    if await _count_earlier_notices(session, scheduled_ride, notice) < MAX_SMS_COUNT:
        user = await session.get_one(User, notice.user_id)
        pickup_time = format_sms_time(scheduled_ride.pickup_at, context.settings.time_zone)
        text = render_message(user.language, notice.kind, pickup_at=pickup_time, **sms_variables)
        queue_sms(session, user, text, now, subject=SmsSubject(notice.kind, scheduled_ride.id))
    notice.scheduled_ride_id = scheduled_ride.id
    notice.pickup_at = scheduled_ride.pickup_at
    notice.created_at = now
    add_notice(session, notice)


async def _count_earlier_notices(
    session: AsyncSession, scheduled_ride: ScheduledRide, notice: Notice
) -> int:
    result = await session.execute(
        select(func.count()).where(
            Notice.user_id == notice.user_id,
            Notice.created_at >= scheduled_ride.created_at,
            Notice.scheduled_ride_id == scheduled_ride.id,
            Notice.kind == notice.kind,
        )
    )
    return result.scalar_one()
