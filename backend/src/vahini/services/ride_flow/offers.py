"""Reading, accepting and declining a driver's offers."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from vahini.domain.enums import OfferStatus
from vahini.domain.ride_status import RideStatus
from vahini.errors import OfferUnavailableError
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.schemas.base import Page
from vahini.schemas.drivers import OfferAnswer, OfferView, PastOfferView
from vahini.schemas.rides import RideView
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.ride_flow.dispatch import advance_search, build_offer_view
from vahini.services.rides.announcements import queue_passenger_sms
from vahini.services.rides.locking import lock_offered_ride
from vahini.services.rides.offer_state import close_offer, reset_missed_offers
from vahini.services.rides.state import transition_ride
from vahini.services.rides.views import load_ride_view
from vahini.services.safety.guest_texts import queue_guest_match_sms

# Locks the driver's profile. The ride's lock guards the offer.
LOCK_OFFERED_DRIVER = (
    select(Offer, DriverProfile, DriverPosition)
    .join(DriverProfile, DriverProfile.user_id == Offer.driver_id)
    .join(DriverProfile.vehicle)
    .join(DriverPosition, DriverPosition.driver_id == Offer.driver_id)
    .options(contains_eager(DriverProfile.vehicle))
    .where(Offer.ride_id == bindparam("ride_id"), Offer.driver_id == bindparam("driver_id"))
    .with_for_update(of=DriverProfile, key_share=True)
)


async def find_open_offer(context: Context, driver: User) -> OfferView | None:
    async with context.open_autocommit_session() as session:
        offer = await session.scalar(
            select(Offer)
            .options(joinedload(Offer.ride))
            .where(
                Offer.driver_id == driver.id,
                OFFER_OCCUPIES_DRIVER,
                Offer.status == OfferStatus.OPEN,
                Offer.expires_at > context.get_now(),
            )
        )
    return None if offer is None else build_offer_view(offer, offer.ride)


async def answer_offer(context: Context, driver: User, answer: OfferAnswer) -> RideView | None:
    """Return the ride if `driver` has accepted it. Idempotent."""
    async with context.begin_transaction() as session:
        ride = await lock_offered_ride(session, driver, answer.ride_id)
        if not answer.accepted:
            await _decline_offer(context, session, driver, ride)
            return None
        await _accept_offer(context, session, driver, ride)
        return await load_ride_view(context, session, ride, driver)


async def _decline_offer(context: Context, session: AsyncSession, driver: User, ride: Ride) -> None:
    offer = await session.get_one(Offer, (ride.id, driver.id))
    await reset_missed_offers(session, driver.id)
    if offer.status is OfferStatus.ACCEPTED:
        raise OfferUnavailableError(f"offer for ride_id={ride.id} was already accepted")
    if offer.status is OfferStatus.OPEN:
        close_offer(session, offer, OfferStatus.DECLINED)
        await advance_search(context, session, ride)
    elif offer.status is OfferStatus.EXPIRED and ride.status is RideStatus.REQUESTED:
        # A late decline still prevents the offer from being repeated.
        offer.status = OfferStatus.DECLINED


async def _accept_offer(context: Context, session: AsyncSession, driver: User, ride: Ride) -> None:
    result = await session.execute(
        LOCK_OFFERED_DRIVER, {"ride_id": ride.id, "driver_id": driver.id}
    )
    row = result.first()
    if row is None:
        raise OfferUnavailableError(f"driver_id={driver.id} has no profile or no position")
    offer, profile, position = row
    if offer.status is OfferStatus.ACCEPTED:
        return
    now = context.get_now()
    if offer.status is not OfferStatus.OPEN or offer.expires_at <= now:
        raise OfferUnavailableError(f"offer for ride_id={ride.id} is no longer open")
    if not profile.online or profile.vehicle.type is not ride.ride_type:
        raise OfferUnavailableError(f"driver_id={offer.driver_id} is no longer eligible")

    approach = await context.plan_route(position.point, ride.pickup.point)
    offer.status = OfferStatus.ACCEPTED
    profile.missed_offer_count = 0
    ride.driver_id = offer.driver_id
    ride.vehicle_model = profile.vehicle.model
    ride.vehicle_colour = profile.vehicle.colour
    ride.vehicle_plate = profile.vehicle.plate
    ride.approach_polyline = approach.polyline
    ride.approach_distance_m = approach.distance_m
    ride.approach_duration_s = approach.duration_s
    await transition_ride(session, ride, RideStatus.MATCHED, now)
    await transition_ride(session, ride, RideStatus.ARRIVING, now)
    await queue_guest_match_sms(context, session, ride)
    if ride.was_handed_over:
        # This ride replaces the one whose code and plate the passenger got by SMS.
        await queue_passenger_sms(session, ride, "low_battery", now)


async def list_past_offers(
    context: Context, driver: User, cursor: str | None
) -> Page[PastOfferView]:
    query = (
        select(Offer)
        .options(joinedload(Offer.ride).joinedload(Ride.payment))
        .where(Offer.driver_id == driver.id, Offer.status != OfferStatus.OPEN)
    )
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, (Offer.offered_at, Offer.ride_id), cursor, _build_past_offer_view
        )


def _build_past_offer_view(offer: Offer) -> PastOfferView:
    ride = offer.ride
    is_own_ride = ride.driver_id == offer.driver_id
    return PastOfferView(
        ride_id=ride.id,
        offered_at=offer.offered_at,
        status=offer.status,
        pickup_area=ride.pickup.area,
        drop_area=ride.drop.area,
        fare=ride.final_fare if is_own_ride and ride.final_fare else ride.estimated_fare,
        payment_method=ride.payment_method,
        ride_status=ride.status if is_own_ride else None,
        payment_status=ride.payment.status if is_own_ride and ride.payment else None,
    )
