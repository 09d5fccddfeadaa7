"""Resolves the callee of a call to the relay number, for the operator's SIP proxy."""

import hmac

from sqlalchemy import func, or_, select
from sqlalchemy.orm import aliased

from vahini.domain.ride_status import ACTIVE_STATUSES
from vahini.errors import NotFoundError, UnauthenticatedError
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.services.common.context import Context


def verify_secret(context: Context, secret: str) -> None:
    expected_secret = context.settings.relay_secret
    if expected_secret is None:
        raise UnauthenticatedError("RELAY_SECRET is not set")
    if not hmac.compare_digest(secret.encode(), expected_secret.get_secret_value().encode()):
        raise UnauthenticatedError("X-Relay-Secret does not match RELAY_SECRET")


async def find_callee_phone(context: Context, caller_phone: str) -> str:
    """The driver of a guest reaches the guest; both guest and booker reach the driver."""
    passenger, driver = aliased(User), aliased(User)
    guest_phone = Ride.guest["phone"].astext
    is_participant = or_(passenger.phone == caller_phone, driver.phone == caller_phone)
    query = (
        select(func.coalesce(guest_phone, passenger.phone), driver.phone)
        .select_from(Ride)
        .join(passenger, passenger.id == Ride.passenger_id)
        .join(driver, driver.id == Ride.driver_id)
        .where(Ride.status.in_(ACTIVE_STATUSES), is_participant | (guest_phone == caller_phone))
        # Anyone can name any number as a guest, which must not redirect that number's own calls.
        .order_by(is_participant.desc(), Ride.matched_at)
        .limit(1)
    )
    async with context.begin_transaction() as session:
        phones = (await session.execute(query)).one_or_none()
    if phones is None:
        raise NotFoundError("caller has no active ride with a driver")
    traveller_phone, driver_phone = phones
    return str(traveller_phone if caller_phone == driver_phone else driver_phone)
