"""SMS that hold a link to the guest's page. Each has its own link, since no token is stored."""

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose
from vahini.domain.sms import GUEST_FALLBACK_KEY, GUEST_MATCH_KEY, SmsSubject
from vahini.domain.text import get_first_name
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.ride import Ride
from vahini.services.common.context import Context
from vahini.services.notifications.sms_recipients import can_send_to_guest
from vahini.services.rides.announcements import queue_guest_sms, queue_ride_sms
from vahini.services.safety.share_links import create_link


async def queue_guest_match_sms(context: Context, session: AsyncSession, ride: Ride) -> None:
    """Also queue the booker's fallback, which the outbox deletes once the guest's SMS is sent."""
    if ride.guest is None:
        return
    now = context.get_now()
    booker = await session.get_one(User, ride.passenger_id)
    fallback_subject = SmsSubject(GUEST_FALLBACK_KEY, ride.id)
    await queue_ride_sms(session, ride, GUEST_FALLBACK_KEY, fallback_subject, now)
    if not await can_send_to_guest(session, booker, ride.guest.phone, now):
        return
    driver = await session.get_one(DriverProfile, ride.driver_id)
    await queue_guest_sms(
        session,
        ride,
        GUEST_MATCH_KEY,
        SmsSubject(GUEST_MATCH_KEY, ride.id),
        now,
        driver=get_first_name(driver.verified_name),
        url=create_link(context, session, ride, booker, LinkPurpose.GUEST),
    )


async def queue_guest_check_sms(
    context: Context, session: AsyncSession, ride: Ride, message_key: str
) -> None:
    if ride.guest is None:
        return
    booker = await session.get_one(User, ride.passenger_id)
    url = create_link(context, session, ride, booker, LinkPurpose.GUEST)
    subject = SmsSubject(message_key, ride.id)
    await queue_guest_sms(
        session, ride, f"guest_{message_key}", subject, context.get_now(), url=url
    )
