"""Builds the ride view that a share link exposes."""

from datetime import datetime

import polyline
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Language, LinkPurpose, Role
from vahini.domain.geo import BoundingBox, Point
from vahini.domain.guest import Guest
from vahini.domain.map_area import calculate_map_area
from vahini.domain.place import LOCALITY, STREET
from vahini.domain.ride_status import RideStatus
from vahini.domain.route_progress import split_route
from vahini.domain.text import get_first_name
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverPosition, Vehicle
from vahini.models.place import MapPlace
from vahini.models.ride import Ride
from vahini.models.safety import Incident, ShareLink
from vahini.schemas.pings import PositionView
from vahini.schemas.safety import LocationView
from vahini.schemas.shared_trip import (
    AreaView,
    MapLabelView,
    SharedPositionView,
    SharedProgressView,
    SharedRideSummary,
    SharedSosView,
    SharedTripView,
    StreetLayerView,
)
from vahini.services.common.context import Context
from vahini.services.maps.map_loading import is_map_imported
from vahini.services.maps.places import reverse_geocode
from vahini.services.maps.street_lines import find_street_lines
from vahini.services.rides.guests import get_booked_guest
from vahini.services.rides.pings import RIDE_PING_INTERVAL_S, STALE_POSITION_AGE_S
from vahini.services.rides.rows import load_ride_row
from vahini.services.rides.views import build_ride_view
from vahini.services.safety.guest_views import build_guest_view
from vahini.services.safety.incidents import build_sos_traveller_condition, select_open_sos
from vahini.services.safety.locations import build_location_view, find_sos_ride, locate_reporter
from vahini.services.safety.share_links import find_live_link

MAX_MAP_LABEL_COUNT = 80


async def find_sharer_language(context: Context, token: str) -> Language | None:
    """Return None unless the link is live."""
    async with context.begin_transaction() as session:
        link = await find_live_link(session, token, context.get_now())
        return None if link is None else (await session.get_one(User, link.sharer_id)).language


async def get_shared_trip(context: Context, token: str) -> SharedTripView:
    """Takes no lock: anyone with a link can call this."""
    now = context.get_now()
    async with context.open_autocommit_session() as session:
        link = await find_live_link(session, token, now)
        if link is None:
            raise NotFoundError("token names no share link, or the link is revoked or expired")
        sharer = await session.get_one(User, link.sharer_id)
        ride = await session.get(Ride, link.ride_id) if link.ride_id else None
        guest = get_booked_guest(ride, sharer.id)
        sos = await _find_visible_sos(session, link, guest)
        open_sos = sos if sos is not None and sos.resolved_at is None else None
        if open_sos is not None:
            ride = await find_sos_ride(session, open_sos, sharer)

        location = None
        if open_sos is not None:
            reporter_location = await locate_reporter(session, open_sos, ride)
            location = await build_location_view(session, reporter_location)
        position = progress = None
        if ride is not None and _is_vehicle_visible(ride, open_sos, now):
            position = await session.get(DriverPosition, ride.driver_id)
            progress = _build_progress_view(ride, position) if ride.is_active else None
        area = _calculate_trip_area(progress, position, location)
        uses_open_street_map = await is_map_imported(session)
        if ride is None:
            summary = await _summarize_driver(session, sharer)
        else:
            summary = await _summarize_ride(session, ride, sharer)

        return SharedTripView(
            **dict(summary),
            sharer_role=sharer.role,
            sharer_name=get_first_name(guest.name if guest else sharer.name),
            guest=(
                await build_guest_view(session, ride, sharer, now)
                if ride and link.purpose is LinkPurpose.GUEST
                else None
            ),
            sos=_build_sos_view(sos, location) if sos else None,
            progress=progress,
            position=await _build_position_view(session, position) if position else None,
            map_labels=await _list_map_labels(session, area) if area else [],
            uses_open_street_map=uses_open_street_map,
            street_area=AreaView.model_validate(area) if area and uses_open_street_map else None,
            stale_position_age_s=STALE_POSITION_AGE_S,
            refresh_interval_s=RIDE_PING_INTERVAL_S,
            emergency_number=context.settings.emergency_number,
        )


async def _find_visible_sos(
    session: AsyncSession, link: ShareLink, guest: Guest | None
) -> Incident | None:
    """Anyone can hold a manually shared link, including the other party. The page attributes an
    SOS to the traveller, so it does not show a booker's."""
    if link.purpose in (LinkPurpose.MANUAL, LinkPurpose.GUEST):
        return None
    link_sos = await session.get(Incident, link.incident_id) if link.incident_id else None
    if guest is not None and not (link_sos and link_sos.is_raised_by_guest):
        return None
    query = select_open_sos(link.sharer_id, is_raised_by_guest=guest is not None)
    open_sos = await session.scalar(query.where(build_sos_traveller_condition(guest)).limit(1))
    return open_sos or link_sos


