"""The search for a driver: one offer at a time, nearest driver first."""

import secrets
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import Select, exists, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, CancelledBy, OfferStatus
from vahini.domain.ride_status import RideStatus
from vahini.models.driver import DriverPosition, DriverProfile, Vehicle
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.payment import PendingFee
from vahini.models.ride import RIDE_IS_SEARCHING, Ride
from vahini.models.support import BlockedPair
from vahini.realtime.publisher import publish_event
from vahini.schemas.drivers import OfferView
from vahini.schemas.events import OfferEvent
from vahini.services.context import Context
from vahini.services.fees import reserve_fees
from vahini.services.nearby_drivers import express_distance_m, select_free_drivers
from vahini.services.offer_state import close_offer, find_occupying_offer
from vahini.services.ride_ending import cancel_ride
from vahini.services.ride_state import process_due_rides, publish_ride_update

OFFER_TIMEOUT = timedelta(seconds=20)
SEARCH_TIMEOUT = timedelta(seconds=120)


async def start_search(
    context: Context, session: AsyncSession, ride: Ride, carried_fees: list[PendingFee]
) -> None:
    """Store a new ride and offer it at once."""
    now = context.get_now()
    ride.set_status(RideStatus.REQUESTED, now)
    ride.search_expires_at = now + SEARCH_TIMEOUT
    ride.code = f"{secrets.randbelow(10**4):04d}"
    session.add(ride)
    await session.flush()
    reserve_fees(ride, carried_fees)
    publish_ride_update(session, ride)
    await offer_to_nearest_driver(context, session, ride)


async def advance_due_searches(context: Context) -> None:
    """Move on every search that is not waiting for a driver's answer."""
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
        close_offer(session, offer, OfferStatus.EXPIRED)

    if ride.search_expires_at > now:
        await offer_to_nearest_driver(context, session, ride)
    else:
        await cancel_ride(session, ride, CancelledBy.SYSTEM, CancelCause.NO_DRIVER, now)


async def offer_to_nearest_driver(context: Context, session: AsyncSession, ride: Ride) -> None:
    now = context.get_now()
    while position := await lock_nearest_driver(session, ride, now):
        approach = await context.plan_route(position.point, ride.pickup.point)
        # Another search can commit an offer to her between the query's snapshot and its lock.
        offer = await session.scalar(
            insert(Offer)
            .values(
                ride_id=ride.id,
                driver_id=position.driver_id,
                status=OfferStatus.OPEN,
                pickup_distance_m=approach.distance_m,
                pickup_duration_s=approach.duration_s,
                offered_at=now,
                expires_at=min(now + OFFER_TIMEOUT, ride.search_expires_at),
            )
            .on_conflict_do_nothing(
                index_elements=[Offer.driver_id], index_where=OFFER_OCCUPIES_DRIVER
            )
            .returning(Offer)
        )
        if offer is not None:
            event = OfferEvent.model_validate(build_offer_view(offer, ride))
            publish_event(session, offer.driver_id, event)
            return


async def lock_nearest_driver(
    session: AsyncSession, ride: Ride, now: datetime
) -> DriverPosition | None:
    result = await session.scalars(
        select_candidates(ride, now)
        .order_by(express_distance_m(ride.pickup.point))
        .limit(1)
        .with_for_update(of=DriverProfile, key_share=True, skip_locked=True)
    )
    return result.one_or_none()


def select_candidates(ride: Ride, now: datetime) -> Select[DriverPosition]:
    """Select the positions of the drivers who may be offered `ride`."""
    was_offered = exists().where(
        Offer.ride_id == ride.id, Offer.driver_id == DriverPosition.driver_id
    )
    is_blocked = exists().where(
        BlockedPair.passenger_id == ride.passenger_id,
        BlockedPair.driver_id == DriverPosition.driver_id,
    )
    return select_free_drivers(ride.pickup.point, now).where(
        Vehicle.type == ride.ride_type,
        DriverProfile.accepts_male_companion if ride.has_male_companion else true(),
        DriverPosition.driver_id.not_in(ride.skipped_driver_ids),
        ~was_offered,
        ~is_blocked,
    )


def build_offer_view(offer: Offer, ride: Ride) -> OfferView:
    return OfferView(
        ride_id=ride.id,
        offered_at=offer.offered_at,
        expires_at=offer.expires_at,
        ride_type=ride.ride_type,
        payment_method=ride.payment_method,
        estimated_fare=ride.estimated_fare,
        carried_fee=ride.carried_fee,
        has_male_companion=ride.has_male_companion,
        pickup_area=ride.pickup.area,
        pickup_distance_m=offer.pickup_distance_m,
        pickup_duration_s=offer.pickup_duration_s,
        drop_area=ride.drop.area,
        distance_m=ride.distance_m,
        duration_s=ride.duration_s,
    )
