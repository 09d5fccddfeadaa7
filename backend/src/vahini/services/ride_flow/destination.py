from uuid import UUID

import polyline

from vahini.domain.driven_distance import is_inaccurate
from vahini.domain.geo import Point
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.fare import Quote
from vahini.schemas.rides import DestinationQuoteRequest, DestinationQuoteView, RideView
from vahini.services.common.context import Context
from vahini.services.maps.places import resolve_stop
from vahini.services.ride_flow.booking import apply_quote, mark_quote_booked
from vahini.services.ride_flow.quotes import (
    QUOTE_LIFETIME,
    build_fare_terms,
    check_maximum_distance,
    check_minimum_distance,
)
from vahini.services.rides.access import get_visible_ride
from vahini.services.rides.locking import lock_own_ride
from vahini.services.rides.meter import read_full_meter, record_passenger_position
from vahini.services.rides.state import check_matched_and_active, publish_ride_update
from vahini.services.rides.views import load_ride_view
from vahini.services.safety.trip_events import reset_route_monitoring


async def quote_destination(
    context: Context, passenger: User, ride_id: UUID, request: DestinationQuoteRequest
) -> DestinationQuoteView:
    drop = request.drop
    async with context.begin_transaction() as session:
        ride = await get_visible_ride(session, passenger, ride_id)
        check_matched_and_active(ride)
        await record_passenger_position(session, ride, request.position, context.get_now())
        meter = await read_full_meter(context, session, ride, context.get_now())
        new_drop = await resolve_stop(session, drop)

    progress = meter.progress
    check_minimum_distance(progress.position, drop.point)
    track = [ride.pickup.point, *(fix.point for fix in meter.fixes if not is_inaccurate(fix))]
    remaining_route = await context.plan_route(progress.position, drop.point)
    quote = Quote(
        passenger_id=passenger.id,
        ride_id=ride.id,
        pickup=ride.pickup,
        drop=new_drop,
        distance_m=progress.distance_m + remaining_route.distance_m,
        duration_s=progress.duration_s + remaining_route.duration_s,
        polyline=_prepend_track(track if progress.distance_m else [], remaining_route.polyline),
        follows_streets=remaining_route.follows_streets,
        tariffs={ride.ride_type: ride.tariff},
        expires_at=context.get_now() + QUOTE_LIFETIME,
    )
    check_maximum_distance(quote.distance_m)
    async with context.begin_transaction() as session:
        session.add(quote)

    return DestinationQuoteView(
        id=quote.id,
        drop=quote.drop,
        distance_m=quote.distance_m,
        duration_s=quote.duration_s,
        polyline=quote.polyline,
        expires_at=quote.expires_at,
        carried_fee=ride.carried_fee,
        **dict(build_fare_terms(quote, ride.ride_type)),
    )


async def change_destination(
    context: Context, passenger: User, ride_id: UUID, quote_id: UUID
) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        quote = await session.get(Quote, quote_id)
        if quote is None or quote.ride_id != ride.id:
            raise NotFoundError(f"quote_id={quote_id} was not found for ride_id={ride_id}")
        is_retry = quote.is_booked and ride.drop == quote.drop
        if not is_retry:
            check_matched_and_active(ride)
            mark_quote_booked(quote, context.get_now())
            apply_quote(ride, quote)
            ride.destination_changed_at = context.get_now()
            await reset_route_monitoring(session, ride)
            publish_ride_update(session, ride)
        return await load_ride_view(context, session, ride, passenger)


def _prepend_track(track: list[Point], encoded_route: str) -> str:
    coordinates = [(point.lat, point.lng) for point in track]
    return str(polyline.encode(coordinates + polyline.decode(encoded_route)))
