from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import RideType, Verification
from vahini.domain.fare import SEAT_COUNTS
from vahini.domain.geo import Point
from vahini.models.base import Base, UuidPrimaryKey


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), unique=True)
    type: Mapped[RideType]
    model: Mapped[str]
    plate: Mapped[str]

    @property
    def seats(self) -> int:
        return SEAT_COUNTS[self.type]


class DriverProfile(Base):
    """Exists once a driver has submitted her documents."""

    __tablename__ = "driver_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    verification: Mapped[Verification]
    # The name that passengers see: hers as it was at approval.
    verified_name: Mapped[str]
    selfie_path: Mapped[str]
    online: Mapped[bool] = mapped_column(default=False)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    vehicle: Mapped[Vehicle] = relationship(lazy="raise")

    @property
    def rating_avg(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 2) if self.rating_count else None


class DriverPosition(Base):
    """A driver's newest ping. Apart from her profile, so that pings never wait for its lock."""

    __tablename__ = "driver_positions"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    heading: Mapped[float | None] = mapped_column(Double)
    at: Mapped[datetime]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
