from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import RideType
from vahini.domain.fare import Tariff
from vahini.domain.stop import Stop
from vahini.models.base import Base, TypedJson, UuidPrimaryKey


class FareRule(Base):
    __tablename__ = "fare_rules"

    ride_type: Mapped[RideType] = mapped_column(primary_key=True)
    base: Mapped[Decimal]
    per_km: Mapped[Decimal]
    per_min: Mapped[Decimal]
    minimum: Mapped[Decimal]
    cancel_fee: Mapped[Decimal]
    currency: Mapped[str]

    @property
    def tariff(self) -> Tariff:
        return Tariff(self.base, self.per_km, self.per_min, self.minimum, self.cancel_fee)


class Quote(Base):
    __tablename__ = "quotes"

    id: Mapped[UuidPrimaryKey]
    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Set when the quote is for a new destination of this ride.
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))
    # Set when the quote is for a scheduled ride.
    pickup_at: Mapped[datetime | None]
    pickup: Mapped[Stop] = mapped_column(TypedJson(Stop))
    drop: Mapped[Stop] = mapped_column(TypedJson(Stop))
    distance_m: Mapped[int]
    duration_s: Mapped[int]
    polyline: Mapped[str]
    follows_streets: Mapped[bool]
    tariffs: Mapped[dict[RideType, Tariff]] = mapped_column(TypedJson(dict[RideType, Tariff]))
    fee_ids: Mapped[list[UUID]] = mapped_column(TypedJson(list[UUID]), default=list)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_booked: Mapped[bool] = mapped_column(default=False)
