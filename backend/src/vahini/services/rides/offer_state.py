from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind, OfferStatus
from vahini.models.driver import DriverProfile
from vahini.models.message import Notice
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change, publish_event
from vahini.schemas.events import OfferWithdrawnEvent, Topic
from vahini.services.common.uptime import get_uptime
from vahini.services.notifications.notices import add_notice

OFFER_TIMEOUT = timedelta(seconds=20)

SELECT_OCCUPYING_OFFER = (
    select(Offer)
    .where(Offer.ride_id == bindparam("ride_id"), OFFER_OCCUPIES_DRIVER)
    .execution_options(populate_existing=True)
)
FINISH_OCCUPYING_OFFER = (
    update(Offer)
    .where(Offer.ride_id == bindparam("offered_ride_id"), OFFER_OCCUPIES_DRIVER)
    .values(status=OfferStatus.FINISHED)
    .execution_options(dml_strategy="core_only")
)


async def find_occupying_offer(session: AsyncSession, ride_id: UUID) -> Offer | None:
    result = await session.scalars(SELECT_OCCUPYING_OFFER, {"ride_id": ride_id})
    return result.one_or_none()


def close_offer(session: AsyncSession, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    publish_event(session, offer.driver_id, OfferWithdrawnEvent(ride_id=offer.ride_id))


async def expire_offer(session: AsyncSession, offer: Offer, now: datetime) -> None:
    """The offer counts as missed only if the driver had all of OFFER_TIMEOUT to answer it."""
    close_offer(session, offer, OfferStatus.EXPIRED)
    was_shortened = offer.expires_at - offer.offered_at < OFFER_TIMEOUT
    overlaps_downtime = await get_uptime(session, now) < now - offer.offered_at
    if not was_shortened and not overlaps_downtime:
        await _record_missed_offer(session, offer.driver_id, now)


async def _record_missed_offer(session: AsyncSession, driver_id: UUID, now: datetime) -> None:
    profile = await session.get_one(
        DriverProfile, driver_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if not profile.online:
        return
    profile.missed_offer_count += 1
    if profile.has_reached_missed_offer_limit:
        stop_offers(session, profile, now)
        add_notice(
            session, Notice(user_id=driver_id, kind=NoticeKind.OFFERS_MISSED, created_at=now)
        )
        publish_change(session, driver_id, Topic.DRIVER)


async def reset_missed_offers(session: AsyncSession, driver_id: UUID) -> None:
    """An offline driver keeps the count, which the profile's offline_reason is derived from."""
    await session.execute(
        update(DriverProfile)
        .where(
            DriverProfile.user_id == driver_id,
            DriverProfile.online,
            DriverProfile.missed_offer_count > 0,
        )
        .values(missed_offer_count=0)
    )


def stop_offers(session: AsyncSession, profile: DriverProfile, now: datetime) -> None:
    """Mark the locked `profile` offline."""
    profile.online = False
    profile.went_offline_at = now
    publish_change(session, profile.user_id, Topic.SAFETY)


async def release_driver(session: AsyncSession, ride: Ride) -> None:
    """End the offer by which the locked `ride` occupies a driver, if there is one."""
    if ride.driver_id is not None:
        await session.execute(FINISH_OCCUPYING_OFFER, {"offered_ride_id": ride.id})
    elif offer := await find_occupying_offer(session, ride.id):
        close_offer(session, offer, OfferStatus.WITHDRAWN)
