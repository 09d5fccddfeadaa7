"""Rides that an account books for a guest. `Ride.passenger_id` is then the booker."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.guest import Guest
from vahini.errors import OwnPhoneAsGuestError, SmsLimitReachedError
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.schemas.rides import GuestRequest
from vahini.services.notifications.sms_recipients import can_send_to_guest


async def validate_guest(
    session: AsyncSession, booker: User, request: GuestRequest | None, now: datetime
) -> Guest | None:
    """Return the value to store with the booking."""
    if request is None:
        return None
    if request.phone == booker.phone:
        raise OwnPhoneAsGuestError("guest.phone is the account's own phone")
    if not await can_send_to_guest(session, booker, request.phone, now):
        raise SmsLimitReachedError("guest.phone exceeds the account's daily limit of recipients")
    return Guest(request.name, request.phone)


def build_traveller_condition(guest: Guest | None) -> ColumnElement[bool]:
    """Among one account's rides, match those of `guest`; for None, the account holder's own."""
    return Ride.guest.is_(None) if guest is None else Ride.guest == guest


def get_booked_guest(ride: Ride | None, user_id: UUID) -> Guest | None:
    """Return the guest of `ride`, if `user_id` is its booker."""
    return ride.guest if ride is not None and ride.passenger_id == user_id else None
