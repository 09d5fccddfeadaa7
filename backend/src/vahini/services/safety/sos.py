"""An SOS belongs to the person who raised it, and stays open across rides and phones."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.domain.incident import IncidentEventKind, IncidentType
from vahini.domain.location import Location
from vahini.domain.text import get_first_name
from vahini.errors import SosUnavailableError
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.models.safety import Incident, IncidentEvent
from vahini.schemas.pings import Ping
from vahini.schemas.places import Coordinates
from vahini.schemas.safety import SafetyStateView, SosRequest, SosView
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.context import Context
from vahini.services.rides.access import build_participant_condition, get_visible_ride
from vahini.services.rides.guests import build_traveller_condition, get_booked_guest
from vahini.services.rides.locking import lock_active_ride, lock_own_ride
from vahini.services.safety.checks import close_unanswered_checks, find_check_view
from vahini.services.safety.incidents import (
    add_incident,
    build_open_sos_condition,
    build_sos_traveller_condition,
    find_incident_guest,
    mark_incident_safe,
    record_alarm,
    select_open_sos,
)
from vahini.services.safety.locations import locate_reporter_now, reverse_geocode_location
from vahini.services.safety.share_links import create_sos_link, lock_guest_ride
from vahini.services.safety.sos_texts import (
    SosText,
    queue_sos_text,
    queue_sos_update,
    resolve_sos_sender,
)
from vahini.services.safety.trip_events import SAFETY_GRACE_PERIOD

# A phone estimates the server's time, so two phones can disagree by a few seconds.
CLOCK_TOLERANCE = timedelta(seconds=10)


async def raise_sos(context: Context, user: User, ride_id: UUID, request: SosRequest) -> SosView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, user, ride_id)
        ride = await load_vehicle_ride(session, ride)
        if get_booked_guest(ride, user.id):
            # The booker's phone is not where the guest is.
            request = SosRequest(raised_at=request.raised_at)
        return await _record_sos_request(context, session, user, ride, request)


async def raise_guest_sos(context: Context, token: str, request: SosRequest) -> SosView:
    """The page sends the alert at once, and each later position as a retry of that alert."""
    async with context.begin_transaction() as session:
        now = context.get_now()
        ride = await load_vehicle_ride(session, await lock_guest_ride(session, token, now))
        booker = await session.get_one(User, ride.passenger_id)
        view = await _record_sos_request(context, session, booker, ride, request, is_guest=True)
        incident = await session.get_one(Incident, view.id)
        if request.position is not None and incident.resolved_at is None:
            measured_at = request.position_at or request.raised_at or now
            _store_position(incident, request.position, min(measured_at, now))
        return view.omit_contact_alerts()


async def load_vehicle_ride(session: AsyncSession, ride: Ride) -> Ride:
    """A search for a replacement has no vehicle yet; the cancelled ride has one."""
    if ride.driver_id is None and ride.previous_ride_id is not None:
        return await session.get_one(Ride, ride.previous_ride_id)
    return ride


async def raise_driver_sos(context: Context, driver: User, request: SosRequest) -> SosView:
    async with context.begin_transaction() as session:
        ride = await lock_active_ride(session, driver)
        if ride is None:
            await lock_user(session, driver.id)
        return await _record_sos_request(context, session, driver, ride, request)


async def _record_sos_request(
    context: Context,
    session: AsyncSession,
    user: User,
    ride: Ride | None,
    request: SosRequest,
    *,
    is_guest: bool = False,
) -> SosView:
    """With `is_guest`, the guest of `ride` has pressed SOS, and `user` is the booker."""
    incident, is_retry = await _lock_existing_sos(session, user, ride, request, is_guest=is_guest)
    if incident is not None and is_retry:
        return await _build_sos_view(session, incident)
    now = context.get_now()
    pressed_at = min(request.raised_at or now, now)
    if incident is None:
        await _check_sos_available(session, user, ride, pressed_at)
        incident = add_incident(session, user.id, IncidentType.SOS, now)
        incident.is_raised_by_guest = is_guest
    if ride is not None and ride.driver_id is not None:
        _attach_ride(incident, ride, pressed_at)
    if request.position is not None:
        _store_position(incident, request.position, min(request.position_at or pressed_at, now))

    # A new incident cannot be flushed before record_alarm has completed it.
    with session.no_autoflush:
        location = await locate_reporter_now(session, incident, ride)
        alarm = IncidentEvent(
            kind=IncidentEventKind.RAISED,
            at=now,
            actor_id=None if is_guest else user.id,
            incident_type=IncidentType.SOS,
            ride_id=incident.ride_id,
            pressed_at=request.raised_at or now,
            position=request.position.point if request.position else None,
            place_label=await reverse_geocode_location(session, location),
        )
    record_alarm(session, incident, alarm)
    await _alert_contacts(context, session, incident, user, location)
    if user.role is Role.PASSENGER:
        is_same_traveller = exists().where(
            Ride.id == SafetyCheck.ride_id,
            build_traveller_condition(get_booked_guest(ride, user.id)),
        )
        await close_unanswered_checks(session, user.id, now, is_same_traveller)
    return await _build_sos_view(session, incident)


async def _build_sos_view(session: AsyncSession, incident: Incident) -> SosView:
    view = SosView.model_validate(incident)
    if guest := await find_incident_guest(session, incident):
        view.guest_name = get_first_name(guest.name)
    return view


async def _lock_existing_sos(
    session: AsyncSession, user: User, ride: Ride | None, request: SosRequest, *, is_guest: bool
) -> tuple[Incident | None, bool]:
    """Return the incident that `request` belongs to, and whether it has recorded that press.

    Among open incidents, prefer that of `ride`; a ride has at most one per reporter.
    """
    is_retry = exists().where(
        IncidentEvent.incident_id == Incident.id,
        IncidentEvent.actor_id == (None if is_guest else user.id),
        IncidentEvent.pressed_at == request.raised_at if request.raised_at else false(),
    )
    is_open = build_open_sos_condition(user.id, is_raised_by_guest=is_guest)
    is_same_traveller = build_sos_traveller_condition(get_booked_guest(ride, user.id))
    result = await session.execute(
        select(Incident, is_retry.label("is_retry"))
        .where(Incident.reporter_id == user.id, is_retry | (is_open & is_same_traveller))
        .order_by(Incident.received_at.desc())
        .with_for_update(of=Incident, key_share=True)
    )
    rows = result.all()
    retried_rows = [row for row in rows if row.is_retry]
    ride_rows = [row for row in rows if ride and row.Incident.ride_id == ride.id]
    incident, has_press = next(iter(retried_rows or ride_rows or rows), (None, False))
    return incident, has_press


async def _check_sos_available(
    session: AsyncSession, user: User, ride: Ride | None, pressed_at: datetime
) -> None:
    if ride is not None:
        if not ride.has_safety_features_at(pressed_at):
            raise SosUnavailableError(f"ride_id={ride.id} is not matched, or ended too long ago")
        return
    profile = await session.get(DriverProfile, user.id)
    if profile is None or not (profile.online or _get_offline_sos_end(profile, pressed_at)):
        raise SosUnavailableError(f"driver_id={user.id} is offline, and went offline too long ago")


def _get_offline_sos_end(profile: DriverProfile, at: datetime) -> datetime | None:
    """Return None while the driver is online, and when that time is before `at`."""
    if profile.online or profile.went_offline_at is None:
        return None
    ends_at = profile.went_offline_at + SAFETY_GRACE_PERIOD
    return ends_at if at <= ends_at else None


def _attach_ride(incident: Incident, ride: Ride, pressed_at: datetime) -> None:
    if incident.ride_id != ride.id:
        incident.ride_id = ride.id
        incident.was_raised_in_trip = False
    departed_at = ride.in_trip_at or ride.left_pickup_at
    # completed_at can be backdated; safety_ends_at counts from when the server ended the ride.
    has_ended = ride.safety_ends_at and pressed_at >= ride.safety_ends_at - SAFETY_GRACE_PERIOD
    if departed_at is not None and departed_at <= pressed_at and not has_ended:
        incident.was_raised_in_trip = True


def _store_position(incident: Incident, position: Coordinates, at: datetime) -> None:
    if incident.reporter_position_at is None or incident.reporter_position_at <= at:
        incident.reporter_position = position.point
        incident.reporter_position_at = at


async def _alert_contacts(
    context: Context,
    session: AsyncSession,
    incident: Incident,
    reporter: User,
    location: Location | None,
) -> None:
    user = await resolve_sos_sender(session, incident, reporter)
    if not user.emergency_contacts:
        incident.set_contact_alerts([])
        return
    if incident.ride_id is None:
        plate = await session.scalar(select(Vehicle.plate).where(Vehicle.driver_id == user.id))
    else:
        plate = (await session.get_one(Ride, incident.ride_id)).vehicle_plate
    guest = None if incident.is_raised_by_guest else await find_incident_guest(session, incident)
    text = SosText(
        pressed_at=incident.raised_at,
        location=location,
        place_label=incident.place_label,
        plate=plate or "",
        url=create_sos_link(context, session, incident),
        guest_name=guest.name if guest else None,
    )
    await queue_sos_text(context, session, incident, user, text)


async def update_position(context: Context, user: User, ping: Ping) -> None:
    async with context.begin_transaction() as session:
        for incident in await session.scalars(
            select_open_sos(user.id)
            .where(build_sos_traveller_condition(None))
            .with_for_update(key_share=True)
        ):
            _store_position(incident, ping, min(ping.at, context.get_now()))


async def mark_safe(context: Context, user: User, marked_at: datetime | None = None) -> None:
    """Does not resolve the SOS: the request may be coerced, so an operator must resolve it."""
    async with context.begin_transaction() as session:
        query = select_open_sos(user.id).where(Incident.marked_safe_at.is_(None))
        if marked_at is not None:
            query = query.where(Incident.raised_at <= marked_at + CLOCK_TOLERANCE)
        for incident in (await session.scalars(query.with_for_update(key_share=True))).all():
            mark_incident_safe(session, incident, user.id, context.get_now())
            await queue_sos_update(context, session, incident, user, "sos_marked_safe")


async def mark_safe_on_ride(context: Context, user: User, ride_id: UUID) -> None:
    async with context.open_autocommit_session() as session:
        await get_visible_ride(session, user, ride_id)
    await mark_safe(context, user)


async def get_safety_state(context: Context, user: User) -> SafetyStateView:
    now = context.get_now()
    is_driver = user.role is Role.DRIVER
    async with context.open_autocommit_session() as session:
        ride = await session.scalar(
            select(Ride)
            .where(build_participant_condition(user), Ride.matched_at.is_not(None))
            .order_by(Ride.requested_at.desc())
            .limit(1)
        )
        incident = await session.scalar(select_open_sos(user.id).limit(1))
        sos = await _build_sos_view(session, incident) if incident else None
        profile = await session.get(DriverProfile, user.id) if is_driver else None
        check = None if is_driver else await find_check_view(session, user.id, now)
    sos_ride = ride if ride is not None and ride.has_safety_features_at(now) else None
    return SafetyStateView(
        sos_ride_id=sos_ride.id if sos_ride else None,
        sos_available_until=sos_ride.safety_ends_at if sos_ride else None,
        ride_free_sos_until=_get_offline_sos_end(profile, now) if profile else None,
        sos=sos,
        check=check,
    )