def _is_vehicle_visible(ride: Ride, open_sos: Incident | None, now: datetime) -> bool:
    """A contact's link must not let a passenger track the driver after the ride."""
    if ride.is_active:
        return ride.driver_id is not None
    is_ride_of_sos = open_sos and open_sos.ride_id == ride.id and open_sos.was_raised_in_trip
    return bool(is_ride_of_sos) and ride.has_safety_features_at(now)


def _build_sos_view(sos: Incident, location: LocationView | None) -> SharedSosView:
    return SharedSosView(
        raised_at=sos.raised_at,
        marked_safe_at=sos.marked_safe_at,
        resolved_at=sos.resolved_at,
        location=location,
    )


async def _summarize_driver(session: AsyncSession, driver: User) -> SharedRideSummary:
    vehicle = (await session.scalars(select(Vehicle).where(Vehicle.driver_id == driver.id))).one()
    return SharedRideSummary(
        driver_name=get_first_name(driver.name),
        vehicle_model=vehicle.model,
        vehicle_colour=vehicle.colour,
        plate=vehicle.plate,
    )


async def _summarize_ride(session: AsyncSession, ride: Ride, sharer: User) -> SharedRideSummary:
    """Starts from the sharer's own view, so that a link never shows more than the sharer sees."""
    view = build_ride_view(await load_ride_row(session, ride), sharer)
    is_passenger = sharer.role is Role.PASSENGER
    is_searching = ride.status is RideStatus.REQUESTED
    has_lost_driver = ride.cancelled_at and not (ride.in_trip_at or ride.left_pickup_at)
    driver = None if is_passenger and has_lost_driver else view.driver
    return SharedRideSummary(
        status=RideStatus.CANCELLED if is_searching and ride.previous_ride_id else ride.status,
        is_replacing_driver=is_searching,
        passenger_name=get_first_name(view.guest.name) if view.guest else view.passenger.first_name,
        # A driver's link must not expose the passenger's addresses.
        pickup_label=view.pickup.label if is_passenger else view.pickup.area,
        drop_label=view.drop.label if is_passenger else view.drop.area,
        driver_name=get_first_name(driver.name) if driver else None,
        vehicle_model=driver.vehicle_model if driver else None,
        vehicle_colour=ride.vehicle_colour if driver else None,
        plate=driver.plate if driver else None,
        ended_at=ride.ended_at,
    )


async def list_street_layers(context: Context, token: str) -> list[StreetLayerView]:
    """The area comes from the shared view, so it reveals no position that the link hides."""
    area = (await get_shared_trip(context, token)).street_area
    if area is None:
        return []
    async with context.begin_transaction() as session:
        lines_by_class = await find_street_lines(session, BoundingBox(**dict(area)))
    return [
        StreetLayerView(street_class=street_class, polylines=polylines)
        for street_class, polylines in lines_by_class.items()
    ]


def _calculate_trip_area(
    progress: SharedProgressView | None,
    vehicle: DriverPosition | None,
    location: LocationView | None,
) -> BoundingBox | None:
    route = [*progress.travelled_route, *progress.remaining_route] if progress else []
    points = [item.point for item in (*route, vehicle, location) if item is not None]
    return calculate_map_area(points) if points else None


def _build_progress_view(ride: Ride, vehicle: DriverPosition | None) -> SharedProgressView:
    if ride.status is RideStatus.IN_TRIP:
        encoded_route, distance_m, duration_s = (
            ride.route_polyline,
            ride.distance_m,
            ride.duration_s,
        )
    else:
        encoded_route = ride.approach_polyline
        distance_m, duration_s = ride.approach_distance_m or 0, ride.approach_duration_s or 0
    route = [Point(lat, lng) for lat, lng in polyline.decode(encoded_route or "")]
    split = split_route(route, vehicle.point if vehicle else None)
    return SharedProgressView(
        travelled_route=split.travelled_route,
        remaining_route=split.remaining_route,
        remaining_distance_m=round(distance_m * split.remaining_fraction),
        remaining_duration_s=round(duration_s * split.remaining_fraction),
        completed_fraction=max(0, 1 - split.remaining_fraction),
    )


async def _build_position_view(
    session: AsyncSession, position: DriverPosition
) -> SharedPositionView:
    label = await reverse_geocode(session, position.point)
    return SharedPositionView(**dict(PositionView.model_validate(position)), label=label)


async def _list_map_labels(session: AsyncSession, area: BoundingBox) -> list[MapLabelView]:
    """Return the most important places in `area`, localities first."""
    places = await session.scalars(
        select(MapPlace)
        .where(
            MapPlace.lat.between(area.south, area.north),
            MapPlace.lng.between(area.west, area.east),
            MapPlace.category != STREET,
        )
        .order_by(MapPlace.id)
        .limit(MAX_MAP_LABEL_COUNT)
    )
    labels = [
        MapLabelView(
            lat=place.lat, lng=place.lng, name=place.name, is_locality=place.category == LOCALITY
        )
        for place in places
    ]
    return sorted(labels, key=lambda label: not label.is_locality)
