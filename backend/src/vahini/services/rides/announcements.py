"""Notifies a ride's participants of its status: by notice, and by SMS if no socket is open."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelledBy, NoticeKind
from vahini.domain.incident import Priority
from vahini.domain.ride_status import RideStatus
from vahini.domain.sms import SmsSubject
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.ride import Ride
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import queue_sms
from vahini.services.notifications.presence import has_open_socket

NOTICE_KINDS = {
    RideStatus.MATCHED: NoticeKind.RIDE_MATCHED,
    RideStatus.ARRIVED: NoticeKind.DRIVER_ARRIVED,
    RideStatus.COMPLETED: NoticeKind.RIDE_COMPLETED,
    RideStatus.CANCELLED: NoticeKind.RIDE_CANCELLED,
}


async def announce_ride_status(session: AsyncSession, ride: Ride, at: datetime) -> None:
    kind = NOTICE_KINDS.get(ride.status)
    if kind is None:
        return
    recipient_ids = _list_recipients(ride)
    for user_id in recipient_ids:
        notice = Notice(
            user_id=user_id, kind=kind, ride_id=ride.id, amount=ride.total_amount, created_at=at
        )
        add_notice(session, notice)
    if ride.passenger_id in recipient_ids and ride.status is not RideStatus.COMPLETED:
        await queue_sms_if_disconnected(session, ride, kind, at)


def _list_recipients(ride: Ride) -> list[UUID]:
    """The participants who did not make the change themselves."""
    driver_ids = [] if ride.driver_id is None else [ride.driver_id]
    if ride.cancelled_by is CancelledBy.PASSENGER:
        return driver_ids
    if ride.cancelled_by is CancelledBy.SYSTEM or ride.is_completed_by_operations:
        return [ride.passenger_id, *driver_ids]
    return [ride.passenger_id]


async def queue_sms_if_disconnected(
    session: AsyncSession, ride: Ride, message_key: str, now: datetime
) -> None:
    if not await has_open_socket(session, ride.passenger_id):
        await queue_passenger_sms(session, ride, message_key, now)


async def queue_passenger_sms(
    session: AsyncSession, ride: Ride, message_key: str, now: datetime
) -> None:
    passenger = await session.get_one(User, ride.passenger_id)
    text = render_message(
        passenger.language,
        message_key,
        vehicle=ride.vehicle_model,
        plate=ride.vehicle_plate,
        code=ride.code,
    )
    queue_sms(
        session, passenger, text, now, Priority.URGENT, subject=SmsSubject(message_key, ride.id)
    )
