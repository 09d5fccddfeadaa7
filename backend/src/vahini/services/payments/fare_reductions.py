"""Lowers a completed ride's fare: a paid fare is partly refunded, and an unpaid debt falls."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeStatus, NoticeKind
from vahini.domain.fare import FareLine, FareLineKind, sum_fare_lines
from vahini.domain.ride_status import RideStatus
from vahini.errors import InvalidInputError, WrongStateError
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.schemas.payments import FareReductionRequest
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.notifications.notices import add_notice
from vahini.services.payments.fee_transitions import list_fees_where, recalculate_total
from vahini.services.payments.ledger import refund_fare_reduction
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.state import check_status


async def reduce_fare(
    context: Context, operator: User, ride_id: UUID, request: FareReductionRequest
) -> None:
    """A `request.fare` equal to the ride's fare changes nothing, so a retry is safe."""
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        previous_fare = sum_fare_lines(ride.fare_lines)
        reduction = previous_fare - request.fare
        if reduction < 0:
            raise InvalidInputError(f"fare={request.fare} exceeds final_fare={previous_fare}")
        if reduction == 0:
            return
        fees = await list_fees_where(session, PendingFee.ride_id == ride_id)
        if any(fee.status is FeeStatus.WAIVED for fee in fees):
            raise WrongStateError(f"the fare of ride_id={ride_id} is waived")

        now = context.get_now()
        _set_fare(ride, Decimal(request.fare))
        await _announce_reduction(session, ride, reduction, request.reason, now)
        if ride.collection_due_at is None and all(fee.paid_at for fee in fees):
            await refund_fare_reduction(session, ride, reduction, now)
        else:
            await recalculate_total(session, ride_id, now)
            publish_change(session, ride.passenger_id, Topic.FEES)
        detail = f"ride_id={ride_id} fare={request.fare} reduction={reduction} {request.reason}"
        record_operator_action(context, session, operator, "reduce_fare", ride.passenger_id, detail)


def _set_fare(ride: Ride, fare: Decimal) -> None:
    """All reductions of a ride share one receipt line."""
    kind = FareLineKind.OPERATOR_REDUCTION
    other_lines = [line for line in ride.fare_lines if line.kind is not kind]
    ride.fare_lines = [*other_lines, FareLine(kind, fare - sum_fare_lines(other_lines))]
    ride.final_fare = fare


async def _announce_reduction(
    session: AsyncSession, ride: Ride, reduction: Decimal, reason: str, now: datetime
) -> None:
    user_ids = await session.scalars(
        select(User.id).where(
            User.id.in_([ride.passenger_id, ride.driver_id]), User.erased_at.is_(None)
        )
    )
    for user_id in user_ids.all():
        notice = Notice(
            user_id=user_id,
            kind=NoticeKind.FARE_REDUCED,
            amount=reduction,
            reason=reason,
            ride_id=ride.id,
            created_at=now,
        )
        add_notice(session, notice)
