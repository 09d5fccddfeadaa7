from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import OfferStatus
from vahini.models.base import Base, inline_values
from vahini.models.ride import Ride


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (Index(None, "driver_id", "offered_at", "ride_id"),)

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[OfferStatus]
    pickup_distance_m: Mapped[int]
    pickup_duration_s: Mapped[int]
    offered_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    ride: Mapped[Ride] = relationship(lazy="raise", viewonly=True)


OFFER_OCCUPIES_DRIVER = Offer.status.in_(inline_values([OfferStatus.OPEN, OfferStatus.ACCEPTED]))

# An offer stays accepted until collection ends, so this index limits a driver to one open offer or
# one ride.
Index("uq_offers_driver", Offer.driver_id, unique=True, postgresql_where=OFFER_OCCUPIES_DRIVER)
Index("uq_offers_ride", Offer.ride_id, unique=True, postgresql_where=OFFER_OCCUPIES_DRIVER)
