"""What a guest's link shows beyond any other share link."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.text import get_first_name
from vahini.models.account import User
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import Ride
from vahini.schemas.safety import SosView
from vahini.schemas.shared_trip import SharedGuestView
from vahini.services.safety.checks import find_check_view
from vahini.services.safety.incidents import build_sos_traveller_condition, select_open_sos
from vahini.services.safety.sos import load_vehicle_ride


async def build_guest_view(
    session: AsyncSession, ride: Ride, booker: User, now: datetime
) -> SharedGuestView:
    is_code_needed = ride.is_active and ride.driver_id is not None and ride.in_trip_at is None
    vehicle_ride = await load_vehicle_ride(session, ride)
    sos = await session.scalar(
        select_open_sos(booker.id, is_raised_by_guest=True)
        .where(build_sos_traveller_condition(ride.guest))
        .limit(1)
    )
    return SharedGuestView(
        booker_name=get_first_name(booker.name),
        code=ride.code if is_code_needed else None,
        check=await find_check_view(session, booker.id, now, SafetyCheck.ride_id == ride.id),
        can_raise_sos=sos is not None or vehicle_ride.has_safety_features_at(now),
        sos=SosView.model_validate(sos).omit_contact_alerts() if sos else None,
    )
