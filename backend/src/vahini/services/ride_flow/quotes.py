from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import RideType
from vahini.domain.fare import (
    SEAT_COUNTS,
    calculate_fare,
    calculate_maximum_fare,
    calculate_night_surcharge,
)
from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.route_model import Route
from vahini.domain.scheduled_ride import MAX_LEAD, MIN_LEAD
from vahini.errors import (
    OutsideServiceAreaError,
    PickupTimeOutOfRangeError,
    TripTooLongError,
    TripTooShortError,
)
from vahini.models.account import User
from vahini.models.fare import FareRule, Quote
from vahini.models.payment import PendingFee
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide
from vahini.schemas.quotes import FareTermsView, QuoteOptionView, QuoteRequest, QuoteView
from vahini.services.common.context import Context
from vahini.services.maps.places import resolve_stop
from vahini.services.payments.fee_transitions import list_open_fees, sum_fees
from vahini.services.payments.unpaid_trips import find_unpaid_trips_amount
from vahini.services.ride_flow.nearby_drivers import PickupTimes, estimate_pickup_times

QUOTE_LIFETIME = timedelta(minutes=5)
MIN_TRIP_DISTANCE_M = 100
MAX_TRIP_DISTANCE_M = 150_000

SELECT_FARE_RULES = select(FareRule)


async def plan_trip(
    context: Context, pickup: Point, drop: Point, pickup_at: datetime | None = None
) -> Route:
    check_minimum_distance(pickup, drop)
    route = await context.plan_route(pickup, drop, pickup_at)
    check_maximum_distance(route.distance_m)
    return route


def check_minimum_distance(pickup: Point, drop: Point) -> None:
    if calculate_distance_m(pickup, drop) <= MIN_TRIP_DISTANCE_M:
        raise TripTooShortError(
            f"pickup and drop must be more than {MIN_TRIP_DISTANCE_M} m apart",
            minimum_distance_m=MIN_TRIP_DISTANCE_M,
        )


def check_maximum_distance(distance_m: int) -> None:
    if distance_m > MAX_TRIP_DISTANCE_M:
        raise TripTooLongError(
            f"distance_m={distance_m} exceeds {MAX_TRIP_DISTANCE_M}",
            maximum_distance_m=MAX_TRIP_DISTANCE_M,
        )


def _check_service_area(context: Context, pickup: Point) -> None:
    settings = context.settings
    radius_km = settings.service_radius_km
    distance_km = calculate_distance_m(Point(settings.city_lat, settings.city_lng), pickup) / 1000
    if radius_km is not None and distance_km > radius_km:
        raise OutsideServiceAreaError(
            f"pickup is {distance_km:.1f} km from the city centre; service_radius_km={radius_km}",
            service_radius_km=radius_km,
        )


def _check_pickup_time(pickup_at: datetime, now: datetime) -> None:
    if not now + MIN_LEAD <= pickup_at <= now + MAX_LEAD:
        raise PickupTimeOutOfRangeError(
            f"pickupAt={pickup_at.isoformat()} must be between {MIN_LEAD} and {MAX_LEAD} ahead"
        )


async def list_unassigned_fees(session: AsyncSession, passenger_id: UUID) -> list[PendingFee]:
    """Return the open fees that neither an active ride nor a pending scheduled ride carries."""
    fees = await list_open_fees(session, passenger_id)
    fee_id_lists = await session.scalars(
        select(ScheduledRide.fee_ids).where(
            ScheduledRide.passenger_id == passenger_id, SCHEDULED_RIDE_IS_PENDING
        )
    )
    assigned_ids = {fee_id for fee_ids in fee_id_lists for fee_id in fee_ids}
    return [fee for fee in fees if fee.reserved_by_ride_id is None and fee.id not in assigned_ids]


async def create_quote(context: Context, passenger: User, request: QuoteRequest) -> QuoteView:
    _check_service_area(context, request.pickup.point)
    pickup_at = None
    if request.pickup_at is not None:
        _check_pickup_time(request.pickup_at, context.get_now())
        pickup_at = request.pickup_at.astimezone(UTC)
    route = await plan_trip(context, request.pickup.point, request.drop.point, pickup_at)
    async with context.open_autocommit_session() as session:
        fare_rules = await session.scalars(SELECT_FARE_RULES)
        if pickup_at is None:
            fees = await list_open_fees(session, passenger.id)
            pickup_times = await estimate_pickup_times(
                context, session, passenger, request.pickup.point
            )
        else:
            fees = await list_unassigned_fees(session, passenger.id)
            pickup_times = PickupTimes({}, {})
        quote = Quote(
            passenger_id=passenger.id,
            pickup_at=pickup_at,
            pickup=await resolve_stop(session, request.pickup),
            drop=await resolve_stop(session, request.drop),
            distance_m=route.distance_m,
            duration_s=route.duration_s,
            polyline=route.polyline,
            follows_streets=route.follows_streets,
            tariffs={
                rule.ride_type: rule.build_tariff_at(
                    pickup_at or context.get_now(), context.settings.time_zone
                )
                for rule in fare_rules
            },
            fee_ids=[fee.id for fee in fees],
            expires_at=context.get_now() + QUOTE_LIFETIME,
        )
        session.add(quote)
        await session.flush()
        unpaid_trips_amount = await find_unpaid_trips_amount(session, passenger.id)
    return QuoteView(
        id=quote.id,
        pickup=quote.pickup,
        drop=quote.drop,
        distance_m=quote.distance_m,
        duration_s=quote.duration_s,
        polyline=quote.polyline,
        pickup_at=quote.pickup_at,
        expires_at=quote.expires_at,
        carried_fee=sum_fees(fees),
        carried_fee_since=fees[0].created_at if fees else None,
        unpaid_trips_amount=unpaid_trips_amount,
        options=[
            _build_option_view(
                quote,
                ride_type,
                pickup_times.without_companion_s.get(ride_type),
                pickup_times.with_companion_s.get(ride_type),
            )
            for ride_type in RideType
        ],
    )


def _build_option_view(
    quote: Quote,
    ride_type: RideType,
    pickup_eta_s: int | None,
    pickup_eta_with_companion_s: int | None = None,
) -> QuoteOptionView:
    return QuoteOptionView(
        ride_type=ride_type,
        seats=SEAT_COUNTS[ride_type],
        pickup_eta_s=pickup_eta_s,
        pickup_eta_with_companion_s=pickup_eta_with_companion_s,
        **dict(build_fare_terms(quote, ride_type)),
    )


def build_fare_terms(quote: Quote, ride_type: RideType) -> FareTermsView:
    tariff = quote.tariffs[ride_type]
    estimated_fare = calculate_fare(tariff, quote.distance_m, quote.duration_s)
    return FareTermsView(
        estimated_fare=estimated_fare,
        maximum_fare=calculate_maximum_fare(estimated_fare),
        included_km=tariff.included_km,
        night_surcharge=calculate_night_surcharge(tariff, quote.distance_m, quote.duration_s),
        night_surcharge_percent=tariff.night_surcharge_percent,
        free_waiting_min=tariff.free_waiting_min,
        waiting_per_min=tariff.waiting_per_min,
        waiting_interval_min=tariff.waiting_interval_min,
    )
