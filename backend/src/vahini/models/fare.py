from dataclasses import replace
from datetime import datetime, time
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import RideType
from vahini.domain.fare import Tariff, is_night_time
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
    included_km: Mapped[Decimal] = mapped_column(server_default="0")
    night_surcharge_percent: Mapped[Decimal] = mapped_column(server_default="0")
    # HH:MM in the service's time zone.
    night_start: Mapped[str] = mapped_column(server_default="22:00")
    night_end: Mapped[str] = mapped_column(server_default="05:00")
    free_waiting_min: Mapped[int] = mapped_column(server_default="5")
    waiting_per_min: Mapped[Decimal] = mapped_column(server_default="0")
    waiting_interval_min: Mapped[int] = mapped_column(server_default="1")
    commission_percent: Mapped[Decimal] = mapped_column(server_default="0")

    @property
    def tariff(self) -> Tariff:
        """The tariff outside the night hours."""
        return Tariff(
            base=self.base,
            per_km=self.per_km,
            per_min=self.per_min,
            minimum=self.minimum,
            cancel_fee=self.cancel_fee,
            included_km=self.included_km,
            free_waiting_min=self.free_waiting_min,
            waiting_per_min=self.waiting_per_min,
            waiting_interval_min=self.waiting_interval_min,
            commission_percent=self.commission_percent,
        )

    def build_tariff_at(self, pickup_at: datetime, time_zone: ZoneInfo) -> Tariff:
        night_hours = time.fromisoformat(self.night_start), time.fromisoformat(self.night_end)
        if is_night_time(pickup_at.astimezone(time_zone).time(), *night_hours):
            return replace(self.tariff, night_surcharge_percent=self.night_surcharge_percent)
        return self.tariff


class ReceiptCounter(Base):
    """A single row. A sequence would skip a number whenever a transaction rolls back."""

    __tablename__ = "receipt_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int]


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
