"""The search for a driver: one offer at a time, in the order of the candidates' rank."""

import secrets
from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.dispatch_timing import calculate_search_deadline
from vahini.domain.enums import CancelCause, CancelledBy, OfferStatus
from vahini.domain.fare import calculate_driver_earning
from vahini.domain.ride_status import RideStatus
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.payment import PendingFee
from vahini.models.ride import RIDE_IS_SEARCHING, Ride
from vahini.realtime.publisher import publish_event
from vahini.schemas.drivers import OfferView, TripOutline
from vahini.schemas.events import OfferEvent
from vahini.services.common.context import Context
from vahini.services.payments.fee_transitions import reserve_fees, set_carried_fee
from vahini.services.ride_flow.ending import cancel_ride
from vahini.services.ride_flow.nearby_drivers import (
    RANK_COLUMNS,
    RIDE_CANDIDATES,
    build_ride_parameters,
)
from vahini.services.rides.locking import process_due_rides
from vahini.services.rides.offer_state import OFFER_TIMEOUT, expire_offer, find_occupying_offer
from vahini.services.rides.state import publish_ride_update

MIN_OFFER_DURATION = timedelta(seconds=5)

# Expired offers are repeated, oldest first, once every other candidate has had one.
LOCK_NEXT_DRIVER = (
    RIDE_CANDIDATES.order_by(Offer.offered_at.nulls_first(), *RANK_COLUMNS)
    .limit(1)
    .with_for_update(of=DriverProfile, key_share=True, skip_locked=True)
)
OFFER_COLUMNS = Offer.__table__.columns
DRIVER_IS_OCCUPIED = exists().where(
    Offer.driver_id == bindparam("driver_id"), OFFER_OCCUPIES_DRIVER
)
# Takes a parameter for each column. Another search can commit an offer to the driver between the
# snapshot and the lock of LOCK_NEXT_DRIVER, and nothing is inserted then.
INSERT_OFFER = insert(Offer).from_select(
    OFFER_COLUMNS.keys(),
    select(*(bindparam(column.key, type_=column.type) for column in OFFER_COLUMNS)).where(
        ~DRIVER_IS_OCCUPIED
    ),
)
# A repeated offer replaces the expired one.
UPSERT_OFFER = (
    INSERT_OFFER.on_conflict_do_update(
        index_elements=[Offer.ride_id, Offer.driver_id], set_=dict(INSERT_OFFER.excluded)
    )
    .returning(Offer.driver_id)
    .execution_options(dml_strategy="raw")
)


async def start_search(
    context: Context, session: AsyncSession, ride: Ride, carried_fees: list[PendingFee]
) -> None:
    """Store a new ride and offer it at once. A reserved driver must be free and locked."""
    now = context.get_now()
    ride.set_status(RideStatus.REQUESTED, now)
    ride.search_expires_at = calculate_search_deadline(ride.pickup_at, now)
    ride.code = f"{secrets.randbelow(10**4):04d}"
    ride.id = uuid4()
    ride.version = 0
    set_carried_fee(ride, carried_fees)
    publish_ride_update(session, ride)
    session.add(ride)
    # The fees' foreign key needs the ride's row.
    await session.flush()
    reserve_fees(ride, carried_fees)
    if ride.reserved_driver_id is None:
        await _offer_to_next_driver(context, session, ride)
    else:
        position = await session.get_one(DriverPosition, ride.reserved_driver_id)
        await _open_offer(context, session, ride, position, now)


async def advance_due_searches(context: Context) -> None:
    """Advance every search that has no unexpired offer."""
    awaits_answer = exists().where(
        Offer.ride_id == Ride.id, OFFER_OCCUPIES_DRIVER, Offer.expires_at > context.get_now()
    )
    await process_due_rides(
        context, RIDE_IS_SEARCHING & ~awaits_answer, partial(advance_search, context)
    )


async def advance_search(context: Context, session: AsyncSession, ride: Ride) -> None:
    """`ride` must be locked and requested."""
    now = context.get_now()
    offer = await find_occupying_offer(session, ride.id)
    if offer is not None:
        if offer.expires_at > now:
            return
        await expire_offer(session, offer, now)

    ride.reserved_driver_id = None
    if ride.search_expires_at <= now:
        await cancel_ride(session, ride, CancelledBy.SYSTEM, CancelCause.NO_DRIVER, now)
    elif ride.search_expires_at - now >= MIN_OFFER_DURATION:
        await _offer_to_next_driver(context, session, ride)


async def _offer_to_next_driver(context: Context, session: AsyncSession, ride: Ride) -> None:
    now = context.get_now()
    while position := await session.scalar(LOCK_NEXT_DRIVER, build_ride_parameters(ride, now)):
        if await _open_offer(context, session, ride, position, now):
            return


async def _open_offer(
    context: Context, session: AsyncSession, ride: Ride, position: DriverPosition, now: datetime
) -> bool:
    """Return False if the driver is occupied. The driver's profile must be locked."""
    approach = await context.plan_route(position.point, ride.pickup.point)
    values = {
        "ride_id": ride.id,
        "driver_id": position.driver_id,
        "status": OfferStatus.OPEN,
        "pickup_distance_m": approach.distance_m,
        "pickup_duration_s": approach.duration_s,
        "offered_at": now,
        "expires_at": min(now + OFFER_TIMEOUT, ride.search_expires_at),
    }
    if await session.scalar(UPSERT_OFFER, values) is None:
        return False
    event = OfferEvent.model_validate(build_offer_view(Offer(**values), ride))
    publish_event(session, position.driver_id, event)
    return True


def build_offer_view(offer: Offer, ride: Ride) -> OfferView:
    return OfferView(
        ride_id=ride.id,
        offered_at=offer.offered_at,
        expires_at=offer.expires_at,
        ride_type=ride.ride_type,
        payment_method=ride.payment_method,
        estimated_fare=ride.estimated_fare,
        driver_earning=calculate_driver_earning(ride.tariff, ride.estimated_fare),
        carried_fee=ride.carried_fee,
        has_male_companion=ride.has_male_companion,
        pickup_area=ride.pickup.area,
        pickup_distance_m=offer.pickup_distance_m,
        pickup_duration_s=offer.pickup_duration_s,
        drop_area=ride.drop.area,
        distance_m=ride.distance_m,
        duration_s=ride.duration_s,
        pickup_at=ride.pickup_at,
        outline=TripOutline.from_stops(ride.pickup.point, ride.drop.point),
    )
