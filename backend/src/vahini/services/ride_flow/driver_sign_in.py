"""A driver is signed in on one phone at a time."""

from uuid import UUID

from vahini.domain.enums import Role
from vahini.domain.incident import IncidentType
from vahini.models.driver import DriverProfile
from vahini.schemas.accounts import SessionView
from vahini.services.accounts.sessions import decode_session_id, replace_other_sessions
from vahini.services.accounts.sign_in import verify_code
from vahini.services.common.context import Context
from vahini.services.ride_flow.check_ins import revoke_check_in
from vahini.services.rides.access import find_active_ride
from vahini.services.rides.locking import lock_user_after_ride
from vahini.services.safety.incidents import open_driver_incident


async def sign_in_user(context: Context, phone: str, code: str) -> SessionView:
    """A driver receives the token only after the other sessions have ended."""
    view = await verify_code(context, phone, code)
    if view.user is not None and view.user.role is Role.DRIVER:
        await _switch_phone(context, view.user.id, decode_session_id(context, view.token))
    return view


async def _switch_phone(context: Context, driver_id: UUID, session_id: UUID) -> None:
    async with context.begin_transaction() as session:
        driver = await lock_user_after_ride(session, driver_id)
        replaced_count = await replace_other_sessions(context, session, driver, session_id)
        profile = await session.get(DriverProfile, driver_id)
        if profile is None:
            return
        # An approval still counts for a driver who was signed in nowhere else.
        if replaced_count > 0 or _has_checked_in_since_approval(profile):
            await revoke_check_in(context, session, driver_id)
        if ride := await find_active_ride(session, driver):
            await open_driver_incident(
                session, driver_id, ride, IncidentType.DRIVER_PHONE_CHANGED, context.get_now()
            )


def _has_checked_in_since_approval(profile: DriverProfile) -> bool:
    if profile.checked_in_at is None:
        return False
    return profile.approved_at is None or profile.approved_at <= profile.checked_in_at
