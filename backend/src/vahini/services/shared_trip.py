"""The ride as the holder of a share link sees it."""

import polyline
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.domain.geo import Point, calculate_distance_m, get_bounding_box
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
    MapLabelView,
    SharedPositionView,
    SharedProgressView,
    SharedTripView,
)
from vahini.services.context import Context
from vahini.services.pings import RIDE_PING_INTERVAL_S, STALE_POSITION_AGE_S
from vahini.services.places import find_nearest_place
from vahini.services.ride_views import RIDE_VIEW_QUERY, build_ride_view
from vahini.services.share_links import find_live_link, is_position_visible

MAP_LABEL_RADIUS_M = 6_000
MAX_MAP_LABEL_COUNT = 80


async def is_link_live(context: Context, token: str) -> bool:
    async with context.begin_transaction() as session:
        return await find_live_link(session, token, context.get_now()) is not None


async def get_shared_trip(context: Context, token: str) -> SharedTripView:
    async with context.begin_transaction() as session:
        link = await find_live_link(session, token, context.get_now())
        if link is None:
            raise NotFoundError("token names no share link, or the link is revoked or expired")
        ride = (await session.scalars(RIDE_VIEW_QUERY.where(Ride.id == link.ride_id))).one()
        sharer = await session.get_one(User, link.sharer_id)
        is_visible = await is_position_visible(session, link, ride)
        position = await session.get(DriverPosition, ride.driver_id) if is_visible else None
        vehicle = Point(position.lat, position.lng) if position else None
        map_labels = await _list_map_labels(session, vehicle) if vehicle else []

    # Starting from the sharer's own view means that a link never shows more than she sees.
    view = build_ride_view(ride, sharer)
    if view.driver is None:
        raise NotFoundError("the shared ride has no driver")
    # The passenger's addresses are not the driver's to pass on.
    shows_addresses = sharer.role is Role.PASSENGER
    return SharedTripView(
        status=view.status,
        sharer_role=sharer.role,
        passenger_name=view.passenger.first_name,
        driver_name=get_first_name(view.driver.name),
        vehicle_model=view.driver.vehicle_model,
        plate=view.driver.plate,
        pickup_label=view.pickup.label if shows_addresses else view.pickup.area,
        drop_label=view.drop.label if shows_addresses else view.drop.area,
        ended_at=ride.ended_at,
        progress=_build_progress_view(ride, vehicle) if ride.is_active else None,
        position=await _build_position_view(context, position) if position else None,
        map_labels=map_labels,
        stale_position_age_s=STALE_POSITION_AGE_S,
        refresh_interval_s=RIDE_PING_INTERVAL_S,
        emergency_number=context.settings.emergency_number,
    )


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


async def _list_map_labels(session: AsyncSession, center: Point) -> list[MapLabelView]:
    """Return the nearest places, localities first."""
    box = get_bounding_box(center, MAP_LABEL_RADIUS_M)
    places = await session.scalars(
        select(MapPlace).where(
            MapPlace.lat.between(box.south, box.north), MapPlace.lng.between(box.west, box.east)
        )
    )
    labels = [
        MapLabelView(
            lat=place.lat, lng=place.lng, name=place.name, is_locality=place.category == "locality"
        )
        for place in places
    ]
    labels.sort(key=lambda label: calculate_distance_m(label.point, center))
    return sorted(labels[:MAX_MAP_LABEL_COUNT], key=lambda label: not label.is_locality)
