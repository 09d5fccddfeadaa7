"""Notifies a ride's participants of its status: by notice, and by SMS if no socket is open."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelledBy, NoticeKind
from vahini.domain.incident import Priority
from vahini.domain.ride_status import RideStatus
from vahini.domain.sms import SmsSubject
from vahini.messages import describe_vehicle, render_message
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.ride import Ride
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import build_message, queue_sms
from vahini.services.notifications.presence import find_disconnected_user
from vahini.services.notifications.sms_recipients import can_send_to_guest

NOTICE_KINDS = {
    RideStatus.MATCHED: NoticeKind.RIDE_MATCHED,
    RideStatus.ARRIVED: NoticeKind.DRIVER_ARRIVED,
    RideStatus.COMPLETED: NoticeKind.RIDE_COMPLETED,
    RideStatus.CANCELLED: NoticeKind.RIDE_CANCELLED,
}
# These replace the templates that address the traveller, on a ride with a guest.
BOOKER_TEMPLATE_KEYS = {
    "ride_matched": "booker_ride_matched",
    "driver_arrived": "booker_driver_arrived",
    "safety_check": "booker_safety_check",
    "left_pickup": "booker_left_pickup",
}
# The match is announced by safety/guest_texts.py, because its SMS holds a link.
GUEST_TEMPLATE_KEYS = {
    RideStatus.ARRIVED: "driver_arrived",
    RideStatus.CANCELLED: "guest_ride_cancelled",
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
    if ride.guest and ride.driver_id and (template_key := GUEST_TEMPLATE_KEYS.get(ride.status)):
        await queue_guest_sms(session, ride, template_key, SmsSubject(kind, ride.id), at)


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
    if passenger := await find_disconnected_user(session, ride.passenger_id):
        template_key = _get_template_key(ride, message_key)
        subject = SmsSubject(message_key, ride.id)
        _queue_booker_sms(session, passenger, ride, template_key, subject, now)


async def queue_passenger_sms(
    session: AsyncSession, ride: Ride, message_key: str, now: datetime
) -> None:
    template_key = _get_template_key(ride, message_key)
    await queue_ride_sms(session, ride, template_key, SmsSubject(message_key, ride.id), now)


def _get_template_key(ride: Ride, message_key: str) -> str:
    return BOOKER_TEMPLATE_KEYS.get(message_key, message_key) if ride.guest else message_key


async def queue_ride_sms(
    session: AsyncSession, ride: Ride, template_key: str, subject: SmsSubject, now: datetime
) -> None:
    """Queue an SMS to the account that booked `ride`."""
    passenger = await session.get_one(User, ride.passenger_id)
    _queue_booker_sms(session, passenger, ride, template_key, subject, now)


def _queue_booker_sms(
    session: AsyncSession,
    booker: User,
    ride: Ride,
    template_key: str,
    subject: SmsSubject,
    now: datetime,
) -> None:
    text = _render_ride_sms(booker, ride, template_key)
    queue_sms(session, booker, text, now, Priority.URGENT, subject=subject)


async def queue_guest_sms(
    session: AsyncSession,
    ride: Ride,
    template_key: str,
    subject: SmsSubject,
    now: datetime,
    **values: str,
) -> None:
    """The SMS is in the booker's language, and counts towards the booker's daily limit."""
    booker = await session.get_one(User, ride.passenger_id)
    if ride.guest is not None and await can_send_to_guest(session, booker, ride.guest.phone, now):
        text = _render_ride_sms(booker, ride, template_key, **values)
        session.add(build_message(booker, ride.guest.phone, text, now, Priority.URGENT, subject))


def _render_ride_sms(passenger: User, ride: Ride, template_key: str, **values: str) -> str:
    return render_message(
        passenger.language,
        template_key,
        name=passenger.name,
        guest=ride.guest.name if ride.guest else "",
        vehicle=describe_vehicle(passenger.language, ride.vehicle_model or "", ride.vehicle_colour),
        plate=ride.vehicle_plate,
        code=ride.code,
        **values,
    )
