"""Builds the views in which operations reads an incident."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.guest import ERASED_GUEST
from vahini.domain.incident import IncidentEventKind, IncidentType
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.ride import Ride
from vahini.models.safety import Incident, IncidentEvent
from vahini.schemas.incidents import (
    CurrentVehicleView,
    IncidentDetailView,
    IncidentEventView,
    IncidentNoteView,
    IncidentView,
)
from vahini.schemas.pings import PositionView
from vahini.schemas.safety import SosView
from vahini.services.common.context import Context
from vahini.services.maps.places import reverse_geocode
from vahini.services.rides.views import load_ride_view
from vahini.services.safety.locations import (
    build_location_view,
    find_sos_ride,
    locate_reporter,
    locate_reporter_now,
    reverse_geocode_location,
)

MAX_EVENT_COUNT = 200

INCIDENT_QUERY = select(Incident).options(
    joinedload(Incident.owner),
    joinedload(Incident.reporter)
    .joinedload(User.driver_profile)
    .options(joinedload(DriverProfile.vehicle), joinedload(DriverProfile.position)),
    joinedload(Incident.ride).options(
        joinedload(Ride.passenger),
        joinedload(Ride.driver).options(
            joinedload(DriverProfile.user), joinedload(DriverProfile.position)
        ),
    ),
)


async def load_detail_view(
    context: Context, session: AsyncSession, operator: User, incident_id: UUID
) -> IncidentDetailView:
    query = INCIDENT_QUERY.where(Incident.id == incident_id)
    incident = await session.scalar(query.execution_options(populate_existing=True))
    if incident is None:
        raise NotFoundError(f"incident_id={incident_id} was not found")
    events = await _load_events(session, incident)
    return IncidentDetailView(
        **dict(await build_incident_view(session, incident)),
        ride=incident.ride and await load_ride_view(context, session, incident.ride, operator),
        events=[_build_event_view(event) for event in events],
        notes=[
            IncidentNoteView(id=event.id, author=event.actor, text=event.text, at=event.at)
            for event in events
            if event.kind is IncidentEventKind.NOTE
        ],
    )


async def _load_events(session: AsyncSession, incident: Incident) -> list[IncidentEvent]:
    """Return the newest events and every note, up to the version that `incident` shows."""
    is_recent = IncidentEvent.version > incident.version - MAX_EVENT_COUNT
    events = await session.scalars(
        select(IncidentEvent)
        .options(joinedload(IncidentEvent.actor), joinedload(IncidentEvent.ride))
        .where(IncidentEvent.incident_id == incident.id, IncidentEvent.version <= incident.version)
        .where(is_recent | (IncidentEvent.kind == IncidentEventKind.NOTE))
        .order_by(IncidentEvent.version)
    )
    return list(events)


def _build_event_view(event: IncidentEvent) -> IncidentEventView:
    return IncidentEventView(
        version=event.version,
        kind=event.kind,
        at=event.at,
        actor=event.actor,
        incident_type=event.incident_type,
        pressed_at=event.pressed_at and min(event.pressed_at, event.at),
        position=event.position,
        place_label=event.place_label,
        plate=event.ride.vehicle_plate if event.ride else None,
        text=event.text,
    )


async def build_incident_view(session: AsyncSession, incident: Incident) -> IncidentView:
    """`incident` must come from INCIDENT_QUERY."""
    ride = incident.ride
    view = IncidentView(
        **dict(SosView.model_validate(incident)),
        version=incident.version,
        priority=incident.priority,
        received_at=incident.received_at,
        reporter=incident.reporter,
        guest=ride.guest if ride and ride.guest != ERASED_GUEST else None,
        is_raised_by_guest=incident.is_raised_by_guest,
        owner=incident.owner,
        resolved_at=incident.resolved_at,
        other_party=_get_other_party(incident),
        ride_status=ride.status if ride else None,
        route_polyline=ride.route_polyline if ride else None,
        plate=_get_plate(incident),
        position=None,
        position_label=None,
        current_vehicle=None,
        reporter_position=incident.reporter_position,
        reporter_location=None,
        place_label=incident.place_label,
    )
    if incident.resolved_at is None:
        await _add_live_fields(session, view, incident)
    return view


def _get_other_party(incident: Incident) -> User | None:
    ride = incident.ride
    if ride is None or ride.driver is None:
        return None
    return ride.driver.user if incident.reporter_id == ride.passenger_id else ride.passenger


def _get_plate(incident: Incident) -> str | None:
    if incident.ride is not None:
        return incident.ride.vehicle_plate
    profile = incident.reporter.driver_profile
    return profile.vehicle.plate if profile else None


def _get_vehicle_position(incident: Incident) -> DriverPosition | None:
    profile = incident.ride.driver if incident.ride else incident.reporter.driver_profile
    return profile.position if profile else None


async def _add_live_fields(session: AsyncSession, view: IncidentView, incident: Incident) -> None:
    driver_id = incident.ride.driver_id if incident.ride else incident.reporter_id
    if position := _get_vehicle_position(incident):
        view.position = PositionView.model_validate(position)
        view.position_label = await reverse_geocode(session, position.point)

    ride = incident.ride
    if incident.incident_type is IncidentType.SOS:
        ride = await find_sos_ride(session, incident, incident.reporter)
    if ride is not None and ride.is_active and ride.driver_id not in (None, driver_id):
        view.current_vehicle = CurrentVehicleView(
            ride_id=ride.id,
            plate=ride.vehicle_plate,
            vehicle_model=ride.vehicle_model,
            driver=await session.get_one(User, ride.driver_id),
            position=await session.get(DriverPosition, ride.driver_id),
        )

    location = await locate_reporter(session, incident, ride)
    view.reporter_location = await build_location_view(session, location)
    newest_location = location
    if ride is not None and ride.is_active:
        newest_location = await locate_reporter_now(session, incident, ride)
    if view.reporter_location is not None and newest_location == location:
        view.place_label = view.reporter_location.label
    else:
        view.place_label = await reverse_geocode_location(session, newest_location)
