from uuid import UUID

import polyline

from vahini.domain.driven_distance import is_inaccurate
from vahini.domain.geo import Point
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.fare import Quote
from vahini.schemas.places import PlaceInput
from vahini.schemas.rides import DestinationQuoteView, RideView
from vahini.services.booking import apply_quote, spend_quote
from vahini.services.context import Context
from vahini.services.quotes import (
    QUOTE_LIFETIME,
    build_option_view,
    check_maximum_distance,
    check_minimum_distance,
    resolve_stop,
)
from vahini.services.ride_history import get_visible_ride
from vahini.services.ride_state import check_matched_and_active, lock_own_ride, publish_ride_update
from vahini.services.ride_views import load_ride_view
from vahini.services.trip_meter import measure_path_m, read_running_meter
from vahini.services.trip_safety import reset_route_monitoring


async def quote_destination(
    context: Context, passenger: User, ride_id: UUID, drop: PlaceInput
) -> DestinationQuoteView:
    async with context.begin_transaction() as session:
        ride = await get_visible_ride(session, passenger, ride_id)
        check_matched_and_active(ride)
        meter = await read_running_meter(session, ride, context.get_now())
        new_drop = await resolve_stop(session, drop)

    check_minimum_distance(ride.pickup.point, drop.point)
    track = [ride.pickup.point, *(fix.point for fix in meter.fixes if not is_inaccurate(fix))]
    remaining_route = await context.plan_route(track[-1], drop.point)
    quote = Quote(
        passenger_id=passenger.id,
        ride_id=ride.id,
        pickup=ride.pickup,
        drop=new_drop,
        distance_m=await measure_path_m(context, meter.path) + remaining_route.distance_m,
        duration_s=meter.duration_s + remaining_route.duration_s,
        polyline=prepend_track(track[:-1], remaining_route.polyline),
        follows_streets=remaining_route.follows_streets,
        tariffs={ride.ride_type: ride.tariff},
        expires_at=context.get_now() + QUOTE_LIFETIME,
    )
    check_maximum_distance(quote.distance_m)
    async with context.begin_transaction() as session:
        session.add(quote)

    option = build_option_view(quote, ride.ride_type, pickup_eta_s=None)
    return DestinationQuoteView(
        id=quote.id,
        drop=quote.drop,
        distance_m=quote.distance_m,
        duration_s=quote.duration_s,
        polyline=quote.polyline,
        expires_at=quote.expires_at,
        estimated_fare=option.estimated_fare,
        maximum_fare=option.maximum_fare,
        carried_fee=ride.carried_fee,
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
            spend_quote(quote, context.get_now())
            apply_quote(ride, quote)
            await reset_route_monitoring(session, ride)
            publish_ride_update(session, ride)
        return await load_ride_view(context, session, ride, passenger)


def prepend_track(track: list[Point], encoded_route: str) -> str:
    coordinates = [(point.lat, point.lng) for point in track]
    return str(polyline.encode(coordinates + polyline.decode(encoded_route)))
