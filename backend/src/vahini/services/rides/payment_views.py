"""The fee and refund fields of a RideView. `fee` is a pending_fees row as JSON."""

from typing import TypedDict

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from vahini.domain.enums import FeeKind, FeeStatus
from vahini.models.payment import Refund
from vahini.models.ride import Ride
from vahini.schemas.payments import CancellationCreditView, FeeView


class FeeJson(TypedDict):
    """The keys that are read by name. FeeView validates the others."""

    kind: str
    status: str
    amount: float
    paid_at: str | None


refunds = Refund.__table__.alias()

# A correlated subquery: a JSON array, or NULL for a ride with no refund.
RIDE_REFUNDS_COLUMN = (
    select(
        func.json_agg(
            aggregate_order_by(refunds.table_valued(), refunds.c.created_at, refunds.c.id)
        )
    )
    .where(refunds.c.ride_id == Ride.__table__.c.id)
    .scalar_subquery()
)


def build_driver_fee_view(fee: FeeJson | None) -> FeeView | None:
    """The driver's unpaid fare, without the passenger's dispute or other rides.

    It stays open until the money arrives, also while a later ride's total includes it.
    """
    if fee is None or fee["kind"] != FeeKind.UNPAID_RIDE:
        return None
    is_outstanding = fee["status"] != FeeStatus.WAIVED and fee["paid_at"] is None
    overrides = {
        "status": FeeStatus.OPEN if is_outstanding else fee["status"],
        "reserved_by_ride_id": None,
        "settled_on_ride_id": None,
        "dispute_ticket_id": None,
        "is_held": False,
    }
    return FeeView.model_validate({**fee, **overrides})


def build_cancellation_credit_view(fee: FeeJson | None) -> CancellationCreditView | None:
    if fee is None or fee["kind"] == FeeKind.UNPAID_RIDE:
        return None
    if fee["status"] == FeeStatus.WAIVED:
        return CancellationCreditView(amount=fee["amount"], status="waived")
    status = "pending" if fee["paid_at"] is None else "credited"
    return CancellationCreditView(amount=fee["amount"], status=status)
