"""What safety does when a locked ride starts its trip, changes its destination or ends."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose
from vahini.domain.incident import IncidentType, Priority
from vahini.domain.safety_triggers import TripState, forget_route, has_lost_signal, is_night
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.models.ride import Ride
from vahini.models.safety import TripMonitor
from vahini.services.context import Context
from vahini.services.incidents import close_signal_incident
from vahini.services.outbox import queue_contact_sms
from vahini.services.safety_checks import ask_passenger
from vahini.services.share_links import create_link

SAFETY_GRACE_PERIOD = timedelta(minutes=30)


async def begin_trip_safety(context: Context, session: AsyncSession, ride: Ride) -> None:
    now = context.get_now()
    session.add(
        TripMonitor(ride_id=ride.id, state=TripState(), last_ping_at=now, next_check_at=now)
    )
    passenger = await session.get_one(User, ride.passenger_id)
    has_night_sharing = passenger.shares_night_trips and passenger.emergency_contact_phone
    if has_night_sharing and is_night(context.get_local_now()):
        ride.is_night_shared = True
        text_live_link(context, session, ride, passenger, LinkPurpose.NIGHT)


async def reset_route_monitoring(session: AsyncSession, ride: Ride) -> None:
    if monitor := await session.get(TripMonitor, ride.id, with_for_update=True):
        monitor.state = forget_route(monitor.state)


async def end_ride_safety(session: AsyncSession, ride: Ride, now: datetime) -> None:
    ride.safety_ends_at = now + SAFETY_GRACE_PERIOD
    if ride.in_trip_at is None:
        return
    await session.execute(delete(TripMonitor).where(TripMonitor.ride_id == ride.id))
    # A phone that reconnects sends its pings and ends the trip before the monitor's next run.
    position = await session.get_one(DriverPosition, ride.driver_id)
    if not has_lost_signal(position.at, now):
        await close_signal_incident(session, ride.id, now)
    if ride.is_night_shared:
        await ask_passenger(session, ride, IncidentType.REACHED_SAFELY, now)


def text_live_link(
    context: Context, session: AsyncSession, ride: Ride, passenger: User, purpose: LinkPurpose
) -> None:
    url = create_link(context, session, ride, passenger, purpose)
    text = render_message(
        passenger.language,
        f"{purpose}_to_contact",
        name=passenger.name,
        plate=ride.vehicle_plate,
        url=url,
    )
    queue_contact_sms(session, passenger, text, context.get_now(), Priority.URGENT)
