"""Resolves the locations of an incident's reporter and vehicle."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point
from vahini.domain.location import Location, LocationSource, choose_newest
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.models.ride import LocationPing, Ride
from vahini.models.safety import Incident
from vahini.schemas.safety import LocationView
from vahini.services.maps.places import reverse_geocode
from vahini.services.rides.access import build_participant_condition, find_active_ride
from vahini.services.rides.guests import build_traveller_condition, get_booked_guest
from vahini.services.safety.incidents import find_incident_guest


async def find_sos_ride(session: AsyncSession, sos: Incident, reporter: User) -> Ride | None:
    """An open SOS follows its reporter to later rides. One that was raised during a trip returns
    to that trip whenever the reporter has no other vehicle. It never follows a ride of another
    traveller of the same account."""
    guest = await find_incident_guest(session, sos)
    is_same_traveller = (Ride.driver_id == reporter.id) | build_traveller_condition(guest)
    active_ride = await find_active_ride(session, reporter)
    if get_booked_guest(active_ride, reporter.id) != guest:
        active_ride = None
    if active_ride is not None and active_ride.driver_id is not None:
        return active_ride
    if sos.ride_id is None:
        return None
    if sos.was_raised_in_trip:
        return await session.get_one(Ride, sos.ride_id)
    return active_ride or await session.scalar(
        select(Ride)
        .where(build_participant_condition(reporter), is_same_traveller)
        .order_by(Ride.requested_at.desc())
        .limit(1)
    )


async def locate_reporter(
    session: AsyncSession, incident: Incident, ride: Ride | None
) -> Location | None:
    """Prefer the reporter's own phone, however old its position is."""
    phone = _get_phone_location(incident)
    if ride is None or ride.driver_id == incident.reporter_id:
        # A driver's pings come from the same phone.
        ping = await _locate_driver(session, incident.reporter_id, LocationSource.PHONE)
        return choose_newest(phone, ping)
    return phone or await _infer_passenger_location(session, ride)


async def locate_reporter_now(
    session: AsyncSession, incident: Incident, ride: Ride | None
) -> Location | None:
    """During a trip, prefer the vehicle when its position is newer than the phone's."""
    reporter = await locate_reporter(session, incident, ride)
    if ride is None or not _is_in_progress(ride):
        return reporter
    return choose_newest(reporter, await _locate_vehicle(session, ride)) or reporter


async def reverse_geocode_location(session: AsyncSession, location: Location | None) -> str:
    return "" if location is None else await reverse_geocode(session, location.point)


async def build_location_view(
    session: AsyncSession, location: Location | None
) -> LocationView | None:
    if location is None:
        return None
    return LocationView(
        lat=location.point.lat,
        lng=location.point.lng,
        label=await reverse_geocode(session, location.point),
        source=location.source,
        at=location.at,
    )


def _get_phone_location(incident: Incident) -> Location | None:
    point = incident.reporter_position
    return Location(point, LocationSource.PHONE, incident.reporter_position_at) if point else None


def _is_in_progress(ride: Ride) -> bool:
    return ride.is_active and (ride.in_trip_at or ride.left_pickup_at) is not None


async def _locate_vehicle(session: AsyncSession, ride: Ride) -> Location | None:
    return await _locate_driver(session, ride.driver_id, LocationSource.VEHICLE)


async def _locate_driver(
    session: AsyncSession, driver_id: UUID | None, source: LocationSource
) -> Location | None:
    position = await session.get(DriverPosition, driver_id)
    return Location(position.point, source, position.at) if position else None


async def _infer_passenger_location(session: AsyncSession, ride: Ride) -> Location:
    pickup = Location(ride.pickup.point, LocationSource.PICKUP, None)
    departed_at = ride.in_trip_at or ride.left_pickup_at
    if departed_at is None:
        return pickup
    if ride.is_active:
        return await _locate_vehicle(session, ride) or pickup
    last_ping = await session.scalar(
        select(LocationPing)
        .where(LocationPing.ride_id == ride.id, LocationPing.at > departed_at)
        .order_by(LocationPing.at.desc())
        .limit(1)
    )
    if last_ping is not None:
        point = Point(last_ping.lat, last_ping.lng)
        return Location(point, LocationSource.TRIP_END, last_ping.at)
    return Location(ride.drop.point, LocationSource.DROP, None) if ride.completed_at else pickup
