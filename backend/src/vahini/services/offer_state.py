from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import OfferStatus
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_event
from vahini.schemas.events import OfferWithdrawnEvent


async def find_occupying_offer(session: AsyncSession, ride_id: UUID) -> Offer | None:
    result = await session.scalars(
        select(Offer)
        .where(Offer.ride_id == ride_id, OFFER_OCCUPIES_DRIVER)
        .execution_options(populate_existing=True)
    )
    return result.one_or_none()


def close_offer(session: AsyncSession, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    publish_event(session, offer.driver_id, OfferWithdrawnEvent(ride_id=offer.ride_id))


async def release_driver(session: AsyncSession, ride: Ride) -> None:
    """Free the driver whom the locked `ride` occupies, if there is one."""
    offer = await find_occupying_offer(session, ride.id)
    if offer is None:
        return
    if offer.status is OfferStatus.OPEN:
        close_offer(session, offer, OfferStatus.WITHDRAWN)
    else:
        offer.status = OfferStatus.FINISHED
