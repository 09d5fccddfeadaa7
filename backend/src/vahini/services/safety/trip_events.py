"""Safety handlers for a locked ride's trip start, destination change and end."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose
from vahini.domain.fix_accuracy import is_usable
from vahini.domain.incident import IncidentType, Priority
from vahini.domain.safety_triggers import SIGNAL_TIMEOUT, TripState, is_night, reset_route_state
from vahini.domain.sms import SmsSubject
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.monitoring import TripMonitor
from vahini.models.ride import Ride
from vahini.services.common.context import Context
from vahini.services.notifications.outbox import queue_contact_sms
from vahini.services.rides.meter import delete_meter, load_fixes
from vahini.services.safety.checks import create_check
from vahini.services.safety.incidents import close_signal_incident, has_automatic_incident
from vahini.services.safety.pickup_monitoring import close_pickup_check
from vahini.services.safety.share_links import create_link

SAFETY_GRACE_PERIOD = timedelta(minutes=30)

DELETE_MONITOR = (
    delete(TripMonitor)
    .where(TripMonitor.ride_id == bindparam("ride_id"))
    .execution_options(dml_strategy="core_only")
)


async def begin_trip_safety(context: Context, session: AsyncSession, ride: Ride) -> None:
    now = context.get_now()
    await close_pickup_check(session, ride, now)
    session.add(
        TripMonitor(ride_id=ride.id, state=TripState(), last_ping_at=now, next_check_at=now)
    )
    if ride.guest is None and is_night(context.get_local_now()):
        await _share_night_trip(context, session, ride)


async def _share_night_trip(context: Context, session: AsyncSession, ride: Ride) -> None:
    passenger = await session.get_one(User, ride.passenger_id)
    phones = [
        contact.phone
        for contact in passenger.emergency_contacts
        if contact.shares_night_trips and contact.can_receive_sms
    ]
    if phones:
        ride.is_night_shared = True
        queue_live_link_sms(context, session, ride, passenger, phones, LinkPurpose.NIGHT)


async def reset_route_monitoring(session: AsyncSession, ride: Ride) -> None:
    if monitor := await session.get(TripMonitor, ride.id, with_for_update=True):
        monitor.state = reset_route_state(monitor.state)


async def end_ride_safety(session: AsyncSession, ride: Ride, now: datetime) -> None:
    ride.safety_ends_at = now + SAFETY_GRACE_PERIOD
    if ride.in_trip_at is None:
        return
    await session.execute(DELETE_MONITOR, {"ride_id": ride.id})
    await delete_meter(session, ride)
    if await has_automatic_incident(session, ride.id):
        # A phone that reconnects sends its pings and ends the trip before the monitor's next run.
        recent_fixes = await load_fixes(session, ride.id, now - SIGNAL_TIMEOUT, now)
        if any(is_usable(fix) for fix in recent_fixes):
            await close_signal_incident(session, ride.id, now)
    if ride.is_night_shared:
        await create_check(session, ride, IncidentType.REACHED_SAFELY, now)


def queue_live_link_sms(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    passenger: User,
    phones: Iterable[str],
    purpose: LinkPurpose,
) -> None:
    url = create_link(context, session, ride, passenger, purpose)
    message_key = f"{purpose}_to_contact"
    text = render_message(
        passenger.language,
        message_key,
        name=passenger.name,
        plate=ride.vehicle_plate,
        url=url,
    )
    subject = SmsSubject(message_key, ride.id)
    queue_contact_sms(
        session, passenger, phones, text, context.get_now(), Priority.URGENT, subject=subject
    )
