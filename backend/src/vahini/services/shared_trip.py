"""The ride as the holder of a share link sees it."""

import polyline
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Language, Role
from vahini.domain.geo import BoundingBox, Point
from vahini.domain.map_area import calculate_map_area
from vahini.domain.place import LOCALITY, STREET
from vahini.domain.ride_status import RideStatus
from vahini.domain.route_progress import split_route
from vahini.domain.text import get_first_name
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.models.place import MapPlace
from vahini.models.ride import Ride
from vahini.schemas.pings import PositionView
from vahini.schemas.shared_trip import (
    AreaView,
    MapLabelView,
    SharedPositionView,
    SharedProgressView,
    SharedTripView,
    StreetLayerView,
)
from vahini.services.context import Context
from vahini.services.map_loading import is_map_imported
from vahini.services.pings import RIDE_PING_INTERVAL_S, STALE_POSITION_AGE_S
from vahini.services.places import find_nearest_place
from vahini.services.ride_rows import load_ride_row
from vahini.services.ride_views import build_ride_view
from vahini.services.share_links import find_live_link, is_position_visible
from vahini.services.street_lines import find_street_lines

MAX_MAP_LABEL_COUNT = 80


async def find_sharer_language(context: Context, token: str) -> Language | None:
    """Return None unless the link is live."""
    async with context.begin_transaction() as session:
        link = await find_live_link(session, token, context.get_now())
        return None if link is None else (await session.get_one(User, link.sharer_id)).language


async def get_shared_trip(context: Context, token: str) -> SharedTripView:
    async with context.begin_transaction() as session:
        link = await find_live_link(session, token, context.get_now())
        if link is None:
            raise NotFoundError("token names no share link, or the link is revoked or expired")
        ride = await session.get_one(Ride, link.ride_id)
        is_replacing_driver = ride.status is RideStatus.REQUESTED
        if ride.driver_id is None:
            ride = await session.get_one(Ride, ride.previous_ride_id)
        ride_row = await load_ride_row(session, ride)
        sharer = await session.get_one(User, link.sharer_id)
        is_visible = await is_position_visible(session, link, ride)
        position = await session.get(DriverPosition, ride.driver_id) if is_visible else None
        vehicle = Point(position.lat, position.lng) if position else None
        progress = _build_progress_view(ride, vehicle) if ride.is_active else None
        area = _calculate_trip_area(progress, vehicle)
        map_labels = await _list_map_labels(session, area) if area else []
        uses_open_street_map = await is_map_imported(session)

    # Starting from the sharer's own view means that a link never shows more than she sees.
    view = build_ride_view(ride_row, sharer)
    assert view.driver is not None, "only a matched ride can be shared or replaced"
    # The passenger's addresses are not the driver's to pass on.
    shows_addresses = sharer.role is Role.PASSENGER
    return SharedTripView(
        status=view.status,
        is_replacing_driver=is_replacing_driver,
        sharer_role=sharer.role,
        passenger_name=view.passenger.first_name,
        driver_name=get_first_name(view.driver.name),
        vehicle_model=view.driver.vehicle_model,
        plate=view.driver.plate,
        pickup_label=view.pickup.label if shows_addresses else view.pickup.area,
        drop_label=view.drop.label if shows_addresses else view.drop.area,
        ended_at=ride.ended_at,
        progress=progress,
        position=await _build_position_view(context, position) if position else None,
        map_labels=map_labels,
        uses_open_street_map=uses_open_street_map,
        street_area=AreaView.model_validate(area) if area and uses_open_street_map else None,
        stale_position_age_s=STALE_POSITION_AGE_S,
        refresh_interval_s=RIDE_PING_INTERVAL_S,
        emergency_number=context.settings.emergency_number,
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
    progress: SharedProgressView | None, vehicle: Point | None
) -> BoundingBox | None:
    route = [*progress.travelled_route, *progress.remaining_route] if progress else []
    points = [coordinates.point for coordinates in route]
    if vehicle:
        points.append(vehicle)
    return calculate_map_area(points) if points else None


def _build_progress_view(ride: Ride, vehicle: Point | None) -> SharedProgressView:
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
    split = split_route(route, vehicle)
    return SharedProgressView(
        travelled_route=split.travelled_route,
        remaining_route=split.remaining_route,
        remaining_distance_m=round(distance_m * split.remaining_fraction),
        remaining_duration_s=round(duration_s * split.remaining_fraction),
        completed_fraction=max(0, 1 - split.remaining_fraction),
    )


async def _build_position_view(context: Context, position: DriverPosition) -> SharedPositionView:
    place = await find_nearest_place(context, Point(position.lat, position.lng))
    return SharedPositionView(**dict(PositionView.model_validate(position)), label=place.label)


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
