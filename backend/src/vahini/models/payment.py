from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import PaymentMethod, PaymentStatus
from vahini.models.base import Base, UuidPrimaryKey


class Payment(Base):
    __tablename__ = "payments"

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"))
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]


Index("uq_payments_ride_id", Payment.ride_id, unique=True)
